export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  input: 12,
  iconTile: 12,
  button: 16,
  card: 16,
  cardLarge: 24,
  sheet: 24,
  pill: 999,
} as const;

export const size = {
  screenPadding: 20,
  buttonHeight: 56,
  inputHeight: 52,
  minTouchTarget: 48,
  iconTile: 44,
} as const;
