import type { ProductSummary } from '@toile/contract';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { ProductTile } from './product-tile';
import { Column, GARMENT_ASPECT_RATIO, Row, SkeletonBlock, spacing } from '../../ui';
import { PagedList, type PagedListProps } from '../loading/paged-list';

export const PRODUCT_COLUMN_COUNT = 2;
const SKELETON_TILE_COUNT = 6;

function useTileWidth(): number {
  const { width } = useWindowDimensions();
  return Math.floor((width - 2 * spacing.gutter - spacing.md) / PRODUCT_COLUMN_COUNT);
}

type ProductGridCellProps = Omit<ComponentProps<typeof ProductTile>, 'width'> & { index: number };

/** A tile with the margins of its column, for a list of `PRODUCT_COLUMN_COUNT` columns. */
export function ProductGridCell({ index, ...tileProps }: ProductGridCellProps): ReactElement {
  const isFirstColumn = index % PRODUCT_COLUMN_COUNT === 0;
  return (
    <View style={[styles.cell, { paddingLeft: isFirstColumn ? spacing.gutter : spacing.md / 2 }]}>
      <ProductTile width={useTileWidth()} {...tileProps} />
    </View>
  );
}

export function ProductGridSkeleton(): ReactElement {
  const width = useTileWidth();
  return (
    <Row hasGutter isWrapping justify="space-between">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Column key={index} gap="sm" style={[styles.cell, { width }]}>
          <SkeletonBlock aspectRatio={GARMENT_ASPECT_RATIO} />
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" />
        </Column>
      ))}
    </Row>
  );
}

interface ProductGridProps<Item> extends Pick<
  PagedListProps<Item>,
  'query' | 'emptyState' | 'header' | 'hasBanner'
> {
  /** Replaces each tile's save button. */
  renderAction?: (product: Item) => ReactNode;
  /** Replaces opening the product. */
  onPressProduct?: (product: Item) => void;
}

export function ProductGrid<Item extends ProductSummary>({
  renderAction,
  onPressProduct,
  ...listProps
}: ProductGridProps<Item>): ReactElement {
  return (
    <PagedList
      {...listProps}
      numColumns={PRODUCT_COLUMN_COUNT}
      skeleton={<ProductGridSkeleton />}
      renderItem={({ item, index }) => (
        <ProductGridCell
          index={index}
          product={item}
          action={renderAction?.(item)}
          onPress={onPressProduct && (() => onPressProduct(item))}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ cell: { paddingTop: spacing.lg } });
