import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DatePickerProps } from '../device-services';

/** The system dialog. The library's component reopens it on each render, resetting the selection. */
export function AndroidDatePicker({
  value,
  minimumDate,
  onPick,
  onDismiss,
}: DatePickerProps): null {
  const handleDismiss = useEffectEvent(onDismiss);
  const handlePick = useEffectEvent(onPick);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      onValueChange(_event, date) {
        handlePick(date);
        handleDismiss();
      },
      onDismiss: () => handleDismiss(),
      // Otherwise the field stays in its picking state, and the next tap only leaves it.
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
