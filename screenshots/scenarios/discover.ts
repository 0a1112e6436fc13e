import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const DISCOVER = { screen: 'discover', account: 'customer' } as const;
const CATEGORY = { screen: 'category', account: 'customer' } as const;
const SEARCH_LABEL = 'Search pieces and designers';
const EMPTY_PAGE = { items: [], nextCursor: null };

async function searchFor(preview: Preview, text: string): Promise<void> {
  await preview.openTab('Discover');
  await preview.fillField(SEARCH_LABEL, text);
}

async function openCategory(preview: Preview): Promise<void> {
  await preview.openTab('Discover');
  await preview.pressButton('Dresses');
}

async function openCategoryPosts(preview: Preview): Promise<void> {
  await openCategory(preview);
  await preview.openTab('Posts');
}

export const scenarios: Scenario[] = [
  {
    ...DISCOVER,
    state: 'default',
    async show(preview) {
      await preview.openTab('Discover');
      await preview.waitForText('Traditional');
    },
  },
  {
    ...DISCOVER,
    state: 'last-categories',
    async show(preview) {
      await preview.openTab('Discover');
      await preview.findText('Other').scrollIntoViewIfNeeded();
    },
  },
  {
    ...DISCOVER,
    state: 'search-start',
    async show(preview) {
      await searchFor(preview, '');
      await preview.waitForText('Find your next piece');
    },
  },
  {
    ...DISCOVER,
    state: 'search-recent',
    async show(preview) {
      for (const text of ['linen suit', 'Maison Verte', 'adire']) {
        await searchFor(preview, text);
        await preview.page.keyboard.press('Enter');
      }
      await preview.pressButton('Clear search');
      await preview.waitForText('Recent searches');
    },
  },
  ...createQueryScenarios({
    ...DISCOVER,
    routeName: 'search',
    openScreen: (preview) => searchFor(preview, 'indigo'),
    loadedText: 'Designers',
  }).map((scenario) => ({ ...scenario, state: `search-${scenario.state}` })),
  {
    ...DISCOVER,
    state: 'search-posts',
    async show(preview) {
      await searchFor(preview, 's');
      await preview.waitForText('Posts');
      await preview.scrollBy(2000);
    },
  },
  {
    ...DISCOVER,
    state: 'search-empty',
    async show(preview) {
      await searchFor(preview, 'chainmail');
      await preview.waitForText('No results');
    },
  },
  ...createQueryScenarios({
    ...CATEGORY,
    routeName: 'listProducts',
    openScreen: openCategory,
    loadedText: 'Emerald wrap gown',
  }),
  {
    ...CATEGORY,
    state: 'empty',
    setUp: (preview) => preview.replaceResponse('listProducts', EMPTY_PAGE),
    async show(preview) {
      await openCategory(preview);
      await preview.waitForText('No pieces yet');
    },
  },
  {
    ...CATEGORY,
    state: 'posts',
    async show(preview) {
      await openCategoryPosts(preview);
      await preview.findControl('button', 'Maison Verte').waitFor();
    },
  },
  {
    ...CATEGORY,
    state: 'posts-empty',
    setUp: (preview) => preview.replaceResponse('listFeed', EMPTY_PAGE),
    async show(preview) {
      await openCategoryPosts(preview);
      await preview.waitForText('New work will appear here.');
    },
  },
];
