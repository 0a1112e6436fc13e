import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import type { Profile } from '@toile/contract';
import Gift from 'lucide-react-native/icons/gift';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useEffect } from 'react';

import { ProfileSummary } from './profile-summary';
import { createQueryKey, setCachedResponse } from '../../api/query-cache';
import { hasErrorCode } from '../../api/request-error';
import { usePagedQuery } from '../../api/use-paged-query';
import { RefreshBanner } from '../../features/loading/refresh-banner';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { ProductGrid } from '../../features/products/product-grid';
import { createWishlistInput } from '../../features/wishlist/wishlist-cache';
import { Column, EmptyState, Notice, Text } from '../../ui';

interface ProfileWishlistProps {
  profile: Profile;
  isOwnProfile: boolean;
  profileQuery: UseQueryResult<Profile>;
}

function PrivateWishlist({ profile, profileQuery }: ProfileWishlistProps): ReactElement {
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(profileQuery.refetch);

  // Products cached while the wishlist was public must not stay on the phone.
  useEffect(() => {
    const queryKey = createQueryKey('listWishlistItems', createWishlistInput(profile.id));
    queryClient.removeQueries({ queryKey });
  }, [queryClient, profile.id]);

  return (
    <>
      <RefreshBanner query={profileQuery} />
      <ScreenScrollView isFullBleed refreshControl={refreshControl}>
        <ProfileSummary profile={profile} />
        <EmptyState
          icon={Lock}
          title="This wishlist is private"
          description={`Only ${profile.displayName} can see it.`}
        />
      </ScreenScrollView>
    </>
  );
}

function VisibleWishlist({ profile, isOwnProfile }: ProfileWishlistProps): ReactElement | null {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const wishlistQuery = usePagedQuery('listWishlistItems', createWishlistInput(profile.id));

  // `not_found` means that the wishlist became private after the profile was fetched.
  const isDenied = hasErrorCode(wishlistQuery.error, 'not_found');
  useEffect(() => {
    if (!isDenied) return;
    const input = { params: { id: profile.id } };
    setCachedResponse(queryClient, 'getProfile', input, { ...profile, isWishlistPublic: false });
  }, [queryClient, profile, isDenied]);
  if (isDenied) return null;

  return (
    <ProductGrid
      query={wishlistQuery}
      header={
        <Column gap="xl">
          <ProfileSummary profile={profile} />
          <Column hasGutter gap="md">
            <Text role="heading" variant="subtitle">
              Wishlist
            </Text>
            {!profile.isWishlistPublic && (
              <Notice
                tone="neutral"
                icon={Lock}
                title="Only you can see this"
                description="Make your wishlist public to show it to people who open your profile."
              />
            )}
          </Column>
        </Column>
      }
      emptyState={{
        icon: Gift,
        title: 'Nothing here yet',
        description: isOwnProfile
          ? 'The pieces you add will appear here.'
          : `${profile.displayName} has not added any pieces.`,
        action: isOwnProfile
          ? { label: 'Add pieces', onPress: () => navigation.navigate('WishlistPicker') }
          : undefined,
      }}
    />
  );
}

/** The profile's summary above its wishlist, or above the statement that it is private. */
export function ProfileWishlist(props: ProfileWishlistProps): ReactElement {
  const isVisible = props.isOwnProfile || props.profile.isWishlistPublic;
  return isVisible ? <VisibleWishlist {...props} /> : <PrivateWishlist {...props} />;
}
