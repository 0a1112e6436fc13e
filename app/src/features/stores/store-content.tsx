import type { Store } from '@toile/contract';
import Ban from 'lucide-react-native/icons/ban';
import Images from 'lucide-react-native/icons/images';
import Shirt from 'lucide-react-native/icons/shirt';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { StoreProfile } from './store-profile';
import { useStickyTabs } from './use-sticky-tabs';
import type { StoreItem, StorePage, StoreTab } from './use-store-page';
import {
  Column,
  type EmptyStateProps,
  type Option,
  TabStrip,
  createStyles,
  spacing,
} from '../../ui';
import { PagedList, type PagedListProps } from '../loading/paged-list';
import { useAppNavigation } from '../navigation/screen-params';
import { PostCard, PostCardSkeleton } from '../posts/post-card';
import {
  ProductGridCell,
  ProductGridSkeleton,
  useProductColumnCount,
} from '../products/product-grid';
import { ReviewListSkeleton } from '../reviews/review-card';
import { ReviewSummary } from '../reviews/review-summary';
import { StoreReview } from '../reviews/store-review';
import { useBlocking } from '../safety/use-blocking';
import { useCurrentUser } from '../session/session-context';

const TAB_OPTIONS: Option<StoreTab>[] = [
  { value: 'products', label: 'Products' },
  { value: 'posts', label: 'Posts' },
  { value: 'reviews', label: 'Reviews' },
];

const SKELETONS: Record<StoreTab, ReactElement> = {
  products: <ProductGridSkeleton />,
  posts: <PostCardSkeleton />,
  reviews: <ReviewListSkeleton />,
};

function renderStoreItem({ item, index }: { item: StoreItem; index: number }): ReactElement {
  if ('caption' in item) return <PostCard post={item} isOnStorePage />;
  if ('rating' in item) return <StoreReview review={item} />;
  return <ProductGridCell product={item} index={index} />;
}

function useEmptyState(store: Store, tab: StoreTab): EmptyStateProps {
  const navigation = useAppNavigation();
  const { unblockUser } = useBlocking();
  const isOwnStore = useCurrentUser().id === store.ownerId;

  if (tab === 'reviews') {
    const description = isOwnStore
      ? 'Customers can leave one when their project is complete.'
      : "Customers' reviews will appear here.";
    return { icon: Star, title: 'No reviews yet', description };
  }
  if (store.isBlocked) {
    return {
      icon: Ban,
      title: 'You blocked this store',
      description: 'Unblock it to see its work again.',
      action: { label: 'Unblock', onPress: () => unblockUser(store.ownerId, store.name) },
    };
  }
  if (tab === 'posts') {
    const addPost = { label: 'Add post', onPress: () => navigation.navigate('PostForm', {}) };
    return {
      icon: Images,
      title: 'No posts yet',
      description: `New work from ${isOwnStore ? 'your studio' : store.name} will appear here.`,
      action: isOwnStore ? addPost : undefined,
    };
  }
  return isOwnStore
    ? {
        icon: Shirt,
        title: 'No products yet',
        description: 'Add one to start taking orders.',
        action: { label: 'Add product', onPress: () => navigation.navigate('ProductForm', {}) },
      }
    : {
        icon: Shirt,
        title: 'No pieces yet',
        description: 'Chat to ask what they can make for you.',
      };
}

interface StoreContentProps extends Pick<PagedListProps<StoreItem>, 'onScroll'> {
  store: Store;
  page: StorePage;
  bannerHeight: number;
  /** The height of a header that covers the top of the list. The tabs stick under it. */
  topInset?: number;
  /** Between the profile and the tabs. */
  children?: ReactNode;
}

/** A store's profile and tabs. All tabs share one list, so a change keeps the tabs in position. */
export function StoreContent({
  store,
  page: { listQuery, tab, setTab },
  bannerHeight,
  topInset = 0,
  onScroll,
  children,
}: StoreContentProps): ReactElement {
  const styles = useStyles();
  const emptyState = useEmptyState(store, tab);
  const productColumnCount = useProductColumnCount();
  const { listRef, areTabsStuck, measureProfile, setScrollOffset, scrollToTabs } =
    useStickyTabs(topInset);

  function selectTab(newTab: StoreTab): void {
    if (areTabsStuck) scrollToTabs();
    setTab(newTab);
  }

  const tabStrip = <TabStrip options={TAB_OPTIONS} value={tab} onChange={selectTab} />;
  return (
    <Column isFlexible>
      <PagedList
        listRef={listRef}
        query={listQuery}
        hasBanner={false}
        header={
          <>
            <View onLayout={measureProfile}>
              <StoreProfile store={store} bannerHeight={bannerHeight} />
              {children}
            </View>
            <View aria-hidden={areTabsStuck}>{tabStrip}</View>
            {tab === 'reviews' && <ReviewSummary store={store} />}
            {tab === 'posts' && <View style={styles.postsSpacer} />}
          </>
        }
        // A change of `numColumns` would keep the grid's row heights as minimums for the new rows.
        numColumns={productColumnCount}
        overrideItemLayout={(layout) => {
          layout.span = tab === 'products' ? 1 : productColumnCount;
        }}
        renderItem={renderStoreItem}
        // A tile's gutter depends on its index, whose change alone does not re-render a cell.
        extraData={listQuery.data}
        skeleton={SKELETONS[tab]}
        emptyState={emptyState}
        onScroll={(event) => {
          setScrollOffset(event.nativeEvent.contentOffset.y);
          onScroll?.(event);
        }}
      />
      {areTabsStuck && <View style={[styles.stuckTabs, { top: topInset }]}>{tabStrip}</View>}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  postsSpacer: { height: spacing.sm },
  stuckTabs: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.background },
}));
