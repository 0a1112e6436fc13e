import type { ReactElement } from 'react';

import { CLIENT_AVATAR_SIZE } from './client-summary';
import { Column, SkeletonBlock, radii } from '../../ui';

export function ClientDetailSkeleton(): ReactElement {
  return (
    <Column hasGutter gap="xxl">
      <Column align="center" gap="md">
        <SkeletonBlock width={CLIENT_AVATAR_SIZE} aspectRatio={1} radius={radii.pill} />
        <SkeletonBlock width="40%" height={22} />
        <SkeletonBlock width="55%" />
      </Column>
      <SkeletonBlock height={44} />
      <SkeletonBlock height={150} radius={radii.card} />
    </Column>
  );
}
