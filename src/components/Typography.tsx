import { Dimensions, StyleSheet, Text, type TextProps } from 'react-native';
import { hyphenateGerman } from '../localization/hyphenation';
import { i18n } from '../localization/i18n';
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

/** Returns the text of `children`, or null when they include an element. */
function getPlainText(children: TextProps['children']): string | null {
  const parts = [children].flat();
  return parts.every(part => typeof part === 'string') ? parts.join('') : null;
}

/** iOS breaks a word that is wider than its line without a hyphen. */
function hyphenateText(text: string | null): string | null {
  return text && i18n.language === 'de'
    ? hyphenateGerman(text, Dimensions.get('window'))
    : text;
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  ...textProps
}: TypographyProps) {
  const { colors } = useTheme();
  const text = getPlainText(children);
  const hyphenatedText = hyphenateText(text);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      android_hyphenationFrequency="normal"
      // Screen readers can speak the syllables of a hyphenated word apart.
      aria-label={text && hyphenatedText !== text ? text : undefined}
      {...textProps}
      style={[
        typography[variant],
        isNumericContent(children) && styles.tabular,
        { color: colors[color], textAlign: align },
        style,
      ]}
    >
      {hyphenatedText ?? children}
    </Text>
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
