import {
  type Category,
  LIMITS,
  type Product,
  type ProductFields,
  formatMoneyInput,
  normalizeTypedNumber,
  productFieldsSchema,
  variantFieldsSchema,
} from '@toile/contract';
import type { Control, DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import { getMeasurementPreset } from './measurement-presets';
import { DEVICE_LOCALE } from '../../features/formatting/numbers';
import { createMoneyTextSchema } from '../../features/money/money-text-schema';

export type ProductFormOutput = Required<Omit<ProductFields, 'imageUrls'>>;

/** Amounts and the lead time are held as typed. */
export type ProductFormValues = Omit<ProductFormOutput, 'priceMinor' | 'leadDays' | 'variants'> & {
  priceMinor: string;
  leadDays: string;
  variants: { id?: string; name: string; extraPriceMinor: string }[];
};

export type ProductFormControl = Control<ProductFormValues, unknown, ProductFormOutput>;

export const PRODUCT_FORM_MESSAGES = {
  name: 'Enter a name',
  category: 'Choose a category',
  leadDays: `Enter 1 to ${LIMITS.leadDays} days`,
};

export function createProductFormSchema(
  currency: string,
): z.ZodType<ProductFormOutput, ProductFormValues> {
  const variantSchema = variantFieldsSchema.extend({
    name: z.string().trim().min(1, 'Enter a name').pipe(variantFieldsSchema.shape.name),
    extraPriceMinor: createMoneyTextSchema(currency, { minimumMinor: 0 }),
  });
  return productFieldsSchema
    .omit({ imageUrls: true })
    .required()
    .extend({
      priceMinor: createMoneyTextSchema(currency, { emptyMessage: 'Enter a price' }),
      leadDays: z
        .string()
        .transform(normalizeTypedNumber)
        .refine((text) => /^\d+$/.test(text), PRODUCT_FORM_MESSAGES.leadDays)
        .transform(Number)
        .pipe(productFieldsSchema.shape.leadDays),
      variants: z.array(variantSchema),
    });
}

/** Preselects the store's category only if it has exactly one: any other choice is a guess. */
export function createEmptyValues(storeCategories: Category[]): DefaultValues<ProductFormValues> {
  const category = storeCategories.length === 1 ? storeCategories[0] : undefined;
  return {
    name: '',
    description: '',
    category,
    priceMinor: '',
    leadDays: '',
    requiredMeasurementKeys: getMeasurementPreset(category),
    variants: [],
  };
}

export function createFormValues(product: Product): ProductFormValues {
  const { name, description, category, currency, requiredMeasurementKeys } = product;
  const formatText = (amountMinor: number): string =>
    amountMinor === 0 ? '' : formatMoneyInput(amountMinor, currency, DEVICE_LOCALE);
  return {
    name,
    description,
    category,
    priceMinor: formatText(product.priceMinor),
    leadDays: String(product.leadDays),
    requiredMeasurementKeys,
    variants: product.variants.map((variant) => ({
      ...variant,
      extraPriceMinor: formatText(variant.extraPriceMinor),
    })),
  };
}
