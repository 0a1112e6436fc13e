import {
  type MeasurementSnapshot,
  type OrderFields,
  type Variant,
  calculateFeeMinor,
  isMeasurementInRange,
} from '@toile/contract';

import { ApiError, createFieldError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import type { MeasurementSetDocument } from '../measurement-sets/measurement-set-collection.ts';
import type { OrderSnapshot } from '../orders/order-collection.ts';
import { assertRequiredMeasurements } from '../orders/order-measurement-service.ts';
import type { ProductDocument } from '../products/product-collection.ts';
import { requireVisibleProduct } from '../products/product-service.ts';

function selectVariant(product: ProductDocument, variantId: string | undefined): Variant | null {
  if (variantId === undefined && product.variants.length === 0) return null;
  const variant = product.variants.find(({ id }) => id === variantId);
  if (!variant) throw createFieldError('variantId', `Expected a variant of product ${product._id}`);
  return variant;
}

function createMeasurementSnapshot(
  { label, unit, values, customValues }: MeasurementSetDocument,
  length: number | undefined,
): MeasurementSnapshot {
  if (length === undefined) return { label, unit, values, customValues };
  if (!isMeasurementInRange(length, unit)) {
    throw createFieldError('measurementOverrides.length', `${length} ${unit} is out of range`);
  }
  return { label, unit, values: { ...values, length }, customValues };
}

/** Checks the request against the current product and measurement set, and computes the price. */
export async function createOrderSnapshot(
  context: Context,
  customerId: string,
  fields: OrderFields,
): Promise<OrderSnapshot> {
  const { productId, measurementSetId, expectedAmountMinor } = fields;
  const [product, measurementSet] = await Promise.all([
    requireVisibleProduct(context, productId),
    context.database.measurementSets.findOne({
      _id: measurementSetId,
      authorId: customerId,
      clientId: null,
    }),
  ]);
  if (product.ownerId === customerId) {
    throw new ApiError('own_store_forbidden', `Product ${productId} belongs to the caller's store`);
  }
  if (!measurementSet) throw createNotFoundError('Measurement set', measurementSetId);

  const variant = selectVariant(product, fields.variantId);
  const amountMinor = product.priceMinor + (variant?.extraPriceMinor ?? 0);
  if (amountMinor !== expectedAmountMinor) {
    const message = `expectedAmountMinor ${expectedAmountMinor} differs from amountMinor ${amountMinor}`;
    throw new ApiError('price_changed', message);
  }

  const { name, category, priceMinor, leadDays, requiredMeasurementKeys } = product;
  const measurementSnapshot = createMeasurementSnapshot(
    measurementSet,
    fields.measurementOverrides?.length,
  );
  assertRequiredMeasurements(requiredMeasurementKeys, measurementSnapshot.values);

  const [image] = product.images;
  if (!image) throw new Error(`Product ${productId} has no image`);
  return {
    customerId,
    storeId: product.storeId,
    designerId: product.ownerId,
    productId,
    product: { name, category, image, priceMinor, leadDays, requiredMeasurementKeys },
    variant,
    measurementSetId,
    measurementSnapshot,
    notes: fields.notes,
    address: fields.address,
    requestedDeliveryDate: fields.requestedDeliveryDate ?? null,
    amountMinor,
    feeMinor: calculateFeeMinor(amountMinor),
    currency: product.currency,
  };
}
