import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Action } from './action';
import { ActionButton } from './ActionButton';
import { Typography } from './Typography';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration}
      <Typography variant="heading" align="center">
        {title}
      </Typography>
      {message ? (
        <Typography color="textMuted" align="center">
          {message}
        </Typography>
      ) : null}
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <ActionButton {...action} />}
          {secondaryAction && (
            <ActionButton variant="text" {...secondaryAction} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  actions: {
    width: '100%',
    maxWidth: 280,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
