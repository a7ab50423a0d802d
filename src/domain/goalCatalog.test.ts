import { buildGoal } from '../../test/factories/goal';
import { getInitialTarget, getNextTarget, isKnownGoal } from './goalCatalog';

it.each([
  [59, 8000],
  [60, 6000],
])('starts the step goal at age %i with %i steps', (age, expected) => {
  expect(getInitialTarget('steps', age)).toBe(expected);
});

it.each([
  ['steps', 6000, 'up', 6500],
  ['steps', 6000, 'down', 5500],
  ['lowSalt', 7, 'up', null],
  ['lowSalt', 1, 'down', null],
] as const)(
  'moves %s from %i %s to %s',
  (kind, target, direction, expected) => {
    expect(getNextTarget({ kind, target }, direction)).toBe(expected);
  },
);

it('does not know a kind from a newer app version', () => {
  expect(isKnownGoal({ ...buildGoal('walk'), kind: 'dancing' })).toBe(false);
});
