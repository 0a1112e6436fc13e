import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';

import { compressPhoto } from './compress-photo';
import { createFakePushService } from './fake-push-service';
import { parseDate, toLocalCalendarDate } from '../src/features/formatting/dates';
import type {
  DatePickerProps,
  DeviceServices,
  FileUpload,
  NetworkMonitor,
  SystemService,
  Unsubscribe,
} from '../src/services/device-services';
import { pickPhotos } from '../src/services/phone/phone-photo-service';

/** As on a phone: no focus ring, scroll bar or image dragging, and multiline fields grow with their text. */
const PHONE_STYLES = `
  :root { color-scheme: light dark; -webkit-font-smoothing: antialiased }
  input, textarea { outline: none }
  textarea { field-sizing: content }
  img { -webkit-user-drag: none }
  * { scrollbar-width: none }`;

const MAX_PRESS_DISTANCE = 10;

/** A phone cancels a press once a drag starts. A browser clicks if the control moved with it. */
function cancelClicksAfterDrags(): void {
  let startY = 0;
  addEventListener('pointerdown', ({ clientY }) => (startY = clientY), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientY - startY) > MAX_PRESS_DISTANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}

function subscribeToWindow(eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const name of eventNames) addEventListener(name, listener, { signal: controller.signal });
  return () => controller.abort();
}

const network: NetworkMonitor = {
  subscribe(listener) {
    listener(navigator.onLine);
    return subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine));
  },
};

/** The preview's URL fragment stands for a deep link: `#posts/1` is `toile://posts/1`. */
function getFragmentLink(): string {
  return `toile://${location.hash.slice(1)}`;
}

const system: SystemService = {
  openSettings: async () => alert('A phone opens its Settings here.'),
  openUrl: async (url) => void open(url, '_blank'),
  shareText: async (text) => void prompt('A phone opens its share sheet with this text:', text),
  getInitialLink: async () => (location.hash ? getFragmentLink() : null),
  subscribeToLinks: (listener) =>
    subscribeToWindow(['hashchange'], () => listener(getFragmentLink())),
};

/** XMLHttpRequest, because `fetch` reports no upload progress. */
async function uploadFile(upload: FileUpload): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append('file', await (await fetch(upload.fileUri)).blob());
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', upload.url);
    for (const [name, value] of Object.entries(upload.headers))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => upload.onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The upload got no response'));
    upload.signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

function BrowserDatePicker({
  value,
  minimumDate,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date picker"
      defaultValue={toLocalCalendarDate(value)}
      min={toLocalCalendarDate(minimumDate)}
      onChange={({ target }) => {
        if (!target.value || !target.validity.valid) return;
        onPick(parseDate(target.value));
        onDismiss();
      }}
      style={{ padding: 12, font: '16px Inter_400Regular' }}
    />
  );
}

export function createBrowserServices(): DeviceServices {
  document.head.insertAdjacentHTML('beforeend', `<style>${PHONE_STYLES}</style>`);
  cancelClicksAfterDrags();
  // `npm run dev` sets the port; `npm run screenshots` serves the preview from the API itself.
  const apiPort = process.env.EXPO_PUBLIC_API_PORT ?? location.port;
  return {
    apiUrl: `http://${location.hostname}:${apiPort}`,
    secureStorage: AsyncStorage,
    storage: AsyncStorage,
    network,
    // The browser owns its HTTP cache, so the preview has no image cache to clear.
    photos: { pickPhotos, compressPhoto, uploadFile, clearImageCache: async () => undefined },
    push: createFakePushService(),
    system,
    DatePicker: BrowserDatePicker,
    createUuid: () => crypto.randomUUID(),
  };
}
