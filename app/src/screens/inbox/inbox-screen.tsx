import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { ChannelRow } from './channel-row';
import { SupportRow } from './support-row';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useBadgeRefresh, useUnseenReplyCount } from '../../features/notifications/use-badges';
import { useCurrentUser } from '../../features/session/session-context';
import { Header, Screen, SkeletonRows } from '../../ui';

const EMPTY_STATES = {
  customer: {
    description: 'Ask a designer about fabric, fit or timing before you order.',
    actionLabel: 'Find a designer',
    tabName: 'Discover',
  },
  designer: {
    description: 'Customers can write to you from your posts, products and store.',
    actionLabel: 'Open your catalogue',
    tabName: 'Catalogue',
  },
} as const;

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { mode } = useCurrentUser();
  const channelsQuery = usePagedQuery('listChannels', { query: { role: mode } });
  const unseenReplyCount = useUnseenReplyCount();
  const refetchBadges = useBadgeRefresh();
  const { description, actionLabel, tabName } = EMPTY_STATES[mode];

  async function refreshInbox(): Promise<void> {
    await Promise.all([channelsQuery.refresh(), refetchBadges()]);
  }

  return (
    <Screen>
      <Header title="Inbox" />
      <PagedList
        query={{ ...channelsQuery, refresh: refreshInbox }}
        header={
          unseenReplyCount > 0 ? <SupportRow unseenReplyCount={unseenReplyCount} /> : undefined
        }
        renderItem={({ item }) => <ChannelRow channel={item} />}
        skeleton={<SkeletonRows leading="avatar" />}
        emptyState={{
          icon: MessageCircle,
          title: 'No chats yet',
          description,
          action: {
            label: actionLabel,
            onPress: () => navigation.popTo('Tabs', { screen: tabName }),
          },
        }}
      />
    </Screen>
  );
}
