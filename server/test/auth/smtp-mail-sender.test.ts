import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { SmtpMailSender, createTransportOptions } from '../../src/providers/smtp-mail-sender.ts';
import { createApiClient } from '../support/api-client.ts';
import { startSmtpServer } from '../support/smtp-server.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();

/** Starts an SMTP server on a loopback port, and returns a sender for it and its received messages. */
async function createLoopbackSender(serverOptions = {}, credentials = undefined) {
  const messages = [];
  const port = await startSmtpServer({
    async onData(stream, { envelope, user }, callback) {
      messages.push({
        user,
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        content: await text(stream),
      });
      callback();
    },
    ...serverOptions,
  });
  const senderAddress = 'Toile <no-reply@example.com>';
  const mailSender = new SmtpMailSender({ host: '127.0.0.1', port, credentials, senderAddress });
  return { mailSender, messages };
}

test('delivers the code from the sender address to the email', async () => {
  const { mailSender, messages } = await createLoopbackSender();

  await mailSender.sendSignInCode('ada@example.com', '042917');

  expect(messages).toMatchObject([
    {
      from: 'no-reply@example.com',
      to: ['ada@example.com'],
      content: expect.stringContaining('Your Toile code is 042917'),
    },
  ]);
});

test('authenticates with the configured credentials', async () => {
  const onAuth = ({ username, password }, _session, callback) =>
    callback(null, { user: `${username}:${password}` });
  const { mailSender, messages } = await createLoopbackSender(
    { onAuth },
    { user: 'toile', pass: 'secret' },
  );

  await mailSender.sendSignInCode('ada@example.com', '042917');

  expect(messages).toMatchObject([{ user: 'toile:secret' }]);
});

test.each([
  ['connection', { onConnect: (_session, callback) => callback(new Error('Refused')) }],
  ['recipient', { onRcptTo: (_address, _session, callback) => callback(new Error('Refused')) }],
])(
  'answers mail_unavailable when the SMTP server refuses the %s',
  async (_stage, serverOptions) => {
    server.context.mailSender = (await createLoopbackSender(serverOptions)).mailSender;

    const { error } = await createApiClient(server).post('/auth/codes', {
      email: 'ada@example.com',
    });

    expect(error.code).toBe('mail_unavailable');
  },
);

// These rows only inspect options; no transport is created for the host.
test.each([
  ['smtp.example.com', 587, { secure: false, requireTLS: true, ignoreTLS: false }],
  ['smtp.example.com', 465, { secure: true, requireTLS: true, ignoreTLS: false }],
  ['localhost.example.com', 25, { requireTLS: true, ignoreTLS: false }],
  ['localhost', 25, { requireTLS: false }],
])('the TLS options for %s:%i are %j', (host, port, expectedOptions) => {
  expect(createTransportOptions({ host, port })).toMatchObject(expectedOptions);
});
