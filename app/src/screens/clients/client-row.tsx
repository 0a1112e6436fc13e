import type { Client } from '@toile/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatShortDate } from '../../features/formatting/dates';
import { formatCount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { OrderStatusChip } from '../../features/orders/order-status-chip';
import { Avatar } from '../../features/photos/avatar';
import { Column, Icon, ListRow, Row, Text } from '../../ui';

/** With less room than this, scaled with the text, the chip wraps to a line of its own. */
const MIN_TEXT_WIDTH = 120;

function describeClient({ source, orderCount, lastMeasuredAt }: Client): string {
  if (source === 'purchase') return `Ordered · ${formatCount(orderCount, 'project')}`;
  if (!lastMeasuredAt) return 'Added by you · not measured';
  // No-break spaces make the date wrap as a whole.
  return `Added by you · measured ${formatShortDate(lastMeasuredAt).replaceAll(' ', '\u00A0')}`;
}

export function ClientRow({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  return (
    <ListRow onPress={() => navigation.navigate('ClientDetail', { clientId: client.id })}>
      <Avatar name={client.name} imageUrl={client.avatarUrl} size={48} />
      <Row isFlexible isWrapping gap="sm">
        <Column style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {client.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {describeClient(client)}
          </Text>
        </Column>
        {client.activeOrderStatus && <OrderStatusChip status={client.activeOrderStatus} />}
      </Row>
      {!client.activeOrderStatus && <Icon source={ChevronRight} size={18} color="textSecondary" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  texts: { flexGrow: 1, flexShrink: 1 },
});
