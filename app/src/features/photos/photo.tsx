import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { useImageSource } from './use-image-source';
import { GARMENT_ASPECT_RATIO, MOTION_DURATION_MS, radii, useColors } from '../../ui';

interface PhotoProps {
  /** Undefined draws an empty `surface` block. */
  image: { url: string; thumbhash?: string | null } | undefined;
  /** In points. It also selects the file that is requested. */
  width: number;
  aspectRatio?: number;
  radius?: number;
  contentFit?: 'cover' | 'contain';
  /** Omit for a photo that the adjacent text already names. */
  accessibilityLabel?: string;
}

/** An uploaded image, with its thumbhash underneath while it loads. */
export function Photo({
  image,
  width,
  aspectRatio = GARMENT_ASPECT_RATIO,
  radius = radii.image,
  contentFit = 'cover',
  accessibilityLabel,
}: PhotoProps): ReactElement {
  const getImageSource = useImageSource();
  const backgroundColor = useColors().surface;
  return (
    <Image
      source={image && getImageSource(image.url, width)}
      placeholder={image?.thumbhash ? { thumbhash: image.thumbhash } : undefined}
      recyclingKey={image?.url}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      cachePolicy="memory-disk"
      transition={MOTION_DURATION_MS}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      style={{
        width,
        height: width / aspectRatio,
        borderRadius: radius,
        backgroundColor: contentFit === 'cover' ? backgroundColor : undefined,
      }}
    />
  );
}
