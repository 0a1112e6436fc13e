import type { Category, MeasurementKey } from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { FormBody } from '../../features/forms/form-body';
import { FRACTION_KEYS_HEIGHT } from '../../features/measurements/fraction-keys';
import { MeasurementDiagram } from '../../features/measurements/measurement-diagram';
import { MeasurementField } from '../../features/measurements/measurement-field';
import { findMeasurementError } from '../../features/measurements/measurement-input';
import { getInstructions } from '../../features/measurements/measurement-instructions';
import { MEASUREMENT_LABELS } from '../../features/measurements/measurement-labels';
import { MeasurementWarnings } from '../../features/measurements/measurement-warnings';
import { UnitSwitch } from '../../features/measurements/unit-switch';
import {
  type MeasurementForm,
  changeUnit,
  replaceValues,
  useDebouncedSnapshot,
} from '../../features/measurements/use-measurement-form';
import { Button, Column, Row, Text, spacing } from '../../ui';

/** The header, the text, the field with its keys and the buttons. Scaled with the text. */
const NON_DIAGRAM_HEIGHT = 470;
const MIN_DIAGRAM_HEIGHT = 140;
const MAX_DIAGRAM_HEIGHT = 460;
/** The window width, divided by the font scale, that "Next: Shoulder" and large figures need. */
const MIN_FULL_LAYOUT_WIDTH = 300;

interface MeasuringStepProps {
  form: MeasurementForm;
  measurementKey: MeasurementKey;
  category: Category | undefined;
  progressLabel: string;
  /** Undefined if the review is next. */
  nextKey: MeasurementKey | undefined;
  onSkip: () => void;
  onNext: () => void;
}

/** One instance serves every step, so that the keyboard stays open from one to the next. */
export function MeasuringStep({
  form,
  measurementKey,
  category,
  progressLabel,
  nextKey,
  onSkip,
  onNext,
}: MeasuringStepProps): ReactElement {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: `values.${measurementKey}` });
  const unit = useWatch({ control, name: 'unit' });
  const snapshot = useDebouncedSnapshot(form);
  // A warning takes its height from the diagram, so that the field stays where it is.
  const [warningHeight, setWarningHeight] = useState(0);
  const { width, height, fontScale } = useWindowDimensions();
  const availableHeight = height - NON_DIAGRAM_HEIGHT * Math.max(1, fontScale);
  const label = MEASUREMENT_LABELS[measurementKey];
  const nextLabel = nextKey ? `Next: ${MEASUREMENT_LABELS[nextKey]}` : 'Review';
  const isNarrow = width / fontScale < MIN_FULL_LAYOUT_WIDTH;

  function changeText(text: string): void {
    form.clearErrors(field.name);
    field.onChange({ text });
  }

  function submitStep(): void {
    const message = findMeasurementError(field.value.text, unit, 'Enter a number, or skip');
    if (message) form.setError(field.name, { message });
    else onNext();
  }

  return (
    <FormBody
      accessoryHeight={unit === 'in' ? FRACTION_KEYS_HEIGHT : 0}
      footer={
        <Row gap="md">
          <Button label="Skip" variant="secondary" onPress={onSkip} />
          <Button
            label={nextKey && isNarrow ? 'Next' : nextLabel}
            accessibilityLabel={nextLabel}
            onPress={submitStep}
            style={styles.nextButton}
          />
        </Row>
      }
    >
      <Column gap="sm">
        <MeasurementDiagram
          measurementKey={measurementKey}
          category={category}
          height={Math.min(MAX_DIAGRAM_HEIGHT, Math.max(MIN_DIAGRAM_HEIGHT, availableHeight))}
          heightReduction={warningHeight}
        />
        <Column accessible aria-live="polite" style={styles.instructions}>
          <Row gap="sm" justify="space-between" isWrapping>
            <Text role="heading" variant="title">
              {label}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {progressLabel}
            </Text>
          </Row>
          <Text color="textSecondary">{getInstructions(measurementKey, category)}</Text>
        </Column>
        {/* Above the field, where the keyboard cannot cover it. */}
        <Column onLayout={({ nativeEvent }) => setWarningHeight(nativeEvent.layout.height)}>
          <MeasurementWarnings
            snapshot={snapshot}
            lastKey={measurementKey}
            onFix={(values) => replaceValues(form, values)}
          />
        </Column>
        <MeasurementField
          measurementKey={measurementKey}
          label={label}
          isLabelHidden
          isLarge={!isNarrow}
          unit={unit}
          value={field.value.text}
          error={fieldState.error?.message}
          onChangeText={changeText}
          submitBehavior="submit"
          onSubmitEditing={submitStep}
          after={
            <Column style={styles.unitSwitch}>
              <UnitSwitch value={unit} onChange={(value) => changeUnit(form, value)} />
            </Column>
          }
        />
      </Column>
    </FormBody>
  );
}

const styles = StyleSheet.create({
  instructions: { paddingTop: spacing.sm },
  nextButton: { flex: 1 },
  unitSwitch: { paddingTop: spacing.xs + 2 },
});
