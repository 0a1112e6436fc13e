import currencyCodes from 'currency-codes';
import { z } from 'zod';

import { LIMITS } from './limits.ts';

export const PLATFORM_FEE_PERCENT = 10;
export const MINIMUM_WITHDRAWAL_MAJOR = 10;

/** ISO 4217 codes for metals, funds and accounting units, which no card can be charged in. */
const NON_CIRCULATING_CODE_PATTERN =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export interface Currency {
  code: string;
  name: string;
  decimalCount: number;
  countries: string[];
}

export const CURRENCIES: readonly Currency[] = currencyCodes.data
  .filter(({ code }) => !NON_CIRCULATING_CODE_PATTERN.test(code))
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    decimalCount: digits,
    countries,
  }));

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const currencySchema = z
  .string()
  .refine((code) => currenciesByCode.has(code), 'Expected an ISO 4217 currency code');

export const amountMinorSchema = z.int().min(1).max(LIMITS.amountMinor);

export function getDecimalCount(currency: string): number {
  const decimalCount = currenciesByCode.get(currency)?.decimalCount;
  if (decimalCount === undefined) throw new Error(`Unknown currency ${currency}`);
  return decimalCount;
}

/** The platform fee on `amountMinor`, rounded half up. */
export function calculateFeeMinor(amountMinor: number): number {
  return Math.floor((amountMinor * PLATFORM_FEE_PERCENT + 50) / 100);
}

export function getMinimumWithdrawalMinor(currency: string): number {
  return MINIMUM_WITHDRAWAL_MAJOR * 10 ** getDecimalCount(currency);
}
