import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Action } from './action';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  detail?: string;
  action?: Action;
}

export function SectionHeading({ title, detail, action }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <Typography role="heading" variant="heading" style={styles.shrinkable}>
        {title}
      </Typography>
      {detail ? (
        <Typography variant="label" color="accent">
          {detail}
        </Typography>
      ) : null}
      {action && (
        <Touchable
          hitSlop={13}
          onPress={() => action.onPress()}
          style={styles.shrinkable}
        >
          <Typography variant="label" color="accent">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xxl,
    marginTop: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
});
