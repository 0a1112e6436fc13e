export function createTestPushService() {
  return { getPermission: async () => 'denied' };
}
