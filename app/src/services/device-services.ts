import { type ComponentType, createContext, use } from 'react';

import type { PushService } from './push-service';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PhotoSource = 'library' | 'camera';

/** `uris` is empty if the user cancelled. */
export type PhotoPickResult = { isPermitted: true; uris: string[] } | { isPermitted: false };

export interface FileUpload {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

export interface PhotoService {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the URI of a downscaled JPEG copy. */
  compressPhoto(uri: string): Promise<string>;
  /** Posts the file as the multipart field `file`. Rejects only if there is no response. */
  uploadFile(upload: FileUpload): Promise<{ status: number; body: string }>;
  /** Deletes downloaded images, and the files that `pickPhotos` and `compressPhoto` created. */
  clearImageCache(): Promise<void>;
}

export interface SystemService {
  openSettings(): Promise<void>;
  /** Opens a `tel:`, `mailto:` or web URL. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** The link that launched the app, if any. */
  getInitialLink(): Promise<string | null>;
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
}

export interface DatePickerProps {
  /** Local midnight of the selected date. */
  value: Date;
  minimumDate: Date;
  accentColor: string;
  /** May be called several times. The picker stays open until it calls `onDismiss`. */
  onPick: (date: Date) => void;
  onDismiss: () => void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface DeviceServices {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  photos: PhotoService;
  push: PushService;
  system: SystemService;
  DatePicker: ComponentType<DatePickerProps>;
  createUuid(): string;
}

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(DeviceServicesContext);
  if (!services) throw new Error('useDeviceServices requires a DeviceServicesContext ancestor');
  return services;
}
