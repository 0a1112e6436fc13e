import { type Balance, formatMoneyInput } from '@toile/contract';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { describeAmount } from './balance-text';
import { DEVICE_LOCALE } from '../../features/formatting/numbers';
import { FormMoneyField } from '../../features/money/form-money-field';
import { Button } from '../../ui';

interface AmountFieldProps {
  control: Control<{ amountMinor: string }, unknown, { amountMinor: number }>;
  balance: Balance;
  onUseAll: () => void;
}

export function AmountField({ control, balance, onUseAll }: AmountFieldProps): ReactElement {
  const amountText = useWatch({ control, name: 'amountMinor' });
  const { availableMinor, currency } = balance;
  return (
    <FormMoneyField
      control={control}
      name="amountMinor"
      label="Amount"
      currency={currency}
      hint={describeAmount(amountText, balance)}
      placeholder={formatMoneyInput(0, currency, DEVICE_LOCALE)}
      isLarge
      trailing={
        availableMinor > 0 && <Button label="Use all" variant="plain" isSmall onPress={onUseAll} />
      }
    />
  );
}
