import { LIMITS, type Page, idSchema } from '@toile/contract';
import type { Collection, Document, Filter, WithId } from 'mongodb';
import { z } from 'zod';

import { createFieldError } from '../api-error.ts';

/** A sort on one field, with `_id` in the same direction to break ties. */
export interface PageOrder {
  field: string;
  direction: 1 | -1;
}

export const NEWEST_FIRST: PageOrder = { field: 'createdAt', direction: -1 };

interface CursorPosition {
  value: Date | number | string;
  id: string;
}

const cursorSchema = z.object({
  value: z.union([
    z.object({ date: z.iso.datetime() }).transform(({ date }) => new Date(date)),
    z.number(),
    z.string(),
  ]),
  id: idSchema,
});

export function encodeCursor({ value, id }: CursorPosition): string {
  const json = JSON.stringify({ value: value instanceof Date ? { date: value } : value, id });
  return Buffer.from(json).toString('base64url');
}

export function decodeCursor(cursor: string): CursorPosition {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'Expected the nextCursor of an earlier page');
  }
}

function createCursorFilter({ field, direction }: PageOrder, cursor: string): Document {
  const { value, id } = decodeCursor(cursor);
  const [inclusive, exclusive] = direction === 1 ? ['$gte', '$gt'] : ['$lte', '$lt'];
  // The inclusive bound is logically redundant; it gives the index scan its starting key.
  return {
    [field]: { [inclusive]: value },
    $or: [{ [field]: { [exclusive]: value } }, { _id: { [exclusive]: id } }],
  };
}

interface PageOptions {
  cursor: string | undefined;
  order?: PageOrder;
  projection?: Document;
}

/** Reads one keyset page. An index must end with the order's field and `_id`. */
export async function findPage<Schema extends Document & { _id: string }>(
  collection: Collection<Schema>,
  filter: Filter<Schema>,
  { cursor, order = NEWEST_FIRST, projection }: PageOptions,
): Promise<Page<WithId<Schema>>> {
  const pageFilter = cursor ? { $and: [filter, createCursorFilter(order, cursor)] } : filter;
  const documents = await collection
    .find(pageFilter as Filter<Schema>, {
      sort: { [order.field]: order.direction, _id: order.direction },
      limit: LIMITS.pageSize + 1,
      projection,
    })
    .toArray();

  const items = documents.slice(0, LIMITS.pageSize);
  const lastItem = items.at(-1) as Schema | undefined;
  if (documents.length <= LIMITS.pageSize || !lastItem) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor({ value: lastItem[order.field], id: lastItem._id }) };
}
