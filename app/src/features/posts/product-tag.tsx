import type { ProductSummary } from '@toile/contract';
import type { ReactElement } from 'react';

import {
  COMPACT_MAX_FONT_SCALE,
  Column,
  Text,
  Touchable,
  createStyles,
  radii,
  spacing,
} from '../../ui';
import { formatAmount } from '../formatting/numbers';
import { useAppNavigation } from '../navigation/screen-params';
import { Photo } from '../photos/photo';

const THUMBNAIL_WIDTH = 32;

interface ProductTagProps {
  products: ProductSummary[];
  isPhotoDeferred?: boolean;
}

/** Names a post's first product over the corner of its photo, and opens that product. */
export function ProductTag({ products, isPhotoDeferred }: ProductTagProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [product, ...otherProducts] = products;
  if (!product) return null;

  const price = formatAmount(product.priceMinor, product.currency);
  const detail = otherProducts.length > 0 ? `${price} · +${otherProducts.length} more` : price;
  return (
    <Touchable
      aria-label={product.name}
      aria-valuetext={detail}
      onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
      style={styles.tag}
    >
      <Photo image={product.images[0]} width={THUMBNAIL_WIDTH} isDeferred={isPhotoDeferred} />
      <Column style={styles.texts}>
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {product.name}
        </Text>
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          numberOfLines={1}
          isTabular
        >
          {detail}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tag: {
    position: 'absolute',
    bottom: spacing.md,
    left: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '80%',
    padding: 6,
    paddingRight: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  texts: { flexShrink: 1 },
}));
