import { type ProductDetail, type Variant, calculateDueDate } from '@toile/contract';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '../../ui';
import { formatShortDate } from '../formatting/dates';
import { Photo } from '../photos/photo';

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
    <Row gap="md">
      <Photo image={product.images[0]} width={48} />
      <Column isFlexible>
        <Text variant="bodyStrong">{product.name}</Text>
        <Text variant="caption" color="textSecondary">
          {variant ? `${variant.name} · ready about ${readyDate}` : `Ready about ${readyDate}`}
        </Text>
      </Column>
    </Row>
  );
}
