import type { ChatMessage } from '../domain/records';
import type { Language } from '../localization/language';
import type { Answer, ScriptRun } from './interpreter';
import type { CoachCard, CoachFact, CoachInput, ScriptScope } from './script';
import { PLACEHOLDER_PATTERN } from './stepContents';

export type TranscriptMessage = Pick<ChatMessage, 'sender' | 'text' | 'card'>;

/** The fact whose value a stored card keeps as its `reference`. */
export const CARD_REFERENCE_FACTS: Partial<Record<CoachCard, CoachFact>> = {
  goalWeek: 'goalWeekReference',
  medicationReview: 'reviewWeekStartDate',
  sleepEntry: 'sleepDate',
  weekResult: 'closedWeekStartDate',
};

function createCard(kind: CoachCard, { facts }: ScriptScope) {
  const fact = CARD_REFERENCE_FACTS[kind];
  return { kind, reference: fact ? String(facts[fact] ?? '') : '' };
}

function fillPlaceholders(template: string, scope: ScriptScope): string {
  return template.replace(PLACEHOLDER_PATTERN, (_, source, name: string) => {
    const values: ScriptScope['answers'] =
      source === 'fact' ? scope.facts : scope.answers;
    return String(values[name] ?? '–');
  });
}

function getAnswerText(
  input: CoachInput,
  { value, replyIndex = 0 }: Answer,
  language: Language,
): string {
  if (input.type === 'replies') {
    return input.replies[replyIndex]?.label[language] ?? String(value);
  }
  return input.type === 'text' && input.skipLabel && value === null
    ? input.skipLabel[language]
    : String(value);
}

/** Returns the messages of `run`, oldest first. */
export function buildTranscript(
  { turns }: ScriptRun,
  language: Language,
): TranscriptMessage[] {
  return turns.flatMap(({ step, scope, answer }) => {
    const messages: TranscriptMessage[] = [];
    if (step.text || step.card) {
      messages.push({
        sender: 'coach',
        text: step.text ? fillPlaceholders(step.text[language], scope) : '',
        card: step.card ? createCard(step.card, scope) : null,
      });
    }
    if (step.input && answer) {
      messages.push({
        sender: 'user',
        text: getAnswerText(step.input, answer, language),
        card: null,
      });
    }
    return messages;
  });
}
