import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { formatBloodPressure } from '../../domain/bloodPressure';
import type { StepOf } from '../../domain/measurementStep';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme/metrics';
import { CountdownButton } from './CountdownButton';
import { CountdownPanel } from './CountdownPanel';
import { FlowHeader } from './FlowHeader';
import { useCorrectionProps } from './useCorrectionProps';
import { useFlowCountdown } from './useFlowCountdown';
import { useSendEvent } from './useSendEvent';

export function PauseStep({ step }: { step: StepOf<'pause'> }) {
  const { t } = useTranslation(['measurement', 'bloodPressure']);
  const sendEvent = useSendEvent();
  const getCorrectionProps = useCorrectionProps();
  const { time, progress } = useFlowCountdown(step.countdown);
  const { reading } = step;
  const isNarrow = useIsNarrowLayout();
  const skipButton = (
    <ActionButton
      variant="text"
      label={t('pause.skip')}
      onPress={() => sendEvent({ type: 'pauseSkipped' })}
    />
  );

  return (
    <Screen
      header={<FlowHeader title={t('pause.title')} stage="secondReading" />}
      contentStyle={styles.content}
      footer={
        !isNarrow && (
          <>
            <CountdownButton label={t('pause.waiting', { time })} />
            {skipButton}
          </>
        )
      }
    >
      <CountdownPanel
        time={time}
        progress={progress}
        caption={t('pause.caption')}
        announcement={`${t('saved')}. ${t('pause.heading')}.`}
        heading={t('pause.heading')}
        body={t('pause.body')}
      />
      <RowGroup>
        <ListRow
          icon="check"
          tone="accent"
          title={`${t('readingName', { number: 1 })} · ${formatBloodPressure(reading)}`}
          subtitle={t(`bloodPressure:readingDetails.${reading.arm}`, {
            pulse: reading.pulse,
          })}
          trailingIcon="pencil-outline"
          {...getCorrectionProps(reading)}
        />
      </RowGroup>
      {isNarrow && skipButton}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
});
