import { deletionBlockerSchema } from '@toile/contract';

import { openAccount, showFromAccount } from '../account-menu.ts';
import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';
import { createQueryScenarios } from '../state-scenarios.ts';

const BLOCKED_USERS = [
  { id: '1', displayName: 'Tomasz Wójcik', avatarUrl: null, storeName: 'Atelier Wójcik' },
  { id: '2', displayName: 'Joaquín Ruiz', avatarUrl: null, storeName: null },
];

async function pickAvatar(preview: Preview): Promise<void> {
  await openAccount(preview, 'Edit profile', 'Profile photo');
  await preview.pickPhotos('banner-floral.webp');
}

function forfeitBalance(preview: Preview): Promise<void> {
  return preview.replaceResponse('checkAccountDeletion', {
    blockers: [],
    forfeitedBalance: { amountMinor: 450, currency: 'USD' },
  });
}

/** The seeded designer starts in designer mode, which has Settings in the Store tab. */
async function openDesignerDeletion(preview: Preview): Promise<void> {
  await preview.openTab('Store');
  await preview.pressButton('Settings');
  await preview.pressButton('Delete account');
}

export const scenarios: Scenario[] = [
  {
    screen: 'account',
    state: 'default',
    account: 'customer',
    show: showFromAccount([], /^(Public|Private)$/),
  },
  {
    screen: 'account',
    state: 'empty',
    account: 'newCustomer',
    show: showFromAccount([], 'Private'),
  },
  {
    screen: 'account',
    state: 'error',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getAccountSummary', 'internal_error'),
    show: showFromAccount([], 'Measurements'),
  },
  {
    screen: 'account',
    state: 'offline',
    account: 'customer',
    async show(preview) {
      await showFromAccount([], /^(Public|Private)$/)(preview);
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'edit-profile',
    state: 'default',
    account: 'customer',
    show: showFromAccount(['Edit profile'], 'Save'),
  },
  {
    screen: 'edit-profile',
    state: 'discard',
    account: 'customer',
    async show(preview) {
      await openAccount(preview, 'Edit profile');
      await preview.fillField('Name', 'Amara');
      await preview.pressButton('Back');
      await preview.waitForText('Discard your changes?');
    },
  },
  {
    screen: 'edit-profile',
    state: 'error',
    account: 'customer',
    setUp: (preview) => preview.failRequests('updateCurrentUser'),
    show: showFromAccount(['Edit profile', 'Save'], "Couldn't connect"),
  },
  {
    screen: 'edit-profile',
    state: 'offline',
    account: 'customer',
    async show(preview) {
      await openAccount(preview, 'Edit profile');
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'edit-profile',
    state: 'photo',
    account: 'customer',
    async show(preview) {
      await pickAvatar(preview);
      await preview.waitForText('Remove');
      await preview.page.getByRole('button', { name: 'Save', disabled: false }).waitFor();
    },
  },
  {
    screen: 'edit-profile',
    state: 'upload-failed',
    account: 'customer',
    setUp: (preview) => preview.failRequests('uploadImage'),
    async show(preview) {
      await pickAvatar(preview);
      await preview.waitForText('Retry');
    },
  },
  {
    screen: 'settings',
    state: 'default',
    account: 'customer',
    show: showFromAccount(['Settings'], 'Blocked users'),
  },
  {
    screen: 'settings',
    state: 'notifications-refused',
    account: 'customer',
    setUp: ({ page }) => page.addInitScript(`localStorage['dev.push-permission'] = 'denied'`),
    show: showFromAccount(['Settings'], "Allow them in your phone's Settings"),
  },
  {
    screen: 'settings',
    state: 'offline',
    account: 'customer',
    async show(preview) {
      await openAccount(preview, 'Settings');
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'settings',
    state: 'sign-out',
    account: 'customer',
    show: showFromAccount(['Settings', 'Sign out'], 'Sign out?'),
  },
  {
    screen: 'settings',
    state: 'sign-out-failed',
    account: 'customer',
    setUp: (preview) => preview.failRequests('deleteSession'),
    async show(preview) {
      await showFromAccount(['Settings', 'Sign out'], 'Sign out?')(preview);
      await preview.page.getByRole('button', { name: 'Sign out', exact: true }).last().click();
      await preview.waitForText('Sign out anyway');
    },
  },
  ...createQueryScenarios({
    screen: 'legal-document',
    account: 'customer',
    routeName: 'getLegalDocument',
    openScreen: (preview) => openAccount(preview, 'Settings', 'Terms of use'),
    loadedText: 'Your account',
  }),
  ...createQueryScenarios({
    screen: 'blocked-users',
    account: 'newCustomer',
    routeName: 'listBlockedUsers',
    openScreen: (preview) => openAccount(preview, 'Settings', 'Blocked users'),
    loadedText: 'No one is blocked',
  }),
  {
    screen: 'blocked-users',
    state: 'listed',
    account: 'customer',
    setUp: (preview) =>
      preview.replaceResponse('listBlockedUsers', { items: BLOCKED_USERS, nextCursor: null }),
    show: showFromAccount(['Settings', 'Blocked users'], 'Joaquín Ruiz'),
  },
  ...createQueryScenarios({
    screen: 'delete-account',
    account: 'newCustomer',
    routeName: 'checkAccountDeletion',
    openScreen: (preview) => openAccount(preview, 'Settings', 'Delete account'),
    loadedText: "This can't be undone",
  }),
  {
    screen: 'delete-account',
    state: 'blocked',
    account: 'customer',
    show: showFromAccount(['Settings', 'Delete account'], 'A project is still open'),
  },
  {
    screen: 'delete-account',
    state: 'deletion-failed',
    account: 'newCustomer',
    setUp: (preview) => preview.failRequests('deleteAccount'),
    show: showFromAccount(
      ['Settings', 'Delete account', 'Delete my account', 'Delete for good'],
      "Couldn't connect",
    ),
  },
  {
    screen: 'delete-account',
    state: 'every-blocker',
    account: 'designer',
    setUp: (preview) =>
      preview.replaceResponse('checkAccountDeletion', {
        blockers: deletionBlockerSchema.options,
        forfeitedBalance: null,
      }),
    async show(preview) {
      await openDesignerDeletion(preview);
      await preview.waitForText('A project is still open');
    },
  },
  {
    screen: 'delete-account',
    state: 'forfeited-balance',
    account: 'designer',
    setUp: forfeitBalance,
    async show(preview) {
      await openDesignerDeletion(preview);
      await preview.waitForText("You'll give up $4.50");
    },
  },
  {
    screen: 'delete-account',
    state: 'confirmation',
    account: 'designer',
    setUp: forfeitBalance,
    async show(preview) {
      await openDesignerDeletion(preview);
      await preview.pressButton('Delete my account');
      await preview.waitForText('Delete your account?');
    },
  },
];
