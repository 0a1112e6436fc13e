import { getPermissionsAsync } from 'expo-notifications';

import type { PushService } from '../push-service';

export const phonePushService: PushService = {
  getPermission: async () => (await getPermissionsAsync()).status,
};
