import { StyleSheet, useColorScheme } from 'react-native';

const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F3F0',
  text: '#161413',
  textSecondary: '#6B6560',
  divider: '#E6E2DD',
  inputBorder: '#8F8983',
  /** Inactive marks on `surface`: chart bars and tape ticks. */
  mark: '#CFCBC6',
  accent: '#8E1F35',
  accentSurface: '#F9ECEE',
  info: '#25507F',
  infoSurface: '#E8F0F9',
  warning: '#7A5200',
  warningSurface: '#FBF1D9',
  success: '#1F6645',
  successSurface: '#E7F3EC',
  danger: '#B3261E',
  dangerSurface: '#FCECEA',
  backdrop: 'rgba(0, 0, 0, 0.46)',
  /** Behind and on top of photographs; the same in both schemes. */
  photoScrim: 'rgba(22, 20, 19, 0.66)',
  onPhoto: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#121110',
  surface: '#1E1C1A',
  text: '#F4F1ED',
  textSecondary: '#A8A19A',
  divider: '#2E2B28',
  inputBorder: '#77706A',
  mark: '#45413C',
  accent: '#F08FA0',
  accentSurface: '#381A20',
  info: '#93BDF0',
  infoSurface: '#152436',
  warning: '#E9C46A',
  warningSurface: '#30260E',
  success: '#7FD0A4',
  successSurface: '#14291E',
  danger: '#FF9A90',
  dangerSurface: '#3A1815',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

export type Tone = 'neutral' | 'accent' | 'info' | 'warning' | 'success' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surface' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, xxxl: 48 };
export const radii = { image: 4, input: 8, card: 12, sheet: 20, pill: 999 };
export const sizes = { control: 52, touchTarget: 44, smallControl: 36, chip: 28 };
export const GARMENT_ASPECT_RATIO = 4 / 5;
export const MOTION_DURATION_MS = 200;

export function useIsDarkScheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkScheme() ? darkColors : lightColors;
}

type NamedStyles = Parameters<typeof StyleSheet.create>[0];

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends NamedStyles>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(lightColors));
  const darkStyles = StyleSheet.create(defineStyles(darkColors));
  return function useStyles() {
    return useIsDarkScheme() ? darkStyles : lightStyles;
  };
}
