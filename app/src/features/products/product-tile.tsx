import type { ProductSummary } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable, spacing } from '../../ui';
import { formatAmount, formatCount } from '../formatting/numbers';
import { useAppNavigation } from '../navigation/screen-params';
import { Photo } from '../photos/photo';
import { SaveButton } from '../saves/save-button';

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
  const price = formatAmount(product.priceMinor, product.currency);
  // The no-break space makes a long price wrap the lead time as a whole.
  const detail = `${price} · ${formatCount(product.leadDays, 'day').replace(' ', '\u00A0')}`;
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
        <Text variant="caption" color="textSecondary" isTabular>
          {detail}
        </Text>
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
