import { PLATFORM_FEE_PERCENT, calculateFeeMinor, parseMoney } from '@toile/contract';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { ProductFormControl } from './product-form-schema';
import { DEVICE_LOCALE, formatAmount } from '../../features/formatting/numbers';
import { FormMoneyField } from '../../features/money/form-money-field';

function describeEarnings(priceText: string, currency: string): string {
  const price = parseMoney(priceText, currency, DEVICE_LOCALE);
  if (!price.ok) return `Include delivery. Toile keeps ${PLATFORM_FEE_PERCENT}% of each sale.`;
  const earnings = formatAmount(price.value - calculateFeeMinor(price.value), currency);
  return `You receive ${earnings} after the ${PLATFORM_FEE_PERCENT}% fee.`;
}

interface PriceFieldProps {
  control: ProductFormControl;
  currency: string;
}

export function PriceField({ control, currency }: PriceFieldProps): ReactElement {
  const priceText = useWatch({ control, name: 'priceMinor' });
  return (
    <FormMoneyField
      control={control}
      name="priceMinor"
      label="Price"
      currency={currency}
      hint={describeEarnings(priceText, currency)}
      enterKeyHint="next"
    />
  );
}
