import { type StackActionType, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import type { LinkTarget } from './link-format';
import { usePendingLink } from './pending-link-provider';
import { useDialogs } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { useCurrentUser } from '../session/session-context';

function createPushAction({ kind, id }: LinkTarget): StackActionType {
  switch (kind) {
    case 'post':
      return StackActions.push('PostDetail', { postId: id });
    case 'product':
      return StackActions.push('ProductDetail', { productId: id });
    case 'store':
      return StackActions.push('Store', { storeId: id });
    case 'profile':
      return StackActions.push('Profile', { userId: id });
  }
}

/**
 * Pushes the screen of each received link, once profile setup is complete. Call it from the parent
 * of the signed-in navigator, whose effects run after that navigator has mounted.
 */
export function useDeepLinks(): void {
  const navigation = useAppNavigation();
  const { closeDialog } = useDialogs();
  const hasProfile = useCurrentUser().displayName !== '';
  const [pendingLink, setPendingLink] = usePendingLink();

  useEffect(() => {
    if (!pendingLink || !hasProfile) return;
    setPendingLink(null);
    closeDialog();
    navigation.dispatch(createPushAction(pendingLink));
  }, [navigation, closeDialog, hasProfile, pendingLink, setPendingLink]);
}
