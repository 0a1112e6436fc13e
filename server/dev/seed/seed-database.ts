import { seedAccounts, seedCatalogue } from './seed-catalogue.ts';
import type { SeedContext } from './seed-context.ts';
import { seedConversations } from './seed-conversations.ts';
import { seedCustomerAccount, seedMeasurementSets } from './seed-customers.ts';
import { seedClients, seedWithdrawals } from './seed-designer-account.ts';
import { seedOrders } from './seed-orders.ts';
import { writeThroughStaging } from './staging-database.ts';
import type { Database } from '../../src/persistence/database.ts';
import { createDevContext } from '../dev-context.ts';
import { FakeClock } from '../fake-clock.ts';
import { FakeNotifier } from '../fake-notifier.ts';

interface SeedOptions {
  database: Database;
  mediaDirectory: string;
  /** Holds photographs named `<category>-*.jpg` and `banner-*.jpg`, used instead of the artwork. */
  photoDirectory?: string;
}

/** Fills a database that has no users with demo data, and leaves any other database unchanged. */
export async function seedDatabase(options: SeedOptions): Promise<void> {
  const { mediaDirectory, photoDirectory } = options;
  if (await options.database.users.findOne()) return;

  await writeThroughStaging(options.database, async (database) => {
    const clock = new FakeClock();
    const context: SeedContext = {
      ...createDevContext({ database, clock, mediaDirectory }),
      clock,
      notifier: new FakeNotifier(),
      startTime: clock.getTime(),
      photoDirectory,
      productIds: new Map(),
      postIds: new Map(),
      measurementSetIds: new Map(),
    };
    await seedAccounts(context);
    await seedCatalogue(context);
    await seedMeasurementSets(context);
    await seedOrders(context);
    await seedWithdrawals(context);
    await seedClients(context);
    await seedCustomerAccount(context);
    await seedConversations(context);
  });
}
