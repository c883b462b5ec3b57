import type { TextStyle } from 'react-native';

/** A family names one font file. Never add fontWeight or fontStyle: Android then uses the system font. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  italic: 'Inter-Italic',
  boldItalic: 'Inter-BoldItalic',
  mono: 'JetBrainsMono-Regular',
  monoSemiBold: 'JetBrainsMono-SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  headline: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  message: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  button: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  /** Numbers, sizes and speeds. */
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 17 },
  code: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
  pill: { fontFamily: FONTS.monoSemiBold, fontSize: 11, lineHeight: 16 },
  /** A large measured value. */
  metric: { fontFamily: FONTS.monoSemiBold, fontSize: 22, lineHeight: 28 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
/** For text in bars of fixed position, which would otherwise crowd out the content. */
export const MAX_BAR_FONT_SCALE = 1.3;
