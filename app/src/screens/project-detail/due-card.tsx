import type { Order } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { countDaysUntil, formatLongDate } from '../../features/formatting/dates';
import { formatCount } from '../../features/formatting/numbers';
import { OrderProgressIndicator } from '../../features/orders/order-progress-indicator';
import { getStatusChangeTime } from '../../features/orders/order-state';
import { Card, Row, Text } from '../../ui';

function describeSchedule(order: Order): { title: string; detail?: string; isLate?: boolean } {
  const statusDate = formatLongDate(getStatusChangeTime(order));
  if (order.status === 'shipped') return { title: `Sent ${statusDate}` };
  if (order.status === 'completed') {
    return { title: `${order.receiptConfirmedAt ? 'Received' : 'Completed'} ${statusDate}` };
  }
  const title = `Due ${formatLongDate(order.dueDate)}`;
  const dayCount = countDaysUntil(order.dueDate);
  if (dayCount < 0) return { title, detail: `${formatCount(-dayCount, 'day')} late`, isLate: true };
  return { title, detail: dayCount === 0 ? 'Today' : `${formatCount(dayCount, 'day')} to go` };
}

export function DueCard({ order }: { order: Order }): ReactElement | null {
  if (order.status === 'cancelled') return null;
  const { title, detail, isLate } = describeSchedule(order);
  return (
    <Card gap="md">
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text
            variant={isLate ? 'captionStrong' : 'caption'}
            color={isLate ? 'danger' : 'textSecondary'}
          >
            {detail}
          </Text>
        ) : null}
      </Row>
      <OrderProgressIndicator status={order.status} />
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
