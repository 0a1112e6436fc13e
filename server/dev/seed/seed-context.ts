import { type Category, addDays, categorySchema } from '@toile/contract';

import type { AccountKey } from './data/accounts.ts';
import type { UserDocument } from '../../src/modules/users/user-collection.ts';
import type { DevContext } from '../dev-context.ts';
import type { FakeClock } from '../fake-clock.ts';

const HOURS_PER_DAY = 24;

export interface SeedContext extends DevContext {
  clock: FakeClock;
  /** The real time at which seeding began. Every date in the data is relative to it. */
  startTime: Date;
  photoDirectory: string | undefined;
  /** By product key. */
  productIds: Map<string, string>;
  /** By the key of the post's first product. */
  postIds: Map<string, string>;
  /** By account key: the set that the account's orders use. */
  measurementSetIds: Map<string, string>;
}

export function getTimeDaysAgo(context: SeedContext, daysAgo: number): Date {
  return addDays(context.startTime, -daysAgo);
}

export function setDaysAgo(context: SeedContext, daysAgo: number): void {
  context.clock.setTime(getTimeDaysAgo(context, daysAgo));
}

export function setHoursAgo(context: SeedContext, hoursAgo: number): void {
  setDaysAgo(context, hoursAgo / HOURS_PER_DAY);
}

export function requireValue<Value>(values: Map<string, Value>, key: string): Value {
  const value = values.get(key);
  if (value === undefined) throw new Error(`The seed data has no entry with key ${key}`);
  return value;
}

export function getEmail(account: AccountKey): string {
  return `${account}@example.com`;
}

export async function requireUser(
  context: SeedContext,
  account: AccountKey,
): Promise<UserDocument> {
  const user = await context.database.users.findOne({ authId: getEmail(account) });
  if (!user) throw new Error(`Account ${account} has not been seeded`);
  return user;
}

export function parseCategory(artworkName: string): Category {
  return categorySchema.parse(artworkName.split('-')[0]);
}
