import type { Page, Post } from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const FEED = { screen: 'feed', account: 'customer' } as const;

/** Shortens the first page to one post. The second page gets the interceptor added before. */
function shortenFirstPage(preview: Preview): Promise<void> {
  return preview.intercept('listFeed', async (route) => {
    if (route.request().url().includes('cursor=')) return route.fallback();
    const response = await route.fetch();
    const { items } = (await response.json()) as Page<Post>;
    await route.fulfill({ json: { items: items.slice(0, 1), nextCursor: 'second-page' } });
  });
}

function addNewPost({ items, nextCursor }: Page<Post>): Page<Post> {
  const newPosts = items
    .slice(0, 1)
    .map((post) => ({ ...post, id: '0'.repeat(24), createdAt: new Date().toISOString() }));
  return { items: [...newPosts, ...items], nextCursor };
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    ...FEED,
    routeName: 'listFeed',
    openScreen: (preview) => preview.openTab('Feed'),
    loadedText: 'Maison Verte',
  }),
  {
    ...FEED,
    state: 'empty',
    setUp: (preview) => preview.replaceResponse('listFeed', { items: [], nextCursor: null }),
    show: (preview) => preview.waitForText('No posts yet'),
  },
  {
    ...FEED,
    state: 'new-posts',
    async show(preview) {
      await preview.waitForText('Maison Verte');
      await preview.scrollBy(1500);
      await preview.editResponse('listFeed', addNewPost);
      await preview.goOffline();
      await preview.waitForText("You're offline");
      await preview.page.context().setOffline(false);
      await preview.waitForText('New posts');
    },
  },
  {
    ...FEED,
    state: 'next-page-loading',
    async setUp(preview) {
      await preview.holdRequests('listFeed');
      await shortenFirstPage(preview);
    },
    show: (preview) => preview.findControl('progressbar', 'Loading more').scrollIntoViewIfNeeded(),
  },
  {
    ...FEED,
    state: 'next-page-error',
    async setUp(preview) {
      await preview.failRequests('listFeed');
      await shortenFirstPage(preview);
    },
    show: (preview) => preview.findControl('button', 'Try again').scrollIntoViewIfNeeded(),
  },
  {
    ...FEED,
    state: 'save-failed',
    setUp: (preview) => preview.failRequests('unsaveItem'),
    async show(preview) {
      await preview.pressButton('Remove post from saved');
      await preview.waitForText(/^Couldn't connect/);
    },
  },
  {
    ...FEED,
    state: 'timeout',
    setUp: (preview) => preview.holdRequests('listFeed'),
    async show(preview) {
      await preview.waitForSkeleton();
      await preview.expireTimeout();
      await preview.waitForText('This is taking too long');
    },
  },
];
