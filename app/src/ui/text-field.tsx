import { type ComponentRef, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Field, type FieldProps, useFieldStyles } from './field';
import { MAX_FONT_SCALE } from './text';
import { createStyles, spacing } from './theme';
import { fonts } from './typography';
import { useTextInputColors } from './use-text-input-colors';

export type TextInputRef = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  /** Shows a counter. Longer text is flagged by validation rather than truncated. */
  lengthLimit?: number;
  /** Larger figures, for the one value that a screen is about. */
  isLarge?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInputRef>;
}

export function TextField({
  label,
  isLabelHidden,
  isOptional,
  hint,
  error,
  lengthLimit,
  isLarge,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputColors = useTextInputColors();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);
  const counter = lengthLimit ? { count: inputProps.value.length, limit: lengthLimit } : undefined;

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      isOptional={isOptional}
      hint={hint}
      error={error}
      counter={counter}
    >
      <View
        style={[
          fieldStyles.box,
          (isFocused || isInvalid) && fieldStyles.emphasizedBox,
          isInvalid && fieldStyles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputColors}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, isLarge && styles.large, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  large: { fontSize: 24 },
  multiline: { minHeight: 92, maxHeight: 220, lineHeight: 22, textAlignVertical: 'top' },
}));
