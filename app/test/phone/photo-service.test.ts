import { afterEach, expect, jest, test } from '@jest/globals';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { pickPhotos } from '../../src/services/phone/phone-photo-service';
import { createPhotoCompressor } from '../../src/services/phone/photo-compressor';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

test('the compressor returns a JPEG of at most 1800 pixels a side', async () => {
  const compress = jest.fn(async () => 'file:///cache/small.jpg');

  const uri = await createPhotoCompressor(compress)('file:///cache/large.jpg');

  expect(uri).toBe('file:///cache/small.jpg');
  expect(compress).toHaveBeenCalledWith('file:///cache/large.jpg', {
    compressionMethod: 'auto',
    maxWidth: 1800,
    maxHeight: 1800,
    quality: 0.85,
    output: 'jpg',
  });
});

test('the library picker is asked to re-encode photos, which converts HEIC', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [] });

  await pickPhotos('library', 6);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ quality: 0.95, preferredAssetRepresentationMode: 'compatible' }),
  );
});

test.each([
  { outcome: 'cancelling returns no photos', assets: null, uris: [] },
  {
    outcome: 'photos beyond maxCount are dropped',
    assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
    uris: ['a', 'b'],
  },
])('in the library, $outcome', async ({ assets, uris }) => {
  launchImageLibraryAsync.mockResolvedValue({ assets });

  expect(await pickPhotos('library', 2)).toEqual({ isPermitted: true, uris });
});

test('a refused camera permission is reported', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhotos('camera', 1)).toEqual({ isPermitted: false });
});

test("a refusal of the camera's storage permission on Android 9 is reported", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await pickPhotos('camera', 1)).toEqual({ isPermitted: false });
});
