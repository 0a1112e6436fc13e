import { type Balance, formatMoneyInput, getMinimumWithdrawalMinor } from '@toile/contract';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AmountField } from './amount-field';
import { describeBalance } from './balance-text';
import { RequestButton } from './request-button';
import { BalanceFigure } from '../../features/earnings/balance-figure';
import { DEVICE_LOCALE, formatAmount } from '../../features/formatting/numbers';
import { FormBody } from '../../features/forms/form-body';
import { useAppForm } from '../../features/forms/use-app-form';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import { createMoneyTextSchema } from '../../features/money/money-text-schema';
import { useArePaymentsAvailable } from '../../features/money/use-are-payments-available';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Card, Column, MenuRow, Notice, Text, spacing } from '../../ui';

function findDisabledReason(balance: Balance, arePaymentsAvailable: boolean): string | undefined {
  const minimumMinor = getMinimumWithdrawalMinor(balance.currency);
  if (!arePaymentsAvailable) return 'Payments are unavailable. Please try again later.';
  if (balance.hasPendingWithdrawal) return 'You can have one withdrawal at a time.';
  if (balance.payoutAccountLast4 === null) return 'Add your payout details to withdraw.';
  if (balance.availableMinor < minimumMinor) {
    return `You can withdraw once you have ${formatAmount(minimumMinor, balance.currency)}.`;
  }
  return undefined;
}

function PayoutAccountRow({ last4 }: { last4: string | null }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon={Landmark}
      label={last4 === null ? 'Add payout details' : `Account ending ${last4}`}
      description={last4 === null ? 'We need to know where to send the money.' : undefined}
      onPress={() => navigation.navigate('PayoutAccountForm')}
    />
  );
}

interface WithdrawalFormProps {
  balance: Balance;
  refresh: () => Promise<unknown>;
  /** Scrolls under the fields. */
  children: ReactNode;
}

export function WithdrawalForm({ balance, refresh, children }: WithdrawalFormProps): ReactElement {
  const { availableMinor, currency, hasPendingWithdrawal } = balance;
  const minimumMinor = getMinimumWithdrawalMinor(currency);
  const arePaymentsAvailable = useArePaymentsAvailable();
  const refreshControl = useRefreshControl(refresh);
  const { control, handleSubmit, reset, setValue } = useAppForm({
    schema: z.object({
      amountMinor: createMoneyTextSchema(currency, { minimumMinor }).refine(
        (amountMinor) => amountMinor <= availableMinor,
        'Exceeds available balance',
      ),
    }),
    defaultValues: { amountMinor: '' },
  });
  useEffect(() => {
    if (hasPendingWithdrawal) reset();
  }, [hasPendingWithdrawal, reset]);

  function enterFullBalance(): void {
    const text = formatMoneyInput(availableMinor, currency, DEVICE_LOCALE);
    setValue('amountMinor', text, { shouldValidate: true, shouldTouch: true });
  }

  return (
    <FormBody
      refreshControl={refreshControl}
      footer={
        // A pending withdrawal settles a request whose response was lost. Remounting discards that
        // request's error and its idempotency key.
        <RequestButton
          key={String(hasPendingWithdrawal)}
          disabledReason={findDisabledReason(balance, arePaymentsAvailable)}
          handleSubmit={handleSubmit}
          onRequested={() => reset()}
        />
      }
    >
      <Card gap="xs" style={styles.card}>
        <BalanceFigure availableMinor={availableMinor} currency={currency} />
        <Text variant="caption" color="textSecondary">
          {describeBalance(balance)}
        </Text>
      </Card>
      <Column gap="sm">
        {hasPendingWithdrawal ? (
          <Notice
            tone="info"
            icon={Clock}
            title="A withdrawal is in progress"
            description="You can request another once it is paid."
          />
        ) : (
          <AmountField control={control} balance={balance} onUseAll={enterFullBalance} />
        )}
        {arePaymentsAvailable && <PayoutAccountRow last4={balance.payoutAccountLast4} />}
      </Column>
      {children}
    </FormBody>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.gutter } });
