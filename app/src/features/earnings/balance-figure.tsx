import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Text } from '../../ui';
import { formatAmount } from '../formatting/numbers';

/** A longer amount does not fit a 320-point screen at the display size. */
const MAX_DISPLAY_SIZE_LENGTH = 13;
/** The figure is already twice the size of body text. */
const FIGURE_MAX_FONT_SCALE = 1.4;

interface BalanceFigureProps {
  availableMinor: number;
  currency: string;
}

export function BalanceFigure({ availableMinor, currency }: BalanceFigureProps): ReactElement {
  const amount = formatAmount(availableMinor, currency);
  return (
    <Column accessible aria-label={`Available balance, ${amount}`} gap="xs" style={styles.figure}>
      <Text variant="overline" color="textSecondary">
        Available balance
      </Text>
      <Text
        variant={amount.length > MAX_DISPLAY_SIZE_LENGTH ? 'title' : 'display'}
        color={availableMinor < 0 ? 'danger' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={FIGURE_MAX_FONT_SCALE}
      >
        {amount}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { maxWidth: '100%' } });
