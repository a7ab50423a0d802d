import { listAvailableReplies, type Turn } from '../../coach/interpreter';
import type { CoachReply, ScriptValue } from '../../coach/script';
import { ActionButton } from '../../components/ActionButton';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useAppSelector } from '../../redux/hooks';
import { selectLanguage } from '../../redux/preferences/preferencesSlice';
import { ChipRow } from './ChipRow';
import { KeyboardAnswerInput } from './KeyboardAnswerInput';
import { REPLY_APPEARANCES } from './replyAppearances';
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
    description: reply.description?.[language],
    // Undefined for an icon that only a newer app version has.
    appearance: reply.icon ? REPLY_APPEARANCES[reply.icon] : undefined,
    onPress: () => onReply(reply, replyIndex),
  }));
  const [firstReply] = replies;
  if (firstReply && replies.length === 1) {
    return (
      <ActionButton
        label={firstReply.label}
        onPress={firstReply.onPress}
        loading={isSaving}
      />
    );
  }
  const rows = replies.filter(reply => reply.description);
  const chips = replies.filter(reply => !reply.description);
  return (
    <>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ label, description, appearance, onPress }) => (
            <ListRow
              key={label}
              {...appearance}
              title={label}
              subtitle={description}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      )}
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(({ label, appearance, onPress }) => (
            <Chip
              key={label}
              label={label}
              icon={appearance?.icon}
              onPress={onPress}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
