import { useTranslation } from 'react-i18next';
import { displayToast } from '../../components/toast';
import { getCurrentSchedule } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useAppDispatch } from '../../redux/hooks';
import { stopStoredMedication } from '../../redux/medication/medicationThunks';

/** Returns a function that stops `medication` and reports the result. */
export function useStopAction(medication: Medication, onStopped: () => void) {
  const { t } = useTranslation('medication');
  const dispatch = useAppDispatch();
  const { save } = useSaveAction(() =>
    dispatch(stopStoredMedication(medication.id)),
  );
  return async () => {
    if (await save()) {
      const { name } = getCurrentSchedule(medication);
      displayToast({ kind: 'success', message: t('stop.done', { name }) });
      onStopped();
    }
  };
}
