import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { QueryFallback } from './query-fallback';
import { RefreshBanner } from './refresh-banner';
import { useNextPage } from './use-next-page';
import { useRefreshControl } from './use-refresh-control';
import { describeError } from '../../api/error-text';
import { hasErrorCode } from '../../api/request-error';
import type { PagedQuery } from '../../api/use-paged-query';
import {
  Button,
  Column,
  EmptyState,
  type EmptyStateProps,
  Text,
  spacing,
  useColors,
} from '../../ui';
import { useContentBottomPadding } from '../navigation/use-content-bottom-padding';

function ListFooter({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const colors = useColors();
  if (query.isFetchingNextPage) {
    return (
      <Column accessible role="progressbar" aria-label="Loading more" style={styles.footer}>
        <ActivityIndicator color={colors.textSecondary} />
      </Column>
    );
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Column gap="sm" align="center" style={styles.footer}>
      <Text color="textSecondary">{describeError(query.error).title}</Text>
      <Button label="Try again" variant="secondary" isSmall onPress={query.fetchNextPage} />
    </Column>
  );
}

export interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  | 'renderItem'
  | 'numColumns'
  | 'overrideItemLayout'
  | 'extraData'
  | 'onScroll'
  | 'onViewableItemsChanged'
  | 'viewabilityConfig'
> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  emptyState: EmptyStateProps;
  /** Scrolls with the items, and stays while they are loading or absent. */
  header?: ReactElement;
  /** False if the screen places its own `RefreshBanner`. */
  hasBanner?: boolean;
  /** For a screen that scrolls the list itself. */
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A virtualised list with paging, pull to refresh and every state. Its rows are recycled. */
export function PagedList<Item extends { id: string }>({
  query,
  skeleton,
  emptyState,
  header,
  hasBanner = true,
  listRef: providedListRef,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const defaultListRef = useRef<FlashListRef<Item>>(null);
  const listRef = providedListRef ?? defaultListRef;
  useScrollToTop(listRef);
  const refreshControl = useRefreshControl(query.refresh);
  const paddingBottom = useContentBottomPadding();
  const items = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const loadNextPage = useNextPage(query);

  const placeholder = items ? (
    <EmptyState {...emptyState} />
  ) : (
    <QueryFallback query={query} skeleton={skeleton} />
  );
  return (
    <>
      {hasBanner && items && <RefreshBanner query={query} />}
      {header || items?.length ? (
        <FlashList
          ref={listRef}
          data={items}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          ListEmptyComponent={placeholder}
          ListFooterComponent={<ListFooter query={query} />}
          refreshControl={refreshControl}
          onEndReached={loadNextPage}
          onEndReachedThreshold={3}
          // By default an item inserted at the top is kept out of view. `autoscrollToTopThreshold`
          // is no remedy: Android does not apply it while another screen covers the list.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom }}
          {...listProps}
        />
      ) : (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.placeholder}
        >
          {placeholder}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  footer: { padding: spacing.xl },
});
