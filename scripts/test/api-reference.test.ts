import { readFile } from 'node:fs/promises';

import { categorySchema, createPageSchema, idSchema, imageSchema } from '@toile/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';

import { formatSchema } from '../format-schema.ts';
import { API_REFERENCE_PATH, generateApiReference } from '../generate-api-reference.ts';

test('docs/api.md matches the route table', async () => {
  const storedReference = await readFile(API_REFERENCE_PATH, 'utf8');

  expect(storedReference, 'Run npm run docs:api').toBe(await generateApiReference());
});

test.each([
  ['string(1..80)', z.string().min(1).max(80)],
  ['integer(0..)', z.int().min(0)],
  ['[Id](..6)', z.array(idSchema).max(6)],
  ['Image | null', imageSchema.nullable()],
  ['Page<Image>', createPageSchema(imageSchema)],
  ['{ category?: Category = "other" }', z.object({ category: categorySchema.default('other') })],
])('formats a schema as %s', (expectedText, schema) => {
  expect(formatSchema(schema)).toBe(expectedText);
});
