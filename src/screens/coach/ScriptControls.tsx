import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Answer, ScriptRun } from '../../coach/interpreter';
import type { CoachAction, CoachReply, ScriptId } from '../../coach/script';
import { ActionButton } from '../../components/ActionButton';
import { useSaveAction } from '../../hooks/useSaveAction';
import {
  submitAnswer,
  undoLastAnswer,
} from '../../redux/coach/conversationThunks';
import { useAppDispatch } from '../../redux/hooks';
import { spacing } from '../../theme/metrics';
import { AnswerInput } from './AnswerInput';
import { useCoachActions } from './useCoachActions';

interface ScriptControlsProps {
  scriptId: ScriptId;
  run: ScriptRun;
}

/** The input of the pending step, and the link that takes an answer back. */
export function ScriptControls({ scriptId, run }: ScriptControlsProps) {
  const { t } = useTranslation('coach');
  const dispatch = useAppDispatch();
  const actionHandlers = useCoachActions();
  const { pendingTurn, turns, answerValues } = run;

  const { save: saveAnswer, isSaving } = useSaveAction(
    (answer: Answer, action?: CoachAction | null) =>
      dispatch(
        submitAnswer(
          scriptId,
          answer,
          action ? actionHandlers[action] : undefined,
        ),
      ),
  );
  const { save: runAction } = useSaveAction(async (action: CoachAction) =>
    actionHandlers[action](answerValues),
  );

  if (!pendingTurn) {
    return null;
  }
  const stepId = pendingTurn.step.id;

  function handleReply(
    { value = null, action }: CoachReply,
    replyIndex: number,
  ) {
    if (value !== null) {
      saveAnswer({ stepId, value, replyIndex }, action);
    } else if (action) {
      runAction(action);
    }
  }

  return (
    <View style={styles.container}>
      <AnswerInput
        key={turns.length}
        turn={pendingTurn}
        isSaving={isSaving}
        onReply={handleReply}
        onSubmit={value => saveAnswer({ stepId, value })}
      />
      {turns.some(turn => turn.answer) && (
        <ActionButton
          variant="text"
          compact
          label={t('changeLastAnswer')}
          disabled={isSaving}
          onPress={() => dispatch(undoLastAnswer(scriptId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
