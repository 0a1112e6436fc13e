import { Image } from 'expo-image';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';

import welcomeImage from '../../../assets/welcome.webp';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useSessionStore } from '../../features/session/session-context';
import {
  Button,
  Column,
  Screen,
  Text,
  createStyles,
  spacing,
  useAnnouncement,
  useBottomPadding,
} from '../../ui';

const TAGLINE = 'Clothes from independent designers, cut to your measurements.';
const EXPIRY_TEXT = 'Your session has expired, so please sign in again.';
const INTENT_LABELS = { signUp: 'Sign up', signIn: 'Sign in' };
/** Wraps the tagline after its comma. */
const TAGLINE_WIDTH = 320;

export const WelcomeScreen = observer(function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const { fontScale } = useWindowDimensions();
  const { isSessionExpired } = useSessionStore();
  const primaryIntent = isSessionExpired ? 'signIn' : 'signUp';
  const secondaryIntent = isSessionExpired ? 'signUp' : 'signIn';
  useAnnouncement(isSessionExpired ? EXPIRY_TEXT : undefined);

  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.artwork}>
          <Image
            source={welcomeImage}
            contentPosition="top"
            accessible
            accessibilityLabel="A wax print gown on a dressmaker's form"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Column hasGutter gap="gutter">
          <Column gap="xs">
            <Text role="heading" variant="wordmark">
              Toile
            </Text>
            <Text
              aria-live="polite"
              variant="lead"
              color={isSessionExpired ? 'text' : 'textSecondary'}
              style={{ maxWidth: TAGLINE_WIDTH * fontScale }}
            >
              {isSessionExpired ? EXPIRY_TEXT : TAGLINE}
            </Text>
          </Column>
          <Column gap="sm">
            <Button
              label={INTENT_LABELS[primaryIntent]}
              onPress={() => navigation.navigate('SignInEmail', { intent: primaryIntent })}
            />
            <Button
              label={INTENT_LABELS[secondaryIntent]}
              variant="secondary"
              onPress={() => navigation.navigate('SignInEmail', { intent: secondaryIntent })}
            />
          </Column>
        </Column>
      </ScrollView>
    </Screen>
  );
});

const useStyles = createStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.gutter },
  artwork: { flexGrow: 1, minHeight: 200, backgroundColor: colors.surface },
}));
