import { useQuery } from '@tanstack/react-query';

import { useDeviceServices } from '../../services/device-services';
import type { PushPermission } from '../../services/push-service';

const PREFERENCE_KEY = 'push.preference';

interface PushSettings {
  permission: PushPermission;
  /** The choice made in the app on this phone; null until there is one. */
  preference: 'on' | 'off' | null;
}

interface PushSettingsControl {
  /** Undefined while they are being read. */
  settings: PushSettings | undefined;
  /** Turning push on also requests the permission, if the system still allows that. */
  setPreference(preference: 'on' | 'off'): Promise<void>;
}

/** A query, so that it is read again on returning from the system's Settings. */
export function usePushSettings(): PushSettingsControl {
  const { push, storage } = useDeviceServices();
  const { data: settings, refetch } = useQuery({
    queryKey: ['pushSettings'],
    networkMode: 'always',
    queryFn: async (): Promise<PushSettings> => ({
      permission: await push.getPermission(),
      preference: (await storage.getItem(PREFERENCE_KEY)) as PushSettings['preference'],
    }),
  });

  return {
    settings,
    async setPreference(preference) {
      await storage.setItem(PREFERENCE_KEY, preference);
      if (preference === 'on' && settings?.permission === 'undetermined') {
        await push.requestPermission();
      }
      await refetch();
    },
  };
}
