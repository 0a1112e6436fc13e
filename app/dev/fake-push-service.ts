import type { PushPermission, PushService } from '../src/services/push-service';

/** Neither Expo Go nor the browser preview receives remote push notifications. */
export function createFakePushService(): PushService {
  let permission: PushPermission = 'undetermined';
  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
    },
    getToken: async () => 'ExponentPushToken[development]',
    subscribeToTokenChanges: () => () => undefined,
    subscribeToTaps: () => () => undefined,
    setForegroundFilter: () => undefined,
    setBadgeCount: async () => undefined,
    clearNotifications: async () => undefined,
  };
}
