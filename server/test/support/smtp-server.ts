import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** Listens on a loopback port until the current test ends, and returns the port. */
export async function startSmtpServer(options) {
  const smtpServer = new SMTPServer({
    allowInsecureAuth: true,
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return smtpServer.server.address().port;
}
