import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { Linking, Platform, Share } from 'react-native';

import type {
  DeviceServices,
  KeyValueStorage,
  PhotoService,
  SystemService,
} from '../device-services';
import type { PushService } from '../push-service';
import { AndroidDatePicker } from './android-date-picker';
import { IosDatePicker } from './ios-date-picker';
import { createPhoneNetworkMonitor } from './phone-network-monitor';
import { createPhonePhotoService } from './phone-photo-service';

const phoneSecureStorage: KeyValueStorage = {
  getItem: getItemAsync,
  // By default iOS refuses a read while the phone is locked, which would count as signed out, and
  // restores the value from a backup onto another phone.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};

const phoneSystemService: SystemService = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async shareText(message) {
    await Share.share({ message });
  },
  getInitialLink: async () => (await Linking.getInitialURL()) ?? null,
  subscribeToLinks(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

/** The dependencies that Expo Go lacks, which each entry point therefore supplies. */
interface PhoneServiceOptions {
  apiUrl: string;
  compressPhoto: PhotoService['compressPhoto'];
  push: PushService;
}

export function createPhoneServices({
  apiUrl,
  compressPhoto,
  push,
}: PhoneServiceOptions): DeviceServices {
  return {
    apiUrl,
    secureStorage: phoneSecureStorage,
    storage: AsyncStorage,
    network: createPhoneNetworkMonitor(),
    photos: createPhonePhotoService(compressPhoto),
    push,
    system: phoneSystemService,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    createUuid: randomUUID,
  };
}
