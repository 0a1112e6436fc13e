import { getDecimalCount } from './money.ts';
import { normalizeTypedNumber, removeBidiMarks } from './typed-number.ts';

/**
 * Signs that denote exactly one currency, for which `Intl` prints the ISO code outside their home
 * locale. `narrowSymbol` is no substitute: it prints "$" for every dollar.
 */
const UNIQUE_CURRENCY_SIGNS: Record<string, string> = {
  AZN: '₼',
  BDT: '৳',
  CRC: '₡',
  GEL: '₾',
  GHS: 'GH₵',
  ILS: '₪',
  INR: '₹',
  KRW: '₩',
  KZT: '₸',
  LAK: '₭',
  MNT: '₮',
  NGN: '₦',
  PHP: '₱',
  PYG: '₲',
  RUB: '₽',
  THB: '฿',
  TRY: '₺',
  UAH: '₴',
  VND: '₫',
};

// Constructing an Intl.NumberFormat is slow, and a list formats a price for each row.
const currencyFormats = new Map<string, Intl.NumberFormat>();

function getCurrencyFormat(currency: string, locale: string): Intl.NumberFormat {
  const cacheKey = `${currency} ${locale}`;
  const decimalCount = getDecimalCount(currency);
  const format =
    currencyFormats.get(cacheKey) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
  currencyFormats.set(cacheKey, format);
  return format;
}

/** Formats an amount for display, with the ISO 4217 decimals of `currency`. */
export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  const amountMajor = amountMinor / 10 ** getDecimalCount(currency);
  const text = getCurrencyFormat(currency, locale).format(amountMajor);
  const sign = UNIQUE_CURRENCY_SIGNS[currency];
  return sign ? text.replace(new RegExp(`${currency}\\s?`), sign) : text;
}

/** The symbol or code that `formatMoney` shows. */
export function getCurrencySymbol(currency: string, locale: string): string {
  const text = removeBidiMarks(formatMoney(0, currency, locale));
  return text.replace(/\p{Nd}(\P{Nd}\p{Nd}+)?/u, '').trim();
}

/** The separators of `locale`, as `normalizeTypedNumber` maps them. */
export function getSeparators(locale: string): { group: string; decimal: string } {
  const sample = normalizeTypedNumber(new Intl.NumberFormat(locale).format(1_000_000.5));
  return { group: sample.replace(/\d/g, '').charAt(0), decimal: sample.charAt(sample.length - 2) };
}

/** Formats a non-negative amount for a form field: no symbol, no grouping, ASCII digits. */
export function formatMoneyInput(amountMinor: number, currency: string, locale: string): string {
  const decimalCount = getDecimalCount(currency);
  if (decimalCount === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(decimalCount + 1, '0');
  const { decimal } = getSeparators(locale);
  return `${digits.slice(0, -decimalCount)}${decimal}${digits.slice(-decimalCount)}`;
}
