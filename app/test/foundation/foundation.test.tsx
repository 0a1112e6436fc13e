import { afterEach, describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { AndroidDatePicker } from '../../src/services/phone/android-date-picker';
import { IosDatePicker } from '../../src/services/phone/ios-date-picker';
import { launchApp } from '../support/launch-app';
import { failRequests, holdResponses, requestLog } from '../support/test-network';
import { createCustomer, requireSuccess, server } from '../support/test-server';
import { openTab, pressButton } from '../support/user-actions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

afterEach(() => {
  DateTimePickerAndroid.open.mockClear();
  AccessibilityInfo.sendAccessibilityEvent.mockClear();
});

test('a list that reaches its end during a refetch loads the next page afterwards', async () => {
  const user = await createCustomer(server);
  const fields = { type: 'question', subject: 'Sleeve length', body: 'Where does it start?' };
  await Promise.all(
    Array.from({ length: 21 }, () => requireSuccess(user.post('/tickets', fields))),
  );
  await launchApp({ user });
  await openTab('Account');
  // The first visit caches the first page only.
  const restoreRequests = failRequests(/^GET \/tickets\?cursor/);
  await pressButton('My tickets');
  await screen.findByText("Couldn't connect");
  await pressButton('Back');
  restoreRequests();
  const releaseResponses = holdResponses(/^GET \/tickets$/);
  await pressButton('My tickets');
  await screen.findAllByText('Sleeve length');
  requestLog.length = 0;

  releaseResponses();

  await waitFor(() => expect(requestLog.join()).toContain('GET /tickets?cursor='));
});

test("an opened sheet takes the screen reader's focus", async () => {
  await launchApp({ user: await createCustomer(server) });
  await openTab('Account');
  await pressButton('Settings');

  await pressButton('Sign out');

  await waitFor(() => expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledTimes(1));
});

describe('date pickers', () => {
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

  test('Done picks the date that the iOS calendar opened on', async () => {
    const props = createPickerProps();
    await render(<IosDatePicker {...props} />);

    await pressButton(/^done$/i);

    expect(props.onPick).toHaveBeenCalledWith(new Date(2027, 5, 12));
  });
});
