import { useEffect } from 'react';

import { useAppNavigation } from './screen-params';

/** Refetches a query each time the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(
  refetch: (options: { cancelRefetch: boolean }) => Promise<unknown>,
): void {
  const navigation = useAppNavigation();
  useEffect(
    () => navigation.addListener('focus', () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
