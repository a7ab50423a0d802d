import { StyleSheet, View } from 'react-native';
import type { Dose } from '../../domain/doses';
import { spacing } from '../../theme/metrics';
import { ActionButton } from '../ActionButton';
import { useDoseAnswers } from './useDoseAnswers';
import { useDoseText } from './useDoseText';

/** Answers all of `doses`, which are pending and share a time. */
export function DoseActions({ doses }: { doses: readonly Dose[] }) {
  const { getActionLabels } = useDoseText();
  const { saveAnswer, saveSnooze, canSnooze } = useDoseAnswers(doses);
  return (
    <View style={styles.row}>
      <ActionButton
        compact
        {...getActionLabels('take', doses)}
        onPress={() => saveAnswer('taken')}
        style={styles.primary}
      />
      <View style={[styles.row, styles.secondary]}>
        <ActionButton
          compact
          variant="secondary"
          {...getActionLabels('skip', doses)}
          onPress={() => saveAnswer('skipped')}
          style={styles.secondary}
        />
        {canSnooze && (
          <ActionButton
            compact
            variant="secondary"
            {...getActionLabels('snooze', doses)}
            onPress={saveSnooze}
            style={styles.secondary}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flexGrow: 8, maxWidth: '100%' },
  secondary: { flexGrow: 1, maxWidth: '100%' },
});
