import type { Order } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ProjectRowLayout } from './project-row-layout';
import { formatAmount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { OrderProgressIndicator } from '../../features/orders/order-progress-indicator';
import { OrderStatusChip } from '../../features/orders/order-status-chip';
import {
  capitalizeText,
  describeOrderTiming,
  formatRelativeDay,
} from '../../features/orders/order-text';
import { OrderTitle } from '../../features/orders/order-title';
import { useIsChipStacked } from '../../features/orders/use-is-chip-stacked';
import { Column, Row, Text, Touchable } from '../../ui';

function RefundCaption({ order }: { order: Order }): ReactElement {
  const amount = formatAmount(order.amountMinor, order.currency);
  return (
    <Text variant="caption" color="textSecondary">
      {order.refundStatus === 'refunded' ? `${amount} refunded` : `${amount} refund pending`}
    </Text>
  );
}

export function ProjectRow({ order }: { order: Order }): ReactElement {
  const navigation = useAppNavigation();
  const isChipStacked = useIsChipStacked();
  const Stack = isChipStacked ? Column : Row;
  const { text, isCritical } = describeOrderTiming(order);
  const isAwaitingConfirmation = order.status === 'paid' && !isCritical;
  return (
    <Touchable onPress={() => navigation.navigate('ProjectDetail', { orderId: order.id })}>
      <ProjectRowLayout
        image={order.product.image}
        footer={
          order.status === 'cancelled' ? (
            <RefundCaption order={order} />
          ) : (
            <OrderProgressIndicator status={order.status} />
          )
        }
      >
        <Stack gap="sm" align="flex-start">
          <Column isFlexible={!isChipStacked} style={styles.texts}>
            <OrderTitle order={order} />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {order.store.name}
            </Text>
            <Text variant="caption" color={isCritical ? 'danger' : 'textSecondary'}>
              {isAwaitingConfirmation
                ? `Ordered ${formatRelativeDay(order.createdAt)}`
                : capitalizeText(text)}
            </Text>
          </Column>
          <OrderStatusChip status={order.status} />
        </Stack>
      </ProjectRowLayout>
    </Touchable>
  );
}

const styles = StyleSheet.create({ texts: { maxWidth: '100%' } });
