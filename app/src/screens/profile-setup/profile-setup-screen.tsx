import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProfileForm } from '../../features/profile/profile-form';
import { useCurrentUser } from '../../features/session/session-context';
import { StepHeading } from '../../features/session/step-heading';
import { useSignOut } from '../../features/session/use-sign-out';
import { Button, Header, Screen, spacing } from '../../ui';

/** Saving a name replaces this screen with the tabs; see `SignedInNavigator`. */
export function ProfileSetupScreen(): ReactElement {
  const { email } = useCurrentUser();
  const { signOut, isPending } = useSignOut();
  return (
    <Screen>
      <Header leading={null}>
        <Button
          label="Sign out"
          variant="plain"
          isSmall
          isPending={isPending}
          onPress={signOut}
          style={styles.signOutButton}
        />
      </Header>
      <ProfileForm
        submitLabel="Continue"
        heading={
          <StepHeading
            title="Set up your profile"
            description="You're signed in as"
            email={email}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ signOutButton: { marginRight: spacing.md } });
