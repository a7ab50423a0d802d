import type { TextStyle } from 'react-native';

// Each weight is a family of its own: with `fontWeight`, Android falls back to the system font.
export const fontFamily = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  displayLarge: {
    fontFamily: fontFamily.bold,
    fontSize: 56,
    lineHeight: 60,
    letterSpacing: -2,
  },
  numeral: {
    fontFamily: fontFamily.bold,
    fontSize: 40,
    lineHeight: 46,
    letterSpacing: -1.2,
  },
  display: {
    fontFamily: fontFamily.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
  },
  title: {
    fontFamily: fontFamily.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  heading: {
    fontFamily: fontFamily.semiBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 23 },
  bodyMedium: { fontFamily: fontFamily.medium, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 19 },
  captionMedium: {
    fontFamily: fontFamily.medium,
    fontSize: 14,
    lineHeight: 19,
  },
  captionStrong: {
    fontFamily: fontFamily.semiBold,
    fontSize: 14,
    lineHeight: 19,
  },
  badge: { fontFamily: fontFamily.semiBold, fontSize: 13, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TypographyVariant = keyof typeof typography;

export const DEFAULT_MAX_FONT_SCALE = 2;

/** Large variants stop growing early, so that "188/112" fits a card on a 320 pt screen. */
export const MAX_FONT_SCALES: Partial<Record<TypographyVariant, number>> = {
  displayLarge: 1,
  numeral: 1.2,
  display: 1.3,
  title: 1.6,
  heading: 1.8,
};
