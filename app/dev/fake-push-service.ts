import type { PushService } from '../src/services/push-service';

/** Neither Expo Go nor the browser preview receives remote push notifications. */
export function createFakePushService(): PushService {
  return { getPermission: async () => 'undetermined' };
}
