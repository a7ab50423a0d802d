import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/metrics';
import { Typography } from './Typography';

interface TabHeaderProps {
  title: string;
  overline?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <Typography
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.4}
          >
            {overline}
          </Typography>
        ) : null}
        <Typography role="heading" variant="display">
          {title}
        </Typography>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: size.screenPadding,
    paddingVertical: spacing.sm,
  },
  titles: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
