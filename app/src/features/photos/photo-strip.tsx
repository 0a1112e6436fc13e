import type { Image } from '@toile/contract';
import { type ReactElement, useState } from 'react';

import { Photo } from './photo';
import { describePhotoPosition } from './photo-pages';
import { PhotoViewer } from './photo-viewer';
import { Row, Touchable } from '../../ui';

const THUMBNAIL_SIZE = 56;

/** Square thumbnails that open the viewer. */
export function PhotoStrip({ images }: { images: Image[] }): ReactElement | null {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (images.length === 0) return null;
  return (
    <Row gap="sm" isWrapping>
      {images.map((image, index) => (
        <Touchable
          key={index}
          aria-label={describePhotoPosition(index, images.length)}
          onPress={() => setViewerIndex(index)}
        >
          <Photo image={image} width={THUMBNAIL_SIZE} aspectRatio={1} />
        </Touchable>
      ))}
      <PhotoViewer images={images} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </Row>
  );
}
