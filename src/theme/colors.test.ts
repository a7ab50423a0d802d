import {
  darkColors,
  lightColors,
  TONE_COLOR_NAMES,
  type ColorName,
} from './colors';

const TEXT_BACKGROUND_PAIRS: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['accent', 'background'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'veryHigh'],
  ['onPrimaryContainerMuted', 'containerWave'],
  ['onContainerButtonText', 'onPrimaryContainer'],
  ...Object.values(TONE_COLOR_NAMES).map(
    ({ color, tint }): [ColorName, ColorName] => [color, tint],
  ),
];

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum +
      weight *
        (channel <= 0.04045
          ? channel / 12.92
          : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_name, colors) => {
  it.each(TEXT_BACKGROUND_PAIRS)(
    '%s has a contrast of 4.5 on %s',
    (...pair) => {
      const luminances = pair.map(
        name => calculateLuminance(colors[name]) + 0.05,
      );
      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
