import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/metrics';
import { CheckboxMark } from './CheckboxMark';
import { FieldError } from './FieldError';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  error?: string;
  /** Replaces the visible `label`. It is outside the checkbox, so that screen readers reach its links. */
  children?: ReactNode;
}

export function Checkbox({
  label,
  checked,
  onChange,
  error,
  children,
}: CheckboxProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={label}
          aria-checked={checked}
          hitSlop={{ left: spacing.sm }}
          onPress={() => onChange(!checked)}
          style={[styles.target, !children && styles.label]}
        >
          <CheckboxMark checked={checked} isInvalid={Boolean(error)} />
          {!children && <Typography style={styles.label}>{label}</Typography>}
        </Touchable>
        {children ? (
          <Typography style={styles.label}>{children}</Typography>
        ) : null}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minWidth: 40,
    minHeight: size.minTouchTarget,
  },
  label: { flex: 1 },
});
