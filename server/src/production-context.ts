import { access, constants, mkdir } from 'node:fs/promises';
import path from 'node:path';

import { legalDocumentNameSchema } from '@toile/contract';

import { type Config, createSettings } from './config.ts';
import type { Context } from './context.ts';
import { createLogger } from './logger.ts';
import { EventNotifier } from './modules/events/event-notifier.ts';
import { connectDatabase } from './persistence/database.ts';
import { applySchema } from './persistence/schema.ts';
import { systemClock } from './providers/clock.ts';
import { ExpoPushSender } from './providers/expo-push-sender.ts';
import { loadPaymentProvider } from './providers/load-payment-provider.ts';
import { SmtpMailSender } from './providers/smtp-mail-sender.ts';

async function prepareDirectories({ MEDIA_DIRECTORY, LEGAL_DIRECTORY }: Config): Promise<void> {
  try {
    await mkdir(MEDIA_DIRECTORY, { recursive: true });
    await access(MEDIA_DIRECTORY, constants.W_OK);
  } catch (error) {
    throw new Error(`MEDIA_DIRECTORY: ${(error as Error).message}`, { cause: error });
  }
  for (const name of legalDocumentNameSchema.options) {
    await access(path.join(LEGAL_DIRECTORY, `${name}.md`), constants.R_OK).catch((error: Error) => {
      throw new Error(`LEGAL_DIRECTORY: ${error.message}`, { cause: error });
    });
  }
}

function createMailSender(config: Config): SmtpMailSender {
  const { SMTP_USER: user, SMTP_PASSWORD: pass } = config;
  return new SmtpMailSender({
    host: config.SMTP_HOST,
    port: config.SMTP_PORT,
    credentials: user && pass ? { user, pass } : undefined,
    senderAddress: config.MAIL_FROM,
  });
}

/** Connects to the database, applies the schema and constructs the real providers. */
export async function createProductionContext(config: Config): Promise<Context> {
  const { PAYMENT_PROVIDER_MODULE: modulePath, EXPO_ACCESS_TOKEN: accessToken } = config;
  await prepareDirectories(config);
  const paymentProvider = modulePath ? await loadPaymentProvider(modulePath) : null;
  const database = await connectDatabase(config.MONGODB_URL);
  await applySchema(database);

  const baseContext = { database, clock: systemClock, logger: createLogger(config.LOG_LEVEL) };
  return {
    ...baseContext,
    mailSender: createMailSender(config),
    notifier: new EventNotifier(baseContext, accessToken ? new ExpoPushSender(accessToken) : null),
    paymentProvider,
    settings: createSettings(config),
  };
}
