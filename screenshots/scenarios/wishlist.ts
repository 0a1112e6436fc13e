import type { Page, Post, Profile } from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

async function openWishlist(preview: Preview): Promise<void> {
  await preview.openTab('Account');
  await preview.pressButton('Wishlist');
}

async function openPicker(preview: Preview): Promise<void> {
  await openWishlist(preview);
  await preview.pressButton('Add to wishlist');
}

async function openOwnProfile(preview: Preview): Promise<void> {
  await openWishlist(preview);
  await preview.pressButton('View and share your profile');
}

/** Opens, by its link, the profile of the designer of the feed's first post. */
async function openDesignerProfile(preview: Preview): Promise<void> {
  const { items } = await preview.page.evaluate<Page<Post>>(
    `fetch('/feed', { headers: { authorization: 'Bearer ' + localStorage['session.token'] } })
      .then((response) => response.json())`,
  );
  await preview.page.evaluate(`location.hash = 'profiles/${items[0]?.store.ownerId}'`);
}

/** Makes any profile's wishlist public, with the newest products in it. */
async function publishWishlist(preview: Preview, fields?: Partial<Profile>): Promise<void> {
  await preview.editResponse('getProfile', (profile) => ({
    ...profile,
    isWishlistPublic: true,
    ...fields,
  }));
  await preview.intercept('listWishlistItems', (route) =>
    route.continue({ url: new URL('/products', route.request().url()).href }),
  );
}

const wishlist = { screen: 'wishlist', account: 'customer' } as const;
const picker = { screen: 'wishlist-picker', account: 'customer' } as const;
const profile = { screen: 'profile', account: 'customer' } as const;

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    ...wishlist,
    routeName: 'listWishlistItems',
    openScreen: openWishlist,
    loadedText: 'Check overcoat',
  }),
  {
    ...wishlist,
    account: 'newCustomer',
    state: 'empty',
    async show(preview) {
      await openWishlist(preview);
      await preview.waitForText('Your wishlist is empty');
    },
  },
  {
    ...wishlist,
    state: 'removed',
    setUp: (preview) => preview.replaceResponse('removeWishlistItem', undefined),
    async show(preview) {
      await openWishlist(preview);
      await preview.waitForText('Check overcoat');
      await preview.holdRequests('listWishlistItems');
      await preview.pressButton('Remove Check overcoat from wishlist');
      await preview.waitForText('Undo');
    },
  },
  ...createQueryScenarios({
    ...picker,
    routeName: 'listProducts',
    openScreen: openPicker,
    loadedText: /days$/,
  }),
  {
    ...picker,
    account: 'newCustomer',
    state: 'saved-empty',
    async show(preview) {
      await openPicker(preview);
      await preview.openTab('Saved');
      await preview.waitForText('No saved products');
    },
  },
  {
    ...picker,
    state: 'search',
    async show(preview) {
      await openPicker(preview);
      await preview.fillField('Search pieces', 'check');
      await preview.findControl('tab', 'Newest').waitFor({ state: 'hidden' });
      await preview.waitForText('Check overcoat');
    },
  },
  {
    ...picker,
    state: 'search-empty',
    async show(preview) {
      await openPicker(preview);
      await preview.fillField('Search pieces', 'chainmail');
      await preview.waitForText('No results');
    },
  },
  ...createQueryScenarios({
    ...profile,
    routeName: 'getProfile',
    openScreen: openOwnProfile,
    loadedText: /^On Toile since/,
  }),
  {
    ...profile,
    account: 'newCustomer',
    state: 'own-private',
    async show(preview) {
      await openOwnProfile(preview);
      await preview.waitForText('Nothing here yet');
    },
  },
  {
    ...profile,
    state: 'public',
    setUp: publishWishlist,
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('Visit the store');
    },
  },
  {
    ...profile,
    state: 'private',
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('This wishlist is private');
    },
  },
  {
    ...profile,
    state: 'blocked-menu',
    setUp: (preview) => publishWishlist(preview, { isBlocked: true }),
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('Blocked');
      await preview.pressButton('More options');
      await preview.waitForText(/^Unblock/);
    },
  },
  {
    ...profile,
    state: 'not-found',
    setUp: (preview) => preview.failRequests('getProfile', 'not_found'),
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('No longer available');
    },
  },
];
