import type { MeasurementKey } from '@toile/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { MeasurementField, type MeasurementFieldProps } from './measurement-field';
import type { MeasurementForm } from './use-measurement-form';
import { Column, IconButton, type IconSource, Row, Text, sizes, spacing } from '../../ui';

/** The window width, divided by the font scale, that a name and its field need side by side. */
const MIN_INLINE_WIDTH = 300;
/** A longer custom name goes above its field, because beside it a word could break. */
const MAX_INLINE_LABEL_LENGTH = 9;

interface MeasurementRowProps extends Pick<
  MeasurementFieldProps,
  'label' | 'unit' | 'measurementKey' | 'hasFractionKeys' | 'onFocus'
> {
  control: MeasurementForm['control'];
  name: `values.${MeasurementKey}` | `customValues.${number}.value`;
  action: { icon: IconSource; label: string; onPress: () => void };
}

/** One line of the one-page form: a name, its field and an action. */
export function MeasurementRow({
  control,
  name,
  action,
  ...fieldProps
}: MeasurementRowProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { width, fontScale } = useWindowDimensions();
  const isInline =
    width / fontScale >= MIN_INLINE_WIDTH && fieldProps.label.length <= MAX_INLINE_LABEL_LENGTH;
  const heading = (
    <Row isFlexible={isInline} justify="space-between" style={styles.heading}>
      <Text style={styles.label}>{fieldProps.label}</Text>
      <IconButton {...action} color="inputBorder" style={styles.action} />
    </Row>
  );
  return (
    <Column>
      {!isInline && heading}
      <MeasurementField
        {...fieldProps}
        ref={ref}
        isLabelHidden
        value={value.text}
        error={fieldState.error?.message}
        onChangeText={(text) => onChange({ text })}
        onBlur={onBlur}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => KeyboardController.setFocusTo('next')}
        before={isInline && heading}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.control },
  label: { flexShrink: 1 },
  action: { marginRight: -spacing.sm },
});
