import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { NotificationSettingsRow } from '../../features/notifications/notification-settings-row';
import { LEGAL_DOCUMENT_TITLES } from '../../features/safety/legal-document-titles';
import { useCurrentUser } from '../../features/session/session-context';
import { useSignOut } from '../../features/session/use-sign-out';
import { Column, Header, MenuRow, Screen, Section } from '../../ui';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { email } = useCurrentUser();
  const { signOut, isPending } = useSignOut();
  return (
    <Screen>
      <Header title="Settings" />
      <ScreenScrollView>
        <Section title="Preferences" gap="xs">
          <Column>
            <NotificationSettingsRow />
            <MenuRow
              label="Blocked users"
              icon={Ban}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          </Column>
        </Section>
        <Section title="Legal" gap="xs">
          <Column>
            <MenuRow
              label={LEGAL_DOCUMENT_TITLES.terms}
              icon={FileText}
              onPress={() => navigation.navigate('LegalDocument', { name: 'terms' })}
            />
            <MenuRow
              label={LEGAL_DOCUMENT_TITLES.privacy}
              icon={Shield}
              onPress={() => navigation.navigate('LegalDocument', { name: 'privacy' })}
            />
          </Column>
        </Section>
        <Section title="Account" gap="xs">
          <Column>
            <MenuRow
              label={isPending ? 'Signing out…' : 'Sign out'}
              description={email}
              icon={LogOut}
              hasChevron={false}
              isDisabled={isPending}
              onPress={signOut}
            />
            <MenuRow
              label="Delete account"
              icon={Trash}
              isDestructive
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </Column>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
