import type { Order } from '@toile/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';

import { usePagedQuery } from '../../api/use-paged-query';
import { formatShortDate } from '../../features/formatting/dates';
import { PagedList } from '../../features/loading/paged-list';
import { Photo } from '../../features/photos/photo';
import { useCurrentUser } from '../../features/session/session-context';
import { Column, Icon, ListRow, SkeletonRows, Text } from '../../ui';

/** The other party and the order date: "Maison Verte · 31 Jan". */
export function describeOrder(order: Order, userId: string): string {
  const partyName = order.customerId === userId ? order.store.name : order.customer.displayName;
  return `${partyName} · ${formatShortDate(order.createdAt)}`;
}

interface OrderPickerProps {
  selectedOrderId: string | null;
  onPick: (orderId: string) => void;
}

/** The user's orders in the current mode, as a single choice. */
export function OrderPicker({ selectedOrderId, onPick }: OrderPickerProps): ReactElement {
  const user = useCurrentUser();
  const ordersQuery = usePagedQuery('listOrders', { query: { role: user.mode } });

  function renderOrder(order: Order): ReactElement {
    const isSelected = order.id === selectedOrderId;
    return (
      <ListRow role="radio" aria-checked={isSelected} onPress={() => onPick(order.id)}>
        <Photo image={order.product.image} width={48} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {order.product.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {describeOrder(order, user.id)}
          </Text>
        </Column>
        <Icon
          source={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'text' : 'inputBorder'}
        />
      </ListRow>
    );
  }

  return (
    <PagedList
      query={ordersQuery}
      extraData={selectedOrderId}
      skeleton={<SkeletonRows leading="garment" />}
      emptyState={{
        icon: Scissors,
        title: 'No projects yet',
        description: 'You can submit your ticket without one.',
      }}
      renderItem={({ item }) => renderOrder(item)}
    />
  );
}
