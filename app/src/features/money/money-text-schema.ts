import { LIMITS, type MoneyParseReason, getDecimalCount, parseMoney } from '@toile/contract';
import { z } from 'zod';

import { DEVICE_LOCALE, formatAmount } from '../formatting/numbers';

interface MoneyTextOptions {
  /** 1 by default. With 0, an empty field is valid and means 0. */
  minimumMinor?: number;
  emptyMessage?: string;
}

function describeParseFailure(
  reason: Exclude<MoneyParseReason, 'empty'>,
  currency: string,
): string {
  const decimalCount = getDecimalCount(currency);
  switch (reason) {
    case 'invalid':
      return 'Enter the amount in digits';
    case 'ambiguous':
      return 'Enter the amount without thousands separators';
    case 'negative':
      return "The amount can't be negative";
    case 'too_many_decimals':
      return decimalCount === 0 ? 'Enter a whole amount' : `Use ${decimalCount} decimals or fewer`;
    case 'too_large':
      return `The maximum is ${formatAmount(LIMITS.amountMinor, currency)}`;
    case 'wrong_currency':
      return `Enter the amount in ${currency}`;
  }
}

/** Parses the text of a `FormMoneyField` into minor units of `currency`. */
export function createMoneyTextSchema(
  currency: string,
  { minimumMinor = 1, emptyMessage = 'Enter an amount' }: MoneyTextOptions = {},
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    function rejectText(message: string): never {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }

    const result = parseMoney(text, currency, DEVICE_LOCALE);
    if (result.ok) {
      return result.value >= minimumMinor
        ? result.value
        : rejectText(`The minimum is ${formatAmount(minimumMinor, currency)}`);
    }
    if (result.reason !== 'empty') return rejectText(describeParseFailure(result.reason, currency));
    return minimumMinor === 0 ? 0 : rejectText(emptyMessage);
  });
}
