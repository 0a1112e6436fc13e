import type { ReactElement } from 'react';

import { Column, Row, Text } from '../../ui';
import { formatAmount } from '../formatting/numbers';

interface AmountRowProps {
  label: string;
  amountMinor: number;
  currency: string;
  isEmphasized?: boolean;
}

export function AmountRow({
  label,
  amountMinor,
  currency,
  isEmphasized,
}: AmountRowProps): ReactElement {
  const variant = isEmphasized ? 'bodyStrong' : 'body';
  const amount = formatAmount(amountMinor, currency);
  return (
    <Row accessible aria-label={`${label}, ${amount}`} gap="md" align="flex-start">
      <Column isFlexible>
        <Text variant={variant} color={isEmphasized ? 'text' : 'textSecondary'}>
          {label}
        </Text>
      </Column>
      <Text variant={variant} isTabular>
        {amount}
      </Text>
    </Row>
  );
}
