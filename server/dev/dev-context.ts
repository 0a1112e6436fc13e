import { pino } from 'pino';

import { createDevSettings } from './dev-settings.ts';
import { FakeMailSender } from './fake-mail-sender.ts';
import { FakePaymentProvider } from './fake-payment-provider.ts';
import { FakePushSender } from './fake-push-sender.ts';
import type { Context } from '../src/context.ts';
import { EventNotifier } from '../src/modules/events/event-notifier.ts';
import type { Database } from '../src/persistence/database.ts';
import type { Clock } from '../src/providers/clock.ts';

export interface DevContext extends Context {
  mailSender: FakeMailSender;
  paymentProvider: FakePaymentProvider;
}

interface DevContextOptions {
  database: Database;
  clock: Clock;
  mediaDirectory: string;
  /** Receives each sign-in code instead of a mailbox. */
  logLine?: (line: string) => void;
}

export function createDevContext(options: DevContextOptions): DevContext {
  const { database, clock, mediaDirectory, logLine } = options;
  const logger = pino({ level: 'warn' });
  return {
    database,
    clock,
    logger,
    mailSender: new FakeMailSender(logLine),
    notifier: new EventNotifier({ database, clock, logger }, new FakePushSender()),
    paymentProvider: new FakePaymentProvider(database.db, clock),
    settings: createDevSettings(mediaDirectory),
  };
}
