import type { ProductSummary } from '@toile/contract';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAmount } from '../../features/formatting/numbers';
import { Photo } from '../../features/photos/photo';
import { Column, Icon, Text, Touchable, createStyles, radii, spacing } from '../../ui';

export interface ProductSelection {
  selectedProducts: ProductSummary[];
  onToggle: (product: ProductSummary) => void;
}

export function hasProduct(products: ProductSummary[], product: ProductSummary): boolean {
  return products.some(({ id }) => id === product.id);
}

export function ProductCheckbox({
  product,
  selectedProducts,
  onToggle,
}: ProductSelection & { product: ProductSummary }): ReactElement {
  const styles = useStyles();
  const isSelected = hasProduct(selectedProducts, product);
  const price = formatAmount(product.priceMinor, product.currency);
  return (
    <Touchable
      role="checkbox"
      aria-label={product.name}
      aria-checked={isSelected}
      accessibilityHint={price}
      onPress={() => onToggle(product)}
      style={styles.row}
    >
      <Photo image={product.images[0]} width={44} />
      <Column isFlexible>
        <Text numberOfLines={2}>{product.name}</Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {price}
        </Text>
      </Column>
      <View style={[styles.box, isSelected && styles.selectedBox]}>
        {isSelected && <Icon source={Check} size={16} color="background" strokeWidth={2.4} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radii.image,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  selectedBox: { borderColor: colors.text, backgroundColor: colors.text },
}));
