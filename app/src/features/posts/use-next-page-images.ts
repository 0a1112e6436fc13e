import { LIMITS, type Post } from '@toile/contract';
import { Image } from 'expo-image';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import { useImageSource } from '../photos/use-image-source';

const PREFETCHED_POST_COUNT = 3;

/** Prefetches the first covers of each later page, which loads while it is still off screen. */
export function useNextPageImages(posts: Post[] = []): void {
  const getImageSource = useImageSource();
  const { width } = useWindowDimensions();
  const lastPageStartIndex = (Math.ceil(posts.length / LIMITS.pageSize) - 1) * LIMITS.pageSize;

  const prefetchCovers = useEffectEvent((startIndex: number) => {
    const covers = posts
      .slice(startIndex, startIndex + PREFETCHED_POST_COUNT)
      .flatMap(({ images }) => images.slice(0, 1));
    void Image.prefetch(covers.map(({ url }) => getImageSource(url, width).uri));
  });
  useEffect(() => {
    if (lastPageStartIndex > 0) prefetchCovers(lastPageStartIndex);
  }, [lastPageStartIndex]);
}
