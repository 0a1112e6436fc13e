import { z } from 'zod';

/** Gives user text to a contract schema whose own message is technical and overrides `messages`. */
export function replaceErrorMessage<Output>(
  schema: z.ZodType<Output, string>,
  message: string,
): z.ZodType<Output, string> {
  return z
    .string()
    .refine((text) => schema.safeParse(text).success, message)
    .pipe(schema);
}
