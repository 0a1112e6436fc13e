import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launch-app';
import { fillField, openTab, pressButton } from '../support/user-actions';

export async function openCatalogue(designer, segment) {
  const device = await launchApp({ user: designer });
  await openTab('Catalogue');
  await openTab(segment);
  return device;
}

export async function addPhotos() {
  await pressButton('Add photos');
  await pressButton('Choose from library');
}

export async function fillProductForm({ price = '280' } = {}) {
  await addPhotos();
  await fillField('Name', 'Gold slip dress');
  await fillField('Price', price);
  await fillField('Lead time', '14');
}

/** Presses Save and waits for the form to close. */
export async function saveForm() {
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Catalogue' });
}
