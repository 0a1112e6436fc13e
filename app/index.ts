// The production entry point.
import { registerRootComponent } from 'expo';
import { Image } from 'react-native-compressor';

import { createApp } from './src/create-app';
import { phonePushService } from './src/services/phone/phone-push-service';
import { createPhoneServices } from './src/services/phone/phone-services';
import { createPhotoCompressor } from './src/services/phone/photo-compressor';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createPhoneServices({
  apiUrl,
  compressPhoto: createPhotoCompressor(Image.compress),
  push: phonePushService,
});
registerRootComponent(createApp(services));
