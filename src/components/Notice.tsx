import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { spacing } from '../theme/metrics';
import type { Action } from './action';
import { ActionButton } from './ActionButton';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export const NOTICE_APPEARANCES = {
  info: { tone: 'blue', icon: 'information-outline' },
  success: { tone: 'accent', icon: 'check-circle-outline' },
  warning: { tone: 'elevated', icon: 'alert-outline' },
  error: { tone: 'veryHigh', icon: 'alert-circle-outline' },
} as const;

export type NoticeKind = keyof typeof NOTICE_APPEARANCES;

interface NoticeProps {
  kind?: NoticeKind;
  message: string;
  title?: string;
  icon?: IconName;
  action?: Action;
  children?: ReactNode;
}

export function Notice({
  kind = 'info',
  message,
  title,
  icon,
  action,
  children,
}: NoticeProps) {
  const { tone, icon: defaultIcon } = NOTICE_APPEARANCES[kind];
  const isNarrow = useIsNarrowLayout();
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <Card tone={tone} style={styles.card}>
      <View
        accessible
        role={kind === 'error' ? 'alert' : 'status'}
        style={styles.texts}
      >
        <View style={!isNarrow && styles.row}>
          <Icon name={icon ?? defaultIcon} size={22} color={tone} />
          <Typography
            variant={title ? 'label' : 'bodyMedium'}
            color={tone}
            style={[!isNarrow && styles.firstLine, !title && styles.message]}
          >
            {title ?? message}
          </Typography>
        </View>
        {title ? (
          <Typography color={tone} style={styles.message}>
            {message}
          </Typography>
        ) : null}
      </View>
      {children}
      {action && <ActionButton compact variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: spacing.md },
  texts: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  firstLine: { flex: 1 },
  message: { fontSize: 15, lineHeight: 21 },
});
