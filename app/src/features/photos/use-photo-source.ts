import { onlineManager } from '@tanstack/react-query';
import { IMAGE_WIDTHS } from '@toile/contract';
import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';

import { type ImageSource, useImageSource } from './use-image-source';

const NO_URIS: string[] = [];

interface PhotoSourceProps {
  /** Undefined once every file has failed. */
  source: ImageSource | undefined;
  onError(): void;
}

/** `width`, then the width of each file, in points and nearest first. */
function listCandidateWidths(width: number): number[] {
  return [width, ...IMAGE_WIDTHS.map((fileWidth) => fileWidth / PixelRatio.get())].sort(
    (first, second) => Math.abs(first - width) - Math.abs(second - width),
  );
}

/**
 * The file for `width`, or another size if that one fails. The image cache is keyed by URL, so
 * offline it may hold only the size that a list requested.
 */
export function usePhotoSource(url: string | undefined, width: number): PhotoSourceProps {
  const getImageSource = useImageSource();
  // Keyed by URI, so it stays correct in a recycled row.
  const [failedUris, setFailedUris] = useState(NO_URIS);
  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) setFailedUris(NO_URIS);
      }),
    [],
  );

  const candidates = url
    ? listCandidateWidths(width).map((candidateWidth) => getImageSource(url, candidateWidth))
    : [];
  const { uri, headers } =
    candidates.find((candidate) => !failedUris.includes(candidate.uri)) ?? {};
  // expo-image can request a source with `headers` again whenever its identity changes.
  const source = useMemo(() => (uri ? { uri, headers } : undefined), [uri, headers]);
  return {
    source,
    onError() {
      if (uri) setFailedUris((uris) => [...uris, uri]);
    },
  };
}
