import type { z } from 'zod';

import { ApiError } from '../api-error.ts';

/** Parses `input`, or throws `validation_failed`. `inputName` labels an error at the root. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields = Object.fromEntries(
    result.error.issues.map(({ path, message }) => [path.join('.') || inputName, message]),
  );
  throw new ApiError('validation_failed', `Invalid ${Object.keys(fields).join(', ')}`, fields);
}
