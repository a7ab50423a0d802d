import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from './FieldError';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FormField({
  label,
  error,
  hint,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Typography variant="captionMedium">{label}</Typography>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" color="textMuted">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
