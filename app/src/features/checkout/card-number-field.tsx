import type { Card } from '@toile/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import type { z } from 'zod';

import type { cardFormSchema } from './card-form-schema';
import { findCardBrand, formatCardNumber } from './card-text';
import { Icon, MAX_FONT_SCALE, Text } from '../../ui';
import { FormTextField } from '../forms/form-text-field';

/** The sheet's gutters and the field's padding. */
const HORIZONTAL_INSET = 70;
/** 16 digits and 3 spaces, at font scale 1. */
const NUMBER_WIDTH = 180;
/** The icon and the longest brand name, at font scale 1. */
const ACCESSORIES_WIDTH = 108;

interface CardNumberFieldProps {
  control: Control<z.input<typeof cardFormSchema>, unknown, Card>;
}

/** Keeps the whole number in view: it omits the icon and the brand, then limits the font scale. */
export function CardNumberField({ control }: CardNumberFieldProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const brand = findCardBrand(useWatch({ control, name: 'number' }));
  const contentWidth = width - HORIZONTAL_INSET;
  const hasAccessories = contentWidth >= (NUMBER_WIDTH + ACCESSORIES_WIDTH) * fontScale;
  return (
    <FormTextField
      control={control}
      name="number"
      label="Card number"
      formatText={formatCardNumber}
      inputMode="numeric"
      autoComplete="cc-number"
      enterKeyHint="next"
      maxFontSizeMultiplier={Math.min(contentWidth / NUMBER_WIDTH, MAX_FONT_SCALE)}
      leading={hasAccessories && <Icon source={CreditCard} size={20} />}
      trailing={
        hasAccessories && (
          <Text variant="caption" color="textSecondary">
            {brand?.name}
          </Text>
        )
      }
    />
  );
}
