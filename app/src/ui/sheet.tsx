import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useState, useSyncExternalStore } from 'react';

import { Portal } from './portal';
import { SheetPanel, type SheetPanelProps } from './sheet-panel';
import { MOTION_DURATION_MS } from './theme';

/** Unlike `useIsFocused`, this also works outside a screen, where it is always true. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const unsubscribeFocus = navigation?.addListener('focus', onChange);
      const unsubscribeBlur = navigation?.addListener('blur', onChange);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * A bottom sheet. It is hidden while another screen covers its own and returns afterwards, so form
 * state that must survive belongs in the component that renders the `Sheet`, not in its children.
 */
export function Sheet({ isOpen, ...panelProps }: SheetPanelProps): ReactElement | null {
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const isVisible = useIsScreenFocused() && isOpen;

  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  useEffect(() => {
    if (isVisible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isVisible, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal isModal={isVisible}>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel isOpen={isVisible} {...panelProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
