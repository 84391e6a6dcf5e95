export const LIGHT_COLORS = {
  background: '#EAF0F9',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F4FA',
  divider: '#E3E9F3',
  outline: '#7C89A1',
  text: '#18212F',
  textSecondary: '#56627A',
  accent: '#245FE0',
  onAccent: '#FFFFFF',
  accentContainer: '#E3ECFE',
  highFill: '#17A06A',
  highText: '#11714B',
  highContainer: '#DDF5EA',
  mediumFill: '#D18100',
  mediumText: '#875708',
  mediumContainer: '#FDF1D8',
  lowFill: '#E5484D',
  lowText: '#B62B31',
  lowContainer: '#FDE8E8',
  neutralFill: '#8592A9',
  accentMuted: '#B2C7F4',
  raisedSurface: '#FFFFFF',
  backdrop: 'rgba(16, 22, 34, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B0F17',
  surface: '#181E2C',
  surfaceVariant: '#232B3E',
  divider: '#283147',
  outline: '#74819C',
  text: '#F3F6FC',
  textSecondary: '#A5B0C6',
  accent: '#74A7FF',
  onAccent: '#0A1428',
  accentContainer: '#1C2E54',
  highFill: '#2FCF8E',
  highText: '#5FE0AB',
  highContainer: '#12352A',
  mediumFill: '#F7B13D',
  mediumText: '#F9C56E',
  mediumContainer: '#3A2C10',
  lowFill: '#FF6369',
  lowText: '#FF9A9E',
  lowContainer: '#3E1B20',
  neutralFill: '#74819C',
  accentMuted: '#384F78',
  raisedSurface: '#39455F',
  backdrop: 'rgba(0, 0, 0, 0.66)',
};

/** Weight is selected by font family, because Android ignores `fontWeight` on a custom font. */
export const FONTS = {
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
  extraBold: 'Nunito_800ExtraBold',
};

export const TYPOGRAPHY = {
  display: { fontSize: 44, lineHeight: 52, fontFamily: FONTS.extraBold },
  title: { fontSize: 26, lineHeight: 34, fontFamily: FONTS.extraBold },
  heading: { fontSize: 18, lineHeight: 25, fontFamily: FONTS.extraBold },
  body: { fontSize: 17, lineHeight: 23, fontFamily: FONTS.semiBold },
  label: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.bold },
  paragraph: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.semiBold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.semiBold },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The font scale limit for text in a fixed grid or bar, which cannot wrap. */
export const COMPACT_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 14, card: 24, pill: 999 };
export const TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const FLOATING_SHADOW = '0px 2px 10px rgba(24, 33, 47, 0.08)';

export const DURATION_MS = { control: 150, meter: 250, sheet: 320 };

export const BAND_COLORS = {
  high: { fill: 'highFill', text: 'highText', container: 'highContainer' },
  medium: { fill: 'mediumFill', text: 'mediumText', container: 'mediumContainer' },
  low: { fill: 'lowFill', text: 'lowText', container: 'lowContainer' },
} as const;
