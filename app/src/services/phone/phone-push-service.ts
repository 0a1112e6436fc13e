import {
  AndroidImportance,
  type NotificationResponse,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushService } from '../push-service';

/** Must equal the `channelId` that the server's pushes name. */
const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and projects',
    importance: AndroidImportance.HIGH,
  });
}

export const phonePushService: PushService = {
  async getPermission() {
    // Android 13 reports the status `denied` before the first request, so `canAskAgain` decides.
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await createAndroidChannel();
    await requestPermissionsAsync();
  },
  async getToken() {
    // Android 12 and earlier grant the permission without a request.
    await createAndroidChannel();
    // The library reads `projectId` from `extra.eas.projectId`, which `eas init` writes.
    return (await getExpoPushTokenAsync()).data;
  },
  subscribeToTokenChanges(listener) {
    const subscription = addPushTokenListener(listener);
    return () => subscription.remove();
  },
  subscribeToTaps(listener) {
    function reportTap({ notification }: NotificationResponse): void {
      // Otherwise the next subscriber, after another sign-in, would receive this tap again.
      clearLastNotificationResponse();
      listener(notification.request.content.data);
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
  setForegroundFilter(shouldShow) {
    setNotificationHandler({
      async handleNotification({ request }) {
        const isShown = shouldShow(request.content.data);
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },
  async setBadgeCount(count) {
    await setBadgeCountAsync(count);
  },
  async clearNotifications() {
    await Promise.all([dismissAllNotificationsAsync(), setBadgeCountAsync(0)]);
  },
};
