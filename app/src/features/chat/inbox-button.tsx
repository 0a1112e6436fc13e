import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonVariant } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { useBadges, useUnseenReplyCount } from '../notifications/use-badges';
import { useCurrentUser } from '../session/session-context';

export function InboxButton({ variant }: { variant?: IconButtonVariant }): ReactElement {
  const navigation = useAppNavigation();
  const { mode } = useCurrentUser();
  const { unreadMessageCount } = useBadges()[mode];
  const unseenReplyCount = useUnseenReplyCount();
  return (
    <IconButton
      icon={MessageCircle}
      label="Inbox"
      variant={variant}
      badgeCount={unreadMessageCount + unseenReplyCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
