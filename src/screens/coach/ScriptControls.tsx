import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type Answer,
  hasClosingReply,
  type ScriptRun,
} from '../../coach/interpreter';
import type { CoachAction, CoachReply, ScriptId } from '../../coach/script';
import { ActionButton } from '../../components/ActionButton';
import { useSaveAction } from '../../hooks/useSaveAction';
import {
  leaveScript,
  runReplyAction,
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

/** The input of the pending step, and the links that take an answer back or leave the script. */
export function ScriptControls({ scriptId, run }: ScriptControlsProps) {
  const { t } = useTranslation('coach');
  const dispatch = useAppDispatch();
  const actionHandlers = useCoachActions();
  const { pendingTurn, turns } = run;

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
  const { save: runAction } = useSaveAction((action: CoachAction) =>
    dispatch(runReplyAction(scriptId, actionHandlers[action])),
  );
  const { save: leave, isSaving: isLeaving } = useSaveAction(
    (replyText: string) => dispatch(leaveScript(scriptId, replyText)),
  );

  if (!pendingTurn) {
    // The script has no question, or changed facts have removed its last one.
    return (
      <ActionButton
        label={t('continue')}
        loading={isLeaving}
        style={styles.input}
        onPress={() => leave(t('continue'))}
      />
    );
  }
  const stepId = pendingTurn.step.id;
  const hasAnswers = turns.some(turn => turn.answer);
  const isMenu = scriptId === 'menu';
  const exitLabel = t(isMenu ? 'anotherTopic' : 'notNow');
  const canLeave = isMenu
    ? hasAnswers
    : scriptId !== 'onboarding' && !hasClosingReply(run.script, pendingTurn);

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
    <>
      <View style={styles.input}>
        <AnswerInput
          key={turns.length}
          turn={pendingTurn}
          isSaving={isSaving}
          onReply={handleReply}
          onSubmit={value => saveAnswer({ stepId, value })}
        />
      </View>
      {hasAnswers && !isMenu && (
        <ActionButton
          variant="text"
          compact
          style={styles.link}
          label={t('changeLastAnswer')}
          disabled={isSaving || isLeaving}
          onPress={() => dispatch(undoLastAnswer(scriptId))}
        />
      )}
      {canLeave && (
        <ActionButton
          variant="text"
          compact
          style={styles.link}
          label={exitLabel}
          disabled={isSaving || isLeaving}
          onPress={() => leave(exitLabel)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { width: '100%', gap: spacing.sm, marginBottom: spacing.sm },
  link: { maxWidth: '100%' },
});
