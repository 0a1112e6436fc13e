import { type Category, LIMITS, MEASUREMENT_KEYS, type MeasurementKey } from '@toile/contract';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CustomMeasurementSheet } from './custom-measurement-sheet';
import { InstructionSheet } from './instruction-sheet';
import { MEASUREMENT_LABELS, UNIT_NAMES } from './measurement-labels';
import { MeasurementRow } from './measurement-row';
import { MeasurementWarnings } from './measurement-warnings';
import { UnitSwitch } from './unit-switch';
import {
  type MeasurementForm,
  changeUnit,
  replaceValues,
  useDebouncedSnapshot,
} from './use-measurement-form';
import { Button, Section, Text, useDialogs } from '../../ui';

interface MeasurementFieldsProps {
  form: MeasurementForm;
  /** The garment that `length` is for, if there is one. */
  category?: Category;
  isUnitFixed?: boolean;
}

/** Every standard and custom measurement of a form, with its warnings. */
export function MeasurementFields({
  form,
  category,
  isUnitFixed,
}: MeasurementFieldsProps): ReactElement {
  const { control } = form;
  const { askConfirmation } = useDialogs();
  const unit = useWatch({ control, name: 'unit' });
  const snapshot = useDebouncedSnapshot(form);
  const { fields: customFields, append, remove } = useFieldArray({ control, name: 'customValues' });
  // Kept after a blur, so that the fraction keys stay when the keyboard is dismissed.
  const [activeLabel, setActiveLabel] = useState<string>();
  const [explainedKey, setExplainedKey] = useState<MeasurementKey>('chest');
  const [openSheet, setOpenSheet] = useState<'instructions' | 'custom'>();

  function explainMeasurement(key: MeasurementKey): void {
    setExplainedKey(key);
    setOpenSheet('instructions');
  }

  async function removeCustomValue(index: number): Promise<void> {
    const { name, value } = form.getValues(`customValues.${index}`);
    const isConfirmed =
      value.text === '' ||
      (await askConfirmation({
        title: `Remove ${name}?`,
        description: 'Its value is removed too.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) remove(index);
  }

  return (
    <>
      <Section
        title={`In ${UNIT_NAMES[unit]}`}
        gap="md"
        action={
          !isUnitFixed && <UnitSwitch value={unit} onChange={(value) => changeUnit(form, value)} />
        }
      >
        {MEASUREMENT_KEYS.map((key) => (
          <Fragment key={key}>
            <MeasurementRow
              control={control}
              name={`values.${key}`}
              measurementKey={key}
              label={MEASUREMENT_LABELS[key]}
              unit={unit}
              hasFractionKeys={activeLabel === MEASUREMENT_LABELS[key]}
              onFocus={() => setActiveLabel(MEASUREMENT_LABELS[key])}
              action={{
                icon: Info,
                label: `How to measure ${key}`,
                onPress: () => explainMeasurement(key),
              }}
            />
            <MeasurementWarnings
              snapshot={snapshot}
              lastKey={key}
              onFix={(values) => replaceValues(form, values)}
            />
          </Fragment>
        ))}
      </Section>
      <Section title="Custom measurements" gap="md">
        {customFields.map(({ id, name }, index) => (
          <MeasurementRow
            key={id}
            control={control}
            name={`customValues.${index}.value`}
            label={name}
            unit={unit}
            hasFractionKeys={activeLabel === name}
            onFocus={() => setActiveLabel(name)}
            action={{
              icon: CircleMinus,
              label: `Remove ${name}`,
              onPress: () => removeCustomValue(index),
            }}
          />
        ))}
        {customFields.length < LIMITS.customMeasurementCount ? (
          <Button
            label="Add a measurement"
            icon={Plus}
            variant="secondary"
            isSmall
            onPress={() => setOpenSheet('custom')}
            style={styles.addButton}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {`A set holds up to ${LIMITS.customMeasurementCount} custom measurements.`}
          </Text>
        )}
      </Section>
      <InstructionSheet
        measurementKey={explainedKey}
        category={category}
        isOpen={openSheet === 'instructions'}
        onClose={() => setOpenSheet(undefined)}
      />
      <CustomMeasurementSheet
        customNames={customFields.map(({ name }) => name)}
        isOpen={openSheet === 'custom'}
        onAdd={(name) => append({ name, value: { text: '' } }, { shouldFocus: false })}
        onClose={() => setOpenSheet(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({ addButton: { alignSelf: 'flex-start' } });
