import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const STORE = { screen: 'store', account: 'customer' } as const;
const LONG_BIO =
  'We began in 2009 with one machine above a bakery. Every piece is still drafted by hand from your measurements, tried in calico and only then cut in silk or linen. We keep your pattern, so a second order needs no fitting. Alterations are free for a year.';
const LONG_REVIEW_TEXT =
  'I ordered this for a wedding with five weeks to spare. They checked two of my measurements before cutting, sent a photo at every stage and delivered early. The bodice needed no alteration, the hem was exact with my heels, and the lining is finished as well as the outside.';
const EMPTY_PAGE = { items: [], nextCursor: null };

function openStore(preview: Preview): Promise<void> {
  return preview.pressButton('Maison Verte');
}

async function openReviews(preview: Preview): Promise<void> {
  await openStore(preview);
  await preview.openTab('Reviews');
}

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    ...STORE,
    routeName: 'getStore',
    openScreen: openStore,
    loadedText: 'United States and Canada',
  }),
  {
    ...STORE,
    state: 'posts',
    async show(preview) {
      await openStore(preview);
      await preview.openTab('Posts');
      await preview.waitForText('1/3');
    },
  },
  {
    ...STORE,
    state: 'long-bio',
    setUp: (preview) => preview.editResponse('getStore', (store) => ({ ...store, bio: LONG_BIO })),
    async show(preview) {
      await openStore(preview);
      await preview.waitForText('Read more');
    },
  },
  {
    ...STORE,
    state: 'scrolled',
    async show(preview) {
      await openStore(preview);
      await preview.findControl('button', 'Emerald wrap gown').waitFor();
      await preview.scrollBy(700);
    },
  },
  {
    ...STORE,
    state: 'reviews',
    async show(preview) {
      await openReviews(preview);
      await preview.waitForText('Edit review');
      await preview.scrollBy(290);
    },
  },
  {
    ...STORE,
    state: 'reviews-after-products',
    async show(preview) {
      await openReviews(preview);
      await preview.waitForText('Priya Nair');
      await preview.openTab('Products');
      await preview.findControl('button', 'Emerald wrap gown').waitFor();
      await preview.openTab('Reviews');
      await preview.waitForText('Priya Nair');
      await preview.scrollBy(500);
    },
  },
  {
    ...STORE,
    state: 'long-reviews',
    setUp: (preview) =>
      preview.editResponse('listStoreReviews', (page) => ({
        ...page,
        items: page.items.map((review) => ({ ...review, text: LONG_REVIEW_TEXT })),
      })),
    async show(preview) {
      await openReviews(preview);
      await preview.waitForText(LONG_REVIEW_TEXT);
      await preview.scrollBy(500);
    },
  },
  {
    ...STORE,
    state: 'reviews-without-order',
    account: 'newCustomer',
    async show(preview) {
      await openReviews(preview);
      await preview.waitForText('Complete a project here to write a review.');
    },
  },
  {
    ...STORE,
    state: 'reviews-empty',
    account: 'newCustomer',
    async setUp(preview) {
      await preview.replaceResponse('listStoreReviews', EMPTY_PAGE);
      await preview.editResponse('getStore', (store) => ({
        ...store,
        ratingSum: 0,
        ratingCount: 0,
      }));
    },
    async show(preview) {
      await openReviews(preview);
      await preview.waitForText('Complete a project here to write a review.');
    },
  },
  {
    ...STORE,
    state: 'empty',
    async setUp(preview) {
      await preview.replaceResponse('listStoreProducts', EMPTY_PAGE);
      await preview.editResponse('getStore', (store) => ({
        ...store,
        bannerUrl: null,
        ratingSum: 0,
        ratingCount: 0,
      }));
    },
    async show(preview) {
      await openStore(preview);
      await preview.waitForText('No pieces yet');
    },
  },
  {
    ...STORE,
    state: 'blocked',
    async setUp(preview) {
      await preview.replaceResponse('listStoreProducts', EMPTY_PAGE);
      await preview.editResponse('getStore', (store) => ({ ...store, isBlocked: true }));
    },
    async show(preview) {
      await openStore(preview);
      await preview.waitForText('You blocked this store');
    },
  },
  {
    ...STORE,
    state: 'menu',
    async show(preview) {
      await openStore(preview);
      await preview.pressButton('More options');
      await preview.waitForText('Share');
    },
  },
  {
    ...STORE,
    state: 'not-found',
    setUp: (preview) => preview.failRequests('getStore', 'not_found'),
    async show(preview) {
      await openStore(preview);
      await preview.waitForText('This store was removed.');
    },
  },
  ...createQueryScenarios({
    screen: 'own-store',
    account: 'designer',
    routeName: 'getStore',
    openScreen: (preview) => preview.openTab('Store'),
    loadedText: 'United States and Canada',
  }),
  {
    screen: 'own-store',
    state: 'reviews',
    account: 'designer',
    async show(preview) {
      await preview.openTab('Store');
      await preview.openTab('Reviews');
      await preview.findControl('button', /^Options for the review/).waitFor();
      await preview.scrollBy(700);
    },
  },
  {
    screen: 'own-store',
    state: 'empty',
    account: 'newDesigner',
    async show(preview) {
      await preview.openTab('Store');
      await preview.waitForText('No products yet');
    },
  },
];
