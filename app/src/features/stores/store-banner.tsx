import type { Store } from '@toile/contract';
import { type ReactElement, useId } from 'react';
import { View, useWindowDimensions } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { Text, createStyles, spacing, useColors } from '../../ui';
import { Photo } from '../photos/photo';

const STITCH_SIZE = 28;
const ARCH_WIDTH = 84;

interface StoreBannerProps {
  store: Store;
  height: number;
}

/** Quilted cloth, with the store's initial in the arch of the app's illustrations. */
function MonogramBanner({ store, height }: StoreBannerProps): ReactElement {
  const styles = useStyles();
  const patternId = useId();
  const { mark } = useColors();
  const [initial] = store.name.toUpperCase();
  return (
    <View aria-hidden style={[styles.banner, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={STITCH_SIZE}
            height={STITCH_SIZE}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={`M0 0L${STITCH_SIZE} ${STITCH_SIZE}M${STITCH_SIZE} 0L0 ${STITCH_SIZE}`}
              stroke={mark}
              strokeWidth={0.8}
              strokeDasharray="3 3.6"
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <View style={styles.arch}>
        <Text variant="wordmark" color="accent" allowFontScaling={false} style={styles.initial}>
          {initial}
        </Text>
      </View>
    </View>
  );
}

export function StoreBanner({ store, height }: StoreBannerProps): ReactElement {
  const { width } = useWindowDimensions();
  if (!store.bannerUrl) return <MonogramBanner store={store} height={height} />;
  return (
    <Photo
      image={{ url: store.bannerUrl, thumbhash: store.bannerThumbhash }}
      width={width}
      aspectRatio={width / height}
      radius={0}
    />
  );
}

const useStyles = createStyles((colors) => ({
  banner: { backgroundColor: colors.surface },
  arch: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: ARCH_WIDTH,
    height: 100,
    paddingTop: spacing.lg,
    borderTopLeftRadius: ARCH_WIDTH / 2,
    borderTopRightRadius: ARCH_WIDTH / 2,
    backgroundColor: colors.background,
  },
  initial: { fontSize: 48, lineHeight: 56, paddingHorizontal: spacing.sm },
}));
