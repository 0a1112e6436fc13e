import { getCurrencySymbol, getDecimalCount } from '@toile/contract';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_FONT_SCALE, Text } from '../../ui';
import { DEVICE_LOCALE } from '../formatting/numbers';
import { FormTextField, type FormTextFieldProps } from '../forms/form-text-field';

/** Brings the large figures to the size that other fields have at `MAX_FONT_SCALE`. */
const LARGE_MAX_FONT_SCALE = 4 / 3;

interface FormMoneyFieldProps<Values extends FieldValues, Output> extends Omit<
  FormTextFieldProps<Values, Output>,
  'leading' | 'formatText'
> {
  currency: string;
}

/** Holds the text as typed. Validate it with `createMoneyTextSchema`; prefill with `formatMoneyInput`. */
export function FormMoneyField<Values extends FieldValues, Output>({
  currency,
  ...props
}: FormMoneyFieldProps<Values, Output>): ReactElement {
  const maxFontScale = props.isLarge ? LARGE_MAX_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <FormTextField
      inputMode={getDecimalCount(currency) === 0 ? 'numeric' : 'decimal'}
      autoComplete="off"
      enterKeyHint="done"
      maxFontSizeMultiplier={maxFontScale}
      leading={
        <Text
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScale}
          style={props.isLarge && styles.largeSymbol}
        >
          {getCurrencySymbol(currency, DEVICE_LOCALE)}
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({ largeSymbol: { fontSize: 24, lineHeight: 30 } });
