import type { Dashboard } from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatMonthAndYear, formatShortMonth } from '../../features/formatting/dates';
import { AmountRow } from '../../features/money/amount-row';
import { Column, Row, Sheet, Text, Touchable, createStyles, spacing } from '../../ui';

const TITLE = 'Earned each month';
const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 2;
/** Keeps the labels under the bars on one line. The sheet lists them at full scale. */
const AXIS_MAX_FONT_SCALE = 1.25;

/** A bar for each month. Pressing it lists the amounts, which is also its text alternative. */
export function EarningsChart({
  monthlyEarnings,
  currency,
}: Pick<Dashboard, 'monthlyEarnings' | 'currency'>): ReactElement {
  const styles = useStyles();
  const [isTableOpen, setIsTableOpen] = useState(false);
  const months = monthlyEarnings.map(({ month, earnedMinor }) => ({
    startDate: `${month}-01`,
    earnedMinor,
  }));
  const maxEarnedMinor = Math.max(...months.map(({ earnedMinor }) => earnedMinor));
  const [firstMonthName, lastMonthName] = [months[0], months.at(-1)].map(
    (month) => month && formatShortMonth(month.startDate),
  );

  return (
    <>
      <Touchable
        aria-label={TITLE}
        accessibilityHint="Lists the amount for each month"
        onPress={() => setIsTableOpen(true)}
        style={styles.chart}
      >
        <Row align="flex-end" style={styles.bars}>
          {months.map(({ startDate, earnedMinor }, index) => (
            <View
              key={startDate}
              style={[
                styles.bar,
                index === months.length - 1 && styles.currentBar,
                { height: (earnedMinor / maxEarnedMinor) * MAX_BAR_HEIGHT },
              ]}
            />
          ))}
        </Row>
        <Row gap="sm" justify="space-between">
          {[firstMonthName, TITLE, lastMonthName].map((label, index) => (
            <Text
              key={index}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            >
              {label}
            </Text>
          ))}
        </Row>
      </Touchable>
      <Sheet
        isOpen={isTableOpen}
        onClose={() => setIsTableOpen(false)}
        title={TITLE}
        subtitle="After the Toile fee"
      >
        <Column gap="md">
          {[...months].reverse().map(({ startDate, earnedMinor }, index) => (
            <AmountRow
              key={startDate}
              label={formatMonthAndYear(startDate)}
              amountMinor={earnedMinor}
              currency={currency}
              isEmphasized={index === 0}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { gap: spacing.xs },
  bars: { gap: 6 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 3, backgroundColor: colors.mark },
  currentBar: { backgroundColor: colors.accent },
}));
