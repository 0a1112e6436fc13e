import type { Order } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAwaitingShipment, isOrderActive } from './order-state';
import { OrderStatusChip } from './order-status-chip';
import { capitalizeText, describeOrderTiming } from './order-text';
import { OrderTitle } from './order-title';
import { Column, Row, Text, Touchable, createStyles, spacing, useMinWidthStyle } from '../../ui';
import { countDaysUntil } from '../formatting/dates';
import { useAppNavigation } from '../navigation/screen-params';
import { Photo } from '../photos/photo';

const PHOTO_WIDTH = 52;
const MIN_LINK_WIDTH = 156;

interface DesignerOrderRowProps {
  order: Order;
  /** Called by the chip of an active order. Pass the order on to a `StatusSheet`. */
  onChangeStatus: (order: Order) => void;
  /** False in a list of one customer's orders. */
  hasCustomerName?: boolean;
}

/** It has no gutter of its own. */
export function DesignerOrderRow({
  order,
  onChangeStatus,
  hasCustomerName = true,
}: DesignerOrderRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const linkWidthStyle = useMinWidthStyle(MIN_LINK_WIDTH);
  const { text, isCritical } = describeOrderTiming(order);
  const isDueSoon = isAwaitingShipment(order) && countDaysUntil(order.dueDate) <= 1;
  const captionColor = isCritical || isDueSoon ? 'danger' : 'textSecondary';

  return (
    <Row isWrapping justify="flex-end" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('ProjectDetail', { orderId: order.id })}
        style={[styles.link, linkWidthStyle]}
      >
        <Photo image={order.product.image} width={PHOTO_WIDTH} />
        <Column isFlexible>
          <OrderTitle order={order} />
          <Row isWrapping style={styles.caption}>
            {hasCustomerName && (
              <Text variant="caption" color={captionColor} numberOfLines={1} style={styles.text}>
                {`${order.customer.displayName} ·`}
              </Text>
            )}
            <Text variant="caption" color={captionColor} style={styles.text}>
              {hasCustomerName ? text : capitalizeText(text)}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <View style={styles.chip}>
        <OrderStatusChip
          status={order.status}
          onPress={isOrderActive(order) ? () => onChangeStatus(order) : undefined}
        />
      </View>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    columnGap: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  caption: { columnGap: spacing.xs },
  text: { flexShrink: 1 },
  // The padding contains the chip's hit slop, which Android clips at the parent's bounds.
  chip: { paddingVertical: spacing.sm },
}));
