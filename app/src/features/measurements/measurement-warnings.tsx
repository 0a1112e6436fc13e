import type { MeasurementKey, MeasurementValues, Measurements } from '@toile/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { listWarningGroups } from './warning-text';
import { Button, Column, Notice } from '../../ui';

interface MeasurementWarningsProps {
  snapshot: Measurements;
  /** Shows only the warnings that end at this measurement, so that each appears under one field. */
  lastKey?: MeasurementKey;
  /** Offers each suggested fix, and receives the values that it replaces. */
  onFix?: (values: MeasurementValues) => void;
}

/** Renders nothing for a plausible snapshot. */
export function MeasurementWarnings({
  snapshot,
  lastKey,
  onFix,
}: MeasurementWarningsProps): ReactElement | null {
  const groups = listWarningGroups(snapshot).filter(
    ({ warnings }) => lastKey === undefined || warnings.at(-1)?.key === lastKey,
  );
  if (groups.length === 0) return null;
  return (
    <Column gap="sm">
      {groups.map(({ title, description, fix }) => (
        <Notice
          key={title}
          tone="warning"
          icon={TriangleAlert}
          title={title}
          description={description}
        >
          {fix && onFix && (
            <Button
              label={fix.label}
              variant="secondary"
              isSmall
              onPress={() => onFix(fix.values)}
            />
          )}
        </Notice>
      ))}
    </Column>
  );
}
