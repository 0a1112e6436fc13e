import type { Profile } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ProfileSkeleton } from './profile-summary';
import { ProfileWishlist } from './profile-wishlist';
import { hasErrorCode } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { useShare } from '../../features/links/use-share';
import { QueryView } from '../../features/loading/query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import { useCurrentUser } from '../../features/session/session-context';
import { Header, IconButton, Screen, useDialogs } from '../../ui';

function ProfileActions({ profile }: { profile: Profile }): ReactElement {
  const { id, displayName, isBlocked } = profile;
  const share = useShare();
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const actions = getSafetyActions({ authorId: id, authorName: displayName, isBlocked });
  return (
    <>
      <IconButton
        icon={Share}
        label="Share profile"
        onPress={() => share({ kind: 'profile', id, title: displayName })}
      />
      {actions.length > 0 && (
        <IconButton
          icon={Ellipsis}
          label="More options"
          onPress={() => showMenu({ title: displayName, actions })}
        />
      )}
    </>
  );
}

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  const { userId } = route.params;
  const isOwnProfile = useCurrentUser().id === userId;
  const profileQuery = useApiQuery('getProfile', { params: { id: userId } });
  useRefetchOnFocus(profileQuery.refetch);
  const isRemoved = hasErrorCode(profileQuery.error, 'not_found');

  return (
    <Screen>
      <Header title="Profile">
        {profileQuery.data && !isRemoved && <ProfileActions profile={profileQuery.data} />}
      </Header>
      <QueryView
        query={profileQuery}
        skeleton={<ProfileSkeleton />}
        itemName="profile"
        hasBanner={false}
      >
        {(profile) => (
          <ProfileWishlist
            profile={profile}
            profileQuery={profileQuery}
            isOwnProfile={isOwnProfile}
          />
        )}
      </QueryView>
    </Screen>
  );
}
