import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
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
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.container, !isNarrow && styles.inset]}>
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
        <View style={[styles.actions, !isNarrow && styles.cappedActions]}>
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
    paddingVertical: spacing.md,
  },
  inset: { paddingHorizontal: spacing.md },
  cappedActions: { maxWidth: 280 },
  actions: {
    width: '100%',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
