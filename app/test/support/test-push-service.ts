import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';

/** A test sets the first four fields before the launch. By default the app never prompts. */
export function createTestPushService() {
  let onTokenChange;
  let onTap;
  const push = {
    permission: 'denied',
    /** The user's answer to the system's dialog. */
    permissionAnswer: 'granted',
    token: 'ExponentPushToken[first]',
    /** The data of the notification whose tap launches the app. */
    launchData: null,
    badgeCount: 0,

    getPermission: async () => push.permission,
    requestPermission: jest.fn(async () => void (push.permission = push.permissionAnswer)),
    getToken: async () => push.token,
    subscribeToTokenChanges(listener) {
      onTokenChange = listener;
      return () => (onTokenChange = undefined);
    },
    subscribeToTaps(listener) {
      if (push.launchData) listener(push.launchData);
      push.launchData = null;
      onTap = listener;
      return () => (onTap = undefined);
    },
    setForegroundFilter: (shouldShow) => (push.shouldShow = shouldShow),
    setBadgeCount: async (count) => void (push.badgeCount = count),
    clearNotifications: async () => void (push.badgeCount = 0),

    tapNotification: (data) => act(() => onTap(data)),
    changeToken(token) {
      push.token = token;
      return act(() => onTokenChange());
    },
  };
  return push;
}
