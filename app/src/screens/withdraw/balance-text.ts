import { type Balance, getMinimumWithdrawalMinor, parseMoney } from '@toile/contract';

import { formatLongDate } from '../../features/formatting/dates';
import { DEVICE_LOCALE, formatAmount } from '../../features/formatting/numbers';

/** How much of the balance can be paid now, and when the rest can. */
export function describeBalance(balance: Balance): string {
  const { availableMinor, payableMinor, heldMinor, fullyPayableAt, currency } = balance;
  if (availableMinor < 0) return 'A refund took your balance below zero. New earnings repay it.';
  if (availableMinor === 0) return 'Each project you complete adds to your balance.';
  if (payableMinor >= availableMinor) return 'All of it can be paid now.';

  const heldPartMinor = Math.min(heldMinor, availableMinor - payableMinor);
  const sentences = [];
  if (payableMinor > 0) sentences.push(`${formatAmount(payableMinor, currency)} can be paid now.`);
  if (heldPartMinor > 0) {
    const heldAmount = formatAmount(heldPartMinor, currency);
    sentences.push(`${heldAmount} is on hold while a problem report is open.`);
  }
  if (fullyPayableAt && payableMinor + heldPartMinor < availableMinor) {
    const subject = sentences.length > 0 ? 'The rest' : 'It';
    sentences.push(`${subject} can be paid from ${formatLongDate(fullyPayableAt)}.`);
  }
  return sentences.join(' ');
}

/** A withdrawal is never split, so an amount above `payableMinor` delays its payable part too. */
export function describeAmount(amountText: string, balance: Balance): string {
  const { availableMinor, payableMinor, currency } = balance;
  const minimumMinor = getMinimumWithdrawalMinor(currency);
  const amount = parseMoney(amountText, currency, DEVICE_LOCALE);
  const isDelayed = amount.ok && amount.value > payableMinor && amount.value <= availableMinor;
  return isDelayed && payableMinor >= minimumMinor
    ? `This would be paid later, all at once. To be paid now, enter up to ${formatAmount(payableMinor, currency)}.`
    : `Minimum ${formatAmount(minimumMinor, currency)}`;
}
