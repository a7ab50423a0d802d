import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import type { StepOf } from '../../domain/measurementStep';
import { CountdownPanel } from './CountdownPanel';
import { FlowHeader } from './FlowHeader';
import { useFlowCountdown } from './useFlowCountdown';
import { useSendEvent } from './useSendEvent';

export function RestStep({ step }: { step: StepOf<'rest'> }) {
  const { t } = useTranslation('measurement');
  const sendEvent = useSendEvent();
  const { remainingSeconds, time, progress } = useFlowCountdown(step.countdown);
  const elapsedSeconds = step.countdown.durationMs / 1000 - remainingSeconds;

  return (
    <Screen
      header={<FlowHeader title={t('rest.title')} stage="preparation" />}
      footer={
        <ActionButton
          variant="secondary"
          label={t('preparation.ready')}
          onPress={() => sendEvent({ type: 'preparationConfirmed' })}
        />
      }
    >
      <CountdownPanel
        time={time}
        progress={progress}
        breathingSeconds={elapsedSeconds}
        heading={t('rest.heading')}
        body={t('rest.body')}
      />
    </Screen>
  );
}
