import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { EmergencySymptoms } from '../../components/bloodPressure/EmergencySymptoms';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { toLocalDateTime } from '../../domain/localTime';
import type { StepOf } from '../../domain/measurementStep';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { selectTimeZone } from '../../redux/clock/clockSlice';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { FlowHeader } from './FlowHeader';
import { ReadingStats } from './ReadingStats';
import { ShareReadingsButton } from './ShareReadingsButton';
import { useCorrectionProps } from './useCorrectionProps';

export function UrgentAdviceStep({ step }: { step: StepOf<'urgentAdvice'> }) {
  const { t } = useTranslation('measurement');
  const timeZone = useAppSelector(selectTimeZone);
  const getCorrectionProps = useCorrectionProps();
  const isCompact = useIsCompactLayout();
  useAnnouncement(`${t('urgent.heading')}. ${t('urgent.body')}`);

  const stats = (['first', 'repeat'] as const).map(role => {
    const reading = step[role];
    const { time } = toLocalDateTime(new Date(reading.takenAt), timeZone);
    return {
      label: t(`urgent.${role}`, { time }),
      value: formatBloodPressure(reading),
      ...getCorrectionProps(reading),
    };
  });
  const doctorButton = <CallButton contact="doctor" />;
  const shareButton = (
    <ShareReadingsButton readings={[step.first, step.repeat]} />
  );

  return (
    <Screen
      header={<FlowHeader title={t('result.title')} isSaved />}
      contentStyle={styles.content}
      footer={
        <>
          <CallButton contact="emergency" />
          {!isCompact && doctorButton}
          {!isCompact && shareButton}
        </>
      }
    >
      <View style={styles.advice}>
        {!isCompact && (
          <IconTile isRound icon="alert-outline" tone="veryHigh" size={52} />
        )}
        <Typography
          role="heading"
          variant={isCompact ? 'title' : 'display'}
          align="center"
          style={!isCompact && styles.heading}
        >
          {t('urgent.heading')}
        </Typography>
        <Typography color="textMuted" align="center">
          {t('urgent.body')}
        </Typography>
      </View>
      {isCompact && doctorButton}
      <Card style={styles.readings}>
        <ReadingStats stats={stats} />
      </Card>
      <EmergencySymptoms />
      {isCompact && shareButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  advice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  heading: { maxWidth: 260, fontSize: 27, lineHeight: 32 },
  readings: { paddingVertical: spacing.sm },
});
