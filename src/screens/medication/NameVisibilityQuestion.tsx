import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CoachBubble } from '../../components/CoachBubble';
import { Typography } from '../../components/Typography';
import { formatMedicationLabel } from '../../domain/medication';
import type { MedicationInput } from '../../domain/medicationInput';
import { spacing } from '../../theme/metrics';

/** The coach's explanation, with an example notification for each answer. */
export function NameVisibilityQuestion({ input }: { input: MedicationInput }) {
  const { t } = useTranslation(['medication', 'notifications']);
  const title = t('notifications:dose.title', { time: input.times[0]?.time });
  const examples = [
    {
      label: t('nameVisibility.withName'),
      body: formatMedicationLabel(input),
    },
    {
      label: t('nameVisibility.withoutName'),
      body: t('notifications:dose.hiddenNames', { count: 1 }),
    },
  ];
  return (
    <>
      <CoachBubble hasAvatar text={t('nameVisibility.message')} />
      {examples.map(({ label, body }) => (
        <View key={label} accessible style={styles.example}>
          <Typography variant="captionMedium" color="textMuted">
            {label}
          </Typography>
          <Card>
            <View>
              <Typography variant="captionStrong">{title}</Typography>
              <Typography variant="caption">{body}</Typography>
            </View>
          </Card>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ example: { gap: spacing.xs } });
