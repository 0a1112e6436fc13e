import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { COMPACT_MAX_FONT_SCALE } from './text';
import { createStyles, radii, sizes, spacing } from './theme';
import { fonts } from './typography';
import { useTextInputColors } from './use-text-input-colors';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const inputColors = useTextInputColors();
  const styles = useStyles();
  return (
    <View style={[styles.pill, props.value === '' && styles.emptyPill]}>
      <Icon source={Search} size={19} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        {...inputColors}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  emptyPill: { paddingRight: 14 },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colors.text,
  },
}));
