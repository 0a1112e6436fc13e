import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '../services/device-services';

/** Makes queries pause while offline, and refetch on reconnecting or returning to the foreground. */
export function connectQueryManagers(network: NetworkMonitor): void {
  onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
  focusManager.setEventListener((setFocused) => {
    setFocused(AppState.currentState !== 'background');
    // iOS is `inactive` under a system alert or Control Centre, which should refetch nothing.
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
