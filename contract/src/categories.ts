import { z } from 'zod';

export const CATEGORIES = [
  'dresses',
  'suits',
  'traditional',
  'shirts',
  'skirts',
  'outerwear',
  'accessories',
  'other',
] as const;

export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;
