import { formatMoney } from '@toile/contract';

export const DEVICE_LOCALE = new Intl.NumberFormat().resolvedOptions().locale;

export function formatAmount(amountMinor: number, currency: string): string {
  return formatMoney(amountMinor, currency, DEVICE_LOCALE);
}

/** "1 day", "21 days". `noun` must form its plural with an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
