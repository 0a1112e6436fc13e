import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SingleChoiceProps } from './segmented-control';
import { TabList } from './tab-list';
import { Text } from './text';
import { createStyles, sizes, spacing } from './theme';
import { Touchable } from './touchable';

/** Three labels fit on one line of a screen that is 320 points wide. */
const TAB_MAX_FONT_SCALE = 1.3;

/** Underlined tabs that switch the content of one screen. It has its own gutter. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <TabList style={styles.strip}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={TAB_MAX_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginHorizontal: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  tab: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.text },
}));
