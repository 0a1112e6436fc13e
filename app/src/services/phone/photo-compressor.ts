import type { Image } from 'react-native-compressor';

import type { PhotoService } from '../device-services';

/** A 4:5 portrait at this height is wider than the largest width that the server keeps. */
export const MAX_PHOTO_SIDE = 1800;
export const JPEG_QUALITY = 0.85;

/** Adapts react-native-compressor, which only the production entry point can import. */
export function createPhotoCompressor(
  compress: typeof Image.compress,
): PhotoService['compressPhoto'] {
  return (uri) =>
    compress(uri, {
      compressionMethod: 'manual',
      maxWidth: MAX_PHOTO_SIDE,
      maxHeight: MAX_PHOTO_SIDE,
      quality: JPEG_QUALITY,
      // JPEG output also converts HEIC, which the server cannot decode.
      output: 'jpg',
    });
}
