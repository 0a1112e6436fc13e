import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { OFFLINE_TITLE, describeError } from '../../api/error-text';
import type { PagedQuery } from '../../api/use-paged-query';
import { Button, Notice, Skeleton, SkeletonBlock, radii } from '../../ui';

interface SectionFallbackProps {
  query: PagedQuery<unknown>;
  skeletonHeight?: number;
}

/** A compact `QueryFallback`, for a list that is one section of a screen. Null once it has data. */
export function SectionFallback({
  query,
  skeletonHeight = 120,
}: SectionFallbackProps): ReactElement | null {
  if (query.data) return null;
  if (query.isPaused) {
    return (
      <Notice
        tone="neutral"
        icon={WifiOff}
        title={OFFLINE_TITLE}
        description="This will load as soon as you're connected again."
      />
    );
  }
  if (query.error) {
    return (
      <Notice tone="neutral" {...describeError(query.error)}>
        <Button label="Try again" variant="secondary" isSmall onPress={query.refetch} />
      </Notice>
    );
  }
  return (
    <Skeleton>
      <SkeletonBlock height={skeletonHeight} radius={radii.card} />
    </Skeleton>
  );
}
