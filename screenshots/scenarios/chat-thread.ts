import assert from 'node:assert/strict';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

const EMPTY_PAGE = { items: [], nextCursor: null };
const LAST_MESSAGE = 'Here’s the bodice on the stand. Are you happy with this neckline?';
const REPLY = 'Yes, that neckline is exactly what I had in mind.';
const MULTILINGUAL_TEXTS = [
  'Ẹ ṣé o, aṣọ-òkè náà dára gan-an 🧵✨',
  'बनारसी रेशम की साड़ी कब तक तैयार होगी?',
  'هل يمكن تطريز القفطان بخيط ذهبي؟',
];
const FABRIC_URL = 'https://example.com/silks/emerald';
/** What a 300-point keyboard leaves of a 360 × 640 screen. */
const KEYBOARD_VIEWPORT = { width: 360, height: 340 };

async function openThread(preview: Preview, peerName = 'Maison Verte'): Promise<void> {
  await preview.pressButton('Inbox');
  await preview.findControl('heading', 'Inbox').waitFor();
  await preview.pressButton(peerName);
}

async function showMessages(preview: Preview): Promise<void> {
  await openThread(preview);
  await preview.findControl('button', 'Photo from Maison Verte').waitFor();
}

async function sendReply(preview: Preview): Promise<void> {
  await showMessages(preview);
  await preview.fillField('Message', REPLY);
  await preview.pressButton('Send');
}

function appendLinks(preview: Preview): Promise<void> {
  return preview.editResponse('listMessages', ({ items, nextCursor }) => ({
    nextCursor,
    items: items.map((message) => ({
      ...message,
      text: message.text && `${message.text} ${FABRIC_URL}`,
    })),
  }));
}

async function assertAboveKeyboard(preview: Preview, label: string): Promise<void> {
  const box = await preview.page.getByLabel(label, { exact: true }).boundingBox();
  assert(box && box.y + box.height <= KEYBOARD_VIEWPORT.height, `${label} is under the keyboard`);
}

/** The thread states, as the seeded customer unless one names another account. */
const threadScenarios: Omit<Scenario, 'screen'>[] = [
  { state: 'default', show: showMessages },
  {
    state: 'designer',
    account: 'designer',
    async show(preview) {
      await openThread(preview, 'Amara Obi');
      await preview.waitForText(/^Sent /);
    },
  },
  {
    state: 'seen',
    async show(preview) {
      await openThread(preview, 'Indigo House');
      await preview.waitForText(/^Seen /);
    },
  },
  {
    state: 'multilingual',
    setUp: (preview) =>
      preview.editResponse('listMessages', ({ items, nextCursor }) => ({
        nextCursor,
        items: items.map((message, index) => ({
          ...message,
          text: MULTILINGUAL_TEXTS[index % MULTILINGUAL_TEXTS.length] ?? '',
          image: null,
        })),
      })),
    async show(preview) {
      await openThread(preview);
      await preview.waitForText(/बनारसी/);
    },
  },
  {
    state: 'loading',
    setUp: (preview) => preview.holdRequests('listMessages'),
    async show(preview) {
      await openThread(preview);
      await preview.waitForSkeleton();
    },
  },
  {
    state: 'empty',
    setUp: (preview) => preview.replaceResponse('listMessages', EMPTY_PAGE),
    async show(preview) {
      await openThread(preview);
      await preview.waitForText('Start the conversation');
    },
  },
  {
    state: 'unavailable',
    setUp: (preview) => preview.failRequests('listMessages'),
    async show(preview) {
      await openThread(preview);
      await preview.waitForText('Chat unavailable');
    },
  },
  {
    state: 'unavailable-cached',
    async show(preview) {
      await showMessages(preview);
      await preview.pressButton('Back');
      await preview.failRequests('listMessages');
      await preview.pressButton('Maison Verte');
      await preview.waitForText('Chat unavailable');
    },
  },
  {
    state: 'timeout',
    setUp: (preview) => preview.holdRequests('listMessages'),
    async show(preview) {
      await openThread(preview);
      await preview.waitForSkeleton();
      await preview.expireTimeout();
      await preview.waitForText(/^This is taking too long/);
    },
  },
  {
    state: 'not-found',
    setUp: (preview) => preview.failRequests('getChannel', 'not_found'),
    async show(preview) {
      await openThread(preview);
      await preview.waitForText('No longer available');
    },
  },
  {
    state: 'offline',
    async show(preview) {
      await showMessages(preview);
      await preview.fillField('Message', REPLY);
      await preview.goOffline();
      await preview.waitForText("You're offline");
    },
  },
  {
    state: 'keyboard',
    async show(preview) {
      await showMessages(preview);
      await preview.page.setViewportSize(KEYBOARD_VIEWPORT);
      await preview.fillField('Message', `${REPLY} `.repeat(5));
      await assertAboveKeyboard(preview, 'Message');
      await assertAboveKeyboard(preview, 'Send');
    },
  },
  {
    state: 'earlier-messages',
    // The seeded thread nearly fits a larger screen.
    setUp: (preview) => preview.page.setViewportSize({ width: 360, height: 640 }),
    async show(preview) {
      await showMessages(preview);
      await preview.findControl('button', /^Photo/).hover();
      await preview.scrollBy(-300);
      await preview.findControl('button', 'Go to latest message').waitFor();
    },
  },
  {
    state: 'earlier-messages-error',
    async setUp(preview) {
      await preview.editResponse('listMessages', ({ items, nextCursor }) => ({
        nextCursor,
        items: items.slice(-1),
      }));
      await preview.page.route(/beforeSequenceNumber=\d\b/, (route) => route.abort());
    },
    async show(preview) {
      await openThread(preview);
      await preview.waitForText("Earlier messages couldn't load");
    },
  },
  {
    state: 'too-long',
    async show(preview) {
      await showMessages(preview);
      await preview.fillField('Message', `${REPLY} `.repeat(41));
      await preview.waitForText(/^Too long ·/);
    },
  },
  {
    state: 'notification-prompt',
    setUp: (preview) => preview.holdRequests('sendMessage'),
    async show(preview) {
      await sendReply(preview);
      await preview.waitForText('Turn on notifications');
    },
  },
  {
    state: 'sending-photo',
    setUp: (preview) => preview.holdRequests('uploadImage'),
    async show(preview) {
      await showMessages(preview);
      await preview.pressButton('Send photos');
      await preview.pickPhotos('dresses-gold-slip.webp');
      await preview.pressButton('Not now');
      await preview.waitForText('Sending…');
    },
  },
  {
    state: 'not-sent',
    setUp: (preview) => preview.failRequests('sendMessage'),
    async show(preview) {
      await sendReply(preview);
      await preview.pressButton('Not now');
      await preview.waitForText('Not sent');
    },
  },
  {
    state: 'delete-confirmation',
    setUp: (preview) => preview.failRequests('sendMessage'),
    async show(preview) {
      await sendReply(preview);
      await preview.pressButton('Not now');
      await preview.pressButton('Delete');
      await preview.waitForText('Delete this message?');
    },
  },
  {
    state: 'menu',
    async show(preview) {
      await showMessages(preview);
      await preview.pressButton('More options');
      await preview.waitForText('View store');
    },
  },
  {
    state: 'message-menu',
    async show(preview) {
      await showMessages(preview);
      await preview.findText(LAST_MESSAGE).click({ delay: 800 });
      await preview.waitForText('Report message');
    },
  },
  {
    state: 'links',
    setUp: appendLinks,
    async show(preview) {
      await showMessages(preview);
      await preview.findControl('link', FABRIC_URL).waitFor();
    },
  },
  {
    state: 'link-menu',
    setUp: appendLinks,
    async show(preview) {
      await showMessages(preview);
      await preview.page.getByRole('link').first().click({ delay: 800 });
      await preview.waitForText('Copy or share');
    },
  },
  {
    state: 'photo',
    async show(preview) {
      await showMessages(preview);
      await preview.pressButton('Photo from Maison Verte');
      await preview.findControl('button', 'Close').waitFor();
    },
  },
  {
    state: 'blocked',
    setUp: (preview) =>
      preview.editResponse('getChannel', (channel) => ({
        ...channel,
        canSend: false,
        isBlocked: true,
      })),
    async show(preview) {
      await showMessages(preview);
      await preview.waitForText('Unblock');
    },
  },
  {
    state: 'erased',
    async setUp(preview) {
      await preview.editResponse('getChannel', (channel) => ({ ...channel, canSend: false }));
      await preview.editResponse('listMessages', ({ items, nextCursor }) => ({
        nextCursor,
        items: items.map((message) => ({
          ...message,
          isErased: message.senderId !== items[0]?.senderId,
        })),
      }));
    },
    async show(preview) {
      await openThread(preview);
      await preview.waitForText('This message was removed');
    },
  },
];

export const scenarios = threadScenarios.map((scenario): Scenario => ({
  screen: 'chat-thread',
  account: 'customer',
  ...scenario,
}));
