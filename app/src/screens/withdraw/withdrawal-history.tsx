import type { RejectionReason, Withdrawal, WithdrawalStatus } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PagedQuery } from '../../api/use-paged-query';
import { countDaysUntil, formatLongDate } from '../../features/formatting/dates';
import { formatAmount } from '../../features/formatting/numbers';
import { NextPageButton } from '../../features/loading/next-page-button';
import { SectionFallback } from '../../features/loading/section-fallback';
import { Column, Row, Section, StatusChip, Text, type Tone, createStyles, spacing } from '../../ui';

const STATUS_CHIPS: Record<WithdrawalStatus, { label: string; tone: Tone }> = {
  requested: { label: 'Requested', tone: 'info' },
  processing: { label: 'Processing', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

const REJECTION_TEXTS: Record<RejectionReason, string> = {
  provider_rejected: "Your account didn't accept the transfer.",
  negative_balance: 'A refund left too little to cover it.',
  support: 'Toile support stopped this withdrawal.',
};

function describeProgress({ status, expectedAt, rejectionReason }: Withdrawal): string | null {
  if (rejectionReason) {
    return `${REJECTION_TEXTS[rejectionReason]} The amount was returned to your balance.`;
  }
  if (status === 'processing') return 'On its way to your account.';
  if (status !== 'requested') return null;
  if (expectedAt === null) return 'On hold while a problem report is open.';
  return `Expected ${countDaysUntil(expectedAt) <= 0 ? 'today' : `on ${formatLongDate(expectedAt)}`}.`;
}

function WithdrawalRow({ withdrawal }: { withdrawal: Withdrawal }): ReactElement {
  const styles = useStyles();
  const progress = describeProgress(withdrawal);
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Column style={styles.amount}>
          <Text variant="bodyStrong" isTabular>
            {formatAmount(withdrawal.amountMinor, withdrawal.currency)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatLongDate(withdrawal.createdAt)}
          </Text>
        </Column>
        <StatusChip {...STATUS_CHIPS[withdrawal.status]} />
      </Row>
      {progress ? <Text variant="caption">{progress}</Text> : null}
    </Column>
  );
}

/** Pages on request, because it scrolls inside the form. */
export function WithdrawalHistory({ query }: { query: PagedQuery<Withdrawal> }): ReactElement {
  return (
    <Section title="History" gap="xs">
      <SectionFallback query={query} />
      {query.data?.length === 0 && <Text color="textSecondary">No withdrawals yet.</Text>}
      {query.data?.map((withdrawal) => (
        <WithdrawalRow key={withdrawal.id} withdrawal={withdrawal} />
      ))}
      <NextPageButton query={query} />
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  amount: { flexShrink: 1 },
}));
