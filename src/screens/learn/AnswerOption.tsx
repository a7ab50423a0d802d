import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Typography } from '../../components/Typography';
import { radius, size, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const MARK_APPEARANCES = {
  selected: { icon: 'radiobox-marked', tone: 'accent' },
  correct: { icon: 'check-circle', tone: 'normal' },
  incorrect: { icon: 'close-circle', tone: 'elevated' },
} as const;

export type AnswerMark = keyof typeof MARK_APPEARANCES;

interface AnswerOptionProps {
  label: string;
  'aria-label'?: string;
  mark?: AnswerMark;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function AnswerOption({
  label,
  mark,
  checked,
  ...touchableProps
}: AnswerOptionProps) {
  const { colors, tones } = useTheme();
  const appearance = mark && MARK_APPEARANCES[mark];
  const tone = appearance && tones[appearance.tone];
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={checked}
      {...touchableProps}
      style={[
        styles.option,
        {
          backgroundColor: tone?.tint ?? colors.surface,
          borderColor: tone?.fill ?? colors.border,
        },
      ]}
    >
      <Icon
        name={appearance?.icon ?? 'radiobox-blank'}
        color={appearance?.tone ?? 'inputBorder'}
      />
      <Typography variant="label" style={styles.label}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  label: { flex: 1 },
});
