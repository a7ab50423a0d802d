/** Illustration colours, identical in the light and dark themes. */
export const PALETTE = {
  white: '#FFFFFF',
  outline: '#CBD5DE',
  lightGrey: '#E2E8F0',
  silver: '#B9C5CE',
  grey: '#8493A0',
  lightSlate: '#526674',
  slate: '#2F4B5E',
  blue: '#5B86A6',
  paleTeal: '#DDF2F0',
  lightTeal: '#63D2C9',
  teal: '#17968F',
  darkTeal: '#0B7470',
  green: '#2FA876',
  lightGreen: '#7CCB9B',
  yellow: '#F0B232',
  paleYellow: '#FBE3A6',
  rose: '#D9567C',
  lightRose: '#F2A3B8',
  paleRose: '#FDE6EC',
  red: '#D6453D',
  terracotta: '#E39A73',
  wood: '#D2A87F',
  darkWood: '#B98F68',
  skin: '#F2C3A3',
  skinShadow: '#E5AE8B',
  brown: '#5B4034',
} as const;

/** Props for a white shape, outlined so that it stays visible on the light background. */
export const OUTLINED_WHITE = {
  fill: PALETTE.white,
  stroke: PALETTE.outline,
  strokeWidth: 1.5,
} as const;
