import type { Category, MeasurementSet } from '@toile/contract';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { type OrderForm, parseLength, resolveLengthInput } from './order-form';
import { IconButton } from '../../ui';
import { InstructionSheet } from '../measurements/instruction-sheet';
import { MeasurementField } from '../measurements/measurement-field';
import { getInstructions } from '../measurements/measurement-instructions';
import { UNIT_NAMES } from '../measurements/measurement-labels';
import { MeasurementWarnings } from '../measurements/measurement-warnings';

interface LengthFieldProps {
  control: OrderForm['control'];
  set: MeasurementSet;
  category: Category;
}

/** Asks for `length` for this order alone, prefilled from `set`. */
export function LengthField({ control, set, category }: LengthFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'garmentLength' });
  const [isActive, setIsActive] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const [isExplaining, setIsExplaining] = useState(false);
  const { text, unit } = resolveLengthInput(value, set);
  const length = parseLength(value, set);

  return (
    <>
      <MeasurementField
        ref={ref}
        label={`Length for this piece, in ${UNIT_NAMES[unit]}`}
        hint={getInstructions('length', category)}
        error={fieldState.error?.message}
        unit={unit}
        value={text}
        hasFractionKeys={isActive}
        enterKeyHint="done"
        onChangeText={(newText) => onChange({ text: newText, unit })}
        onFocus={() => {
          setIsActive(true);
          setIsTyping(true);
        }}
        onBlur={() => {
          setIsTyping(false);
          onBlur();
        }}
        leading={
          <IconButton
            icon={Info}
            label="How to measure length"
            onPress={() => setIsExplaining(true)}
            style={styles.infoButton}
          />
        }
      />
      {!isTyping && (
        <MeasurementWarnings snapshot={{ unit: set.unit, values: { length }, customValues: [] }} />
      )}
      <InstructionSheet
        measurementKey="length"
        category={category}
        isOpen={isExplaining}
        onClose={() => setIsExplaining(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ infoButton: { marginLeft: -12, marginRight: -8 } });
