import type { Order } from '@toile/contract';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '../../ui';
import { Photo } from '../photos/photo';

interface OrderFormHeadingProps {
  order: Order;
  description: string;
}

/** Names the order that a form is about. */
export function OrderFormHeading({ order, description }: OrderFormHeadingProps): ReactElement {
  return (
    <Row gap="md">
      <Photo image={order.product.image} width={48} />
      <Column isFlexible>
        <Text variant="bodyStrong">{order.product.name}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
    </Row>
  );
}
