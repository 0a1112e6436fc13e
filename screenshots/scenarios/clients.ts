import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

function openClients(preview: Preview): Promise<void> {
  return preview.openTab('Clients');
}

async function openClient(preview: Preview, name: string): Promise<void> {
  await openClients(preview);
  await preview.fillField('Search by name', name);
  await preview.pressButton(new RegExp(`^${name}.* · .*(project|measure)`));
}

async function openNewClient(preview: Preview): Promise<void> {
  await openClients(preview);
  await preview.pressButton('Add client');
  await preview.waitForText('New client');
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'clients',
    account: 'designer',
    routeName: 'listClients',
    openScreen: openClients,
    loadedText: 'Camille Durand',
  }),
  {
    screen: 'clients',
    state: 'empty',
    account: 'newDesigner',
    async show(preview) {
      await openClients(preview);
      await preview.waitForText('No clients yet');
    },
  },
  {
    screen: 'clients',
    state: 'no-match',
    account: 'designer',
    async show(preview) {
      await openClients(preview);
      await preview.fillField('Search by name', 'Zebedee');
      await preview.waitForText('No client found');
    },
  },
  ...createQueryScenarios({
    screen: 'client-detail',
    account: 'designer',
    routeName: 'listMeasurementSets',
    openScreen: (preview) => openClient(preview, 'Ruth'),
    loadedText: 'Concert gown',
  }),
  {
    screen: 'client-detail',
    state: 'purchaser',
    account: 'designer',
    async show(preview) {
      await openClient(preview, 'Amara');
      await preview.waitForText(/You haven't taken any/);
    },
  },
  {
    screen: 'client-detail',
    state: 'delete',
    account: 'designer',
    async show(preview) {
      await openClient(preview, 'Élodie');
      await preview.pressButton('Delete client');
      await preview.waitForText('Delete Élodie Baptiste?');
    },
  },
  {
    screen: 'client-detail',
    state: 'not-found',
    account: 'designer',
    setUp: (preview) => preview.failRequests('getClient', 'not_found'),
    async show(preview) {
      await openClient(preview, 'Ruth');
      await preview.waitForText('No longer available');
    },
  },
  {
    screen: 'measurement-form',
    state: 'delete-client-set',
    account: 'designer',
    async show(preview) {
      await openClient(preview, 'Ruth');
      await preview.pressButton('Concert gown');
      await preview.pressButton('Delete set');
      await preview.waitForText('Delete measurements');
    },
  },
  { screen: 'client-form', state: 'default', account: 'designer', show: openNewClient },
  {
    screen: 'client-form',
    state: 'errors',
    account: 'designer',
    async show(preview) {
      await openNewClient(preview);
      await preview.fillField('Phone', 'ask Ruth');
      await preview.pressButton('Save and measure');
      await preview.waitForText('Enter a name');
    },
  },
  {
    screen: 'client-form',
    state: 'edit',
    account: 'designer',
    async show(preview) {
      await openClient(preview, 'Ruth');
      await preview.pressButton('Edit client');
      await preview.waitForText('Only you can see these.');
    },
  },
  {
    screen: 'client-form',
    state: 'save-failed',
    account: 'designer',
    setUp: (preview) => preview.failRequests('createClient'),
    async show(preview) {
      await openNewClient(preview);
      await preview.fillField('Name', 'Noor Rahman');
      await preview.pressButton('Save and measure');
      await preview.waitForText("Couldn't connect");
    },
  },
  {
    screen: 'client-form',
    state: 'offline',
    account: 'designer',
    async show(preview) {
      await openNewClient(preview);
      await preview.fillField('Name', 'Noor Rahman');
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
];
