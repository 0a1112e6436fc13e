import Bookmark from 'lucide-react-native/icons/bookmark';
import Gift from 'lucide-react-native/icons/gift';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Mail from 'lucide-react-native/icons/mail';
import Ruler from 'lucide-react-native/icons/ruler';
import Settings from 'lucide-react-native/icons/settings';
import Shirt from 'lucide-react-native/icons/shirt';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { ProfileSummary } from './profile-summary';
import { useApiQuery } from '../../api/use-api-query';
import { RefreshBanner } from '../../features/loading/refresh-banner';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { ModeSwitchCard } from '../../features/session/mode-switch-card';
import { TicketsMenuRow } from '../../features/tickets/tickets-menu-row';
import { Column, IconButton, MenuRow, Section } from '../../ui';

function formatMenuCount(count: number | undefined): string | undefined {
  return count ? String(count) : undefined;
}

export function AccountScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const summaryQuery = useApiQuery('getAccountSummary', {});
  const summary = summaryQuery.data;
  const refreshControl = useRefreshControl(summaryQuery.refetch);
  useRefetchOnFocus(summaryQuery.refetch);

  return (
    <TabScreen
      title="Account"
      actions={<IconButton icon={Settings} label="Settings" onPress={() => navigate('Settings')} />}
    >
      <RefreshBanner query={summaryQuery} />
      <ScreenScrollView refreshControl={refreshControl}>
        <Column gap="lg">
          <ProfileSummary />
          <ModeSwitchCard />
        </Column>
        <Section title="Yours" gap="xs">
          <Column>
            <MenuRow
              label="Measurements"
              icon={Ruler}
              value={formatMenuCount(summary?.measurementSetCount)}
              onPress={() => navigate('Measurements')}
            />
            <MenuRow
              label="Saved posts"
              icon={Bookmark}
              value={formatMenuCount(summary?.savedPostCount)}
              onPress={() => navigate('SavedPosts')}
            />
            <MenuRow
              label="Saved products"
              icon={Shirt}
              value={formatMenuCount(summary?.savedProductCount)}
              onPress={() => navigate('SavedProducts')}
            />
            <MenuRow
              label="Wishlist"
              icon={Gift}
              value={summary && (summary.isWishlistPublic ? 'Public' : 'Private')}
              onPress={() => navigate('Wishlist')}
            />
            <MenuRow
              label="My reviews"
              icon={Star}
              value={formatMenuCount(summary?.reviewCount)}
              onPress={() => navigate('OwnReviews')}
            />
          </Column>
        </Section>
        <Section title="Support" gap="xs">
          <Column>
            <MenuRow label="Help & contacts" icon={LifeBuoy} onPress={() => navigate('Help')} />
            <MenuRow label="Submit ticket" icon={Mail} onPress={() => navigate('TicketForm', {})} />
            <TicketsMenuRow />
          </Column>
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}
