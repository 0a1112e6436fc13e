import {
  ACTIVE_ORDER_STATUSES,
  ORDER_STATUSES,
  type Order,
  type OrderStatus,
} from '@toile/contract';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApiQuery } from '../../api/use-api-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import { RefreshBanner } from '../../features/loading/refresh-banner';
import { DesignerOrderRow } from '../../features/orders/designer-order-row';
import { isOrderActive } from '../../features/orders/order-state';
import { ORDER_STATUS_LABELS } from '../../features/orders/order-text';
import { StatusSheet } from '../../features/orders/status-sheet';
import {
  ChoiceChips,
  Column,
  Header,
  type Option,
  Screen,
  SkeletonRows,
  Text,
  spacing,
} from '../../ui';

type StatusFilter = 'active' | 'all' | OrderStatus;

const FILTER_OPTIONS: Option<StatusFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'all', label: 'All' },
  ...ORDER_STATUSES.map((status) => ({ value: status, label: ORDER_STATUS_LABELS[status] })),
];

/** The other filters include past orders, whose due dates would bury the recent ones. */
const DUE_DATE_FILTERS: StatusFilter[] = ['active', ...ACTIVE_ORDER_STATUSES];

const NO_PROJECTS_STATE = {
  icon: Scissors,
  title: 'No projects yet',
  description: 'Projects appear here as soon as a customer pays.',
};

export function AllProjectsScreen(): ReactElement {
  const recentOrders = useApiQuery('getDashboard', {}, { enabled: false }).data?.recentOrders;
  const hasActiveOrders = recentOrders?.some(isOrderActive) ?? true;
  const [filter, setFilter] = useState<StatusFilter>(hasActiveOrders ? 'active' : 'all');
  const [sheetOrder, setSheetOrder] = useState<Order | null>(null);
  const sort = DUE_DATE_FILTERS.includes(filter) ? 'due_date' : 'newest';
  const ordersQuery = usePagedQuery('listOrders', {
    query: { role: 'designer', status: filter === 'all' ? undefined : filter, sort },
  });
  const noMatchesState = {
    icon: Scissors,
    title: 'No projects here',
    description: 'None of your projects has this status right now.',
    action: { label: 'Show all', onPress: () => setFilter('all') },
  };

  return (
    <Screen>
      <Header title="All projects" />
      {ordersQuery.data && <RefreshBanner query={ordersQuery} />}
      <ChoiceChips options={FILTER_OPTIONS} selection={filter} onPress={setFilter} isScrollable />
      {ordersQuery.data?.length !== 0 && !ordersQuery.isLoadingError && (
        <Text variant="overline" color="textSecondary" style={styles.sortLabel}>
          {sort === 'due_date' ? 'Soonest due first' : 'Newest first'}
        </Text>
      )}
      <PagedList
        key={filter}
        query={ordersQuery}
        hasBanner={false}
        renderItem={({ item }) => (
          <Column hasGutter>
            <DesignerOrderRow order={item} onChangeStatus={setSheetOrder} />
          </Column>
        )}
        skeleton={<SkeletonRows leading="garment" />}
        emptyState={filter === 'all' ? NO_PROJECTS_STATE : noMatchesState}
      />
      <StatusSheet order={sheetOrder} onClose={() => setSheetOrder(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sortLabel: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
