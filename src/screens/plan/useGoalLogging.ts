import { useTranslation } from 'react-i18next';
import type { KnownGoal } from '../../domain/goalCatalog';
import type { LocalDate } from '../../domain/localTime';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import {
  logGoalProgress,
  setGoalProgress,
  undoProgressChange,
} from '../../redux/goals/goalThunks';
import { useAppDispatch } from '../../redux/hooks';
import { useGoalText } from './useGoalText';

/** `logProgress` and `setProgress` offer undo and resolve to whether the write succeeded. */
export function useGoalLogging(goal: KnownGoal) {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const displayUndoToast = useUndoToast();
  const { formatAmount, formatTitle } = useGoalText();

  const logAction = useSaveAction(async () => {
    const change = await dispatch(logGoalProgress(goal));
    const message = t('log.added', {
      title: formatTitle(goal),
      amount: formatAmount(goal.unit, change.delta),
    });
    displayUndoToast(message, () => dispatch(undoProgressChange(goal, change)));
  });
  const setAction = useSaveAction(async (date: LocalDate, value: number) => {
    const change = await dispatch(setGoalProgress(goal, date, value));
    displayUndoToast(t('log.saved'), () =>
      dispatch(undoProgressChange(goal, change)),
    );
  });

  return {
    logProgress: logAction.save,
    setProgress: setAction.save,
    isSaving: logAction.isSaving || setAction.isSaving,
  };
}
