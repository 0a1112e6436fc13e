import { hash, randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { User } from '@toile/contract';

import type { AccountName } from './scenario.ts';
import { ROOT_DIRECTORY } from '../scripts/paths.ts';
import { runExpo } from '../scripts/run-expo.ts';
import { buildDevServer } from '../server/dev/build-dev-server.ts';
import { createDatabaseUrl } from '../server/dev/database-url.ts';
import { type DevContext, createDevContext } from '../server/dev/dev-context.ts';
import { seedDatabase } from '../server/dev/seed/seed-database.ts';
import { createSession } from '../server/src/modules/auth/session-service.ts';
import { createStore } from '../server/src/modules/stores/store-service.ts';
import { presentUser } from '../server/src/modules/users/user-presenter.ts';
import { findOrCreateUser, updateUser } from '../server/src/modules/users/user-service.ts';
import { connectDatabase } from '../server/src/persistence/database.ts';
import { applySchema } from '../server/src/persistence/schema.ts';
import { systemClock } from '../server/src/providers/clock.ts';

const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/screenshots/preview');
const MEDIA_DIRECTORY = path.join(ROOT_DIRECTORY, '.data/screenshots/media');
/** One database for each checkout, since it refers to that checkout's media files. */
const DATABASE_NAME = `toile_screenshots_${hash('sha256', ROOT_DIRECTORY).slice(0, 8)}`;

export interface PreviewServer {
  url: string;
  signIn(account: AccountName): Promise<{ token: string; user: User }>;
  close(): Promise<void>;
}

interface PreviewServerOptions {
  /** Keeps the previous run's database instead of seeding a new one. */
  reusesData: boolean;
  photoDirectory: string | undefined;
}

function exportPreview(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY];
  return runExpo(path.join(ROOT_DIRECTORY, 'app/dev'), args);
}

async function prepareAccount(context: DevContext, account: AccountName): Promise<User> {
  const suffix = randomUUID().slice(0, 4);
  const isSeeded = account === 'customer' || account === 'designer';
  const email = `${isSeeded ? account : `noor.${suffix}`}@example.com`;
  const user = await findOrCreateUser(context, email);
  if (account === 'newCustomer' || account === 'newDesigner') {
    await updateUser(context, user, { displayName: 'Noor' });
  }
  if (account === 'newDesigner') {
    const name = `Studio Noor ${suffix}`;
    await createStore(context, user, { name, bio: '', categories: ['dresses'], currency: 'USD' });
  }
  return presentUser(await findOrCreateUser(context, email));
}

/** Serves the exported preview and a seeded dev API from one origin. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const database = await connectDatabase(createDatabaseUrl(DATABASE_NAME));
  if (!options.reusesData) {
    await database.db.dropDatabase();
    await rm(MEDIA_DIRECTORY, { recursive: true, force: true });
  }
  await applySchema(database);
  const { photoDirectory } = options;
  await Promise.all([
    exportPreview(),
    seedDatabase({ database, mediaDirectory: MEDIA_DIRECTORY, photoDirectory }),
  ]);

  const context = createDevContext({
    database,
    clock: systemClock,
    mediaDirectory: MEDIA_DIRECTORY,
  });
  const server = await buildDevServer(context);
  await server.register(fastifyStatic, { root: EXPORT_DIRECTORY, decorateReply: false });
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async signIn(account) {
      const user = await prepareAccount(context, account);
      return { token: await createSession(context, user.id), user };
    },
    async close() {
      await server.close();
      await database.db.client.close();
    },
  };
}
