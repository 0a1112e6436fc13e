import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

const POST = { screen: 'post-detail', account: 'customer' } as const;
const PRODUCT = { screen: 'product-detail', account: 'customer' } as const;

async function openPost(preview: Preview): Promise<void> {
  await preview.pressButton('Photo 1 of 3');
}

/** Only a link opens a post that no list has cached. */
async function openUncachedPost(preview: Preview): Promise<void> {
  await preview.waitForText('Maison Verte');
  await preview.page.evaluate(`location.hash = 'posts/${'0'.repeat(24)}'`);
}

async function openProductFromStore(preview: Preview): Promise<void> {
  await preview.pressButton('Maison Verte');
  await preview.pressButton('Emerald wrap gown');
  await preview.waitForText('Delivery included');
}

async function openProductFromFeed(preview: Preview): Promise<void> {
  await preview.pressButton('Garnet slip dress');
}

export const scenarios: Scenario[] = [
  {
    ...POST,
    state: 'default',
    async show(preview) {
      await openPost(preview);
      await preview.waitForText('In this post');
    },
  },
  {
    ...POST,
    state: 'scrolled',
    async show(preview) {
      await openPost(preview);
      await preview.waitForText('In this post');
      await preview.scrollBy(900);
    },
  },
  {
    ...POST,
    state: 'loading',
    setUp: (preview) => preview.holdRequests('getPost'),
    async show(preview) {
      await openUncachedPost(preview);
      await preview.waitForSkeleton();
    },
  },
  {
    ...POST,
    state: 'error',
    setUp: (preview) => preview.failRequests('getPost', 'internal_error'),
    async show(preview) {
      await openUncachedPost(preview);
      await preview.waitForText('Try again');
    },
  },
  {
    ...POST,
    state: 'offline',
    async show(preview) {
      await preview.waitForText('Maison Verte');
      await preview.goOffline();
      await openPost(preview);
      await preview.waitForText('In this post');
    },
  },
  {
    ...POST,
    state: 'not-found',
    setUp: (preview) => preview.failRequests('getPost', 'not_found'),
    async show(preview) {
      await openPost(preview);
      await preview.waitForText('This post was removed.');
    },
  },
  {
    ...POST,
    state: 'menu',
    async show(preview) {
      await openPost(preview);
      await preview.pressButton('More options');
      await preview.waitForText('Post by Maison Verte');
    },
  },
  {
    ...POST,
    state: 'photo-viewer',
    async show(preview) {
      await openPost(preview);
      await preview.waitForText('In this post');
      await preview.pressButton('Photo 2 of 3');
      await preview.waitForText('2 of 3');
    },
  },
  {
    ...POST,
    state: 'photo-zoomed',
    async show(preview) {
      await openPost(preview);
      await preview.waitForText('In this post');
      await preview.pressButton('Photo 1 of 3');
      await preview.page.getByRole('dialog').dblclick({ position: { x: 190, y: 300 } });
    },
  },
  {
    ...POST,
    state: 'hidden',
    account: 'designer',
    setUp: (preview) =>
      preview.editResponse('getPost', (post) => ({ ...post, productIds: [], products: [] })),
    async show(preview) {
      await preview.openTab('Store');
      await preview.openTab('Posts');
      await openPost(preview);
      await preview.waitForText('Hidden from customers');
    },
  },
  { ...PRODUCT, state: 'default', show: openProductFromStore },
  {
    ...PRODUCT,
    state: 'scrolled',
    async show(preview) {
      await openProductFromStore(preview);
      await preview.findControl('radio', /^Velvet/).click();
      await preview.scrollBy(900);
    },
  },
  {
    ...PRODUCT,
    state: 'long-text',
    setUp: (preview) =>
      preview.editResponse('getProduct', (product) => ({
        ...product,
        name: 'Hand-beaded aso oke bridal gown with a detachable cathedral train and gele',
        priceMinor: 1_250_000_000,
        currency: 'NGN',
        store: { ...product.store, name: 'The House of Oluwadamilola Adeyemi-Coker' },
      })),
    async show(preview) {
      await openProductFromStore(preview);
      await preview.scrollBy(250);
    },
  },
  {
    ...PRODUCT,
    state: 'loading',
    setUp: (preview) => preview.holdRequests('getProduct'),
    async show(preview) {
      await openProductFromFeed(preview);
      await preview.waitForText('Made to your measurements');
    },
  },
  {
    ...PRODUCT,
    state: 'error',
    setUp: (preview) => preview.failRequests('getProduct', 'internal_error'),
    async show(preview) {
      await openProductFromFeed(preview);
      await preview.waitForText('Try again');
    },
  },
  {
    ...PRODUCT,
    state: 'offline',
    async show(preview) {
      await openProductFromStore(preview);
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    ...PRODUCT,
    state: 'not-found',
    setUp: (preview) => preview.failRequests('getProduct', 'not_found'),
    async show(preview) {
      await openProductFromFeed(preview);
      await preview.waitForText('This piece was removed.');
    },
  },
  {
    ...PRODUCT,
    state: 'added-to-wishlist',
    setUp: (preview) => preview.holdRequests('addWishlistItem'),
    async show(preview) {
      await openProductFromStore(preview);
      await preview.pressButton('Add Emerald wrap gown to wishlist');
      await preview.waitForText('Added to your wishlist');
    },
  },
  {
    ...PRODUCT,
    state: 'menu',
    async show(preview) {
      await openProductFromStore(preview);
      await preview.pressButton('More options');
      await preview.waitForText(/^Report/);
    },
  },
  {
    ...PRODUCT,
    state: 'own',
    account: 'designer',
    async show(preview) {
      await preview.openTab('Store');
      await preview.pressButton('Emerald wrap gown');
      await preview.waitForText('This is your product');
    },
  },
];
