import { type Balance, formatMoneyInput, getMinimumWithdrawalMinor } from '@toile/contract';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';

import { describeBalance } from './balance-text';
import { useApiMutation } from '../../api/use-api-mutation';
import { useApiQuery } from '../../api/use-api-query';
import { BalanceFigure } from '../../features/earnings/balance-figure';
import { DEVICE_LOCALE, formatAmount } from '../../features/formatting/numbers';
import { FormBody } from '../../features/forms/form-body';
import { SubmitButton } from '../../features/forms/submit-button';
import { useAppForm } from '../../features/forms/use-app-form';
import { FormMoneyField } from '../../features/money/form-money-field';
import { createMoneyTextSchema } from '../../features/money/money-text-schema';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Button, Card, Column, MenuRow, Notice, Text, playSuccessHaptic, spacing } from '../../ui';

function getDisabledReason(balance: Balance, arePaymentsAvailable: boolean): string | undefined {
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
  /** Scrolls under the fields. */
  children: ReactNode;
}

export function WithdrawalForm({ balance, children }: WithdrawalFormProps): ReactElement {
  const { availableMinor, currency } = balance;
  const minimumMinor = getMinimumWithdrawalMinor(currency);
  const arePaymentsAvailable = useApiQuery('getSettings', {}).data?.arePaymentsAvailable ?? true;
  const { control, handleSubmit, reset, setValue } = useAppForm({
    schema: z.object({
      amountMinor: createMoneyTextSchema(currency, { minimumMinor }).refine(
        (amountMinor) => amountMinor <= availableMinor,
        'Exceeds available balance',
      ),
    }),
    defaultValues: { amountMinor: '' },
  });
  const requestWithdrawal = useApiMutation('requestWithdrawal', {
    invalidatedRoutes: ['getBalance', 'listWithdrawals', 'getDashboard'],
    onSuccess() {
      playSuccessHaptic();
      reset();
    },
  });

  function enterFullBalance(): void {
    const text = formatMoneyInput(availableMinor, currency, DEVICE_LOCALE);
    setValue('amountMinor', text, { shouldValidate: true, shouldTouch: true });
  }

  const submitRequest = handleSubmit((body) => {
    Keyboard.dismiss();
    requestWithdrawal.mutate({ body });
  });

  return (
    <FormBody
      footer={
        <SubmitButton
          label="Request withdrawal"
          disabledReason={getDisabledReason(balance, arePaymentsAvailable)}
          isPending={requestWithdrawal.isPending}
          error={requestWithdrawal.error}
          onPress={submitRequest}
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
        {balance.hasPendingWithdrawal ? (
          <Notice
            tone="info"
            icon={Clock}
            title="A withdrawal is in progress"
            description="You can request another once it is paid."
          />
        ) : (
          <FormMoneyField
            control={control}
            name="amountMinor"
            label="Amount"
            currency={currency}
            hint={`Minimum ${formatAmount(minimumMinor, currency)}`}
            placeholder={formatMoneyInput(0, currency, DEVICE_LOCALE)}
            isLarge
            trailing={
              availableMinor > 0 && (
                <Button label="Use all" variant="plain" isSmall onPress={enterFullBalance} />
              )
            }
          />
        )}
        {arePaymentsAvailable && <PayoutAccountRow last4={balance.payoutAccountLast4} />}
      </Column>
      {children}
    </FormBody>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.gutter } });
