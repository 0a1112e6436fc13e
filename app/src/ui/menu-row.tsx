import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { createStyles, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconSource;
  isDestructive?: boolean;
}

function RowContent({ label, description, icon, isDestructive }: RowContentProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <>
      {icon && <Icon source={icon} color={color} />}
      <Column isFlexible>
        <Text color={color}>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface MenuRowProps extends RowContentProps {
  value?: string;
  /** False for a row that acts instead of opening a screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function MenuRow({
  value,
  hasChevron = true,
  isDisabled,
  onPress,
  ...contentProps
}: MenuRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={contentProps.label}
      aria-valuetext={value}
      accessibilityHint={contentProps.description}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <RowContent {...contentProps} />
      {value ? <Text color="textSecondary">{value}</Text> : null}
      {hasChevron && <Icon source={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <RowContent {...contentProps} />
      <Switch
        accessibilityLabel={contentProps.label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        thumbColor={colors.onPhoto}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  disabled: { opacity: 0.5 },
}));
