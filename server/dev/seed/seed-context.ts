import { type Category, categorySchema } from '@toile/contract';

import type { AccountKey } from './data/accounts.ts';
import type { UserDocument } from '../../src/modules/users/user-collection.ts';
import type { DevContext } from '../dev-context.ts';
import type { FakeClock } from '../fake-clock.ts';

const HOUR_MS = 60 * 60 * 1000;
export const HOURS_PER_DAY = 24;

export interface SeedContext extends DevContext {
  clock: FakeClock;
  /** The real time at which seeding began. Every date in the data is relative to it. */
  startTime: Date;
  photoDirectory: string | undefined;
  /** By product key. */
  productIds: Map<string, string>;
  /** By the key of the post's first product. */
  postIds: Map<string, string>;
}

export function setHoursAgo(context: SeedContext, hoursAgo: number): void {
  context.clock.setTime(new Date(context.startTime.getTime() - hoursAgo * HOUR_MS));
}

export function setDaysAgo(context: SeedContext, daysAgo: number): void {
  setHoursAgo(context, daysAgo * HOURS_PER_DAY);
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
