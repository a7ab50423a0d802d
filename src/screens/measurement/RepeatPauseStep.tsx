import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { CategoryBadge } from '../../components/bloodPressure/CategoryBadge';
import { EmergencySymptoms } from '../../components/bloodPressure/EmergencySymptoms';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { formatBloodPressure } from '../../domain/bloodPressure';
import { EMERGENCY_NUMBER } from '../../domain/contacts';
import type { StepOf } from '../../domain/measurementStep';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/metrics';
import { CountdownButton } from './CountdownButton';
import { CountdownPanel } from './CountdownPanel';
import { FlowHeader } from './FlowHeader';
import { useCorrectionProps } from './useCorrectionProps';
import { useFlowCountdown } from './useFlowCountdown';

export function RepeatPauseStep({ step }: { step: StepOf<'repeatPause'> }) {
  const { t } = useTranslation(['measurement', 'bloodPressure']);
  const getCorrectionProps = useCorrectionProps();
  const { time, progress } = useFlowCountdown(step.countdown);
  const isCompact = useIsCompactLayout();
  const { reading } = step;
  const waitingText = t('repeatPause.waiting', { time });
  const symptoms = (
    <EmergencySymptoms title={t('bloodPressure:emergency.waitingTitle')} />
  );

  return (
    <Screen
      header={
        <FlowHeader
          title={t('repeatPause.title')}
          // The ring is below the symptoms, out of view.
          subtitle={isCompact ? waitingText : undefined}
        />
      }
      contentStyle={styles.content}
      footer={
        <>
          <CallButton contact="emergency" />
          <CountdownButton label={waitingText} />
        </>
      }
    >
      <Card style={styles.reading} {...getCorrectionProps(reading)}>
        <View>
          <Typography variant="caption" color="textMuted">
            {t('repeatPause.reading')}
          </Typography>
          <View style={styles.value}>
            <Typography variant="display">
              {formatBloodPressure(reading)}
            </Typography>
            <Icon name="pencil-outline" size={18} color="textMuted" />
          </View>
        </View>
        <CategoryBadge sys={reading.sys} dia={reading.dia} />
      </Card>
      {/* Where the content scrolls, the symptoms come before the ring. */}
      {isCompact && symptoms}
      <CountdownPanel
        isSmall
        time={time}
        progress={progress}
        caption={t('repeatPause.caption')}
        announcement={t('repeatPause.announcement', {
          value: t('bloodPressure:spokenValue', {
            sys: reading.sys,
            dia: reading.dia,
          }),
          emergencyNumber: EMERGENCY_NUMBER,
        })}
        body={t('repeatPause.body')}
      />
      {!isCompact && symptoms}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
