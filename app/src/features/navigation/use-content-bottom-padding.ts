import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

import { spacing, useBottomPadding } from '../../ui';

/** The padding after scrolling content: a tab bar already clears the home indicator. */
export function useContentBottomPadding(): number {
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = useBottomPadding();
  return isAboveTabBar ? spacing.lg : bottomPadding;
}
