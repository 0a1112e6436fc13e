import { CATEGORIES, type Category } from '@toile/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import accessoriesImage from '../../../assets/categories/accessories.webp';
import dressesImage from '../../../assets/categories/dresses.webp';
import otherImage from '../../../assets/categories/other.webp';
import outerwearImage from '../../../assets/categories/outerwear.webp';
import shirtsImage from '../../../assets/categories/shirts.webp';
import skirtsImage from '../../../assets/categories/skirts.webp';
import suitsImage from '../../../assets/categories/suits.webp';
import traditionalImage from '../../../assets/categories/traditional.webp';
import { CATEGORY_LABELS } from '../../features/categories/category-labels';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useAppNavigation } from '../../features/navigation/screen-params';
import {
  COMPACT_MAX_FONT_SCALE,
  Row,
  Text,
  Touchable,
  createStyles,
  radii,
  spacing,
} from '../../ui';

const CATEGORY_IMAGES: Record<Category, number> = {
  dresses: dressesImage,
  suits: suitsImage,
  traditional: traditionalImage,
  shirts: shirtsImage,
  skirts: skirtsImage,
  outerwear: outerwearImage,
  accessories: accessoriesImage,
  other: otherImage,
};

export function CategoryGrid(): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <Row isWrapping align="flex-start" justify="space-between" style={styles.grid}>
        {CATEGORIES.map((category) => (
          <Touchable
            key={category}
            aria-label={CATEGORY_LABELS[category]}
            onPress={() => navigation.navigate('Category', { category })}
            style={styles.tile}
          >
            <Image source={CATEGORY_IMAGES[category]} accessible={false} style={styles.image} />
            <Text
              variant="subtitle"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            >
              {CATEGORY_LABELS[category]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </ScreenScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { rowGap: spacing.lg },
  tile: { width: '48.3%', gap: spacing.sm },
  image: { aspectRatio: 1, borderRadius: radii.image, backgroundColor: colors.surface },
}));
