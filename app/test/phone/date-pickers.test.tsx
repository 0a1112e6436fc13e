import { afterEach, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from '../../src/services/phone/android-date-picker';
import { IosDatePicker } from '../../src/services/phone/ios-date-picker';
import { pressButton } from '../support/user-actions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

afterEach(() => jest.clearAllMocks());

function createPickerProps() {
  return {
    value: new Date(2027, 5, 12),
    minimumDate: new Date(2027, 5, 1),
    accentColor: 'black',
    onPick: jest.fn(),
    onDismiss: jest.fn(),
  };
}

test('a render does not reopen the Android dialog', async () => {
  await render(<AndroidDatePicker {...createPickerProps()} />);

  await screen.rerender(<AndroidDatePicker {...createPickerProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('an Android dialog that fails to open is reported as dismissed', async () => {
  const props = createPickerProps();
  DateTimePickerAndroid.open.mockImplementationOnce(({ onError }) =>
    onError(new Error('E_NO_ACTIVITY')),
  );

  await render(<AndroidDatePicker {...props} />);

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('Done picks the date that the iOS calendar opened on', async () => {
  const props = createPickerProps();
  await render(<IosDatePicker {...props} />);

  await pressButton(/^done$/i);

  expect(props.onPick).toHaveBeenCalledWith(new Date(2027, 5, 12));
});
