import type { Dashboard, Order } from '@toile/contract';

import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

function createScenario(
  state: string,
  show: Scenario['show'],
  overrides?: Partial<Scenario>,
): Scenario {
  return { screen: 'dashboard', state, account: 'designer', show, ...overrides };
}

function createEditedScenario(
  state: string,
  expectedText: string,
  fields: Partial<Dashboard>,
): Scenario {
  return createScenario(state, (preview) => preview.waitForText(expectedText), {
    setUp: (preview) =>
      preview.editResponse('getDashboard', (dashboard) => ({ ...dashboard, ...fields })),
  });
}

/** The status sheet of a paid order, which the server reports with `fields`. */
function createConflictScenario(state: string, fields: Partial<Order>): Scenario {
  return createScenario(state, async (preview) => {
    await preview.editResponse('getOrder', (order) => ({ ...order, ...fields }));
    await preview.pressButton('Paid, update status');
    await preview.waitForText('This project has moved on');
  });
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'dashboard',
    account: 'designer',
    routeName: 'getDashboard',
    openScreen: (preview) => preview.openTab(/^Dashboard/),
    loadedText: 'Recent projects',
  }),
  createScenario('new-store', (preview) => preview.waitForText('Add your first product'), {
    account: 'newDesigner',
  }),
  createEditedScenario('ready-to-share', 'Share your store', {
    availableMinor: 0,
    earnedMinor: 0,
    completedCount: 0,
    monthlyEarnings: [],
    recentOrders: [],
  }),
  createEditedScenario('long-amounts', 'Recent projects', {
    currency: 'NGN',
    availableMinor: 1_250_000_000,
    earnedMinor: 48_730_000_000,
  }),
  createScenario('monthly-earnings', (preview) => preview.pressButton('Earned each month')),
  createScenario('status-confirm', (preview) => preview.pressButton('Paid, update status')),
  createScenario('status-cancel', async (preview) => {
    await preview.pressButton('Paid, update status');
    await preview.findControl('radio', /^Cancelled/).click();
  }),
  createScenario('status-ship', (preview) => preview.pressButton('Ready, update status')),
  createScenario('status-failure', async (preview) => {
    await preview.failRequests('changeOrderStatus');
    await preview.pressButton('Confirmed, update status');
    await preview.pressButton('Confirm');
    await preview.waitForText("Couldn't connect");
  }),
  createConflictScenario('status-advanced-elsewhere', { status: 'confirmed' }),
  createConflictScenario('status-cancelled-elsewhere', {
    status: 'cancelled',
    cancelledBy: 'customer',
  }),

  ...createQueryScenarios({
    screen: 'all-projects',
    account: 'designer',
    routeName: 'listOrders',
    openScreen: (preview) => preview.pressButton('See all'),
    loadedText: /problem reported/i,
  }),
  {
    screen: 'all-projects',
    state: 'empty',
    account: 'designer',
    setUp: (preview) => preview.replaceResponse('listOrders', { items: [], nextCursor: null }),
    async show(preview) {
      await preview.pressButton('See all');
      await preview.waitForText('Show all');
    },
  },
];
