import { File, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPickResult, PhotoService, PhotoSource } from '../device-services';

/** The system's library picker runs out of process and needs no permission; the camera does. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { isPermitted: false };
  }
  const { assets } =
    source === 'camera'
      ? await launchCameraAsync({ mediaTypes: 'images' })
      : await launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        });
  return { isPermitted: true, uris: (assets ?? []).slice(0, maxCount).map(({ uri }) => uri) };
}

export function createPhonePhotoService(
  compressPhoto: PhotoService['compressPhoto'],
): PhotoService {
  return {
    pickPhotos,
    compressPhoto,
    uploadFile: ({ url, fileUri, headers, signal, onProgress }) =>
      new File(fileUri).upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        mimeType: 'image/jpeg',
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
