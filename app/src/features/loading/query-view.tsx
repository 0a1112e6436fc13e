import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryFallback } from './query-fallback';
import { RefreshBanner } from './refresh-banner';
import { hasErrorCode } from '../../api/request-error';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  itemName?: string;
  /** False if the content places its own `RefreshBanner`, or is a form. */
  hasBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, cached or fresh, and otherwise its fallback. */
export function QueryView<Data>({
  query,
  skeleton,
  itemName,
  hasBanner = true,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (query.data === undefined || hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.fallback}>
        <QueryFallback query={query} skeleton={skeleton} itemName={itemName} />
      </ScrollView>
    );
  }
  return (
    <>
      {hasBanner && <RefreshBanner query={query} />}
      {children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({ fallback: { flexGrow: 1 } });
