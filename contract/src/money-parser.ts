import { LIMITS } from './limits.ts';
import { getCurrencySymbol, getSeparators } from './money-format.ts';
import { CURRENCIES, getDecimalCount } from './money.ts';
import { type ParseResult, normalizeTypedNumber } from './typed-number.ts';

export type MoneyParseReason =
  | 'empty'
  | 'invalid'
  | 'ambiguous'
  | 'negative'
  | 'too_many_decimals'
  | 'too_large'
  | 'wrong_currency';

/** Spellings in everyday use that `Intl` does not print in English locales. */
const INFORMAL_SYMBOLS: Record<string, string[]> = {
  ARS: ['$'],
  CLP: ['$'],
  CNY: ['元', '￥', 'rmb'],
  COP: ['$'],
  DOP: ['$', 'rd$'],
  EGP: ['£', 'e£', 'le', 'ج.م'],
  GHS: ['ghc', 'gh¢', '¢'],
  INR: ['rs', 'rs.', '₨', 'रु'],
  JPY: ['円', '￥'],
  KES: ['kshs', 'ksh.'],
  KWD: ['kd', 'د.ك'],
  NGN: ['n', '#'],
  PKR: ['rs', 'rs.', '₨'],
  USD: ['us$'],
  UYU: ['$'],
  XAF: ['cfa', 'f cfa', 'f'],
  XOF: ['cfa', 'fcfa', 'f'],
};

/** An integer with no grouping, groups of three, or Indian groups of two before the last three. */
const INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([ .,'])\d{3}(\1\d{3})*$/,
  /^[1-9]\d?([ .,'])(\d{2}\1)+\d{3}$/,
];

/** "1,250" or "1.250": the separator could be either a group or a decimal separator. */
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

function listCurrencySymbols(currency: string, locale: string): string[] {
  const region = currency.slice(0, 2);
  const symbols = [
    currency,
    ...[locale, 'en-US', `en-${region}`].map((tag) => getCurrencySymbol(currency, tag)),
    ...(INFORMAL_SYMBOLS[currency] ?? []),
  ];
  // "CA$" is also typed as "$".
  const signs = symbols.flatMap((symbol) => symbol.match(/\p{Sc}/gu) ?? []);
  return [...symbols, ...signs].map(normalizeTypedNumber);
}

/** Removes the longest symbol of `currency` from each end of `text`, as in "$19.99 USD". */
function removeCurrencySymbols(text: string, currency: string, locale: string): string {
  const symbols = listCurrencySymbols(currency, locale).sort((a, b) => b.length - a.length);
  const prefix = symbols.find((symbol) => text.startsWith(symbol)) ?? '';
  const suffix = symbols.find((symbol) => text.endsWith(symbol)) ?? '';
  return text.slice(prefix.length, text.length - suffix.length).trim();
}

function hasCurrencyMarker(text: string): boolean {
  const words = text.toUpperCase().split(/[^A-Z]+/);
  return /\p{Sc}/u.test(text) || CURRENCIES.some(({ code }) => words.includes(code));
}

/** The index of the decimal separator, `number.length` without one, or null if it is ambiguous. */
function findDecimalIndex(number: string, decimalCount: number, locale: string): number | null {
  const index = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  const separator = number.charAt(index);
  if (index === -1 || number.indexOf(separator) < index) return number.length;
  if (!SINGLE_GROUP_PATTERN.test(number)) return index;

  const { group, decimal } = getSeparators(locale);
  if (separator === decimal) return index;
  return separator === group || decimalCount === 0 ? number.length : null;
}

/** Parses a typed amount into minor units. `locale` only decides what "1,250" and "1.250" mean. */
export function parseMoney(
  text: string,
  currency: string,
  locale: string,
): ParseResult<MoneyParseReason> {
  const normalizedText = normalizeTypedNumber(text);
  if (/^\D*-.*\d|^\(.*\d.*\)$/.test(normalizedText)) return { ok: false, reason: 'negative' };

  // "500/-", "500/=" and "500,-" mark a whole amount.
  const number = removeCurrencySymbols(normalizedText.replace(/[/.,][-=]$/, ''), currency, locale);
  if (number === '') return { ok: false, reason: 'empty' };
  if (hasCurrencyMarker(number)) return { ok: false, reason: 'wrong_currency' };

  const decimalCount = getDecimalCount(currency);
  const decimalIndex = findDecimalIndex(number, decimalCount, locale);
  if (decimalIndex === null) return { ok: false, reason: 'ambiguous' };

  const integerPart = number.slice(0, decimalIndex);
  const fractionPart = number.slice(decimalIndex + 1);
  const isWellFormed =
    /\d/.test(number) &&
    /^\d*$/.test(fractionPart) &&
    INTEGER_PATTERNS.some((pattern) => pattern.test(integerPart));
  if (!isWellFormed) return { ok: false, reason: 'invalid' };

  // "25000.00" is exact without decimals. "45.000" is not accepted as 45: it may mean 45,000.
  const fractionDigits = fractionPart.replace(/^00?$/, '');
  if (fractionDigits.length > decimalCount) return { ok: false, reason: 'too_many_decimals' };

  const value = Number(integerPart.replace(/\D/g, '') + fractionDigits.padEnd(decimalCount, '0'));
  return value > LIMITS.amountMinor ? { ok: false, reason: 'too_large' } : { ok: true, value };
}
