import type { Checkout, Order } from '@toile/contract';
import Archive from 'lucide-react-native/icons/archive';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CheckoutRow } from './checkout-row';
import { ProjectRow } from './project-row';
import { ProjectsSkeleton } from './project-row-layout';
import { useActiveProjectsQuery } from './use-active-projects-query';
import { usePagedQuery } from '../../api/use-paged-query';
import { formatCount } from '../../features/formatting/numbers';
import { PagedList } from '../../features/loading/paged-list';
import { RefreshBanner } from '../../features/loading/refresh-banner';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import {
  ChoiceChips,
  type EmptyStateProps,
  type Option,
  Row,
  Text,
  Touchable,
  spacing,
} from '../../ui';

type ProjectFilter = 'active' | 'past';

const FILTER_OPTIONS: Option<ProjectFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'past', label: 'Past' },
];

function renderProject({ item }: { item: Checkout | Order }): ReactElement {
  return 'statusHistory' in item ? <ProjectRow order={item} /> : <CheckoutRow checkout={item} />;
}

export function ProjectsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<ProjectFilter>('active');
  // Both lists load at once, so that either opens offline.
  const activeQuery = useActiveProjectsQuery();
  const pastQuery = usePagedQuery('listOrders', { query: { status: 'past' } });
  const query = filter === 'active' ? activeQuery : pastQuery;
  const hasNoProjects = activeQuery.data?.length === 0 && pastQuery.data?.length === 0;
  const unseenPastCount = pastQuery.data?.filter(({ isUnseen }) => isUnseen).length ?? 0;

  const activeEmptyState: EmptyStateProps = {
    icon: Scissors,
    title: pastQuery.data?.length ? 'No active projects' : 'No projects yet',
    description: 'Order a piece and follow it here, from first cut to your door.',
    action: {
      label: 'Discover pieces',
      onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
    },
  };
  const pastEmptyState: EmptyStateProps = {
    icon: Archive,
    title: 'No past projects',
    description: 'Completed and cancelled projects are kept here.',
    action: { label: 'Show active projects', onPress: () => setFilter('active') },
  };

  return (
    <TabScreen title="Projects">
      {query.data && <RefreshBanner query={query} />}
      {!hasNoProjects && (
        <Row hasGutter gap="md" isWrapping style={styles.filters}>
          <ChoiceChips options={FILTER_OPTIONS} selection={filter} onPress={setFilter} />
          {filter === 'active' && unseenPastCount > 0 && (
            <Touchable onPress={() => setFilter('past')} hitSlop={spacing.lg}>
              <Text variant="caption" color="accent">
                {`${formatCount(unseenPastCount, 'update')} in Past`}
              </Text>
            </Touchable>
          )}
        </Row>
      )}
      <PagedList<Checkout | Order>
        key={filter}
        query={query}
        hasBanner={false}
        renderItem={renderProject}
        skeleton={<ProjectsSkeleton />}
        emptyState={filter === 'past' && !hasNoProjects ? pastEmptyState : activeEmptyState}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
