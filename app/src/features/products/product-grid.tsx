import type { ProductSummary } from '@toile/contract';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { ProductTile } from './product-tile';
import { Column, GARMENT_ASPECT_RATIO, Row, SkeletonBlock, spacing } from '../../ui';
import { PagedList, type PagedListProps } from '../loading/paged-list';

/** At a font scale of 1. In a narrower window, two columns would break names and prices. */
const MIN_TWO_COLUMN_WINDOW_WIDTH = 220;
const SKELETON_TILE_COUNT = 6;

export function useProductColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WINDOW_WIDTH ? 2 : 1;
}

function useTileWidth(): number {
  const { width } = useWindowDimensions();
  const columnCount = useProductColumnCount();
  return Math.floor((width - 2 * spacing.gutter - (columnCount - 1) * spacing.md) / columnCount);
}

type ProductGridCellProps = Omit<ComponentProps<typeof ProductTile>, 'width'> & { index: number };

/** A tile with the margins of its column, for a list of `useProductColumnCount()` columns. */
export function ProductGridCell({ index, ...tileProps }: ProductGridCellProps): ReactElement {
  const isFirstColumn = index % useProductColumnCount() === 0;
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
  const columnCount = useProductColumnCount();
  return (
    <PagedList
      {...listProps}
      numColumns={columnCount}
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
