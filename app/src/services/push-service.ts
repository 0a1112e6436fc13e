export type PushPermission = 'undetermined' | 'granted' | 'denied';

export interface PushService {
  getPermission(): Promise<PushPermission>;
}
