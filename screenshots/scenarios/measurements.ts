import { MEASUREMENT_KEYS } from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

type ShowState = Scenario['show'];

async function openMeasurements(preview: Preview): Promise<void> {
  await preview.openTab('Account');
  await preview.pressButton('Measurements');
}

async function openNewSet(preview: Preview, method: string): Promise<void> {
  await openMeasurements(preview);
  await preview.pressButton('Add measurements');
  await preview.pressButton(method);
  await preview.findControl('radio', 'in').click();
}

function createFormScenario(state: string, show: ShowState): Scenario {
  return {
    screen: 'measurement-form',
    state,
    account: 'customer',
    async show(preview) {
      await openMeasurements(preview);
      await preview.pressButton('Me, January');
      await show(preview);
    },
  };
}

function createGuidedScenario(state: string, show: ShowState): Scenario {
  return {
    screen: 'guided-measuring',
    state,
    account: 'customer',
    async show(preview) {
      await openNewSet(preview, 'Guide me');
      await show(preview);
    },
  };
}

async function enterSteps(preview: Preview, texts: string[]): Promise<void> {
  for (const text of texts) {
    await preview.page.getByRole('textbox').fill(text);
    await preview.pressButton(text ? /^Next|^Review/ : 'Skip');
  }
}

async function openCorrection(preview: Preview): Promise<void> {
  await preview.openTab('Projects');
  await preview.pressButton(/Adire/);
  await preview.pressButton('Correct measurements');
  await preview.waitForText('Review changes');
}

const STEP_TEXTS = ['36 ¼', '29 ½', '39', '15 ¾', '23 ⅜', '30', '57', '13 ½', `5' 7"`];

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'measurements',
    account: 'customer',
    routeName: 'listMeasurementSets',
    openScreen: openMeasurements,
    loadedText: 'Me, January',
  }),
  {
    screen: 'measurements',
    state: 'empty',
    account: 'newCustomer',
    async show(preview) {
      await openMeasurements(preview);
      await preview.waitForText('No measurements yet');
    },
  },
  {
    screen: 'measurements',
    state: 'add-menu',
    account: 'customer',
    async show(preview) {
      await openMeasurements(preview);
      await preview.pressButton('Add measurements');
      await preview.waitForText('Guide me');
    },
  },
  {
    screen: 'measurement-form',
    state: 'new',
    account: 'customer',
    show: (preview) => openNewSet(preview, 'Enter them on one page'),
  },
  {
    screen: 'measurement-form',
    state: 'not-found',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getMeasurementSet', 'not_found'),
    async show(preview) {
      await openMeasurements(preview);
      await preview.pressButton('Me, January');
      await preview.waitForText('No longer available');
    },
  },
  createFormScenario('default', (preview) => preview.findControl('textbox', 'Waist').focus()),
  createFormScenario('warning-and-error', async (preview) => {
    await preview.fillField('Chest', '361/4');
    await preview.fillField('Waist', '14 ½');
    await preview.waitForText('Check waist');
  }),
  createFormScenario('centimetres', async (preview) => {
    await preview.findControl('radio', 'cm').click();
    await preview.fillField('Hips', '99');
  }),
  createFormScenario('instructions', (preview) => preview.pressButton('How to measure sleeve')),
  createFormScenario('custom-name', (preview) => preview.pressButton('Add a measurement')),
  createFormScenario('custom', async (preview) => {
    for (const name of ['Upper arm', 'Thigh circumference']) {
      await preview.pressButton('Add a measurement');
      await preview.fillField('What it measures', name);
      await preview.pressButton('Add');
    }
    await preview.fillField('Upper arm', '11 ¼');
    await preview.scrollBy(1000);
  }),
  createFormScenario('delete', (preview) => preview.pressButton('Delete set')),
  createFormScenario('save-failed', async (preview) => {
    await preview.failRequests('updateMeasurementSet');
    await preview.fillField('Waist', '30');
    await preview.pressButton('Save measurements');
    await preview.waitForText("Couldn't connect");
  }),
  createFormScenario('offline', async (preview) => {
    await preview.goOffline();
    await preview.waitForText('Save measurements');
  }),
  ...MEASUREMENT_KEYS.map((key, index) =>
    createGuidedScenario(key, async (preview) => {
      await enterSteps(preview, STEP_TEXTS.slice(0, index));
      await preview.page.getByRole('textbox').fill(STEP_TEXTS[index] ?? '');
    }),
  ),
  createGuidedScenario('error', async (preview) => {
    await preview.findControl('radio', 'cm').click();
    await preview.pressButton('Next: Waist');
    await preview.waitForText('Enter a number, or skip');
  }),
  createGuidedScenario('warning', async (preview) => {
    await enterSteps(preview, ['36']);
    await preview.fillField('Waist', '14 ¾');
    await preview.waitForText('Check waist');
  }),
  createGuidedScenario('review', async (preview) => {
    await enterSteps(preview, ['36 ¼', '29 ½', '99', '15 ¾', '', '', '57', '13 ½', '67']);
    await preview.waitForText('Check hips');
  }),
  { screen: 'measurement-correction', state: 'default', account: 'customer', show: openCorrection },
  {
    screen: 'measurement-correction',
    state: 'review',
    account: 'customer',
    async show(preview) {
      await openCorrection(preview);
      await preview.fillField('Waist', '30');
      await preview.fillField('Length', '56 ½');
      await preview.pressButton('Review changes');
      await preview.waitForText('Update my saved set too');
    },
  },
  {
    screen: 'measurement-correction',
    state: 'too-late',
    account: 'customer',
    async show(preview) {
      await openCorrection(preview);
      await preview.editResponse('getOrder', (order) => ({ ...order, status: 'in_progress' }));
      await preview.failRequests('correctOrderMeasurements', 'correction_period_ended');
      await preview.fillField('Waist', '30');
      await preview.pressButton('Review changes');
      await preview.pressButton('Send correction');
      await preview.page.getByRole('button', { name: 'Close' }).click({ position: { x: 9, y: 9 } });
      await preview.waitForText('These measurements can no longer be changed.');
    },
  },
];
