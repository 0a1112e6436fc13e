import Constants from 'expo-constants';

import { compressPhoto } from './compress-photo';
import { createFakePushService } from './fake-push-service';
import type { DeviceServices } from '../src/services/device-services';
import { createPhoneServices } from '../src/services/phone/phone-services';

export function createExpoGoServices(): DeviceServices {
  // The dev API runs on the computer that served this bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return createPhoneServices({
    apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    compressPhoto,
    push: createFakePushService(),
  });
}
