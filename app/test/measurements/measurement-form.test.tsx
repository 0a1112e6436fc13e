import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { openMeasurements, openNewSet, saveSet } from './measurement-actions';
import { failRequests } from '../support/test-network';
import {
  createCustomer,
  createMeasurementSet,
  requireSuccess,
  server,
} from '../support/test-server';
import { fillField, pressButton, pressControl } from '../support/user-actions';

const ADULT_VALUES = { chest: 92, waist: 74, hips: 99, shoulder: 39, height: 168 };

async function openSavedSet(fields) {
  const customer = await createCustomer(server);
  await createMeasurementSet(customer, fields);
  await openMeasurements(customer);
  await pressButton('Me');
  return customer;
}

test.each([
  ['in', ['34 1/2', '34½', '34.5"', '86.36 cm'], [34.5, 34.5, 34.5, 34]],
  ['cm', ['86,5', '86.5 cm', '34 in', '39'], [86.5, 86.5, 86.36, 39]],
])('a set in %s reads %j as %j', async (unit, texts, [chest, waist, hips, shoulder]) => {
  const customer = await openNewSet('Enter them on one page', unit);

  await fillField('Chest', texts[0]);
  await fillField('Waist', texts[1]);
  await fillField('Hips', texts[2]);
  await fillField('Shoulder', texts[3]);

  expect((await saveSet(customer)).values).toEqual({ chest, waist, hips, shoulder });
});

test('partial text is not rewritten', async () => {
  await openNewSet('Enter them on one page', 'in');

  await fillField('Waist', '27.');

  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('27.');
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('switching the unit converts the values', async () => {
  await openSavedSet({ unit: 'in', values: { waist: 30 } });

  await pressControl('radio', 'cm');

  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('76.2');
});

test('centimetres switch to the nearest eighth of an inch', async () => {
  await openSavedSet({ unit: 'cm', values: { waist: 74, hips: 99 } });

  await pressControl('radio', 'in');

  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('29 ⅛');
  expect(screen.getByLabelText('Hips')).toHaveDisplayValue('39');
});

test('switching the unit back restores every value that was not edited', async () => {
  await openSavedSet({ unit: 'in', values: { chest: 36, waist: 30, hips: 39.0625 } });

  await pressControl('radio', 'cm');
  await fillField('Chest', '88.9');
  await pressControl('radio', 'in');

  expect(screen.getByLabelText('Chest')).toHaveDisplayValue('35');
  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('30');
  expect(screen.getByLabelText('Hips')).toHaveDisplayValue('39.0625');
});

test('a value outside the range is refused under its field', async () => {
  await openSavedSet();

  await fillField('Length', '301');

  expect(await screen.findByText('Enter between 1 and 300 cm')).toBeOnTheScreen();
});

test('hips of 39 in a set in cm are warned as inches', async () => {
  await openSavedSet({ values: ADULT_VALUES });

  await fillField('Hips', '39');

  expect(
    await screen.findByText('39 looks like inches, but this set is in centimetres.'),
  ).toBeOnTheScreen();
});

test('the fix for centimetres in a set in inches is an eighth of an inch', async () => {
  await openSavedSet({ unit: 'in', values: { chest: 36, waist: 74, hips: 39, height: 66 } });

  await pressButton('Use 29 ⅛ in');

  expect(screen.getByLabelText('Waist')).toHaveDisplayValue('29 ⅛');
});

test('a warning does not block saving', async () => {
  const customer = await openSavedSet({ values: ADULT_VALUES });
  await fillField('Hips', '39');
  await screen.findByText('Check hips');

  expect((await saveSet(customer)).values.hips).toBe(39);
});

test('a custom measurement is saved under its name', async () => {
  const customer = await openSavedSet();

  await pressButton('Add a measurement');
  await fillField('What it measures', 'Thigh');
  await pressButton('Add');
  await fillField('Thigh', '56');

  expect((await saveSet(customer)).customValues).toEqual([{ name: 'Thigh', value: 56 }]);
});

test('a set with 20 custom measurements takes no more', async () => {
  const customValues = Array.from({ length: 20 }, (_, index) => ({
    name: `Dart ${index}`,
    value: 9,
  }));

  await openSavedSet({ customValues });

  expect(await screen.findByText('A set holds up to 20 custom measurements.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a measurement' })).not.toBeOnTheScreen();
});

test('a failed save keeps the typed values', async () => {
  await openSavedSet();
  await fillField('Neck', '34');
  failRequests('PATCH /measurement-sets');

  await pressButton('Save measurements');

  expect(await screen.findByText("Couldn't connect")).toBeOnTheScreen();
  expect(screen.getByLabelText('Neck')).toHaveDisplayValue('34');
});

test('a deleted set leaves the list', async () => {
  await openSavedSet();

  await pressButton('Delete set');
  await pressButton('Delete measurements');

  expect(await screen.findByText('No measurements yet')).toBeOnTheScreen();
});

test('a cached set that was deleted elsewhere opens as removed', async () => {
  const customer = await createCustomer(server);
  const set = await createMeasurementSet(customer);
  await openMeasurements(customer);
  await screen.findByRole('button', { name: 'Me' });
  await requireSuccess(customer.delete(`/measurement-sets/${set.id}`));

  await pressButton('Me');

  expect(await screen.findByText('This set was removed.')).toBeOnTheScreen();
});
