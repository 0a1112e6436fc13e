import ListOrdered from 'lucide-react-native/icons/list-ordered';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MeasurementsSkeleton } from './measurements-skeleton';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import { MeasurementSetCard } from '../../features/measurements/measurement-set-card';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { ActionBar, Button, Column, Header, Screen, spacing, useDialogs } from '../../ui';

export function MeasurementsScreen({ navigation }: ScreenProps<'Measurements'>): ReactElement {
  const { showMenu } = useDialogs();
  const setsQuery = usePagedQuery('listMeasurementSets', { query: {} });

  function showAddMenu(): void {
    showMenu({
      title: 'How would you like to measure?',
      actions: [
        {
          label: 'Guide me',
          description: 'Step by step, with a soft tape measure.',
          icon: PersonStanding,
          onPress: () => navigation.navigate('GuidedMeasuring', {}),
        },
        {
          label: 'Enter them on one page',
          description: 'If you already have your numbers.',
          icon: ListOrdered,
          onPress: () => navigation.navigate('MeasurementForm', {}),
        },
      ],
    });
  }

  const addAction = { label: 'Add measurements', onPress: showAddMenu };
  return (
    <Screen>
      <Header title="Measurements" />
      <PagedList
        query={setsQuery}
        renderItem={({ item }) => (
          <Column hasGutter style={styles.row}>
            <MeasurementSetCard
              set={item}
              onPress={() => navigation.navigate('MeasurementForm', { setId: item.id })}
            />
          </Column>
        )}
        skeleton={<MeasurementsSkeleton />}
        emptyState={{
          icon: Ruler,
          title: 'No measurements yet',
          description: 'Measure once, and every piece you order is cut to fit.',
          action: addAction,
        }}
      />
      {Boolean(setsQuery.data?.length) && (
        <ActionBar>
          <Button {...addAction} />
        </ActionBar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.md } });
