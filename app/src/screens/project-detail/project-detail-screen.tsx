import type { Order } from '@toile/contract';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useState } from 'react';

import { CustomerActions } from './customer-actions';
import { DueCard } from './due-card';
import { MeasurementsSection } from './measurements-section';
import { OrderDetailsSection } from './order-details-section';
import { PaymentSection } from './payment-section';
import { ProblemReportCard } from './problem-report-card';
import { ProjectActionBar } from './project-action-bar';
import { ProjectDetailSkeleton } from './project-detail-skeleton';
import { DeletedPartyNotice, ProjectNotice } from './project-notice';
import { ProjectSummary } from './project-summary';
import { Timeline } from './timeline';
import { useMarkOrderSeen } from './use-mark-order-seen';
import { QueryView } from '../../features/loading/query-view';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { findOpenReport } from '../../features/orders/order-state';
import { StatusSheet } from '../../features/orders/status-sheet';
import { useOrderQuery } from '../../features/orders/use-order-query';
import { useCurrentUser } from '../../features/session/session-context';
import { Column, Divider, Header, IconButton, Screen } from '../../ui';

interface ProjectContentProps {
  order: Order;
  refresh: () => Promise<unknown>;
}

function ProjectContent({ order, refresh }: ProjectContentProps): ReactElement {
  const role = useCurrentUser().id === order.customerId ? 'customer' : 'designer';
  const refreshControl = useRefreshControl(refresh);
  const [sheetOrder, setSheetOrder] = useState<Order | null>(null);
  useMarkOrderSeen(order);
  const openReport = findOpenReport(order);
  const closedReports = order.problemReports.filter(({ status }) => status === 'closed');
  const openStatusSheet = (): void => setSheetOrder(order);

  return (
    <>
      <ScreenScrollView refreshControl={refreshControl}>
        <Column gap="lg">
          <ProjectSummary order={order} role={role} onChangeStatus={openStatusSheet} />
          {order.hasDeletedParty && <DeletedPartyNotice role={role} />}
          <ProjectNotice order={order} role={role} />
          {openReport && <ProblemReportCard order={order} role={role} report={openReport} />}
          <DueCard order={order} />
        </Column>
        <Timeline order={order} role={role} />
        {closedReports.map((report) => (
          <ProblemReportCard key={report.id} order={order} role={role} report={report} />
        ))}
        <Divider />
        <MeasurementsSection order={order} role={role} />
        <Divider />
        <OrderDetailsSection order={order} role={role} />
        <Divider />
        <PaymentSection order={order} role={role} />
        {role === 'customer' && <CustomerActions order={order} />}
      </ScreenScrollView>
      {!order.hasDeletedParty && (
        <ProjectActionBar order={order} role={role} onChangeStatus={openStatusSheet} />
      )}
      <StatusSheet order={sheetOrder} onClose={() => setSheetOrder(null)} />
    </>
  );
}

export function ProjectDetailScreen({
  navigation,
  route,
}: ScreenProps<'ProjectDetail'>): ReactElement {
  const { orderId } = route.params;
  const orderQuery = useOrderQuery(orderId);
  return (
    <Screen>
      <Header title="Project">
        {orderQuery.data && (
          <IconButton
            icon={LifeBuoy}
            label="Get help with this project"
            onPress={() => navigation.navigate('TicketForm', { orderId })}
          />
        )}
      </Header>
      <QueryView query={orderQuery} skeleton={<ProjectDetailSkeleton />} itemName="project">
        {(order) => <ProjectContent key={order.id} order={order} refresh={orderQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
