import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { usePhotoSource } from './use-photo-source';
import { GARMENT_ASPECT_RATIO, MOTION_DURATION_MS, radii, useColors } from '../../ui';

interface PhotoProps {
  /** Undefined draws an empty `surface` block. */
  image: { url: string; thumbhash?: string | null } | undefined;
  /** In points. It also selects the file that is requested. */
  width: number;
  /** The width that selects the file, for a photo that can be enlarged. */
  sourceWidth?: number;
  aspectRatio?: number;
  radius?: number;
  contentFit?: 'cover' | 'contain';
  /** Draws only the thumbhash, without requesting the file. */
  isDeferred?: boolean;
  /** Omit for a photo that the adjacent text already names. */
  accessibilityLabel?: string;
}

/** An uploaded image, with its thumbhash underneath while it loads. */
export function Photo({
  image,
  width,
  sourceWidth = width,
  aspectRatio = GARMENT_ASPECT_RATIO,
  radius = radii.image,
  contentFit = 'cover',
  isDeferred,
  accessibilityLabel,
}: PhotoProps): ReactElement {
  const backgroundColor = useColors().surface;
  const { source, onError } = usePhotoSource(isDeferred ? undefined : image?.url, sourceWidth);
  return (
    <Image
      source={source}
      onError={onError}
      placeholder={image?.thumbhash ? { thumbhash: image.thumbhash } : undefined}
      recyclingKey={image?.url}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      // By default the file is decoded at the view's size, which a zoom would show as blur.
      allowDownscaling={sourceWidth <= width}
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
