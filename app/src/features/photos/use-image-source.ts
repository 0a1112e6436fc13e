import { IMAGE_WIDTHS, isPrivateMediaUrl } from '@toile/contract';
import { PixelRatio } from 'react-native';

import { useApiClient } from '../../api/api-context';
import { useDeviceServices } from '../../services/device-services';

/** A file may be this much narrower than the pixels it covers without looking soft. */
const MIN_PIXEL_COVERAGE = 0.85;

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Returns `getImageSource`, which selects the smallest file for `width`, in points. */
export function useImageSource(): (url: string, width: number) => ImageSource {
  const { apiUrl } = useDeviceServices();
  const { authorizationHeaders } = useApiClient();
  return function getImageSource(url, width) {
    const minPixelWidth = width * PixelRatio.get() * MIN_PIXEL_COVERAGE;
    const fileWidth = IMAGE_WIDTHS.find((candidate) => candidate >= minPixelWidth);
    return {
      uri: `${apiUrl}${url}?width=${fileWidth ?? Math.max(...IMAGE_WIDTHS)}`,
      headers: isPrivateMediaUrl(url) ? authorizationHeaders : undefined,
    };
  };
}
