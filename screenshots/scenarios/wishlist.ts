import type { Page, Post, Profile } from '@toile/contract';

import { openAccount } from '../account-menu.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const WISHLIST = { screen: 'wishlist', account: 'customer' } as const;
const PICKER = { screen: 'wishlist-picker', account: 'customer' } as const;
const PROFILE = { screen: 'profile', account: 'customer' } as const;

function openWishlist(preview: Preview): Promise<void> {
  return openAccount(preview, 'Wishlist');
}

function openPicker(preview: Preview): Promise<void> {
  return openAccount(preview, 'Wishlist', 'Add to wishlist');
}

function openOwnProfile(preview: Preview): Promise<void> {
  return openAccount(preview, 'Wishlist', 'View and share your profile');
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

export const scenarios: Scenario[] = [
  ...createQueryScenarios({
    ...WISHLIST,
    routeName: 'listWishlistItems',
    openScreen: openWishlist,
    loadedText: 'Check overcoat',
  }),
  {
    ...WISHLIST,
    account: 'newCustomer',
    state: 'empty',
    async show(preview) {
      await openWishlist(preview);
      await preview.waitForText('Your wishlist is empty');
    },
  },
  {
    ...WISHLIST,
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
    ...PICKER,
    routeName: 'listProducts',
    openScreen: openPicker,
    loadedText: /days$/,
  }),
  {
    ...PICKER,
    account: 'newCustomer',
    state: 'saved-empty',
    async show(preview) {
      await openPicker(preview);
      await preview.openTab('Saved');
      await preview.waitForText('No saved products yet');
    },
  },
  {
    ...PICKER,
    state: 'search',
    async show(preview) {
      await openPicker(preview);
      await preview.fillField('Search pieces', 'check');
      await preview.findControl('tab', 'Newest').waitFor({ state: 'hidden' });
      await preview.waitForText('Check overcoat');
    },
  },
  {
    ...PICKER,
    state: 'search-empty',
    async show(preview) {
      await openPicker(preview);
      await preview.fillField('Search pieces', 'chainmail');
      await preview.waitForText('No results');
    },
  },
  ...createQueryScenarios({
    ...PROFILE,
    routeName: 'getProfile',
    openScreen: openOwnProfile,
    loadedText: /^On Toile since/,
  }),
  {
    ...PROFILE,
    account: 'newCustomer',
    state: 'own-private',
    async show(preview) {
      await openOwnProfile(preview);
      await preview.waitForText('Nothing here yet');
    },
  },
  {
    ...PROFILE,
    state: 'public',
    setUp: publishWishlist,
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('Visit the store');
    },
  },
  {
    ...PROFILE,
    state: 'private',
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('This wishlist is private');
    },
  },
  {
    ...PROFILE,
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
    ...PROFILE,
    state: 'not-found',
    setUp: (preview) => preview.failRequests('getProfile', 'not_found'),
    async show(preview) {
      await openDesignerProfile(preview);
      await preview.waitForText('No longer available');
    },
  },
];
