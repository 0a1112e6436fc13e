import type { Order } from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

const PAID_ROW = /Emerald wrap gown.*Noor/;
const LATE_ROW = /late/;
const REPORTED_ROW = /problem reported/i;
const COMPLETED_ROW = /Emerald wrap gown.*Zainab/;

/** Opens an active project from All projects. */
async function openProject(preview: Preview, rowText: RegExp): Promise<void> {
  await preview.pressButton('See all');
  await preview.waitForText('Soonest due first');
  await preview.pressButton(rowText);
  await preview.waitForText('Measurements used');
}

function createDetailScenario(state: string, show: Scenario['show']): Scenario {
  return { screen: 'project-detail', state: `designer-${state}`, account: 'designer', show };
}

function createUpdateFormScenario(state: string, show: Scenario['show']): Scenario {
  return {
    screen: 'progress-update-form',
    state,
    account: 'designer',
    async show(preview) {
      await openProject(preview, LATE_ROW);
      await preview.pressButton('Add an update');
      await show(preview);
    },
  };
}

function halveWaist(order: Order): Order {
  const snapshot = order.measurementSnapshot;
  const waist = (snapshot.values.waist ?? 0) / 2;
  return {
    ...order,
    measurementSnapshot: { ...snapshot, values: { ...snapshot.values, waist } },
    replacedMeasurementSnapshots: [{ ...snapshot, replacedAt: order.createdAt }],
  };
}

function eraseCustomer(order: Order): Order {
  return {
    ...order,
    customer: { ...order.customer, displayName: 'Deleted account' },
    hasDeletedParty: true,
    address: '',
    notes: '',
    trackingNote: '',
    measurementSnapshot: { ...order.measurementSnapshot, values: {}, customValues: [] },
  };
}

export const scenarios: Scenario[] = [
  createDetailScenario('paid', (preview) => openProject(preview, PAID_ROW)),
  createDetailScenario('details', async (preview) => {
    await openProject(preview, PAID_ROW);
    await preview.scrollBy(2000);
  }),
  createDetailScenario('corrected', async (preview) => {
    await preview.editResponse('getOrder', halveWaist);
    await openProject(preview, PAID_ROW);
    await preview.findText(/^Corrected on/).scrollIntoViewIfNeeded();
  }),
  createDetailScenario('offline', async (preview) => {
    await openProject(preview, PAID_ROW);
    await preview.goOffline();
  }),
  createDetailScenario('late', (preview) => openProject(preview, LATE_ROW)),
  createDetailScenario('completed', async (preview) => {
    await preview.pressButton(COMPLETED_ROW);
    await preview.waitForText('Your earnings');
    await preview.scrollBy(2000);
  }),
  createDetailScenario('deleted-customer', async (preview) => {
    await preview.editResponse('getOrder', eraseCustomer);
    await preview.pressButton(COMPLETED_ROW);
    await preview.waitForText('This customer has left Toile');
  }),
  createDetailScenario('problem-report', (preview) => openProject(preview, REPORTED_ROW)),
  createDetailScenario('answer', async (preview) => {
    await openProject(preview, REPORTED_ROW);
    await preview.pressButton('Edit answer');
  }),
  createDetailScenario('completion', async (preview) => {
    await openProject(preview, /Black slip dress/);
    await preview.pressButton('Update status');
  }),
  createDetailScenario('completion-refused', async (preview) => {
    await openProject(preview, REPORTED_ROW);
    await preview.pressButton('Update status');
  }),

  createUpdateFormScenario('default', (preview) => preview.waitForText('Note')),
  createUpdateFormScenario('filled', async (preview) => {
    await preview.fillField('Note', 'The hem is finished. Pressing tomorrow.');
    await preview.pressButton('Add photos');
    await preview.pickPhotos('dresses-gold-slip-detail.webp');
    await preview.findControl('button', 'Photo 1').waitFor();
  }),
  createUpdateFormScenario('failure', async (preview) => {
    await preview.failRequests('addProgressUpdate');
    await preview.fillField('Note', 'The hem is finished. Pressing tomorrow.');
    await preview.pressButton('Add update');
    await preview.waitForText("Couldn't connect");
  }),
];
