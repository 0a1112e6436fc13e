import { z } from 'zod';

export const idSchema = z.string().regex(/^[0-9a-f]{24}$/, 'Expected a 24-digit hexadecimal id');
export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 instant in a response. The server produces it, so its format is not checked. */
export const timestampSchema = z.string();
export const calendarDateSchema = z.iso.date();

export const mediaUrlSchema = z.string().startsWith('/media/').max(200);

export const imageSchema = z.object({
  url: z.string(),
  width: z.number(),
  height: z.number(),
  thumbhash: z.string(),
});
export type Image = z.infer<typeof imageSchema>;

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** User text: trimmed and NFC-normalized before its length is checked. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z.string().trim().normalize().min(minLength).max(maxLength);
}

/** A one-line name: like `createTextSchema`, with each run of white space collapsed first. */
export function createNameSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/\s+/g, ' '))
    .trim()
    .normalize()
    .min(minLength)
    .max(maxLength);
}
