import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  CURRENCIES,
  LIMITS,
  formatMoney,
  formatMoneyInput,
  getCurrencySymbol,
  parseMoney,
} from '../src/index.ts';

const LOCALES =
  'ar-EG ar-KW bn-BD de-CH de-DE en-AU en-CA en-GB en-IN en-NG en-US en-ZA es-ES es-MX fa-IR fr-CA fr-FR he-IL hi-IN ja-JP mr-IN pt-BR sv-SE'.split(
    ' ',
  );
const CURRENCY_CODES = CURRENCIES.map(({ code }) => code);

test.each([
  [1999, 'USD', 'en-US', '$19.99'],
  [-1999, 'USD', 'en-US', '-$19.99'],
  [1999, 'CAD', 'en-US', 'CA$19.99'],
  [18_500_000, 'NGN', 'en-US', '₦185,000.00'],
  [18_500_000, 'NGN', 'de-DE', '185.000,00\u00a0₦'],
  [2_450_000, 'INR', 'en-US', '₹24,500.00'],
  [12_500_000, 'INR', 'en-IN', '₹1,25,000.00'],
  [25_000, 'XOF', 'en-US', 'F\u202fCFA\u00a025,000'],
  [12_000, 'JPY', 'en-US', '¥12,000'],
  [12_345, 'KWD', 'en-US', 'KWD\u00a012.345'],
  [12_345, 'IQD', 'en-US', 'IQD\u00a012.345'],
])('formats %i %s in %s as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatMoney(amountMinor, currency, locale)).toBe(expectedText);
});

test.each([
  ['USD', 'en-US', '$'],
  ['NGN', 'en-US', '₦'],
  ['EUR', 'de-DE', '€'],
  ['KWD', 'ar-KW', 'د.ك.'],
])('the symbol of %s in %s is %s', (currency, locale, expectedSymbol) => {
  expect(getCurrencySymbol(currency, locale)).toBe(expectedSymbol);
});

test.each(LOCALES)('no two currencies share a symbol in %s', (locale) => {
  const symbols = CURRENCY_CODES.map((currency) => getCurrencySymbol(currency, locale));

  expect(symbols.filter((symbol, index) => symbols.indexOf(symbol) !== index)).toEqual([]);
});

test.each([
  [5, 'USD', 'en-US', '0.05'],
  [125_050, 'EUR', 'de-DE', '1250,50'],
  [25_000, 'XOF', 'fr-SN', '25000'],
  [1250, 'KWD', 'ar-KW', '1.250'],
])('formats %i %s in %s for a field as %s', (amountMinor, currency, locale, expectedText) => {
  expect(formatMoneyInput(amountMinor, currency, locale)).toBe(expectedText);
});

test.each([
  ['formatMoneyInput', formatMoneyInput],
  ['formatMoney', formatMoney],
])('parseMoney reads back the result of %s', (_name, formatAmount) => {
  const property = fc.property(
    fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: LIMITS.amountMinor })),
    fc.constantFrom(...CURRENCY_CODES),
    fc.constantFrom(...LOCALES),
    (value, currency, locale) => {
      const text = formatAmount(value, currency, locale);
      expect(parseMoney(text, currency, locale)).toEqual({ ok: true, value });
    },
  );

  fc.assert(property, { numRuns: 5000, seed: 1 });
});
