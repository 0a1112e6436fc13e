import type { Store } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hasErrorCode } from '../../api/request-error';
import { useShare } from '../../features/links/use-share';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { CoverFallback } from '../../features/photos/cover-fallback';
import {
  CoverHeader,
  useCoverHeaderOverlap,
  useCoverScroll,
} from '../../features/photos/cover-header';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import { StoreContent } from '../../features/stores/store-content';
import { StoreSkeleton } from '../../features/stores/store-profile';
import { useStorePage } from '../../features/stores/use-store-page';
import { IconButton, Screen, useDialogs } from '../../ui';

const BANNER_HEIGHT_BELOW_STATUS_BAR = 156;

function StoreMenuButton({ store }: { store: Store }): ReactElement {
  const { showMenu } = useDialogs();
  const share = useShare();
  const getSafetyActions = useSafetyActions();
  const { id, name, ownerId, isBlocked } = store;
  const actions = [
    { label: 'Share', icon: Share, onPress: () => share({ kind: 'store', id, title: name }) },
    ...getSafetyActions({
      kind: 'store',
      targetId: id,
      authorId: ownerId,
      authorName: name,
      isBlocked,
    }),
  ];
  return (
    <IconButton
      icon={Ellipsis}
      label="More options"
      variant="floating"
      onPress={() => showMenu({ title: name, actions })}
    />
  );
}

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const page = useStorePage(route.params.storeId, route.params.initialTab);
  const { storeQuery, listQuery } = page;
  const bannerHeight = useSafeAreaInsets().top + BANNER_HEIGHT_BELOW_STATUS_BAR;
  const { isPastCover, onScroll } = useCoverScroll(bannerHeight);
  const headerQuery = listQuery.isRefetchError ? listQuery : storeQuery;
  const headerOverlap = useCoverHeaderOverlap(headerQuery);
  const store = storeQuery.data;

  if (!store || hasErrorCode(storeQuery.error, 'not_found')) {
    const skeleton = <StoreSkeleton bannerHeight={bannerHeight} />;
    return <CoverFallback query={storeQuery} skeleton={skeleton} itemName="store" />;
  }
  return (
    <Screen>
      <CoverHeader
        title={store.name}
        query={headerQuery}
        isPastCover={isPastCover}
        hasPhoto={store.bannerUrl !== null}
      >
        <StoreMenuButton store={store} />
      </CoverHeader>
      <StoreContent
        store={store}
        page={page}
        bannerHeight={bannerHeight}
        topInset={headerOverlap}
        onScroll={onScroll}
      />
    </Screen>
  );
}
