import type { Collection, Document, Filter } from 'mongodb';

import { ApiError } from '../api-error.ts';
import { GROUP_OPTIONS } from './group-options.ts';

/** Call before an insert. Concurrent inserts can exceed `maxCount` by their number. */
export async function assertBelowLimit<Schema extends Document>(
  collection: Collection<Schema>,
  filter: Filter<Schema>,
  maxCount: number,
): Promise<void> {
  if ((await collection.countDocuments(filter, GROUP_OPTIONS)) < maxCount) return;
  const message = `The limit of ${maxCount} ${collection.collectionName} is reached`;
  throw new ApiError('limit_exceeded', message);
}
