import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import {
  DEFAULT_MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  typography,
  type TypographyVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

// Inter's tabular forms also widen the hyphen, so only text without words gets them.
const NUMERIC_TEXT_PATTERN = /^[\d\s.,:/%+–−]+$/;

function isNumericContent(children: TextProps['children']): boolean {
  return [children]
    .flat()
    .every(
      child =>
        typeof child === 'number' ||
        (typeof child === 'string' && NUMERIC_TEXT_PATTERN.test(child)),
    );
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        typography[variant],
        isNumericContent(textProps.children) && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
