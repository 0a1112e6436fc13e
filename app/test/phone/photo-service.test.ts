import { afterEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { createPhonePhotoService, pickPhotos } from '../../src/services/phone/phone-photo-service';
import { createPhotoCompressor } from '../../src/services/phone/photo-compressor';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

jest.mock('expo-image', () => ({
  Image: { configureCache: jest.fn(), clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));

afterEach(() => {
  jest.clearAllMocks();
  for (const entry of Paths.cache.list()) entry.delete();
});

/** Creates a file in the in-memory file system that expo-file-system ships for Jest. */
function createCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.create();
  return file.uri;
}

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

test('clearing the image cache deletes a photo that an earlier launch picked', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: createCacheFile('picked.jpg') }] });
  await createPhonePhotoService(jest.fn()).pickPhotos('library', 1);

  await createPhonePhotoService(jest.fn()).clearImageCache();

  expect(Paths.cache.list()).toEqual([]);
});

test('clearing the image cache deletes a compressed photo', async () => {
  const photos = createPhonePhotoService(async () => createCacheFile('compressed.jpg'));
  await photos.compressPhoto('file:///picked.jpg');

  await photos.clearImageCache();

  expect(Paths.cache.list()).toEqual([]);
});

test('a picked photo still exists after the compressor returns it unchanged', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: createCacheFile('small.jpg') }] });
  const photos = createPhonePhotoService(async (uri) => uri);
  const { uris } = await photos.pickPhotos('library', 1);

  const compressedUri = await photos.compressPhoto(uris[0]);

  expect(new File(compressedUri).exists).toBe(true);
});
