import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ADVICE_VALUES } from '../../components/bloodPressure/adviceValues';
import { CategoryBadge } from '../../components/bloodPressure/CategoryBadge';
import { CategoryScale } from '../../components/bloodPressure/CategoryScale';
import { PressureValue } from '../../components/bloodPressure/PressureValue';
import { UnwellButton } from '../../components/bloodPressure/UnwellButton';
import { Card } from '../../components/Card';
import { CoachBubble } from '../../components/CoachBubble';
import { Divider } from '../../components/Divider';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import {
  calculateSessionAverage,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import { listResultAdvice } from '../../domain/measurementAdvice';
import {
  compareWithAverage,
  isRepeatOfPeak,
  RECENT_DAY_COUNT,
} from '../../domain/measurementAdviceHistory';
import type { StepOf } from '../../domain/measurementStep';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../redux/hooks';
import { selectComparisonSessions } from '../../redux/measurement/adviceSelectors';
import { spacing } from '../../theme/metrics';
import { FlowHeader } from './FlowHeader';
import { NextDoseCard } from './NextDoseCard';
import { ReadingStats } from './ReadingStats';
import { TechniqueButton } from './TechniqueButton';
import { useCorrectionProps } from './useCorrectionProps';
import { WeekOfferBubble } from './WeekOfferBubble';
import { WeekProgressCard } from './WeekProgressCard';

export function ResultStep({ step: { readings } }: { step: StepOf<'result'> }) {
  const { t } = useTranslation(['measurement', 'bloodPressure', 'common']);
  const navigation = useNavigation();
  const getCorrectionProps = useCorrectionProps();
  const {
    avgSys: sys,
    avgDia: dia,
    avgPulse,
  } = calculateSessionAverage(readings);
  const recentSessions = useAppSelector(selectComparisonSessions);
  const comparison = compareWithAverage({ sys, dia }, recentSessions);
  const followsPeak = readings.some(reading =>
    isRepeatOfPeak(reading, recentSessions),
  );
  const adviceList = listResultAdvice(readings, recentSessions, followsPeak);
  const adviceTexts = adviceList.map(advice =>
    t(`advice.${advice}`, ADVICE_VALUES),
  );
  useAnnouncement(
    `${t('bloodPressure:spokenValue', { sys, dia })}. ${adviceTexts.join(' ')}`,
  );

  const stats = [
    ...readings.map((reading, index) => ({
      label: t('readingName', { number: index + 1 }),
      value: formatBloodPressure(reading),
      ...getCorrectionProps(reading),
    })),
    { label: t('bloodPressure:field.pulse'), value: String(avgPulse) },
  ];

  return (
    <Screen
      header={<FlowHeader title={t('result.title')} stage="result" isSaved />}
      footer={
        <View style={styles.actions}>
          <UnwellButton style={styles.secondaryAction} />
          <ActionButton
            label={t('common:done')}
            onPress={() => navigation.goBack()}
            style={styles.primaryAction}
          />
        </View>
      }
    >
      <Card large>
        <View style={styles.summary}>
          <Typography variant="caption" color="textMuted" align="center">
            {t('result.average', { readingCount: readings.length })}
          </Typography>
          <PressureValue sys={sys} dia={dia} />
          <CategoryBadge sys={sys} dia={dia} />
          {comparison && (
            <Typography variant="caption" color="textMuted" align="center">
              {t(`comparison.${comparison.trend}`, {
                dayCount: RECENT_DAY_COUNT,
                value: formatBloodPressure(comparison.average),
              })}
            </Typography>
          )}
        </View>
        <CategoryScale sys={sys} dia={dia} />
        <Divider />
        <ReadingStats stats={stats} />
      </Card>
      {adviceTexts.map(text => (
        <CoachBubble key={text} hasAvatar text={text} />
      ))}
      {adviceList.includes('largeSpread') && <TechniqueButton />}
      {adviceList.includes('repeatedHigh') && <WeekOfferBubble />}
      <WeekProgressCard />
      {!adviceList.includes('veryLow') && <NextDoseCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryAction: { flexGrow: 1, maxWidth: '100%' },
  primaryAction: { flexGrow: 8 },
});
