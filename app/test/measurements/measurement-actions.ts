import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launch-app';
import { createCustomer, server } from '../support/test-server';
import { openTab, pressButton, pressControl } from '../support/user-actions';

export async function openMeasurements(customer) {
  await launchApp({ user: customer });
  await openTab('Account');
  await pressButton('Measurements');
}

export async function openNewSet(method, unit) {
  const customer = await createCustomer(server);
  await openMeasurements(customer);
  await pressButton('Add measurements');
  await pressButton(method);
  await pressControl('radio', unit);
  return customer;
}

export async function listSets(customer) {
  return (await customer.get('/measurement-sets')).body.items;
}

export async function saveSet(customer) {
  await pressButton('Save measurements');
  await screen.findByRole('button', { name: 'Add measurements' });
  return (await listSets(customer))[0];
}
