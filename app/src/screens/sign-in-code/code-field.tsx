import { SIGN_IN_CODE_LENGTH } from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { extractCode } from './code-text';
import { Field, Row, Text, useFieldStyles } from '../../ui';

interface CodeFieldProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One box for each digit, under a single input so that paste and autofill fill them all. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : undefined;

  return (
    <Field label="Code" error={error}>
      <View>
        <Row aria-hidden gap="sm" align="stretch">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                fieldStyles.box,
                index === activeIndex && fieldStyles.emphasizedBox,
                error !== undefined && fieldStyles.invalidBox,
                styles.box,
              ]}
            >
              <Text isTabular maxFontSizeMultiplier={1.4} style={styles.digit}>
                {code[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label="Code"
          accessibilityHint={error}
          value={code}
          onChangeText={(text) => onChange(extractCode(text, code))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          // Android reads `one-time-code` as a code sent by SMS.
          autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexBasis: 0, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0 },
  digit: { fontSize: 24, lineHeight: 32 },
  // iOS sends no touches to a view with an opacity under 0.01, which would disable Paste.
  // The text is tiny so that any tap puts the caret after it.
  input: { opacity: 0.02, fontSize: 1, color: 'transparent' },
});
