import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, spacing } from '../theme/metrics';
import { fontFamily } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import type { Action } from './action';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface KeypadProps {
  onDigit(digit: string): void;
  onBackspace(): void;
  /** Its `label` is the locale's decimal separator. */
  decimalKey?: Action;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SHORT_WINDOW_HEIGHT = 700;

export function Keypad({ onDigit, onBackspace, decimalKey }: KeypadProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const keyStyle = [
    styles.key,
    isShortWindow && styles.shortKey,
    { backgroundColor: colors.surface, borderColor: colors.border },
  ];

  function renderKey({ label, onPress }: Action, accessibilityLabel = label) {
    return (
      <Touchable
        key={label}
        aria-label={accessibilityLabel}
        hitSlop={2}
        onPress={() => onPress()}
        style={keyStyle}
      >
        <Typography
          variant="title"
          maxFontSizeMultiplier={1.2}
          style={styles.digit}
        >
          {label}
        </Typography>
      </Touchable>
    );
  }

  function renderDigitKey(digit: string) {
    return renderKey({ label: digit, onPress: () => onDigit(digit) });
  }

  return (
    <View style={isShortWindow ? styles.shortKeypad : styles.keypad}>
      {DIGIT_ROWS.map((digits, index) => (
        <View key={index} style={styles.row}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {decimalKey ? (
          renderKey(decimalKey, t('decimalKey'))
        ) : (
          <View style={styles.spacer} />
        )}
        {renderDigitKey('0')}
        <Touchable
          aria-label={t('backspace')}
          hitSlop={2}
          onPress={() => onBackspace()}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: spacing.sm },
  shortKeypad: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.buttonHeight,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  shortKey: { minHeight: 44 },
  // The padding equals a key's border, which keeps the columns aligned.
  spacer: { flex: 1, padding: 1 },
  digit: { fontFamily: fontFamily.medium, fontSize: 26, lineHeight: 32 },
});
