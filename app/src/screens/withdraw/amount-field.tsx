import { type Balance, formatMoneyInput } from '@toile/contract';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { describeAmount } from './balance-text';
import { DEVICE_LOCALE } from '../../features/formatting/numbers';
import { FormMoneyField } from '../../features/money/form-money-field';
import { Button, Row } from '../../ui';

/** On a narrower screen, counted at the text's scale, Use all would cover the amount. */
const MIN_INLINE_WIDTH = 300;

interface AmountFieldProps {
  control: Control<{ amountMinor: string }, unknown, { amountMinor: number }>;
  balance: Balance;
  onUseAll: () => void;
}

export function AmountField({ control, balance, onUseAll }: AmountFieldProps): ReactElement {
  const amountText = useWatch({ control, name: 'amountMinor' });
  const { availableMinor, currency } = balance;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const fillButton = availableMinor > 0 && (
    <Button
      label="Use all"
      variant={isStacked ? 'secondary' : 'plain'}
      isSmall
      onPress={onUseAll}
    />
  );
  return (
    <>
      <FormMoneyField
        control={control}
        name="amountMinor"
        label="Amount"
        currency={currency}
        hint={describeAmount(amountText, balance)}
        placeholder={formatMoneyInput(0, currency, DEVICE_LOCALE)}
        isLarge
        trailing={!isStacked && fillButton}
      />
      {isStacked && fillButton && <Row>{fillButton}</Row>}
    </>
  );
}
