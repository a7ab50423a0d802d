import type {
  CoachCondition,
  CoachFact,
  CoachReply,
  CoachStep,
} from './script';

export const PLACEHOLDER_PATTERN = /\{\{(fact|answer)\.(\w+)\}\}/g;

export function listReplies({ input }: CoachStep): CoachReply[] {
  return input?.type === 'replies' ? input.replies : [];
}

export function listConditions(step: CoachStep): CoachCondition[] {
  return [...(step.branches ?? []), ...listReplies(step)].flatMap(
    guard => guard.when ?? [],
  );
}

export function listPlaceholderFacts({ text }: CoachStep): CoachFact[] {
  return Object.values(text ?? {})
    .flatMap(template => [...template.matchAll(PLACEHOLDER_PATTERN)])
    .filter(([, source]) => source === 'fact')
    .map(([, , name]) => name as CoachFact);
}
