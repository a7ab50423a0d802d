import { useColorScheme } from 'react-native';
import {
  darkColors,
  lightColors,
  TONE_COLOR_NAMES,
  type Colors,
  type Tone,
} from './colors';

export interface ToneColors {
  color: string;
  tint: string;
  fill: string;
}

export interface Theme {
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  isDark: boolean;
}

function createTheme(colors: Colors, isDark: boolean): Theme {
  const tones = Object.fromEntries(
    Object.entries(TONE_COLOR_NAMES).map(([tone, { color, tint, fill }]) => [
      tone,
      { color: colors[color], tint: colors[tint], fill: colors[fill] },
    ]),
  ) as Theme['tones'];
  return { colors, tones, isDark };
}

const lightTheme = createTheme(lightColors, false);
const darkTheme = createTheme(darkColors, true);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
