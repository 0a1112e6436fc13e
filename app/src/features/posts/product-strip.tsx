import type { ProductSummary } from '@toile/contract';
import type { ReactElement } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Column, Text, Touchable, createStyles, radii, spacing } from '../../ui';
import { formatAmount, formatCount } from '../formatting/numbers';
import { useAppNavigation } from '../navigation/screen-params';
import { Photo } from '../photos/photo';
import { SaveButton } from '../saves/save-button';

const PHOTO_WIDTH = 72;
/** At a font scale of 1. A narrower card puts the text under the photo. */
const MIN_INLINE_CARD_WIDTH = 220;
/** Leaves the edge of the next card visible, which shows that the strip scrolls. */
const NEXT_CARD_VISIBLE_WIDTH = 36;

function ProductCard({ product, width }: { product: ProductSummary; width: number }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_CARD_WIDTH;
  const price = formatAmount(product.priceMinor, product.currency);
  const leadTime = formatCount(product.leadDays, 'day');
  return (
    <View style={[styles.card, { width }]}>
      <Touchable
        aria-label={product.name}
        aria-valuetext={`${price}, ${leadTime}`}
        onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
        style={isStacked ? styles.stackedLink : styles.link}
      >
        <Photo image={product.images[0]} width={PHOTO_WIDTH} />
        <Column isFlexible={!isStacked}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit isTabular>
            {price}
          </Text>
          <Text variant="caption" color="textSecondary">
            {leadTime}
          </Text>
        </Column>
      </Touchable>
      <View style={isStacked && styles.cornerButton}>
        <SaveButton item={product} />
      </View>
    </View>
  );
}

/** A post's products, each with its save button. It has its own gutter. */
export function ProductStrip({ products }: { products: ProductSummary[] }): ReactElement {
  const styles = useStyles();
  const fullWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const cardWidth = products.length > 1 ? fullWidth - NEXT_CARD_VISIBLE_WIDTH : fullWidth;
  return (
    <ScrollView
      horizontal
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + spacing.md}
      decelerationRate="fast"
      contentContainerStyle={styles.strip}
    >
      {products.map((product) => (
        <ProductCard key={product.id} product={product} width={cardWidth} />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  stackedLink: { flex: 1, alignSelf: 'stretch', gap: spacing.sm, padding: spacing.md },
  cornerButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
