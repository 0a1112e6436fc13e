import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { StoreItem } from './use-store-page';

interface StickyTabs {
  listRef: RefObject<FlashListRef<StoreItem> | null>;
  /** Whether the tabs in the list have scrolled past `topInset`. */
  areTabsStuck: boolean;
  /** The `onLayout` of everything above the tabs. */
  measureProfile: (event: LayoutChangeEvent) => void;
  setScrollOffset: (offset: number) => void;
  scrollToTabs: () => void;
}

/** FlashList can make only an item sticky, and the tabs must also show while there are no items. */
export function useStickyTabs(topInset: number): StickyTabs {
  const listRef = useRef<FlashListRef<StoreItem>>(null);
  const [profileHeight, setProfileHeight] = useState(Infinity);
  const [areTabsStuck, setAreTabsStuck] = useState(false);
  const stickyOffset = profileHeight - topInset;
  return {
    listRef,
    areTabsStuck,
    measureProfile: ({ nativeEvent }) => setProfileHeight(nativeEvent.layout.height),
    setScrollOffset: (offset) => setAreTabsStuck(offset > stickyOffset),
    scrollToTabs: () => listRef.current?.scrollToOffset({ offset: stickyOffset, animated: false }),
  };
}
