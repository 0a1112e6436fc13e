import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { usePushSettings } from './use-push-settings';
import { useDeviceServices } from '../../services/device-services';
import { MenuRow, SwitchRow } from '../../ui';

export function NotificationSettingsRow(): ReactElement {
  const { system } = useDeviceServices();
  const { settings, setPreference } = usePushSettings();

  if (settings?.permission === 'denied') {
    return (
      <MenuRow
        icon={Bell}
        label="Notifications"
        description="Allow them in your phone's Settings"
        value="Off"
        onPress={async () => {
          await setPreference('on');
          await system.openSettings();
        }}
      />
    );
  }
  return (
    <SwitchRow
      icon={Bell}
      label="Notifications"
      description="Messages and project updates"
      isOn={settings?.permission === 'granted' && settings.preference !== 'off'}
      isDisabled={!settings}
      requiresConnection
      onChange={(isOn) => setPreference(isOn ? 'on' : 'off')}
    />
  );
}
