import { ObjectId } from 'mongodb';

/** Ids are stored as the hexadecimal strings that the API returns, so nothing converts them. */
export function createId(): string {
  return new ObjectId().toHexString();
}

export function indexById<Document extends { _id: string }>(
  documents: Document[],
): Map<string, Document> {
  return new Map(documents.map((document) => [document._id, document]));
}

export function removeDuplicates<Value>(values: Value[]): Value[] {
  return [...new Set(values)];
}
