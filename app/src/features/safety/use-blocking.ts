import type { RouteName } from '@toile/contract';

import { useApiMutation } from '../../api/use-api-mutation';
import { useDialogs, useToast } from '../../ui';
import { useWriteGuard } from '../forms/use-write-guard';

/** The routes whose responses depend on the caller's blocked users. */
const BLOCK_DEPENDENT_ROUTES: readonly RouteName[] = [
  'listBlockedUsers',
  'getProfile',
  'getStore',
  'getPost',
  'getProduct',
  'listFeed',
  'listProducts',
  'listStorePosts',
  'listStoreProducts',
  'listStoreReviews',
  'listSavedItems',
  'listWishlistItems',
  'search',
  'getAccountSummary',
  'listChannels',
  'getChannel',
  'openChannel',
  'getBadges',
];

interface Blocking {
  /** Asks for confirmation first. `onBlocked` runs once the server has applied the block. */
  blockUser(userId: string, name: string, onBlocked?: () => void): void;
  unblockUser(userId: string, name: string): void;
}

export function useBlocking(): Blocking {
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const showToast = useToast();
  const block = useApiMutation('blockUser', { invalidatedRoutes: BLOCK_DEPENDENT_ROUTES });
  const unblock = useApiMutation('unblockUser', { invalidatedRoutes: BLOCK_DEPENDENT_ROUTES });

  async function blockUser(userId: string, name: string, onBlocked?: () => void): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Block ${name}?`,
      description:
        "Their posts and pieces leave your lists, but their reviews stay. You can't message each other unless you have an open project together. You can undo this in Settings.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await block.mutateAsync({ params: { userId } }).then(() => {
      showToast({ message: `Blocked ${name}` });
      onBlocked?.();
    }, showError);
  }

  return {
    blockUser,
    unblockUser: (userId, name) =>
      unblock
        .mutateAsync({ params: { userId } })
        .then(() => showToast({ message: `Unblocked ${name}` }), showError),
  };
}
