import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  type ImagePickerOptions,
  type ImagePickerResult,
  UIImagePickerPreferredAssetRepresentationMode,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { PhotoPickResult, PhotoService, PhotoSource } from '../device-services';

/** Android's image cache has this limit by default. That of iOS has none. */
const MAX_IMAGE_CACHE_BYTES = 250 * 1024 * 1024;

/** These make both platforms convert HEIC, which the server cannot decode, to JPEG. */
const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // At 1, Android copies the file's bytes instead of encoding an upright image.
  quality: 0.95,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickResult({ assets }: ImagePickerResult, maxCount: number): PhotoPickResult {
  return { isPermitted: true, uris: (assets ?? []).slice(0, maxCount).map(({ uri }) => uri) };
}

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) return { isPermitted: false };
  try {
    return toPickResult(await launchCameraAsync(PICKER_OPTIONS), 1);
  } catch (error) {
    // Before Android 10, launchCameraAsync also requests the storage permission.
    if ((error as { code?: string }).code !== 'ERR_USER_REJECTED_PERMISSIONS') throw error;
    return { isPermitted: false };
  }
}

/** The system's library picker runs out of process and needs no permission; the camera does. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  if (source === 'camera') return takePhoto();
  const result = await launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return toPickResult(result, maxCount);
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.cache, 'photos');
}

/**
 * The picker and the compressor each leave their output in a different directory. Collecting it in
 * one lets `clearImageCache` delete it, including the output of earlier launches.
 */
async function moveToPhotoDirectory(uri: string): Promise<string> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  const source = new File(uri);
  const destination = new File(directory, source.name);
  // The compressor may return its input, which has already been moved.
  if (!destination.exists) await source.move(destination);
  return destination.uri;
}

export function createPhonePhotoService(
  compressPhoto: PhotoService['compressPhoto'],
): PhotoService {
  if (Platform.OS === 'ios') Image.configureCache({ maxDiskSize: MAX_IMAGE_CACHE_BYTES });
  return {
    async pickPhotos(source, maxCount) {
      const result = await pickPhotos(source, maxCount);
      if (!result.isPermitted) return result;
      return { isPermitted: true, uris: await Promise.all(result.uris.map(moveToPhotoDirectory)) };
    },
    compressPhoto: async (uri) => moveToPhotoDirectory(await compressPhoto(uri)),
    uploadFile: ({ url, fileUri, headers, signal, onProgress }) =>
      new File(fileUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        sessionType: 'foreground',
        headers,
        signal,
        // totalBytes is -1 while the request's length is unknown.
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      const directory = getPhotoDirectory();
      if (directory.exists) directory.delete();
    },
  };
}
