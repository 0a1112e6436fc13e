import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState, type EmptyStateProps } from '../../ui';
import { ScreenScrollView } from '../loading/screen-scroll-view';

export function NoSearchResults({ action }: Pick<EmptyStateProps, 'action'>): ReactElement {
  return (
    <ScreenScrollView isFullBleed>
      <EmptyState
        icon={SearchX}
        title="No results"
        description="Check the spelling, or try fewer words."
        action={action}
      />
    </ScreenScrollView>
  );
}
