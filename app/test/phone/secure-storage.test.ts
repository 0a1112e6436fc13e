import { expect, jest, test } from '@jest/globals';
import { setItemAsync } from 'expo-secure-store';

import { createPhoneServices } from '../../src/services/phone/phone-services';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { configureCache: jest.fn() } }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a secret is stored as readable after the first unlock, on this device only', async () => {
  const { secureStorage } = createPhoneServices({});

  await secureStorage.setItem('session.token', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('session.token', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
