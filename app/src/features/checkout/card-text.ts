import { normalizeTypedNumber } from '@toile/contract';

const MAX_CARD_DIGIT_COUNT = 19;
const MAX_SECURITY_CODE_DIGIT_COUNT = 4;
const CENTURY = 2000;

interface CardBrand {
  name: string;
  prefixPattern: RegExp;
  /** Captures the groups of a number that is not written in fours. */
  groupPattern?: RegExp;
}

const LONG_GROUP_PATTERN = /^(\d{0,4})(\d{0,6})(\d*)$/;

/** Verve precedes Discover, whose range contains one of its own. */
const CARD_BRANDS: CardBrand[] = [
  { name: 'Visa', prefixPattern: /^4/ },
  { name: 'Mastercard', prefixPattern: /^(5[1-5]|2[2-7])/ },
  { name: 'Amex', prefixPattern: /^3[47]/, groupPattern: LONG_GROUP_PATTERN },
  { name: 'Diners', prefixPattern: /^3[068]/, groupPattern: LONG_GROUP_PATTERN },
  { name: 'JCB', prefixPattern: /^35/ },
  { name: 'Verve', prefixPattern: /^(506[01]|507[89]|6500)/ },
  { name: 'Discover', prefixPattern: /^(6011|64[4-9]|65)/ },
  { name: 'UnionPay', prefixPattern: /^62/ },
];

function extractDigits(text: string): string {
  return normalizeTypedNumber(text).replace(/\D/g, '');
}

export function findCardBrand(numberText: string): CardBrand | undefined {
  const digits = extractDigits(numberText);
  return CARD_BRANDS.find(({ prefixPattern }) => prefixPattern.test(digits));
}

/** Adds no trailing space, which a backspace could never remove. */
export function formatCardNumber(text: string): string {
  const digits = extractDigits(text).slice(0, MAX_CARD_DIGIT_COUNT);
  const groups = findCardBrand(digits)?.groupPattern?.exec(digits)?.slice(1);
  return (groups ?? digits.match(/\d{1,4}/g) ?? []).join(' ').trim();
}

export function formatSecurityCode(text: string): string {
  return extractDigits(text).slice(0, MAX_SECURITY_CODE_DIGIT_COUNT);
}

export function hasValidLuhnChecksum(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return checksum % 10 === 0;
}

function shortenYear(digits: string): string {
  if (!digits.startsWith('20')) return digits.slice(0, 2);
  // "202" is kept, as it may be the start of a four-digit year.
  return digits.length < 4 ? digits : digits.slice(2, 4);
}

/** "04 / 29", from "0429", "429", "4/29" or "04/2029". */
export function formatExpiry(text: string): string {
  const hasOneDigitMonth = /^([2-9]|1\D)/.test(normalizeTypedNumber(text));
  const digits = (hasOneDigitMonth ? '0' : '') + extractDigits(text);
  return [digits.slice(0, 2), shortenYear(digits.slice(2))].filter(Boolean).join(' / ');
}

/** Reads the output of `formatExpiry`. Undefined if it is incomplete or names no month. */
export function parseExpiry(text: string): { expiryMonth: number; expiryYear: number } | undefined {
  const match = /^(0[1-9]|1[0-2]) \/ (\d\d)$/.exec(text);
  return match
    ? { expiryMonth: Number(match[1]), expiryYear: CENTURY + Number(match[2]) }
    : undefined;
}
