import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  getProgress,
  type RecordedAnswer,
  runScript,
} from '../../coach/interpreter';
import type { ScriptId } from '../../coach/script';
import { buildTranscript } from '../../coach/transcript';
import {
  selectCoachFacts,
  selectScript,
} from '../../redux/coach/coachSelectors';
import { selectConversation } from '../../redux/coach/conversationSelectors';
import { useAppSelector } from '../../redux/hooks';
import { selectLanguage } from '../../redux/preferences/preferencesSlice';
import type { MessageListItem } from './MessageList';

const NO_ANSWERS: RecordedAnswer[] = [];

/** `run` is undefined if the script is missing or this app version can't run it. */
export function useScriptChat(scriptId: ScriptId) {
  const { t } = useTranslation('coach');
  const language = useAppSelector(selectLanguage);
  const script = useAppSelector(state => selectScript(state, scriptId));
  const conversation = useAppSelector(state =>
    selectConversation(state, scriptId),
  );
  const answers = conversation?.answers ?? NO_ANSWERS;
  const facts = useAppSelector(
    state => script && selectCoachFacts(state, script, answers),
    shallowEqual,
  );
  const run = script && facts && runScript({ script, answers }, facts);

  const messages = run ? buildTranscript(run, language) : [];
  const lastAnswerIndex = messages
    .map(message => message.sender)
    .lastIndexOf('user');
  const items = messages.map((message, index): MessageListItem => ({
    key: `${scriptId}/${index}`,
    message,
    isNew: index > lastAnswerIndex,
  }));

  const title = script?.title[language];
  const progress = run && getProgress(run);
  const subtitle =
    title && progress ? t('progress', { title, ...progress }) : title;

  return { items, run, subtitle };
}
