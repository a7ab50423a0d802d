import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { Typography } from '../Typography';

const SYMPTOMS = [
  'chestPain',
  'breath',
  'weakness',
  'senses',
  'fainting',
  'pain',
] as const;

/** Pair it with a `CallButton` in the footer, where scrolling can't hide the button. */
export function EmergencySymptoms({ title }: { title?: string }) {
  const { t } = useTranslation('bloodPressure');
  return (
    <Card tone="veryHigh" style={styles.card}>
      <Typography role="heading" variant="label" color="veryHigh">
        {title ?? t('emergency.title')}
      </Typography>
      <View role="list" style={styles.list}>
        {SYMPTOMS.map(symptom => (
          <View key={symptom} role="listitem" style={styles.item}>
            <Typography
              aria-hidden
              variant="label"
              color="veryHigh"
              style={styles.text}
            >
              •
            </Typography>
            <Typography color="veryHigh" style={[styles.text, styles.symptom]}>
              {t(`emergency.symptoms.${symptom}`)}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  list: { gap: 2 },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { fontSize: 15, lineHeight: 21 },
  symptom: { flex: 1 },
});
