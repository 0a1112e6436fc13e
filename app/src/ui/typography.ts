import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { StyleSheet } from 'react-native';

export const FONT_SOURCES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
};

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

export const typography = StyleSheet.create({
  wordmark: { fontFamily: fonts.serifItalic, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  display: { fontFamily: fonts.serif, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fonts.serif, fontSize: 24, lineHeight: 28, letterSpacing: -0.2 },
  subtitle: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 24 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 24 },
  lead: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 14 },
  microStrong: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;
