import { useTranslation } from 'react-i18next';
import type { Goal, GoalStatus } from '../../domain/records';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import { setGoalStatus, undoStatusChange } from '../../redux/goals/goalThunks';
import { useAppDispatch } from '../../redux/hooks';

/** Returns a function that saves a status and offers undo. */
export function useGoalStatusChange(goal: Goal) {
  const { t } = useTranslation('plan');
  const dispatch = useAppDispatch();
  const displayUndoToast = useUndoToast();
  return useSaveAction(async (status: GoalStatus) => {
    await dispatch(setGoalStatus(goal.id, status));
    displayUndoToast(t(`details.changed.${status}`), () =>
      dispatch(undoStatusChange(goal)),
    );
  }).save;
}
