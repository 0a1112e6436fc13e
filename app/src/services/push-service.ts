/** `denied` means that only the system's Settings can grant it. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** A notification's `data` comes from outside the app, so its consumers validate it. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's permission dialog. */
  requestPermission(): Promise<void>;
  /** The device's Expo push token. Rejects without a network. */
  getToken(): Promise<string>;
  subscribeToTokenChanges(listener: () => void): () => void;
  /** Reports each tap once, starting with the one that launched the app. */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  /** Selects the notifications that are shown while the app is in the foreground. */
  setForegroundFilter(shouldShow: (data: unknown) => boolean): void;
  setBadgeCount(count: number): Promise<void>;
  /** Removes the delivered notifications and the app icon's badge. */
  clearNotifications(): Promise<void>;
}
