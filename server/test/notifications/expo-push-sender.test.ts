import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';

const SENDER_URL = new URL('../../src/providers/expo-push-sender.ts', import.meta.url);
const SEND_SCRIPT = `
  import { ExpoPushSender } from '${SENDER_URL}';
  const keepAliveTimer = setInterval(() => {}, 1000);
  const target = { type: 'order', role: 'customer', orderId: 'order-1' };
  const result = await new ExpoPushSender('access-token', 0)
    .sendPush('ExponentPushToken[device]', { title: 'Title', body: 'Body', target })
    .catch((error) => 'rejected: ' + error.code);
  process.stdout.write(result);
  clearInterval(keepAliveTimer);
`;
const ACCEPTED = { status: 'ok', id: 'ticket' };
const UNREGISTERED = { status: 'error', details: { error: 'DeviceNotRegistered' } };
const TOO_LARGE = { status: 'error', details: { error: 'MessageTooBig' } };

/** Uses a new process, because the SDK reads `EXPO_BASE_URL` once, at import. */
async function sendToLoopbackService({ ticket, receipt }) {
  const service = Fastify();
  onTestFinished(() => service.close());
  const requests = [];
  service.post('/--/api/v2/push/send', ({ headers, body }) => {
    requests.push({ authorization: headers.authorization, body });
    return { data: [ticket] };
  });
  service.post('/--/api/v2/push/getReceipts', () => ({ data: { ticket: receipt } }));
  const env = { EXPO_BASE_URL: await service.listen({ host: '127.0.0.1', port: 0 }) };
  const args = ['--input-type=module', '--eval', SEND_SCRIPT];
  const { stdout } = await promisify(execFile)(process.execPath, args, { env });
  return { result: stdout, requests };
}

test('posts the content and its target with the access token', async () => {
  const { requests } = await sendToLoopbackService({ ticket: ACCEPTED });

  expect(requests).toMatchObject([
    {
      authorization: 'Bearer access-token',
      body: [
        {
          to: 'ExponentPushToken[device]',
          title: 'Title',
          body: 'Body',
          data: { type: 'order', role: 'customer', orderId: 'order-1' },
        },
      ],
    },
  ]);
});

test.each([
  ['a delivered push', { ticket: ACCEPTED, receipt: { status: 'ok' } }, 'sent'],
  ['DeviceNotRegistered in the ticket', { ticket: UNREGISTERED }, 'unregistered'],
  [
    'DeviceNotRegistered in the receipt',
    { ticket: ACCEPTED, receipt: UNREGISTERED },
    'unregistered',
  ],
  ['another error', { ticket: TOO_LARGE }, 'rejected: MessageTooBig'],
])('reports %s', async (_description, responses, expected) => {
  const { result } = await sendToLoopbackService(responses);

  expect(result).toBe(expected);
});
