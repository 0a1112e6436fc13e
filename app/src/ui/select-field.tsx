import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps, useFieldStyles } from './field';
import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { type ColorName, spacing } from './theme';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps {
  /** The current choice, as text. */
  value: string | undefined;
  placeholder: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconSource;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  value,
  placeholder,
  detail,
  detailColor = 'textSecondary',
  icon,
  isDisabled,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={[fieldProps.label, value ?? placeholder, detail].filter(Boolean).join(', ')}
        accessibilityHint={fieldProps.error ?? fieldProps.hint}
        disabled={isDisabled}
        onPress={onPress}
        style={[
          fieldStyles.box,
          Boolean(fieldProps.error) && [fieldStyles.emphasizedBox, fieldStyles.invalidBox],
        ]}
      >
        {icon && <Icon source={icon} size={20} />}
        <Column isFlexible style={styles.content}>
          <Text color={value === undefined || isDisabled ? 'textSecondary' : 'text'}>
            {value ?? placeholder}
          </Text>
          {detail ? (
            <Text variant="caption" color={detailColor}>
              {detail}
            </Text>
          ) : null}
        </Column>
        {!isDisabled && <Icon source={ChevronDown} size={18} />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: spacing.sm } });
