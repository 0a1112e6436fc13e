import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Button, View } from 'react-native';

import type { DatePickerProps } from '../device-services';

/**
 * An inline calendar that stays open until Done. It reports no tap on the date that is already
 * selected, and reports every turn of its month wheel, so a change cannot be what closes it.
 */
export function IosDatePicker({
  value,
  minimumDate,
  accentColor,
  onPick,
  onDismiss,
}: DatePickerProps): ReactElement {
  function confirmDate(): void {
    onPick(value);
    onDismiss();
  }

  return (
    <View>
      <DateTimePicker
        mode="date"
        display="inline"
        value={value}
        minimumDate={minimumDate}
        accentColor={accentColor}
        onValueChange={(_event, date) => onPick(date)}
      />
      <Button title="Done" color={accentColor} onPress={confirmDate} />
    </View>
  );
}
