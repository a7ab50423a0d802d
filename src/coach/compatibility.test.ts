import {
  buildCoachScript,
  buildCoachText,
} from '../../test/factories/coachScript';
import { isScriptSupported } from './compatibility';
import type { CoachStep } from './script';

const label = buildCoachText('Go');

function createBranches(condition: object) {
  return [{ when: [{ value: 1, ...condition }], next: 'end' }];
}

describe('isScriptSupported', () => {
  it.each<[string, object]>([
    ['an unknown input', { input: { type: 'slider' } }],
    ['an unknown card', { card: 'weather' }],
    [
      'an unknown action',
      { input: { type: 'replies', replies: [{ label, action: 'print' }] } },
    ],
    [
      'an unknown fact',
      { branches: createBranches({ fact: 'age', operator: 'equals' }) },
    ],
    [
      'an unknown operator',
      { branches: createBranches({ answer: 'end', operator: 'contains' }) },
    ],
    ['an unknown placeholder', { text: buildCoachText('{{fact.age}}') }],
    ['a missing step', { next: 'missing' }],
    ['a loop without an input', { next: 'start' }],
  ])('rejects %s', (_, fields) => {
    const step = { id: 'start', ...fields } as CoachStep;

    expect(isScriptSupported(buildCoachScript([step, { id: 'end' }]))).toBe(
      false,
    );
  });

  it('accepts a loop through an input', () => {
    const script = buildCoachScript([
      { id: 'start', next: 'question' },
      {
        id: 'question',
        input: { type: 'replies', replies: [{ label, value: true }] },
        next: 'start',
      },
    ]);

    expect(isScriptSupported(script)).toBe(true);
  });
});
