import {
  buildDoseTime,
  buildMedication,
} from '../../test/factories/medication';
import { findAdherencePattern } from './adherencePattern';
import type { Dose } from './doses';
import { listScheduledDoses } from './doseSchedule';

const MEDICATIONS = [
  buildMedication({
    times: ['08:00', '13:00', '20:00'].map(time => buildDoseTime(time)),
  }),
  buildMedication({ name: 'Amlodipine' }),
];

/** Returns the doses from Monday, 4 to Sunday, 10 January. */
function buildWeek(isMissed: (dose: Dose) => boolean): Dose[] {
  return listScheduledDoses(
    MEDICATIONS,
    { from: '2027-01-04', to: '2027-01-10' },
    'Europe/Berlin',
  )
    .map<Dose>(dose => ({ ...dose, status: 'taken', takenAt: null }))
    .map(dose => (isMissed(dose) ? { ...dose, status: 'missed' } : dose));
}

test.each<[string, (dose: Dose) => boolean]>([
  ['allTaken', () => false],
  ['noneTaken', () => true],
  ['weekend', ({ date }) => date >= '2027-01-09'],
  ['morning', ({ time }) => time === '08:00'],
  ['afternoon', ({ time }) => time === '13:00'],
  ['evening', ({ time }) => time === '20:00'],
  ['scattered', ({ date }) => date <= '2027-01-05'],
])('detects %s', (kind, isMissed) => {
  expect(findAdherencePattern(buildWeek(isMissed))).toEqual({ kind });
});

test('reports one Saturday as a single day, not as the weekend', () => {
  const doses = buildWeek(({ date }) => date === '2027-01-09');
  expect(findAdherencePattern(doses)).toEqual({
    kind: 'singleDay',
    date: '2027-01-09',
  });
});

test('names the medication when the other doses of its time were taken', () => {
  const doses = buildWeek(({ name }) => name === 'Amlodipine');
  expect(findAdherencePattern(doses)).toEqual({
    kind: 'medication',
    name: 'Amlodipine',
  });
});

test('reports no time of day when all doses share one', () => {
  const doses = buildWeek(({ date }) => date <= '2027-01-05').filter(
    ({ time }) => time === '08:00',
  );
  expect(findAdherencePattern(doses)).toEqual({ kind: 'scattered' });
});

test('returns null when every dose is pending', () => {
  const doses = buildWeek(() => false).map<Dose>(dose => ({
    ...dose,
    status: 'pending',
  }));
  expect(findAdherencePattern(doses)).toBeNull();
});
