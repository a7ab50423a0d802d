import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isDoseDue, isDoseImminent, type DoseGroup } from '../../domain/doses';
import { useFormatter } from '../../hooks/useFormatter';
import { selectNowMs, selectToday } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Typography } from '../Typography';
import { DoseActions } from './DoseActions';
import { DoseRow } from './DoseRow';
import { useDoseNavigation } from './useDoseNavigation';
import { useDoseText } from './useDoseText';

export function DoseGroupCard({ doses }: Pick<DoseGroup, 'doses'>) {
  const { t } = useTranslation('doses');
  const { formatRelativeDate } = useFormatter();
  const { formatSnooze } = useDoseText();
  const openDetails = useDoseNavigation();
  const nowMs = useAppSelector(selectNowMs);
  const today = useAppSelector(selectToday);
  const [{ date, time }] = doses;
  const imminentDoses = doses.filter(dose => isDoseImminent(dose, nowMs));
  const snoozeTexts = doses
    .filter(dose => isDoseDue(dose, nowMs))
    .map(formatSnooze);
  const badgeLabel = snoozeTexts.includes(null)
    ? t('status.dueNow')
    : snoozeTexts[0];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography role="heading" variant="heading" style={styles.title}>
          {date === today
            ? time
            : `${formatRelativeDate(date, today)}, ${time}`}
        </Typography>
        {badgeLabel ? (
          <Badge tone="indigo" icon="bell-ring-outline" label={badgeLabel} />
        ) : null}
      </View>
      {doses.map(dose => (
        <View key={dose.id} style={styles.denseRow}>
          <DoseRow dose={dose} onPress={() => openDetails([dose])} />
        </View>
      ))}
      {doses.some(({ status }) => status === 'missed') && (
        <Typography variant="caption" color="textMuted">
          {t('missedAdvice')}
        </Typography>
      )}
      {imminentDoses.length > 0 && <DoseActions doses={imminentDoses} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  denseRow: { marginVertical: -spacing.sm },
});
