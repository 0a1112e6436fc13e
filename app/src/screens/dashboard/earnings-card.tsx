import type { Dashboard } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EarningsChart } from './earnings-chart';
import { BalanceFigure } from '../../features/earnings/balance-figure';
import { formatAmount } from '../../features/formatting/numbers';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { Button, Card, Column, Divider, Row, Text, spacing } from '../../ui';

function Statistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible aria-label={`${label}, ${value}`} style={styles.statistic}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="headline" isTabular>
        {value}
      </Text>
    </Column>
  );
}

export function EarningsCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const navigation = useAppNavigation();
  const { availableMinor, earnedMinor, completedCount, monthlyEarnings, currency } = dashboard;
  return (
    <Card gap="md" style={styles.card}>
      <Row gap="sm" align="flex-end" justify="space-between" isWrapping>
        <BalanceFigure availableMinor={availableMinor} currency={currency} />
        <Button
          label="Withdraw"
          variant={availableMinor > 0 ? 'primary' : 'secondary'}
          isSmall
          onPress={() => navigation.navigate('Withdraw')}
          style={styles.withdrawButton}
        />
      </Row>
      {monthlyEarnings.some((entry) => entry.earnedMinor > 0) && (
        <EarningsChart monthlyEarnings={monthlyEarnings} currency={currency} />
      )}
      <Divider />
      <Row gap="md" align="flex-start" isWrapping>
        <Statistic label="Completed projects" value={String(completedCount)} />
        <Statistic label="Total earned" value={formatAmount(earnedMinor, currency)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter },
  withdrawButton: { marginBottom: spacing.xs },
  statistic: { flexGrow: 1, maxWidth: '100%' },
});
