import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { Column, Divider, MenuRow, spacing } from '../../ui';

/** The last row of a fit report's card. Renders nothing if the set has been deleted. */
export function SavedSetRow({ setId }: { setId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const setQuery = useApiQuery('getMeasurementSet', { params: { id: setId } });
  useRefetchOnFocus(setQuery.refetch);
  if (hasErrorCode(setQuery.error, 'not_found')) return null;
  return (
    <Column style={styles.container}>
      <Divider />
      <MenuRow
        icon={Ruler}
        label="Correct your saved measurements"
        description="So that your next order fits."
        onPress={() => navigation.navigate('MeasurementForm', { setId })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Puts the row's own bottom border on the card's.
  container: { marginTop: spacing.xs, marginBottom: -spacing.lg - 1 },
});
