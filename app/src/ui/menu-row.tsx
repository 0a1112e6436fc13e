import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { Column } from './layout';
import { type ConnectionProps, useOfflineReason } from './offline-reason';
import { Text } from './text';
import { createStyles, sizes, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

type RowProps = RowContentProps & ConnectionProps;

/** While offline, a row that requires a connection is disabled and its description says why. */
function useRowContentProps({ requiresConnection, ...props }: RowProps): RowContentProps {
  const offlineReason = useOfflineReason(requiresConnection);
  return offlineReason ? { ...props, description: offlineReason, isDisabled: true } : props;
}

function RowContent({
  label,
  description,
  icon,
  isDestructive,
  isDisabled,
}: RowContentProps): ReactElement {
  const enabledColor = isDestructive ? 'danger' : 'text';
  const color = isDisabled ? 'inputBorder' : enabledColor;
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

interface MenuRowProps extends RowProps {
  value?: string;
  /** False for a row that acts instead of opening a screen. */
  hasChevron?: boolean;
  /** False for the last row of a sheet. */
  hasDivider?: boolean;
  onPress: () => void;
}

export function MenuRow({
  value,
  hasChevron = true,
  hasDivider = true,
  onPress,
  ...rowProps
}: MenuRowProps): ReactElement {
  const contentProps = useRowContentProps(rowProps);
  const styles = useStyles();
  return (
    <Touchable
      aria-label={contentProps.label}
      aria-valuetext={value}
      accessibilityHint={contentProps.description}
      disabled={contentProps.isDisabled}
      onPress={() => void onPress()}
      style={[styles.row, hasDivider && styles.divided]}
    >
      <RowContent {...contentProps} />
      {value ? <Text color="textSecondary">{value}</Text> : null}
      {hasChevron && <Icon source={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const contentProps = useRowContentProps(rowProps);
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.divided]}>
      <RowContent {...contentProps} />
      <Switch
        accessibilityLabel={contentProps.label}
        accessibilityHint={contentProps.description}
        value={isOn}
        disabled={contentProps.isDisabled}
        onValueChange={onChange}
        ios_backgroundColor={colors.inputBorder}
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
  },
  divided: { borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
}));
