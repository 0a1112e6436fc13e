import type { MeasurementKey } from '@toile/contract';
import type { ReactElement } from 'react';

import { FormBody } from '../../features/forms/form-body';
import {
  MEASUREMENT_LABELS,
  formatMeasurementWithUnit,
} from '../../features/measurements/measurement-labels';
import { MeasurementWarnings } from '../../features/measurements/measurement-warnings';
import { SaveSetButton, SetNameField } from '../../features/measurements/set-editor-parts';
import {
  replaceValues,
  useDebouncedSnapshot,
} from '../../features/measurements/use-measurement-form';
import type { SetEditor } from '../../features/measurements/use-set-editor';
import { Column, MenuRow, Text } from '../../ui';

interface ReviewStepProps {
  editor: SetEditor;
  keys: readonly MeasurementKey[];
  onEdit: (stepIndex: number) => void;
}

export function ReviewStep({ editor, keys, onEdit }: ReviewStepProps): ReactElement {
  const snapshot = useDebouncedSnapshot(editor.form);
  return (
    <FormBody footer={<SaveSetButton editor={editor} />}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          Check and save
        </Text>
        <Text color="textSecondary">Tap a measurement to take it again.</Text>
      </Column>
      <MeasurementWarnings
        snapshot={snapshot}
        onFix={(values) => replaceValues(editor.form, values)}
      />
      <SetNameField editor={editor} />
      <Column>
        {keys.map((key, index) => {
          const value = snapshot.values[key];
          return (
            <MenuRow
              key={key}
              label={MEASUREMENT_LABELS[key]}
              value={value ? formatMeasurementWithUnit(value, snapshot.unit) : 'Skipped'}
              onPress={() => onEdit(index)}
            />
          );
        })}
      </Column>
    </FormBody>
  );
}
