import type { Order } from '@toile/contract';
import { type ReactElement, useState } from 'react';

import { usePagedQuery } from '../../api/use-paged-query';
import { NextPageButton } from '../../features/loading/next-page-button';
import { SectionFallback } from '../../features/loading/section-fallback';
import { DesignerOrderRow } from '../../features/orders/designer-order-row';
import { StatusSheet } from '../../features/orders/status-sheet';
import { Column, Section } from '../../ui';

export function ClientOrders({ customerId }: { customerId: string }): ReactElement {
  const ordersQuery = usePagedQuery('listOrders', { query: { role: 'designer', customerId } });
  const [selectedOrder, setSelectedOrder] = useState<Order | null>(null);
  return (
    <Section title="Projects">
      <Column>
        <SectionFallback query={ordersQuery} />
        {ordersQuery.data?.map((order) => (
          <DesignerOrderRow
            key={order.id}
            order={order}
            hasCustomerName={false}
            onChangeStatus={setSelectedOrder}
          />
        ))}
      </Column>
      <NextPageButton query={ordersQuery} />
      <StatusSheet order={selectedOrder} onClose={() => setSelectedOrder(null)} />
    </Section>
  );
}
