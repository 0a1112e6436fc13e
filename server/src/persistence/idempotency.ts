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
    inputHash: hash('sha256', JSON.stringify(input)),
  };
  async function findExisting(): Promise<WithId<Document> | null> {
    const filter = { idempotencyKey: fields.idempotencyKey } as Filter<Document>;
    const document = await collection.findOne(filter);
    if (document && document.inputHash !== fields.inputHash) {
      const message = `Idempotency-Key ${idempotencyKey} was used with different input`;
      throw new ApiError('idempotency_key_reused', message);
    }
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
