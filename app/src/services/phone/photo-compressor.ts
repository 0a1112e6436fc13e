import type { Image } from 'react-native-compressor';

import type { PhotoService } from '../device-services';

/** A 4:5 portrait at this height is wider than the largest width that the server keeps. */
export const MAX_PHOTO_SIDE = 1800;
export const JPEG_QUALITY = 0.85;

/**
 * Adapts react-native-compressor, which only the production entry point can import. The library
 * returns the input file if that is smaller than its output, so `pickPhotos` converts HEIC first.
 */
export function createPhotoCompressor(
  compress: typeof Image.compress,
): PhotoService['compressPhoto'] {
  return (uri) =>
    compress(uri, {
      // 'manual' would also enlarge a small photo to MAX_PHOTO_SIDE.
      compressionMethod: 'auto',
      maxWidth: MAX_PHOTO_SIDE,
      maxHeight: MAX_PHOTO_SIDE,
      quality: JPEG_QUALITY,
      output: 'jpg',
    });
}
