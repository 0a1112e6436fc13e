import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, spacing, useMinWidthStyle } from '../../ui';
import { formatAmount } from '../formatting/numbers';

const MIN_LABEL_WIDTH = 90;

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
  const labelStyle = useMinWidthStyle(MIN_LABEL_WIDTH);
  const variant = isEmphasized ? 'bodyStrong' : 'body';
  const amount = formatAmount(amountMinor, currency);
  return (
    <Row
      accessible
      aria-label={`${label}, ${amount}`}
      align="flex-start"
      isWrapping
      style={styles.row}
    >
      <Column style={labelStyle}>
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

const styles = StyleSheet.create({ row: { columnGap: spacing.md } });
