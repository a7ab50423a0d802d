import type { CoachScript, CoachStep } from '../../src/coach/script';

export function buildCoachText(en: string, de = en) {
  return { en, de };
}

export function buildCoachScript(steps: CoachStep[]): CoachScript {
  return { id: 'sample', version: 1, title: buildCoachText('Sample'), steps };
}
