import { expect, test, vi } from 'vitest';

import { FakePushSender } from '../../dev/fake-push-sender.ts';
import { listPushTokens } from '../../src/modules/auth/push-token-service.ts';
import { EventNotifier } from '../../src/modules/events/event-notifier.ts';
import { createChat, postMessage, sendMessage } from '../support/chat-factories.ts';
import { createCustomer } from '../support/factories.ts';
import { WAIT_OPTIONS } from '../support/socket-client.ts';
import { setUpTestServer } from '../support/test-server.ts';

const token = 'ExponentPushToken[device]';
const server = setUpTestServer((context) => {
  const pushSender = new FakePushSender();
  return { pushSender, notifier: new EventNotifier(context, pushSender) };
});

test.each([
  { sender: 'customer', recipient: 'designer', title: 'Amara' },
  { sender: 'designer', recipient: 'customer', title: 'Maison Léa' },
])("pushes the $sender's name and no message text", async ({ sender, recipient, title }) => {
  const chat = await createChat(server, { name: 'Maison Léa' });
  await chat[recipient].put('/push-token', { token });

  await sendMessage(chat[sender], chat.channel, 'Waist is 74');

  await expect
    .poll(() => server.pushSender.pushes, WAIT_OPTIONS)
    .toEqual([
      {
        pushToken: token,
        title,
        body: 'Sent you a message',
        target: { type: 'channel', role: recipient, channelId: chat.channel.id },
      },
    ]);
});

test('moves a token to the latest session that registers it', async () => {
  const firstUser = await createCustomer(server);
  const secondUser = await createCustomer(server);
  await firstUser.put('/push-token', { token });

  await secondUser.put('/push-token', { token });

  const sessions = await server.database.sessions.find({ pushToken: token }).toArray();
  expect(sessions.map(({ userId }) => userId)).toEqual([secondUser.id]);
});

test.each(['/push-token', '/auth/sessions/current'])(
  'removes the token on DELETE %s',
  async (url) => {
    const customer = await createCustomer(server);
    await customer.put('/push-token', { token });

    await customer.delete(url);

    expect(await listPushTokens(server.context, customer.id)).toEqual([]);
  },
);

test('drops a token that is reported as unregistered', async () => {
  const { customer, designer, channel } = await createChat(server);
  await designer.put('/push-token', { token });
  server.pushSender.unregisteredTokens.add(token);

  await sendMessage(customer, channel);

  await expect.poll(() => listPushTokens(server.context, designer.id), WAIT_OPTIONS).toEqual([]);
});

test.each([
  ['never settles', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('Push service is down'))],
])('stores a message although its push %s', async (_description, sendPush) => {
  const { customer, designer, channel } = await createChat(server);
  await designer.put('/push-token', { token });
  const sendPushSpy = vi.spyOn(server.pushSender, 'sendPush').mockImplementation(sendPush);

  const response = await postMessage(customer, channel);
  await vi.waitUntil(() => sendPushSpy.mock.calls.length, WAIT_OPTIONS);

  expect(response.status).toBe(200);
});
