import type { ProductSummary } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Text, Touchable, spacing } from '../../ui';
import { formatAmount, formatCount } from '../formatting/numbers';
import { useAppNavigation } from '../navigation/screen-params';
import { Photo } from '../photos/photo';
import { SaveButton } from '../saves/save-button';

/** The average advance of a digit or letter in `caption`, at a font scale of 1. */
const CAPTION_CHARACTER_WIDTH = 7;

interface ProductTileProps {
  product: ProductSummary;
  width: number;
  /** Replaces the save button in the photo's corner; usually a `floatingSmall` icon button. */
  action?: ReactNode;
  /** Replaces opening the product. */
  onPress?: () => void;
}

export function ProductTile({
  product,
  width,
  action = <SaveButton item={product} variant="floatingSmall" />,
  onPress,
}: ProductTileProps): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const price = formatAmount(product.priceMinor, product.currency);
  const leadTime = formatCount(product.leadDays, 'day');
  const detail = `${price} · ${leadTime}`;
  const fitsOneLine = detail.length * CAPTION_CHARACTER_WIDTH * fontScale <= width;
  const detailLines = fitsOneLine ? [detail] : [price, leadTime];
  return (
    <View style={{ width }}>
      <Touchable
        aria-label={product.name}
        aria-valuetext={detail}
        onPress={onPress ?? (() => navigation.navigate('ProductDetail', { productId: product.id }))}
      >
        <Photo image={product.images[0]} width={width} />
        <Text variant="captionStrong" numberOfLines={2} style={styles.name}>
          {product.name}
        </Text>
        {detailLines.map((line, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit
            isTabular
          >
            {line}
          </Text>
        ))}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.sm },
  // Padding rather than an offset, because a hit slop ends at the parent's bounds.
  action: { position: 'absolute', right: 0, padding: spacing.sm, pointerEvents: 'box-none' },
});
