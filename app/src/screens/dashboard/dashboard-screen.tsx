import type { Order } from '@toile/contract';
import { type ReactElement, useState } from 'react';

import { DashboardSkeleton } from './dashboard-skeleton';
import { EarningsCard } from './earnings-card';
import { NextSteps } from './next-steps';
import { useApiQuery } from '../../api/use-api-query';
import { QueryView } from '../../features/loading/query-view';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { DesignerOrderRow } from '../../features/orders/designer-order-row';
import { StatusSheet } from '../../features/orders/status-sheet';
import { Button, Column, Row, Text } from '../../ui';

function RecentProjects({ orders }: { orders: Order[] }): ReactElement {
  const navigation = useAppNavigation();
  const [sheetOrder, setSheetOrder] = useState<Order | null>(null);
  return (
    <Column>
      <Row gap="md">
        <Column isFlexible>
          <Text role="heading" variant="title">
            Recent projects
          </Text>
        </Column>
        <Button
          label="See all"
          variant="plain"
          isSmall
          onPress={() => navigation.navigate('AllProjects')}
        />
      </Row>
      {orders.map((order) => (
        <DesignerOrderRow key={order.id} order={order} onChangeStatus={setSheetOrder} />
      ))}
      <StatusSheet order={sheetOrder} onClose={() => setSheetOrder(null)} />
    </Column>
  );
}

export function DashboardScreen(): ReactElement {
  const dashboardQuery = useApiQuery('getDashboard', {});
  const refreshControl = useRefreshControl(dashboardQuery.refetch);
  useRefetchOnFocus(dashboardQuery.refetch);
  return (
    <TabScreen title="Dashboard">
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {(dashboard) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <Column gap="lg">
              <EarningsCard dashboard={dashboard} />
              {dashboard.recentOrders.length > 0 ? (
                <RecentProjects orders={dashboard.recentOrders} />
              ) : (
                <NextSteps dashboard={dashboard} />
              )}
            </Column>
          </ScreenScrollView>
        )}
      </QueryView>
    </TabScreen>
  );
}
