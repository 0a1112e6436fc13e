import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openNewSet, saveSet } from './measurement-actions';
import { fillField, pressButton, pressHardwareBack } from '../support/user-actions';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

async function skipSteps(stepCount) {
  for (let index = 0; index < stepCount; index++) await pressButton('Skip');
}

test('a first-time customer measures in inches with the fraction keys', async () => {
  const customer = await openNewSet('Guide me', 'in');

  await fillField('Chest', '36');
  await pressButton('Next: Waist');
  await fillField('Waist', '29');
  await pressButton('One half');
  await pressButton('Next: Hips');
  await skipSteps(7);
  await fillField('Set name', 'Amara');

  const { label, unit, values } = await saveSet(customer);
  expect({ label, unit, values }).toEqual({
    label: 'Amara',
    unit: 'in',
    values: { chest: 36, waist: 29.5 },
  });
});

test('a waist measured flat is warned, with its double as the fix', async () => {
  await openNewSet('Guide me', 'in');
  await fillField('Chest', '36');
  await pressButton('Next: Waist');

  await fillField('Waist', '14 3/4');
  await screen.findByText(/^14 ¾ in may have been measured flat/);
  await pressButton('Use 29 ½ in');

  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('29 ½');
});

test('the back arrow returns to the previous step with its value', async () => {
  await openNewSet('Guide me', 'cm');
  await fillField('Chest', '92');
  await pressButton('Next: Waist');

  await pressButton('Previous step');

  expect(await screen.findByLabelText('Chest')).toHaveDisplayValue('92');
});

testOnAndroid('the hardware back button returns to the previous step with its value', async () => {
  await openNewSet('Guide me', 'cm');
  await fillField('Chest', '92');
  await pressButton('Next: Waist');

  await pressHardwareBack();

  expect(await screen.findByLabelText('Chest')).toHaveDisplayValue('92');
});

test('leaving with a typed value asks first', async () => {
  await openNewSet('Guide me', 'cm');
  await fillField('Chest', '92');
  await pressButton('Next: Waist');

  await pressButton('Stop measuring');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
