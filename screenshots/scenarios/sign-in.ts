import type { ErrorCode, Post } from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

const RESEND_DELAY_MS = 30_000;

async function submitEmail(preview: Preview, email = 'ada@example.com'): Promise<void> {
  await preview.pressButton('Sign in');
  await preview.fillField('Email', email);
  await preview.pressButton('Send code');
}

async function openCodeScreen(preview: Preview): Promise<void> {
  await preview.replaceResponse('requestSignInCode', undefined);
  await submitEmail(preview);
  await preview.waitForText('Check your email');
}

function createCodeErrorScenario(state: string, code: ErrorCode, text: RegExp): Scenario {
  return {
    screen: 'sign-in-code',
    state,
    setUp: (preview) => preview.failRequests('createSession', code),
    async show(preview) {
      await openCodeScreen(preview);
      await preview.fillField('Code', '042 917');
      await preview.waitForText(text);
    },
  };
}

export const scenarios: Scenario[] = [
  { screen: 'welcome', state: 'default', show: (preview) => preview.waitForText('Sign up') },
  {
    screen: 'welcome',
    state: 'session-expired',
    account: 'customer',
    setUp: (preview) => preview.failRequests('getCurrentUser', 'unauthenticated'),
    show: (preview) => preview.waitForText(/^Your session has expired/),
  },
  {
    screen: 'sign-in-email',
    state: 'default',
    async show(preview) {
      await preview.pressButton('Sign up');
      await preview.waitForText('Join Toile');
    },
  },
  {
    screen: 'sign-in-email',
    state: 'invalid',
    async show(preview) {
      await submitEmail(preview, 'ada@example');
      await preview.waitForText('Enter an email like name@example.com');
    },
  },
  {
    screen: 'sign-in-email',
    state: 'unavailable',
    setUp: (preview) => preview.failRequests('requestSignInCode', 'mail_unavailable'),
    async show(preview) {
      await submitEmail(preview);
      await preview.waitForText('Sign-in unavailable, try again');
    },
  },
  {
    screen: 'sign-in-email',
    state: 'offline',
    async show(preview) {
      await preview.pressButton('Sign in');
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    screen: 'sign-in-code',
    state: 'default',
    async show(preview) {
      await openCodeScreen(preview);
      await preview.fillField('Code', '042');
    },
  },
  {
    screen: 'sign-in-code',
    state: 'resend',
    async show(preview) {
      await openCodeScreen(preview);
      await preview.page.clock.fastForward(RESEND_DELAY_MS);
      await preview.waitForText('Resend code');
    },
  },
  {
    screen: 'sign-in-code',
    state: 'offline',
    async show(preview) {
      await openCodeScreen(preview);
      await preview.page.clock.fastForward(RESEND_DELAY_MS);
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  createCodeErrorScenario('wrong-code', 'invalid_code', /That code didn't work/),
  createCodeErrorScenario('rate-limited', 'rate_limited', /Too many attempts/),
  createCodeErrorScenario('suspended', 'account_suspended', /^Write to /),
  {
    screen: 'profile-setup',
    state: 'default',
    account: 'newUser',
    show: (preview) => preview.waitForText('Set up your profile'),
  },
  {
    screen: 'profile-setup',
    state: 'invalid',
    account: 'newUser',
    async show(preview) {
      await preview.pressButton('Continue');
      await preview.waitForText('Enter your name');
    },
  },
  {
    screen: 'crash',
    state: 'default',
    account: 'customer',
    setUp: (preview) =>
      preview.replaceResponse('listFeed', {
        items: [{ id: 'malformed' } as Post],
        nextCursor: null,
      }),
    show: (preview) => preview.waitForText('Restart Toile'),
  },
];
