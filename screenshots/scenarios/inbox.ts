import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

function openInbox(preview: Preview): Promise<void> {
  return preview.pressButton('Inbox');
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    screen: 'inbox',
    account: 'customer',
    routeName: 'listChannels',
    openScreen: openInbox,
    loadedText: /^Here’s the bodice on the stand/,
  }),
  {
    screen: 'inbox',
    state: 'designer',
    account: 'designer',
    async show(preview) {
      await openInbox(preview);
      await preview.waitForText('Oh, that colour. Worth waiting for.');
    },
  },
  {
    screen: 'inbox',
    state: 'support-only',
    account: 'customer',
    setUp: (preview) => preview.replaceResponse('listChannels', { items: [], nextCursor: null }),
    async show(preview) {
      await openInbox(preview);
      await preview.waitForText('Toile support');
    },
  },
  {
    screen: 'inbox',
    state: 'empty',
    account: 'newCustomer',
    async show(preview) {
      await openInbox(preview);
      await preview.waitForText('No chats yet');
    },
  },
];
