import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useDeviceServices } from '../../services/device-services';
import { Button, Column, type FieldProps, SelectField } from '../../ui';
import { formatLongDate, parseDate, toLocalCalendarDate } from '../formatting/dates';

interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD` */
  value: string | undefined;
  /** The date that the picker opens on while there is no value. Today by default. */
  suggestedDate?: string;
  /** Receives undefined when an optional date is cleared. */
  onChange: (date: string | undefined) => void;
}

/** Picks today or a later date with the platform's date picker. */
export function DateField({
  value,
  suggestedDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useDeviceServices();
  const [isPicking, setIsPicking] = useState(false);
  const today = toLocalCalendarDate(new Date());

  function finishPicking(date: string | undefined): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <Column gap="xs">
      <SelectField
        {...fieldProps}
        icon={Calendar}
        value={value && formatLongDate(value)}
        placeholder="Choose a date"
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(!isPicking);
        }}
      />
      {isPicking && (
        <DatePicker
          value={parseDate(value ?? suggestedDate ?? today)}
          minimumDate={parseDate(today)}
          onPick={(date) => finishPicking(toLocalCalendarDate(date))}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {fieldProps.isOptional && value !== undefined && (
        <Button
          label="Clear date"
          variant="plain"
          isSmall
          onPress={() => finishPicking(undefined)}
          style={styles.clearButton}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ clearButton: { alignSelf: 'flex-start' } });
