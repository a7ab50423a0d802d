import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from '../../components/Typography';
import { spacing } from '../../theme/metrics';

interface TherapyHeadingProps {
  graphic?: ReactNode;
  title: string;
  message: string;
}

export function TherapyHeading({
  graphic,
  title,
  message,
}: TherapyHeadingProps) {
  return (
    <View style={styles.heading}>
      {graphic}
      <Typography role="heading" variant="title" align="center">
        {title}
      </Typography>
      <Typography color="textMuted" align="center">
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
