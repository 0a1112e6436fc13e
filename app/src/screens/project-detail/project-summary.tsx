import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ProjectProps, getOtherPartyName } from './project-props';
import { formatAmount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { isOrderActive } from '../../features/orders/order-state';
import { OrderStatusChip } from '../../features/orders/order-status-chip';
import { Photo } from '../../features/photos/photo';
import { Column, Row, Text, Touchable, spacing, useMinWidthStyle } from '../../ui';

export const SUMMARY_PHOTO_WIDTH = 76;
const MIN_TEXT_WIDTH = 160;
/** A longer name is set in a smaller size, to keep the status in view. */
const MAX_TITLE_SIZE_LENGTH = 36;

interface ProjectSummaryProps extends ProjectProps {
  onChangeStatus: () => void;
}

export function ProjectSummary({ order, role, onChangeStatus }: ProjectSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const textStyle = useMinWidthStyle(MIN_TEXT_WIDTH);
  const canChangeStatus = role === 'designer' && isOrderActive(order);
  const { name, image } = order.product;
  const amount = formatAmount(order.amountMinor, order.currency);
  return (
    <Row gap="md" isWrapping>
      <Touchable
        aria-label={role === 'customer' ? 'View the piece' : 'View the product'}
        disabled={role === 'customer' && order.hasDeletedParty}
        onPress={() => navigation.navigate('ProductDetail', { productId: order.productId })}
        style={styles.photo}
      >
        <Photo image={image} width={SUMMARY_PHOTO_WIDTH} />
      </Touchable>
      <Column style={textStyle}>
        <Text role="heading" variant={name.length > MAX_TITLE_SIZE_LENGTH ? 'subtitle' : 'title'}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`${getOtherPartyName({ order, role })} · ${amount}`}
        </Text>
        <View style={styles.chip}>
          <OrderStatusChip
            status={order.status}
            onPress={canChangeStatus ? onChangeStatus : undefined}
          />
        </View>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { alignSelf: 'flex-start' },
  chip: { alignItems: 'flex-start', paddingVertical: spacing.sm },
});
