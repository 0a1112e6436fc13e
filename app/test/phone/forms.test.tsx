import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

import { openAccount, openProductMenu } from './phone-helpers';
import { fillField, pressButton } from '../support/user-actions';

async function openRefusingPicker() {
  const device = await openAccount();
  device.photos.pickPhotos.mockResolvedValue({ isPermitted: false });
  await pressButton('Edit profile');
  await pressButton('Add photo');
  return device;
}

test('submitting a form scrolls to its invalid choice', async () => {
  await openProductMenu();
  await pressButton(/^Report /);
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_content, onMeasure) => onMeasure(0, 640));

  await pressButton('Send report');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 600 }));
});

test('leaving an empty field without typing shows no error', async () => {
  await openAccount();
  await pressButton('Submit ticket');

  await fillField('Subject', '');
  // The error of this later blur shows that validation has finished.
  await fillField('Message', 'a'.repeat(10_000));

  await screen.findByText(/characters or fewer/);
  expect(screen.getByLabelText('Subject').props.accessibilityHint).toBeUndefined();
});

test('a refused photo permission is explained', async () => {
  await openRefusingPicker();

  await pressButton('Choose from library');

  expect(await screen.findByText('Allow access to your photos')).toBeOnTheScreen();
});

test('Not now returns from a refused camera permission to the form', async () => {
  await openRefusingPicker();
  await pressButton('Take a photo');

  await pressButton('Not now');

  expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});
