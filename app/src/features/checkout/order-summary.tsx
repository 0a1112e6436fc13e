import { type ProductDetail, type Variant, calculateDueDate } from '@toile/contract';
import type { ReactElement } from 'react';

import { formatShortDate } from '../formatting/dates';
import { OrderHeading } from '../orders/order-heading';

function findVariant(product: ProductDetail, variantId?: string): Variant | undefined {
  return product.variants.find(({ id }) => id === variantId);
}

export function calculateTotalMinor(product: ProductDetail, variantId?: string): number {
  return product.priceMinor + (findVariant(product, variantId)?.extraPriceMinor ?? 0);
}

interface OrderSummaryProps {
  product: ProductDetail;
  variantId: string | undefined;
}

export function OrderSummary({ product, variantId }: OrderSummaryProps): ReactElement {
  const variant = findVariant(product, variantId);
  const readyDate = formatShortDate(calculateDueDate(new Date(), product.leadDays));
  return (
    <OrderHeading
      product={{ name: product.name, image: product.images[0] }}
      description={
        variant ? `${variant.name} · ready about ${readyDate}` : `Ready about ${readyDate}`
      }
    />
  );
}
