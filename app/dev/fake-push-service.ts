import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PushPermission, PushService } from '../src/services/push-service';

/** The permission survives a restart, as on a phone. Store `denied` here to simulate a refusal. */
const PERMISSION_KEY = 'dev.push-permission';

/** Neither Expo Go nor the browser preview receives remote push notifications. */
export function createFakePushService(): PushService {
  return {
    async getPermission() {
      return ((await AsyncStorage.getItem(PERMISSION_KEY)) ?? 'undetermined') as PushPermission;
    },
    requestPermission: () => AsyncStorage.setItem(PERMISSION_KEY, 'granted'),
    getToken: async () => 'ExponentPushToken[development]',
    subscribeToTokenChanges: () => () => undefined,
    subscribeToTaps: () => () => undefined,
    setForegroundFilter: () => undefined,
    setBadgeCount: async () => undefined,
    clearNotifications: async () => undefined,
  };
}
