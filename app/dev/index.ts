// The dev entry point, for Expo Go and the browser preview.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser-services';
import { createExpoGoServices } from './expo-go-services';
import { isWideWindow, showPhoneFrame } from './phone-frame';
import { createApp } from '../src/create-app';

if (Platform.OS !== 'web') {
  registerRootComponent(createApp(createExpoGoServices()));
} else if (isWideWindow()) {
  showPhoneFrame();
} else {
  registerRootComponent(createApp(createBrowserServices()));
}
