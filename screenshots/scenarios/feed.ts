import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'feed',
    account: 'customer',
    routeName: 'listFeed',
    openScreen: (preview) => preview.openTab('Feed'),
    loadedText: 'Maison Verte',
  }),
  {
    screen: 'feed',
    state: 'empty',
    account: 'customer',
    setUp: (preview) => preview.replaceResponse('listFeed', { items: [], nextCursor: null }),
    show: (preview) => preview.waitForText('No posts yet'),
  },
  {
    screen: 'feed',
    state: 'save-failed',
    account: 'customer',
    setUp: (preview) => preview.failRequests('unsaveItem'),
    async show(preview) {
      await preview.pressButton('Remove post from saved');
      await preview.waitForText(/^Couldn't connect/);
    },
  },
  {
    screen: 'feed',
    state: 'timeout',
    account: 'customer',
    setUp: (preview) => preview.holdRequests('listFeed'),
    async show(preview) {
      await preview.waitForSkeleton();
      await preview.expireTimeout();
      await preview.waitForText('This is taking too long');
    },
  },
];
