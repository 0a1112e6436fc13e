import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { JPEG_QUALITY, MAX_PHOTO_SIDE } from '../src/services/phone/photo-compressor';

/** Replaces react-native-compressor, which neither Expo Go nor a browser can load. */
export async function compressPhoto(uri: string): Promise<string> {
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  const image = await ImageManipulator.manipulate(uri)
    .resize({ width: Math.round(width * scale) })
    .renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}
