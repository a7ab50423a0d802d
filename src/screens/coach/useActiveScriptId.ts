import { useLayoutEffect, useState } from 'react';
import type { RequestableScriptId, ScriptId } from '../../coach/script';
import { startScript } from '../../redux/coach/conversationThunks';
import {
  selectDueConversationId,
  selectDueScriptId,
  selectUnfinishedScriptId,
} from '../../redux/coach/dueScripts';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

/** At most one script opens by itself per visit; the menu follows it, whatever else is due. */
export function useActiveScriptId(
  requestedScriptId?: RequestableScriptId,
): ScriptId {
  const dispatch = useAppDispatch();
  const dueScriptId = useAppSelector(selectDueScriptId);
  const [openingScriptId] = useState(requestedScriptId ?? dueScriptId);

  useLayoutEffect(() => {
    if (requestedScriptId) {
      dispatch(startScript(requestedScriptId));
    }
  }, [dispatch, requestedScriptId]);

  return useAppSelector(
    state =>
      selectUnfinishedScriptId(state) ??
      (openingScriptId && selectDueConversationId(state, openingScriptId)
        ? openingScriptId
        : 'menu'),
  );
}
