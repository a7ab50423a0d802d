import {
  buildChangeContext,
  buildDoseTime,
  buildDoseTimes,
  buildMedication,
} from '../../test/factories/medication';
import { listDoses } from '../../test/listDoses';
import { findNextDose, listScheduledDoses } from './doseSchedule';
import { stopMedication } from './medication';
import { createNaturalId } from './recordIds';

const BERLIN = 'Europe/Berlin';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

describe('listScheduledDoses', () => {
  it('describes a dose by its time id and local date', () => {
    const times = [buildDoseTime('08:00', { id: 'morning', quantity: 0.5 })];
    const medication = buildMedication({ times }, { id: 'ramipril' });
    expect(listDoses(medication, MONDAY)).toEqual([
      {
        id: createNaturalId('dose', 'morning', '2027-01-11'),
        medicationId: 'ramipril',
        timeId: 'morning',
        date: '2027-01-11',
        time: '08:00',
        scheduledAt: '2027-01-11T07:00:00.000Z',
        name: 'Ramipril',
        doseText: '5 mg',
        quantity: 0.5,
      },
    ]);
  });

  it('orders the doses of several medications by time', () => {
    const medications = [
      buildMedication({ times: buildDoseTimes('01:30', '20:00') }),
      buildMedication({ times: buildDoseTimes('00:00', '12:00') }),
    ];
    const doses = listScheduledDoses(
      medications,
      { from: MONDAY, to: MONDAY },
      BERLIN,
    );
    expect(doses.map(({ time }) => time)).toEqual([
      '00:00',
      '01:30',
      '12:00',
      '20:00',
    ]);
  });

  it('lists only the chosen weekdays', () => {
    const doses = listDoses(
      buildMedication({ weekdays: [1, 7] }),
      MONDAY,
      '2027-01-17',
    );
    expect(doses.map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-17']);
  });

  it('includes the start date and the end date', () => {
    const medication = buildMedication({ startDate: MONDAY, endDate: TUESDAY });
    const doses = listDoses(medication, '2027-01-01', '2027-01-31');
    expect(doses.map(({ date }) => date)).toEqual(['2027-01-11', '2027-01-12']);
  });
});

describe('clock and zone changes', () => {
  const night = buildMedication({ times: buildDoseTimes('02:30') });

  it('keeps 08:00 on the wall clock when summer time starts', () => {
    expect(
      listDoses(buildMedication(), '2027-03-27', '2027-03-28').map(
        ({ scheduledAt }) => scheduledAt,
      ),
    ).toEqual(['2027-03-27T07:00:00.000Z', '2027-03-28T06:00:00.000Z']);
  });

  it('moves a skipped 02:30 forward by the gap', () => {
    expect(listDoses(night, '2027-03-28')).toMatchObject([
      { scheduledAt: '2027-03-28T01:30:00.000Z' },
    ]);
  });

  it('uses the first of a repeated 02:30', () => {
    expect(listDoses(night, '2027-10-31')).toMatchObject([
      { scheduledAt: '2027-10-31T00:30:00.000Z' },
    ]);
  });

  it('treats a skipped 02:30 as not due at 03:10', () => {
    const stopped = stopMedication(
      night,
      buildChangeContext('2027-03-28', '03:10'),
    );
    expect(listDoses(stopped, '2027-03-28')).toEqual([]);
  });

  it('keeps the id and the wall-clock time in another zone', () => {
    const medication = buildMedication();
    expect(
      listScheduledDoses(
        [medication],
        { from: MONDAY, to: MONDAY },
        'America/New_York',
      ),
    ).toMatchObject([
      {
        id: listDoses(medication, MONDAY)[0]?.id,
        scheduledAt: '2027-01-11T13:00:00.000Z',
      },
    ]);
  });
});

describe('findNextDose', () => {
  const { now } = buildChangeContext(TUESDAY, '12:00');

  it('returns the earliest future dose of all medications', () => {
    const medications = [
      buildMedication(),
      buildMedication({ times: buildDoseTimes('20:00') }),
    ];
    expect(findNextDose(medications, now, BERLIN)).toMatchObject({
      date: '2027-01-12',
      time: '20:00',
    });
  });

  it('finds a weekly dose seven days ahead', () => {
    expect(
      findNextDose([buildMedication({ weekdays: [2] })], now, BERLIN)?.date,
    ).toBe('2027-01-19');
  });

  it('finds the first dose after a distant start date', () => {
    expect(
      findNextDose([buildMedication({ startDate: '2027-06-01' })], now, BERLIN)
        ?.date,
    ).toBe('2027-06-01');
  });

  it('returns null after the last dose', () => {
    expect(
      findNextDose([buildMedication({ endDate: TUESDAY })], now, BERLIN),
    ).toBeNull();
  });
});
