import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { CallButton } from '../../components/bloodPressure/CallButton';
import { EmergencySymptoms } from '../../components/bloodPressure/EmergencySymptoms';
import { BottomSheet } from '../../components/BottomSheet';
import { Typography } from '../../components/Typography';
import {
  getExitWarning,
  type MeasurementStep,
} from '../../domain/measurementStep';
import { useAppDispatch } from '../../redux/hooks';
import { closeMeasurement } from '../../redux/measurement/measurementThunks';
import { useSendEvent } from './useSendEvent';

/** Handles every way out of the flow: the header button, Done and Android's back button. */
export function ExitGuard({ step }: { step: MeasurementStep }) {
  const { t } = useTranslation('measurement');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(
    null,
  );
  const warning = getExitWarning(step);
  const cancelExit = () => setPendingAction(null);

  function exitFlow(action: NavigationAction) {
    setPendingAction(null);
    dispatch(closeMeasurement());
    navigation.dispatch(action);
  }

  usePreventRemove(true, ({ data: { action } }) => {
    if (step.name === 'entry' && step.purpose === 'correction') {
      sendEvent({ type: 'correctionCancelled' });
    } else if (warning) {
      setPendingAction(action);
    } else {
      exitFlow(action);
    }
  });

  if (!warning) {
    return null;
  }
  return (
    <BottomSheet
      visible={pendingAction !== null}
      title={t(`exit.title.${warning}`)}
      onClose={cancelExit}
      footer={
        <>
          <ActionButton label={t('exit.stay')} onPress={cancelExit} />
          <ActionButton
            variant="secondary"
            label={t('exit.leave')}
            onPress={() => pendingAction && exitFlow(pendingAction)}
          />
        </>
      }
    >
      <Typography color="textMuted">{t(`exit.body.${warning}`)}</Typography>
      {warning === 'repeatPending' && (
        <>
          <EmergencySymptoms />
          <CallButton contact="emergency" />
        </>
      )}
    </BottomSheet>
  );
}
