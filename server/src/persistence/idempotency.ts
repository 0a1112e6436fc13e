import { hash } from 'node:crypto';

import type { Collection, Filter, IndexDescription, WithId } from 'mongodb';

import { ApiError } from '../api-error.ts';

export interface IdempotencyFields {
  /** `<userId>:<Idempotency-Key>`; absent if the request sent no key. */
  idempotencyKey?: string;
  inputHash?: string;
}

export const idempotencyIndex: IndexDescription = {
  key: { idempotencyKey: 1 },
  unique: true,
  partialFilterExpression: { idempotencyKey: { $exists: true } },
};

export function createStoredKey(userId: string, idempotencyKey: string): string {
  return `${userId}:${idempotencyKey}`;
}

export function hashInput(input: unknown): string {
  return hash('sha256', JSON.stringify(input));
}

/** `stored` is what an earlier request with the same key created. */
export function assertSameInput(stored: IdempotencyFields, inputHash: string): void {
  if (stored.inputHash === inputHash) return;
  throw new ApiError('idempotency_key_reused', 'Idempotency-Key was used with different input');
}

interface CreateRequest {
  userId: string;
  idempotencyKey: string | undefined;
  input: unknown;
}

/**
 * Calls `createDocument`, which must insert a document containing `fields`, unless an earlier
 * request with the same key did. The collection needs `idempotencyIndex`.
 */
export async function createOnce<Document extends IdempotencyFields & { _id: string }>(
  collection: Collection<Document>,
  { userId, idempotencyKey, input }: CreateRequest,
  createDocument: (fields: IdempotencyFields) => Promise<WithId<Document>>,
): Promise<WithId<Document>> {
  if (idempotencyKey === undefined) return createDocument({});

  const fields = {
    idempotencyKey: createStoredKey(userId, idempotencyKey),
    inputHash: hashInput(input),
  };
  async function findExisting(): Promise<WithId<Document> | null> {
    const filter = { idempotencyKey: fields.idempotencyKey } as Filter<Document>;
    const document = await collection.findOne(filter);
    if (document) assertSameInput(document, fields.inputHash);
    return document;
  }

  const existingDocument = await findExisting();
  if (existingDocument) return existingDocument;
  try {
    return await createDocument(fields);
  } catch (error) {
    // A concurrent request with the same key may have inserted first and caused this error.
    const concurrentDocument = await findExisting();
    if (concurrentDocument) return concurrentDocument;
    throw error;
  }
}
