import { Platform, type TextInputProps } from 'react-native';

import { useColors } from './theme';

type TextInputColors = Pick<
  TextInputProps,
  'placeholderTextColor' | 'selectionColor' | 'cursorColor' | 'selectionHandleColor'
>;

export function useTextInputColors(): TextInputColors {
  const colors = useColors();
  return {
    placeholderTextColor: colors.textSecondary,
    // Android paints the selection opaque, and `text` is unreadable on `accent`.
    selectionColor: Platform.OS === 'android' ? colors.mark : colors.accent,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
  };
}
