import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Typography } from '../../components/Typography';
import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER, ON_CALL_DOCTOR_NUMBER } from '../../domain/contacts';
import type { ProtocolWeekSummary } from '../../domain/protocolWeek';
import {
  getWeekAdviceLevel,
  type WeekAdviceLevel,
} from '../../domain/protocolWeekAdvice';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useAppSelector } from '../../redux/hooks';
import {
  selectLatestClosedWeek,
  selectTreatmentStatus,
} from '../../redux/protocolWeek/protocolWeekSelectors';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

const APPEARANCES: Record<WeekAdviceLevel, { icon: IconName; tone: Tone }> = {
  low: { icon: 'doctor', tone: 'blue' },
  normal: { icon: 'check-circle-outline', tone: 'normal' },
  discuss: { icon: 'lightbulb-on-outline', tone: 'accent' },
  withinTwoWeeks: { icon: 'doctor', tone: 'elevated' },
  withinDays: { icon: 'doctor', tone: 'high' },
  today: { icon: 'alert-outline', tone: 'veryHigh' },
};

export function WeekAdviceCard({ week }: { week: ProtocolWeekSummary }) {
  const { t } = useTranslation('protocolWeek');
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const treatmentStatus = useAppSelector(selectTreatmentStatus);
  const isEarlierWeek = useAppSelector(
    state =>
      week.range.from < (selectLatestClosedWeek(state)?.range.from ?? ''),
  );
  const level = getWeekAdviceLevel(week);
  if (!level) {
    return null;
  }
  const context = level === 'low' || level === 'normal' ? level : 'raised';
  const message = t(`advice.${level}.message`, {
    limit: formatBloodPressure(CATEGORY_THRESHOLDS.elevated),
    doctorNumber: ON_CALL_DOCTOR_NUMBER,
    emergencyNumber: EMERGENCY_NUMBER,
  });
  const contextText = t(`advice.context.${context}.${treatmentStatus}`);

  return (
    <Card>
      <View style={styles.header}>
        {!isNarrow && <IconTile {...APPEARANCES[level]} />}
        <View style={styles.titles}>
          <Typography role="heading" variant="label">
            {t(`advice.${level}.title`)}
          </Typography>
          <Typography variant="caption" color="textMuted">
            {t(isEarlierWeek ? 'advice.earlier' : 'advice.current')}
          </Typography>
        </View>
      </View>
      <Typography>{`${message} ${contextText}`}</Typography>
      <Typography variant="caption" color="textMuted">
        {t('advice.personalTarget')}
      </Typography>
      <ActionButton
        compact
        variant="secondary"
        icon="file-document-outline"
        label={t('advice.createReport')}
        onPress={() =>
          navigation.navigate('Report', { firstDate: week.range.from })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
