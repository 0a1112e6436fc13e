import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Badges, Role } from '@toile/contract';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Compass from 'lucide-react-native/icons/compass';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../features/formatting/numbers';
import type { TabParams } from '../features/navigation/screen-params';
import { useBadges } from '../features/notifications/use-badges';
import {
  Badge,
  Icon,
  type IconSource,
  TabList,
  Text,
  Touchable,
  createStyles,
  spacing,
} from '../ui';

const TABS: Record<keyof TabParams, { label: string; icon: IconSource }> = {
  Feed: { label: 'Feed', icon: House },
  Discover: { label: 'Discover', icon: Compass },
  Projects: { label: 'Projects', icon: Scissors },
  Account: { label: 'Account', icon: CircleUser },
  Dashboard: { label: 'Dashboard', icon: LayoutDashboard },
  Catalogue: { label: 'Catalogue', icon: Shirt },
  Clients: { label: 'Clients', icon: Users },
  OwnStore: { label: 'Store', icon: Store },
};

interface TabBadge {
  count: number;
  /** For screen readers. */
  description: string;
}

function createProjectBadge(count: number): TabBadge {
  return { count, description: formatCount(count, 'updated project') };
}

function createModeBadge(badges: Badges, mode: Role): TabBadge {
  const count = badges[mode].unreadMessageCount + badges[mode].unseenOrderCount;
  return { count, description: `${formatCount(count, 'update')} in ${mode} mode` };
}

/** The tab that holds the mode switch counts the other mode's updates. */
function useTabBadges(): Partial<Record<keyof TabParams, TabBadge>> {
  const badges = useBadges();
  return {
    Projects: createProjectBadge(badges.customer.unseenOrderCount),
    Dashboard: createProjectBadge(badges.designer.unseenOrderCount),
    Account: createModeBadge(badges, 'designer'),
    OwnStore: createModeBadge(badges, 'customer'),
  };
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const tabBadges = useTabBadges();
  return (
    <TabList style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParams;
        const { label, icon } = TABS[tabName];
        const badge = tabBadges[tabName];
        const isSelected = index === state.index;
        const color = isSelected ? 'text' : 'textSecondary';

        function selectTab(): void {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-valuetext={badge?.count ? badge.description : undefined}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon source={icon} size={24} color={color} strokeWidth={isSelected ? 1.9 : 1.6} />
            <Text
              variant={isSelected ? 'microStrong' : 'micro'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.25}
            >
              {label}
            </Text>
            {badge && <Badge count={badge.count} style={styles.badge} />}
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, minHeight: 49, paddingTop: spacing.sm },
  badge: { position: 'absolute', top: 3, left: '50%', marginLeft: spacing.sm },
}));
