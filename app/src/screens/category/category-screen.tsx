import type { Category, ProductSort } from '@toile/contract';
import Images from 'lucide-react-native/icons/images';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePagedQuery } from '../../api/use-paged-query';
import { CATEGORY_LABELS } from '../../features/categories/category-labels';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { FeedList } from '../../features/posts/feed-list';
import { useFeed } from '../../features/posts/use-feed';
import { ProductGrid } from '../../features/products/product-grid';
import {
  ChoiceChips,
  type EmptyStateProps,
  Header,
  type Option,
  Screen,
  TabStrip,
  spacing,
} from '../../ui';

type CategoryTab = 'products' | 'posts';

const TAB_OPTIONS: Option<CategoryTab>[] = [
  { value: 'products', label: 'Products' },
  { value: 'posts', label: 'Posts' },
];

const SORT_OPTIONS: Option<ProductSort>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'lead_time', label: 'Shortest lead time' },
];

interface CategoryListProps {
  category: Category;
  emptyAction: EmptyStateProps['action'];
}

interface CategoryProductsProps extends CategoryListProps {
  sort: ProductSort;
  onChangeSort: (sort: ProductSort) => void;
}

function CategoryProducts({
  category,
  emptyAction,
  sort,
  onChangeSort,
}: CategoryProductsProps): ReactElement {
  const productsQuery = usePagedQuery('listProducts', { query: { category, sort } });
  return (
    <>
      {productsQuery.data?.length !== 0 && (
        <View style={styles.sortBar}>
          <ChoiceChips
            isScrollable
            options={SORT_OPTIONS}
            selection={sort}
            onPress={onChangeSort}
          />
        </View>
      )}
      {/* The key returns the list to its top when the order changes. */}
      <ProductGrid
        key={sort}
        query={productsQuery}
        emptyState={{
          icon: Shirt,
          title: 'No pieces yet',
          description: 'Designers have not added anything to this category.',
          action: emptyAction,
        }}
      />
    </>
  );
}

function CategoryPosts({ category, emptyAction }: CategoryListProps): ReactElement {
  const feed = useFeed(category);
  return (
    <FeedList
      feed={feed}
      emptyState={{
        icon: Images,
        title: 'No posts yet',
        description: 'New work will appear here.',
        action: emptyAction,
      }}
    />
  );
}

export function CategoryScreen({ navigation, route }: ScreenProps<'Category'>): ReactElement {
  const { category } = route.params;
  const [tab, setTab] = useState<CategoryTab>('products');
  const [sort, setSort] = useState<ProductSort>('newest');
  const emptyAction = { label: 'See other categories', onPress: () => navigation.goBack() };
  return (
    <Screen>
      <Header title={CATEGORY_LABELS[category]} />
      <TabStrip options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'products' ? (
        <CategoryProducts
          category={category}
          emptyAction={emptyAction}
          sort={sort}
          onChangeSort={setSort}
        />
      ) : (
        <CategoryPosts category={category} emptyAction={emptyAction} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ sortBar: { paddingTop: spacing.xs } });
