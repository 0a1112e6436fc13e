import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, type FieldProps, type FieldRefProps, useFieldStyles } from './field';
import { Icon, type IconSource } from './icon';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { Text } from './text';
import { type ColorName, sizes, spacing } from './theme';
import { Touchable } from './touchable';

interface SelectFieldProps extends FieldProps, FieldRefProps {
  /** The current choice, as text. */
  value: string | undefined;
  placeholder: string;
  detail?: string;
  detailColor?: ColorName;
  icon?: IconSource;
  isDisabled?: boolean;
  onPress: () => void;
  /** Replaces the chevron with a button that removes the choice. */
  onClear?: () => void;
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
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <Field {...fieldProps}>
      <View style={styles.frame}>
        <Touchable
          aria-label={[fieldProps.label, value ?? placeholder, detail].filter(Boolean).join(', ')}
          accessibilityHint={fieldProps.error ?? fieldProps.hint}
          disabled={isDisabled}
          onPress={onPress}
          style={[
            fieldStyles.box,
            Boolean(fieldProps.error) && [fieldStyles.emphasizedBox, fieldStyles.invalidBox],
            onClear && styles.clearableBox,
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
          {!isDisabled && !onClear && <Icon source={ChevronDown} size={18} />}
        </Touchable>
        {onClear && (
          <IconButton
            icon={X}
            label={`Clear ${fieldProps.label}`}
            color="textSecondary"
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  content: { paddingVertical: spacing.sm },
  clearableBox: { paddingRight: sizes.control },
  clearButton: { position: 'absolute', right: spacing.xs },
});
