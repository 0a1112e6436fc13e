import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useDeviceServices } from '../../services/device-services';
import { Column, type FieldProps, type FieldRefProps, SelectField, useColors } from '../../ui';
import { formatLongDate, parseDate, toLocalCalendarDate } from '../formatting/dates';

interface DateFieldProps extends FieldProps, FieldRefProps {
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
  const colors = useColors();
  const [isPicking, setIsPicking] = useState(false);
  const today = toLocalCalendarDate(new Date());
  const selectedDate = value ?? suggestedDate ?? today;

  function clearDate(): void {
    setIsPicking(false);
    onChange(undefined);
  }

  return (
    <Column gap="sm">
      <SelectField
        {...fieldProps}
        icon={Calendar}
        value={value && formatLongDate(value)}
        placeholder="Choose a date"
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(!isPicking);
        }}
        onClear={fieldProps.isOptional && value !== undefined ? clearDate : undefined}
      />
      {isPicking && (
        <DatePicker
          value={parseDate(selectedDate < today ? today : selectedDate)}
          minimumDate={parseDate(today)}
          accentColor={colors.accent}
          onPick={(date) => onChange(toLocalCalendarDate(date))}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </Column>
  );
}
