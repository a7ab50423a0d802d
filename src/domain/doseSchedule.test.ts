import {
  buildChangeContext,
  buildDoseTime,
  buildMedication,
  buildMedicationInput,
  buildMedicationSchedule,
} from '../../test/factories/medication';
import { findNextDose, listScheduledDoses } from './doseSchedule';
import {
  createMedication,
  editMedication,
  stopMedication,
  toMedicationInput,
  type MedicationDraft,
} from './medication';
import type { MedicationInput } from './medicationInput';
import { createNaturalId } from './recordIds';

const BERLIN = 'Europe/Berlin';
const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

const buildTimes = (...times: string[]) =>
  times.map(time => buildDoseTime(time));

function listDoses(medication: MedicationDraft, from: string, to = from) {
  return listScheduledDoses([medication], { from, to }, BERLIN);
}

function listTimes(medication: MedicationDraft, date: string) {
  return listDoses(medication, date).map(({ time }) => time);
}

function editOnTuesday(
  medication: MedicationDraft,
  time: string,
  changes: Partial<MedicationInput>,
) {
  return editMedication(
    medication,
    { ...toMedicationInput(medication), ...changes },
    buildChangeContext(TUESDAY, time),
  );
}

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
      buildMedication({ times: buildTimes('01:30', '20:00') }),
      buildMedication({ times: buildTimes('00:00', '12:00') }),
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

describe('a new medication', () => {
  const times = ['00:00', '12:00', '20:00'].map(time =>
    buildDoseTime(time, { id: time }),
  );
  const input = buildMedicationInput({ times, startDate: '2026-06-01' });
  const context = buildChangeContext(TUESDAY, '14:00');

  it('has no doses before the day it was added', () => {
    expect(
      listDoses(createMedication(input, context), '2026-06-01', MONDAY),
    ).toEqual([]);
  });

  it('includes the times that have passed today', () => {
    expect(listTimes(createMedication(input, context), TUESDAY)).toEqual([
      '00:00',
      '12:00',
      '20:00',
    ]);
  });

  it('has every time from the next day', () => {
    expect(listTimes(createMedication(input, context), WEDNESDAY)).toEqual([
      '00:00',
      '12:00',
      '20:00',
    ]);
  });
});

describe('an edit', () => {
  const twiceDaily = buildMedication({ times: buildTimes('08:00', '20:00') });
  const afternoon = buildMedication({ times: buildTimes('16:00') });

  it('changes only the doses that are not due yet', () => {
    const edited = editOnTuesday(twiceDaily, '12:00', { doseText: '10 mg' });
    expect(
      listDoses(edited, MONDAY, TUESDAY).map(({ doseText }) => doseText),
    ).toEqual(['5 mg', '5 mg', '5 mg', '10 mg']);
  });

  it('leaves a dose unchanged in the minute it becomes due', () => {
    const edited = editOnTuesday(afternoon, '16:00', { name: 'Delix' });
    expect(listDoses(edited, TUESDAY)).toMatchObject([{ name: 'Ramipril' }]);
  });

  it('moves 16:00 to 17:50 at noon', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildTimes('17:50'),
    });
    expect(listTimes(edited, TUESDAY)).toEqual(['17:50']);
  });

  it('keeps the dose id when a time moves', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildTimes('17:50'),
    });
    expect(listDoses(edited, TUESDAY)[0]?.id).toBe(
      listDoses(afternoon, TUESDAY)[0]?.id,
    );
  });

  it('adds no second dose when a due time moves later', () => {
    const edited = editOnTuesday(afternoon, '17:00', {
      times: buildTimes('17:50'),
    });
    expect(
      listDoses(edited, TUESDAY, WEDNESDAY).map(({ time }) => time),
    ).toEqual(['16:00', '17:50']);
  });

  it('starts a move to a passed time tomorrow', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildTimes('09:00'),
    });
    expect(
      listDoses(edited, TUESDAY, WEDNESDAY).map(({ time }) => time),
    ).toEqual(['16:00', '09:00']);
  });

  it('adds no second dose when a time moves twice in a day', () => {
    const first = editOnTuesday(afternoon, '12:00', {
      times: buildTimes('13:00'),
    });
    const second = editOnTuesday(first, '14:00', {
      times: buildTimes('18:00'),
    });
    expect(listTimes(second, TUESDAY)).toEqual(['13:00']);
  });

  it('adds an extra time today only if it has not passed', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildTimes('09:00', '16:00', '22:00'),
    });
    expect(listTimes(edited, TUESDAY)).toEqual(['16:00', '22:00']);
  });

  it('keeps the due dose when it removes today from the weekdays', () => {
    expect(
      listTimes(editOnTuesday(twiceDaily, '12:00', { weekdays: [1] }), TUESDAY),
    ).toEqual(['08:00']);
  });

  it('supersedes an earlier edit that has a later effective date', () => {
    const schedules = [
      buildMedicationSchedule({ effectiveDate: WEDNESDAY, doseText: '10 mg' }),
      buildMedicationSchedule({ effectiveDate: TUESDAY, doseText: '20 mg' }),
    ];
    expect(
      listDoses(buildMedication({}, { schedules }), WEDNESDAY),
    ).toMatchObject([{ doseText: '20 mg' }]);
  });

  it('keeps the history and ends the remaining doses when it stops the medication', () => {
    const stopped = stopMedication(
      twiceDaily,
      buildChangeContext(TUESDAY, '12:00'),
    );
    expect(
      listDoses(stopped, MONDAY, WEDNESDAY).map(
        ({ date, time }) => `${date} ${time}`,
      ),
    ).toEqual(['2027-01-11 08:00', '2027-01-11 20:00', '2027-01-12 08:00']);
  });
});

describe('clock and zone changes', () => {
  const night = buildMedication({ times: buildTimes('02:30') });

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
      buildMedication({ times: buildTimes('20:00') }),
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
