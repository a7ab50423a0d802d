import { listAvailableReplies, type Turn } from '../../coach/interpreter';
import type { CoachReply, ScriptValue } from '../../coach/script';
import { ActionButton } from '../../components/ActionButton';
import { Chip } from '../../components/Chip';
import { useAppSelector } from '../../redux/hooks';
import { selectLanguage } from '../../redux/preferences/preferencesSlice';
import { ChipRow } from './ChipRow';
import { KeyboardAnswerInput } from './KeyboardAnswerInput';
import { TimeAnswerInput } from './TimeAnswerInput';

interface AnswerInputProps {
  turn: Turn;
  isSaving: boolean;
  onReply(reply: CoachReply, replyIndex: number): void;
  onSubmit(value: ScriptValue): void;
}

export function AnswerInput({
  turn,
  isSaving,
  onReply,
  onSubmit,
}: AnswerInputProps) {
  const language = useAppSelector(selectLanguage);
  const { input } = turn.step;

  if (input?.type === 'time') {
    return <TimeAnswerInput input={input} onSubmit={onSubmit} />;
  }
  if (input?.type === 'text' || input?.type === 'number') {
    return <KeyboardAnswerInput input={input} onSubmit={onSubmit} />;
  }

  const replies = listAvailableReplies(turn).map(({ reply, replyIndex }) => ({
    label: reply.label[language],
    onPress: () => onReply(reply, replyIndex),
  }));
  const [firstReply] = replies;
  if (firstReply && replies.length === 1) {
    return <ActionButton {...firstReply} loading={isSaving} />;
  }
  return (
    <ChipRow>
      {replies.map(reply => (
        <Chip key={reply.label} {...reply} />
      ))}
    </ChipRow>
  );
}
