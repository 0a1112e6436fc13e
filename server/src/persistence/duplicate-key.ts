import { MongoServerError } from 'mongodb';

const DUPLICATE_KEY_ERROR_CODE = 11000;

/** Whether `error` is a violation of a unique index that contains `fieldName`. */
export function isDuplicateKeyError(error: unknown, fieldName: string): boolean {
  return (
    error instanceof MongoServerError &&
    error.code === DUPLICATE_KEY_ERROR_CODE &&
    fieldName in error.keyPattern
  );
}
