import { type Order, PLATFORM_FEE_PERCENT } from '@toile/contract';
import type { ReactElement } from 'react';

import type { ProjectProps } from './project-props';
import { formatLongDate, parseDate } from '../../features/formatting/dates';
import { AmountRow } from '../../features/money/amount-row';
import { calculateEarningsMinor, findOpenReport } from '../../features/orders/order-state';
import { Section, Text } from '../../ui';

const REFUND_LABELS = { pending: 'Refund pending', refunded: 'Refunded' };

function describeRelease(order: Order): string {
  const { earningsReleaseAt } = order;
  if (!earningsReleaseAt) return 'Added to your balance when the project is completed.';
  if (findOpenReport(order)) return 'On hold until the problem report is closed.';
  const date = formatLongDate(earningsReleaseAt);
  return order.receiptConfirmedAt || parseDate(earningsReleaseAt) <= new Date()
    ? `Released for payout on ${date}.`
    : `In your balance, and can be paid out from ${date}.`;
}

export function PaymentSection({ order, role }: ProjectProps): ReactElement {
  const { product, variant, amountMinor, currency, refundStatus } = order;
  const hasEarnings = role === 'designer' && refundStatus === null;
  const hasBreakdown = hasEarnings || amountMinor !== product.priceMinor;
  return (
    <Section title="Payment">
      {hasBreakdown && (
        <AmountRow label="Price" amountMinor={product.priceMinor} currency={currency} />
      )}
      {variant && variant.extraPriceMinor > 0 && (
        <AmountRow label={variant.name} amountMinor={variant.extraPriceMinor} currency={currency} />
      )}
      {hasEarnings ? (
        <>
          <AmountRow
            label={`Toile fee (${PLATFORM_FEE_PERCENT}%)`}
            amountMinor={-order.feeMinor}
            currency={currency}
          />
          <AmountRow
            label="Your earnings"
            amountMinor={calculateEarningsMinor(order)}
            currency={currency}
            isEmphasized
          />
          <Text variant="caption" color="textSecondary">
            {describeRelease(order)}
          </Text>
        </>
      ) : (
        <AmountRow
          label={refundStatus ? REFUND_LABELS[refundStatus] : 'Total, with delivery'}
          amountMinor={amountMinor}
          currency={currency}
          isEmphasized
        />
      )}
    </Section>
  );
}
