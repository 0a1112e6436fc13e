import { CATEGORIES, type Category } from '@toile/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { CATEGORY_LABELS } from '../../features/categories/category-labels';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Row, Text, Touchable, createStyles, radii, spacing } from '../../ui';

const CATEGORY_IMAGES: Record<Category, number> = {
  dresses: require('../../../assets/categories/dresses.webp'),
  suits: require('../../../assets/categories/suits.webp'),
  traditional: require('../../../assets/categories/traditional.webp'),
  shirts: require('../../../assets/categories/shirts.webp'),
  skirts: require('../../../assets/categories/skirts.webp'),
  outerwear: require('../../../assets/categories/outerwear.webp'),
  accessories: require('../../../assets/categories/accessories.webp'),
  other: require('../../../assets/categories/other.webp'),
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
            <Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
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
