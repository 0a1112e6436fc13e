import { useQueryClient } from '@tanstack/react-query';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { setCachedResponse } from '../../api/query-cache';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useCurrentUser } from '../../features/session/session-context';
import { Column, MenuRow, SwitchRow, playSelectionHaptic } from '../../ui';

function describeVisibility(isPublic: boolean | undefined): string {
  if (isPublic === undefined) return 'This setting has not loaded yet.';
  return isPublic ? 'Anyone on Toile can see it on your profile.' : 'Private: only you can see it.';
}

export function VisibilitySettings(): ReactElement {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const { showError } = useWriteGuard();
  const { data: summary } = useApiQuery('getAccountSummary', {});

  const update = useApiMutation('updateWishlist', {
    // Mutations of one scope run in series, so the server ends in the state of the last tap.
    scope: { id: 'wishlistVisibility' },
    invalidatedRoutes: ['getAccountSummary', 'getProfile'],
    onSuccess({ isPublic: isWishlistPublic }) {
      if (summary) {
        setCachedResponse(queryClient, 'getAccountSummary', {}, { ...summary, isWishlistPublic });
      }
    },
    onError: showError,
  });
  const isPublic = update.isPending ? update.variables.body.isPublic : summary?.isWishlistPublic;

  function changeVisibility(shouldBePublic: boolean): void {
    playSelectionHaptic();
    update.mutate({ body: { isPublic: shouldBePublic } });
  }

  return (
    <Column hasGutter>
      <SwitchRow
        icon={isPublic ? Globe : Lock}
        label="Public wishlist"
        description={describeVisibility(isPublic)}
        isOn={isPublic === true}
        isDisabled={isPublic === undefined}
        requiresConnection
        onChange={changeVisibility}
      />
      <MenuRow
        icon={CircleUser}
        label="View and share your profile"
        onPress={() => navigation.push('Profile', { userId })}
      />
    </Column>
  );
}
