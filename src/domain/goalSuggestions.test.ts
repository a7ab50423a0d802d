import {
  calculateAge,
  listGoalSuggestions,
  type SuggestionFacts,
} from './goalSuggestions';

const FACTS: SuggestionFacts = {
  age: 50,
  hasHypertension: false,
  hasType2Diabetes: false,
  averagePressure: null,
  averageStepCount: null,
};

it('suggests every kind that is not in the plan', () => {
  const kinds = listGoalSuggestions(FACTS, ['steps']).map(({ kind }) => kind);
  expect(kinds).toHaveLength(14);
  expect(kinds).not.toContain('steps');
});

it.each([
  [{ averagePressure: { sys: 135, dia: 80 } }, 'lowSalt', 'raisedPressure'],
  [
    { hasType2Diabetes: true, hasHypertension: true },
    'walkAfterMeal',
    'diabetes',
  ],
  [{ averageStepCount: 3000 }, 'walk', 'lowStepCount'],
  [{ hasHypertension: true }, 'lowSalt', 'hypertension'],
  [{ age: 65 }, 'balance', 'age'],
])('with %j, suggests %s first', (facts, kind, reason) => {
  expect(listGoalSuggestions({ ...FACTS, ...facts }, [])[0]).toMatchObject({
    kind,
    reason,
  });
});

it('does not promote strength training at a high average', () => {
  const suggestions = listGoalSuggestions(
    { ...FACTS, age: 70, averagePressure: { sys: 165, dia: 95 } },
    [],
  );
  expect(suggestions).toContainEqual({
    kind: 'strength',
    target: 2,
    reason: null,
  });
});

it.each([
  ['2027-03-13', 59],
  ['2027-03-14', 60],
])('calculates the age on %s as %i', (date, expected) => {
  expect(calculateAge('1967-03-14', date)).toBe(expected);
});
