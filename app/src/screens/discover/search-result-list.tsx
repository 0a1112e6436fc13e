import { useScrollToTop } from '@react-navigation/native';
import type { SearchResults } from '@toile/contract';
import { type ComponentRef, type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { PostResultRow } from './post-result-row';
import { ResultSection } from './result-section';
import { CATEGORY_LABELS } from '../../features/categories/category-labels';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { ProductGridCell, useProductColumnCount } from '../../features/products/product-grid';
import { StoreRow } from '../../features/stores/store-row';
import { Column, Row, spacing } from '../../ui';

interface SearchResultListProps {
  query: string;
  results: SearchResults;
  onOpenResult: () => void;
}

/** Not virtualised: the server returns at most 20 of each kind, and each section starts collapsed. */
export function SearchResultList({
  query,
  results,
  onOpenResult,
}: SearchResultListProps): ReactElement {
  const navigation = useAppNavigation();
  const columnCount = useProductColumnCount();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function renderStores(stores: SearchResults['stores']): ReactElement {
    return (
      <Column hasGutter gap="md" style={styles.stores}>
        {stores.map((store) => (
          <StoreRow
            key={store.id}
            store={store}
            detail={store.categories.map((category) => CATEGORY_LABELS[category]).join(', ')}
            avatarSize={48}
            onPress={() => {
              onOpenResult();
              navigation.navigate('Store', { storeId: store.id });
            }}
          />
        ))}
      </Column>
    );
  }

  function renderProducts(products: SearchResults['products']): ReactElement {
    return (
      <Row isWrapping align="flex-start">
        {products.map((product, index) => (
          <View key={product.id} style={{ width: `${100 / columnCount}%` }}>
            <ProductGridCell
              index={index}
              product={product}
              onPress={() => {
                onOpenResult();
                navigation.navigate('ProductDetail', { productId: product.id });
              }}
            />
          </View>
        ))}
      </Row>
    );
  }

  function renderPosts(posts: SearchResults['posts']): ReactElement {
    return (
      <Column>
        {posts.map((post) => (
          <PostResultRow
            key={post.id}
            post={post}
            onPress={() => {
              onOpenResult();
              navigation.navigate('PostDetail', { postId: post.id });
            }}
          />
        ))}
      </Column>
    );
  }

  const { stores, products, posts } = results;
  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    >
      <ResultSection title="Designers" items={stores} previewCount={3} renderItems={renderStores} />
      <ResultSection
        title="Pieces"
        items={products}
        previewCount={4}
        renderItems={renderProducts}
      />
      <ResultSection title="Posts" items={posts} previewCount={4} renderItems={renderPosts} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ stores: { paddingTop: spacing.md } });
