import type { Role } from '@toile/contract';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scissors from 'lucide-react-native/icons/scissors';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';

import { useCurrentUser } from './session-context';
import { useSwitchMode } from './use-switch-mode';
import { Badge, Card, Column, Icon, Row, Text, Touchable, playSelectionHaptic } from '../../ui';
import { formatCount } from '../formatting/numbers';
import { useAppNavigation } from '../navigation/screen-params';
import { useBadges } from '../notifications/use-badges';

const MODE_ICONS = { customer: ShoppingBag, designer: Scissors };
const MODE_DESCRIPTIONS: Record<Role, string> = {
  customer: 'Browse and order for yourself',
  designer: 'Manage your store and orders',
};

/** Switches to the other mode and shows its badge. Without a store, it opens Store setup. */
export function ModeSwitchCard(): ReactElement {
  const navigation = useAppNavigation();
  const { mode, storeId } = useCurrentUser();
  const switchMode = useSwitchMode();
  const targetMode = mode === 'customer' ? 'designer' : 'customer';
  const { unreadMessageCount, unseenOrderCount } = useBadges()[targetMode];
  const badgeCount = unreadMessageCount + unseenOrderCount;
  const label = `Switch to ${targetMode}`;
  const description =
    storeId === null ? 'Open a store and take orders' : MODE_DESCRIPTIONS[targetMode];

  function handlePress(): void {
    if (storeId === null) {
      navigation.navigate('StoreSetup');
    } else {
      playSelectionHaptic();
      switchMode(targetMode);
    }
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={badgeCount > 0 ? formatCount(badgeCount, 'update') : undefined}
      accessibilityHint={description}
      onPress={handlePress}
    >
      <Card>
        <Row gap="md">
          <Icon source={MODE_ICONS[targetMode]} />
          <Column isFlexible>
            <Text variant="bodyStrong">{label}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Column>
          <Badge count={badgeCount} />
          <Icon source={ArrowLeftRight} size={18} />
        </Row>
      </Card>
    </Touchable>
  );
}
