import type { Order } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAwaitingShipment, isOrderActive } from './order-state';
import { OrderStatusChip } from './order-status-chip';
import { capitalizeText, describeOrderTiming } from './order-text';
import { OrderTitle } from './order-title';
import { useIsChipStacked } from './use-is-chip-stacked';
import { Column, Row, Text, Touchable, createStyles, spacing } from '../../ui';
import { countDaysUntil } from '../formatting/dates';
import { useAppNavigation } from '../navigation/screen-params';
import { Photo } from '../photos/photo';

const PHOTO_WIDTH = 52;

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
  const isChipStacked = useIsChipStacked();
  const { text, isCritical } = describeOrderTiming(order);
  const isDueSoon = isAwaitingShipment(order) && countDaysUntil(order.dueDate) <= 1;
  const captionColor = isCritical || isDueSoon ? 'danger' : 'textSecondary';
  const customerName = order.customer.displayName;
  const hasInlineName = hasCustomerName && !isChipStacked;

  return (
    <View style={[styles.row, !isChipStacked && styles.inlineRow]}>
      <Touchable
        onPress={() => navigation.navigate('ProjectDetail', { orderId: order.id })}
        style={[styles.link, isChipStacked ? styles.stackedLink : styles.inlineLink]}
      >
        <Photo image={order.product.image} width={PHOTO_WIDTH} />
        <Column isFlexible>
          <OrderTitle order={order} />
          {hasCustomerName && isChipStacked && (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {customerName}
            </Text>
          )}
          <Row isWrapping style={styles.caption}>
            {hasInlineName && (
              <Text variant="caption" color={captionColor} numberOfLines={1} style={styles.text}>
                {`${customerName} ·`}
              </Text>
            )}
            <Text variant="caption" color={captionColor} style={styles.text}>
              {hasInlineName ? text : capitalizeText(text)}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <View style={[styles.chip, isChipStacked && styles.stackedChip]}>
        <OrderStatusChip
          status={order.status}
          onPress={isOrderActive(order) ? () => onChangeStatus(order) : undefined}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  link: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md },
  inlineLink: { flex: 1, alignItems: 'center', paddingBottom: spacing.md },
  stackedLink: { alignItems: 'flex-start' },
  caption: { columnGap: spacing.xs },
  text: { flexShrink: 1 },
  // The padding contains the chip's hit slop, which Android clips at the parent's bounds.
  chip: { paddingVertical: spacing.sm },
  stackedChip: {
    alignItems: 'flex-start',
    paddingLeft: PHOTO_WIDTH + spacing.md,
    paddingBottom: spacing.md,
  },
}));
