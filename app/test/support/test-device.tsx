import { randomUUID } from 'node:crypto';

import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { failRequests } from './test-network';
import { createTestPushService } from './test-push-service';
import { TEST_IMAGE, server } from './test-server';
import { parseDate } from '../../src/features/formatting/dates';

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => act(() => listeners.forEach((listener) => listener(value))),
  };
}

async function uploadFile({ url, headers, signal, onProgress }) {
  const body = new FormData();
  body.append('file', new Blob([TEST_IMAGE]), 'photo.png');
  onProgress(0.5);
  const response = await fetch(url, { method: 'POST', headers, body, signal });
  return { status: response.status, body: await response.text() };
}

/** Pick a date with `fillField('Date picker', '2027-06-12')`. */
function TestDatePicker({ onPick, onDismiss }) {
  function pickDate(text) {
    onPick(parseDate(text));
    onDismiss();
  }
  return <TextInput aria-label="Date picker" onChangeText={pickDate} />;
}

/** The services of one phone. Pass the same device to `launchApp` again to restart the app. */
export function createTestDevice() {
  const networkEmitter = createEmitter();
  const linkEmitter = createEmitter();
  let restoreRequests = null;

  return {
    apiUrl: server.baseUrl,
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: {
      subscribe(listener) {
        listener(restoreRequests === null);
        return networkEmitter.subscribe(listener);
      },
    },
    photos: {
      pickPhotos: jest.fn(async () => ({ isPermitted: true, uris: ['file:///photo.heic'] })),
      compressPhoto: jest.fn(async (uri) => `${uri}.jpg`),
      uploadFile: jest.fn(uploadFile),
      clearImageCache: jest.fn(async () => undefined),
    },
    push: createTestPushService(),
    system: {
      openSettings: jest.fn(async () => undefined),
      openUrl: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      getInitialLink: jest.fn(async () => null),
      subscribeToLinks: linkEmitter.subscribe,
    },
    DatePicker: TestDatePicker,
    createUuid: randomUUID,

    openLink: linkEmitter.emit,
    async goOffline() {
      restoreRequests = failRequests(/./);
      await networkEmitter.emit(false);
    },
    async goOnline() {
      restoreRequests();
      restoreRequests = null;
      await networkEmitter.emit(true);
    },
  };
}

/** Every value in the device's unencrypted storage, which holds the persisted query cache. */
export function readStoredText(device) {
  return [...device.storage.values.values()].join();
}
