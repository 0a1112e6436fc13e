import { openAccount, showFromAccount } from '../account-menu.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const ACCOUNT_LISTS = [
  {
    screen: 'saved-posts',
    menuLabel: 'Saved posts',
    routeName: 'listSavedItems',
    loadedText: 'Gold slip dress',
    emptyText: 'No saved posts yet',
  },
  {
    screen: 'saved-products',
    menuLabel: 'Saved products',
    routeName: 'listSavedItems',
    loadedText: 'Gold slip dress',
    emptyText: 'No saved products yet',
  },
  {
    screen: 'own-reviews',
    menuLabel: 'My reviews',
    routeName: 'listOwnReviews',
    loadedText: 'Delete',
    emptyText: 'No reviews yet',
  },
] as const;

const REVIEW_FORM = { screen: 'review-form', account: 'customer' } as const;

async function openNewReview(preview: Preview): Promise<void> {
  await preview.replaceResponse('getOwnReview', { review: null, canReview: true });
  await preview.pressButton('Maison Verte');
  await preview.openTab('Reviews');
  await preview.pressButton('Write review');
  await preview.waitForText('Tap a star');
}

function openExistingReview(preview: Preview): Promise<void> {
  return openAccount(preview, 'My reviews', 'Edit your review of Maison Verte');
}

export const scenarios: Scenario[] = [
  ...ACCOUNT_LISTS.flatMap(({ menuLabel, emptyText, ...list }): Scenario[] => [
    ...createQueryScenarios({
      ...list,
      account: 'customer',
      openScreen: (preview) => openAccount(preview, menuLabel),
    }),
    {
      screen: list.screen,
      state: 'empty',
      account: 'newCustomer',
      show: showFromAccount([menuLabel], emptyText),
    },
  ]),
  {
    screen: 'own-reviews',
    state: 'delete-confirmation',
    account: 'customer',
    show: showFromAccount(['My reviews', 'Delete your review of Maison Verte'], 'Delete review'),
  },
  { ...REVIEW_FORM, state: 'default', show: openNewReview },
  {
    ...REVIEW_FORM,
    state: 'invalid',
    async show(preview) {
      await openNewReview(preview);
      await preview.pressButton('Post review');
      await preview.waitForText('Choose a rating');
    },
  },
  {
    ...REVIEW_FORM,
    state: 'edit',
    async show(preview) {
      await openExistingReview(preview);
      await preview.waitForText('Save changes');
    },
  },
  {
    ...REVIEW_FORM,
    state: 'error',
    setUp: (preview) => preview.failRequests('saveReview'),
    async show(preview) {
      await openExistingReview(preview);
      await preview.pressButton('Save changes');
      await preview.waitForText("Couldn't connect");
    },
  },
  {
    ...REVIEW_FORM,
    state: 'offline',
    async show(preview) {
      await openNewReview(preview);
      await preview.goOffline();
      await preview.waitForText(/You're offline/);
    },
  },
  {
    ...REVIEW_FORM,
    state: 'discard-confirmation',
    async show(preview) {
      await openNewReview(preview);
      await preview.findControl('radio', '4 stars').click();
      await preview.pressButton('Back');
      await preview.waitForText('Discard your changes?');
    },
  },
  {
    ...REVIEW_FORM,
    state: 'without-order',
    setUp: (preview) => preview.replaceResponse('getOwnReview', { review: null, canReview: false }),
    async show(preview) {
      await openExistingReview(preview);
      await preview.waitForText('Complete a project first');
    },
  },
];
