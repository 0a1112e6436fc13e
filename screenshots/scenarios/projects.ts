import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const EMPTY_PAGE = { items: [], nextCursor: null };

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'projects',
    account: 'customer',
    routeName: 'listOrders',
    openScreen: (preview) => preview.openTab('Projects'),
    loadedText: 'Adire maxi gown',
  }),
  {
    screen: 'projects',
    state: 'past',
    account: 'customer',
    async show(preview) {
      await preview.openTab('Projects');
      await preview.findControl('radio', 'Past').click();
      await preview.waitForText('Cancelled');
    },
  },
  {
    screen: 'projects',
    state: 'confirming-payment',
    account: 'customer',
    setUp: (preview) =>
      preview.editResponse('listCheckouts', (page) => ({
        ...page,
        items: page.items.map((checkout) => ({ ...checkout, status: 'pending' as const })),
      })),
    async show(preview) {
      await preview.openTab('Projects');
      await preview.waitForText('Confirming payment');
    },
  },
  {
    screen: 'projects',
    state: 'past-update',
    account: 'customer',
    setUp: (preview) =>
      preview.editResponse('listOrders', (page) => ({
        ...page,
        items: page.items.map((order) => ({ ...order, isUnseen: order.status === 'cancelled' })),
      })),
    async show(preview) {
      await preview.openTab('Projects');
      await preview.waitForText('1 update in Past');
    },
  },
  {
    screen: 'projects',
    state: 'empty',
    account: 'customer',
    async setUp(preview) {
      await preview.replaceResponse('listOrders', EMPTY_PAGE);
      await preview.replaceResponse('listCheckouts', EMPTY_PAGE);
    },
    async show(preview) {
      await preview.openTab('Projects');
      await preview.waitForText('No projects yet');
    },
  },
  {
    screen: 'projects',
    state: 'past-empty',
    account: 'customer',
    setUp: (preview) => preview.replaceResponse('listOrders', EMPTY_PAGE),
    async show(preview) {
      await preview.openTab('Projects');
      await preview.findControl('radio', 'Past').click();
      await preview.waitForText('No past projects');
    },
  },
  {
    screen: 'projects',
    state: 'timeout',
    account: 'customer',
    setUp: (preview) => preview.holdRequests('listOrders'),
    async show(preview) {
      await preview.openTab('Projects');
      await preview.waitForSkeleton();
      await preview.expireTimeout();
      await preview.waitForText('This is taking too long');
    },
  },
];
