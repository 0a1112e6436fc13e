import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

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

const discover = { screen: 'discover', account: 'customer' } as const;
const category = { screen: 'category', account: 'customer' } as const;

export const scenarios: Scenario[] = [
  {
    ...discover,
    state: 'default',
    async show(preview) {
      await preview.openTab('Discover');
      await preview.waitForText('Traditional');
    },
  },
  {
    ...discover,
    state: 'last-categories',
    async show(preview) {
      await preview.openTab('Discover');
      await preview.findText('Other').scrollIntoViewIfNeeded();
    },
  },
  {
    ...discover,
    state: 'search-start',
    async show(preview) {
      await searchFor(preview, '');
      await preview.waitForText('Find your next piece');
    },
  },
  {
    ...discover,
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
    ...discover,
    routeName: 'search',
    openScreen: (preview) => searchFor(preview, 'indigo'),
    loadedText: 'Designers',
  }).map((scenario) => ({ ...scenario, state: `search-${scenario.state}` })),
  {
    ...discover,
    state: 'search-posts',
    async show(preview) {
      await searchFor(preview, 's');
      await preview.waitForText('Posts');
      await preview.scrollBy(2000);
    },
  },
  {
    ...discover,
    state: 'search-empty',
    async show(preview) {
      await searchFor(preview, 'chainmail');
      await preview.waitForText('No results');
    },
  },
  ...createQueryScenarios({
    ...category,
    routeName: 'listProducts',
    openScreen: openCategory,
    loadedText: 'Emerald wrap gown',
  }),
  {
    ...category,
    state: 'empty',
    setUp: (preview) => preview.replaceResponse('listProducts', EMPTY_PAGE),
    async show(preview) {
      await openCategory(preview);
      await preview.waitForText('No pieces yet');
    },
  },
  {
    ...category,
    state: 'posts',
    async show(preview) {
      await openCategoryPosts(preview);
      await preview.findControl('button', 'Maison Verte').waitFor();
    },
  },
  {
    ...category,
    state: 'posts-empty',
    setUp: (preview) => preview.replaceResponse('listFeed', EMPTY_PAGE),
    async show(preview) {
      await openCategoryPosts(preview);
      await preview.waitForText('New work will appear here.');
    },
  },
];
