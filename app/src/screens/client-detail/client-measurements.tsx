import type { Client } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { usePagedQuery } from '../../api/use-paged-query';
import { NextPageButton } from '../../features/loading/next-page-button';
import { SectionFallback } from '../../features/loading/section-fallback';
import { MeasurementSetCard } from '../../features/measurements/measurement-set-card';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Button, Column, Section, Text } from '../../ui';

const EMPTY_TEXTS: Record<Client['source'], string> = {
  added: 'None yet. Add a set at their first fitting.',
  purchase: "You haven't taken any. The measurements they sent are in each project.",
};

export function ClientMeasurements({ client }: { client: Client }): ReactElement {
  const navigation = useAppNavigation();
  const clientId = client.id;
  const setsQuery = usePagedQuery('listMeasurementSets', { query: { clientId } });
  return (
    <Section
      title="Measurements"
      gap="xs"
      action={
        <Button
          label="Add"
          accessibilityLabel="Add measurements"
          variant="plain"
          isSmall
          style={styles.addButton}
          onPress={() => navigation.navigate('MeasurementForm', { clientId })}
        />
      }
    >
      <Column gap="md">
        <SectionFallback query={setsQuery} />
        {setsQuery.data?.length === 0 && (
          <Text color="textSecondary">{EMPTY_TEXTS[client.source]}</Text>
        )}
        {setsQuery.data?.map((set) => (
          <MeasurementSetCard
            key={set.id}
            set={set}
            onPress={() => navigation.navigate('MeasurementForm', { setId: set.id, clientId })}
          />
        ))}
        <NextPageButton query={setsQuery} />
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ addButton: { justifyContent: 'flex-end' } });
