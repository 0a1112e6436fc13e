import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

async function openStoreSetup(preview: Preview): Promise<void> {
  await preview.openTab('Account');
  await preview.pressButton(/^Switch to designer/);
  await preview.waitForText('Open your store');
}

async function openStoreEdit(preview: Preview): Promise<void> {
  await preview.openTab('Store');
  await preview.pressButton('Edit store');
  await preview.waitForText('Store name');
}

async function openPayoutAccountForm(preview: Preview): Promise<void> {
  await openStoreEdit(preview);
  await preview.pressButton('Payout details');
  await preview.waitForText('Account holder');
}

export const scenarios: Scenario[] = [
  { screen: 'store-setup', state: 'default', account: 'newCustomer', show: openStoreSetup },
  {
    screen: 'store-setup',
    state: 'currency',
    account: 'newCustomer',
    async show(preview) {
      await openStoreSetup(preview);
      await preview.pressButton(/^Currency/);
      await preview.waitForText('Euro');
    },
  },
  {
    screen: 'store-setup',
    state: 'currency-no-match',
    account: 'newCustomer',
    async show(preview) {
      await openStoreSetup(preview);
      await preview.pressButton(/^Currency/);
      // Fast typing interrupts the list's renders, which a single fill does not.
      const searchField = preview.page.getByPlaceholder('Search currencies');
      for (const text of ['japan', 'jpy', 'doubloon']) {
        await searchField.clear();
        await searchField.pressSequentially(text);
      }
      await preview.waitForText('No currency found');
    },
  },
  {
    screen: 'store-setup',
    state: 'currency-missing',
    account: 'newCustomer',
    async show(preview) {
      await openStoreSetup(preview);
      await preview.fillField('Account holder', 'Noor Rahman');
      await preview.fillField('Account number or IBAN', '12345678');
      await preview.fillField('Store name', 'Studio Noor');
      await preview.pressButton('Open store');
      await preview.page.getByRole('alert').waitFor();
    },
  },
  {
    screen: 'store-setup',
    state: 'errors',
    account: 'newCustomer',
    async show(preview) {
      await openStoreSetup(preview);
      await preview.fillField('Store name', 'Studio Noor');
      await preview.pressButton('Open store');
      await preview.findText('Enter 6 to 34 letters or digits').scrollIntoViewIfNeeded();
    },
  },
  {
    screen: 'store-setup',
    state: 'name-used',
    account: 'newCustomer',
    async show(preview) {
      await openStoreSetup(preview);
      await preview.pressButton('Add a banner');
      await preview.pickPhotos('banner-adire.webp');
      await preview.fillField('Store name', 'Maison Verte');
      await preview.pressButton(/^Currency/);
      await preview.findControl('radio', 'Euro, EUR').click();
      await preview.fillField('Account holder', 'Noor Rahman');
      await preview.fillField('Account number or IBAN', '12345678');
      await preview.pressButton('Open store');
      await preview.waitForText('Name already used');
    },
  },
  { screen: 'store-edit', state: 'default', account: 'designer', show: openStoreEdit },
  {
    screen: 'store-edit',
    state: 'loading',
    account: 'designer',
    async show(preview) {
      await preview.openTab('Store');
      await preview.findControl('button', 'Edit store').waitFor();
      await preview.holdRequests('getStore');
      await preview.pressButton('Edit store');
      await preview.waitForSkeleton();
    },
  },
  {
    screen: 'store-edit',
    state: 'save-failed',
    account: 'designer',
    setUp: (preview) => preview.failRequests('updateStore', 'internal_error'),
    async show(preview) {
      await openStoreEdit(preview);
      await preview.fillField('Delivery area', 'Worldwide');
      await preview.pressButton('Save');
      await preview.waitForText('Something went wrong');
    },
  },
  {
    screen: 'store-edit',
    state: 'offline',
    account: 'designer',
    async show(preview) {
      await openStoreEdit(preview);
      await preview.findText('Payout details').scrollIntoViewIfNeeded();
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'payout-account-form',
    state: 'default',
    account: 'designer',
    show: openPayoutAccountForm,
  },
  {
    screen: 'payout-account-form',
    state: 'refused',
    account: 'newDesigner',
    setUp: (preview) => preview.failRequests('updateStore', 'payout_account_invalid'),
    async show(preview) {
      await openPayoutAccountForm(preview);
      await preview.fillField('Account holder', 'Noor Rahman');
      await preview.fillField('Account number or IBAN', '12345678');
      await preview.pressButton('Save');
      await preview.waitForText("That account wasn't accepted");
    },
  },
];
