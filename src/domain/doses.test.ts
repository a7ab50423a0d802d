import { buildDoseEvents } from '../../test/factories/doseEvent';
import {
  buildDoseTime,
  buildMedication,
} from '../../test/factories/medication';
import {
  createDoseEvent,
  groupDosesByTime,
  isDoseDue,
  isDoseImminent,
  resolveDoses,
} from './doses';
import { listScheduledDoses } from './doseSchedule';
import type { DoseEvent, Medication } from './records';

const TUESDAY = { from: '2027-01-12', to: '2027-01-12' };
const ramipril = buildMedication();
const toInstantMs = (time: string) => Date.parse(`2027-01-12T${time}:00+01:00`);

function resolveAt(
  time: string,
  medications: Medication[] = [ramipril],
  events: DoseEvent[] = [],
) {
  return resolveDoses(
    listScheduledDoses(medications, TUESDAY, 'Europe/Berlin'),
    events,
    toInstantMs(time),
  );
}

it.each([
  ['07:00', 'pending'],
  ['10:59', 'pending'],
  ['11:00', 'missed'],
])('resolves an unanswered 08:00 dose at %s as %s', (time, status) => {
  expect(resolveAt(time)).toMatchObject([{ status }]);
});

it('has two missed doses and one due at 19:34 for 11:00, 15:00 and 19:00', () => {
  const times = ['11:00', '15:00', '19:00'].map(time => buildDoseTime(time));
  const doses = resolveAt('19:34', [buildMedication({ times })]);
  expect(doses.map(({ status }) => status)).toEqual([
    'missed',
    'missed',
    'pending',
  ]);
  expect(doses.map(dose => isDoseDue(dose, toInstantMs('19:34')))).toEqual([
    false,
    false,
    true,
  ]);
});

it.each([
  ['05:59', false],
  ['06:00', true],
  ['11:00', false],
])('at %s reports an 08:00 dose as imminent: %s', (time, expected) => {
  expect(
    resolveAt(time).map(dose => isDoseImminent(dose, toInstantMs(time))),
  ).toEqual([expected]);
});

it('keeps an answered dose that the schedule no longer contains', () => {
  expect(
    resolveAt('12:00', [], buildDoseEvents(ramipril, TUESDAY)),
  ).toMatchObject([{ name: 'Ramipril', status: 'taken' }]);
});

it('groups the doses of one time', () => {
  const doses = resolveAt('07:00', [
    buildMedication({ name: 'Atorvastatin', times: [buildDoseTime('20:00')] }),
    ramipril,
    buildMedication({ name: 'Amlodipine' }),
  ]);
  expect(
    groupDosesByTime(doses).map(group => group.doses.map(({ name }) => name)),
  ).toEqual([['Ramipril', 'Amlodipine'], ['Atorvastatin']]);
});

it.each([
  ['taken', '2027-01-12T07:05:00.000Z'],
  ['skipped', null],
] as const)('sets takenAt of a %s dose to %s', (answer, takenAt) => {
  expect(
    resolveAt('08:05').map(dose =>
      createDoseEvent(dose, answer, '2027-01-12T07:05:00.000Z'),
    ),
  ).toMatchObject([{ status: answer, takenAt }]);
});
