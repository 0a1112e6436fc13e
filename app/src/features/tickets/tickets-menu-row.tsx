import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { MenuRow } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { useBadgeRefresh, useUnseenReplyCount } from '../notifications/use-badges';

export function TicketsMenuRow(): ReactElement {
  const navigation = useAppNavigation();
  const unseenReplyCount = useUnseenReplyCount();
  useBadgeRefresh();
  return (
    <MenuRow
      label="My tickets"
      icon={Inbox}
      value={unseenReplyCount > 0 ? `${unseenReplyCount} new` : undefined}
      onPress={() => navigation.navigate('Tickets')}
    />
  );
}
