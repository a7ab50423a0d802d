import { listDoses } from '../../test/listDoses';
import {
  buildChangeContext,
  buildDoseTime,
  buildDoseTimes,
  buildMedication,
  buildMedicationInput,
  buildMedicationSchedule,
} from '../../test/factories/medication';
import {
  createMedication,
  editMedication,
  stopMedication,
  toMedicationInput,
  type MedicationDraft,
} from './medication';
import type { MedicationInput } from './medicationInput';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const WEDNESDAY = '2027-01-13';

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
  const twiceDaily = buildMedication({
    times: buildDoseTimes('08:00', '20:00'),
  });
  const afternoon = buildMedication({ times: buildDoseTimes('16:00') });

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
      times: buildDoseTimes('17:50'),
    });
    expect(listTimes(edited, TUESDAY)).toEqual(['17:50']);
  });

  it('keeps the dose id when a time moves', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildDoseTimes('17:50'),
    });
    expect(listDoses(edited, TUESDAY)[0]?.id).toBe(
      listDoses(afternoon, TUESDAY)[0]?.id,
    );
  });

  it('adds no second dose when a due time moves later', () => {
    const edited = editOnTuesday(afternoon, '17:00', {
      times: buildDoseTimes('17:50'),
    });
    expect(
      listDoses(edited, TUESDAY, WEDNESDAY).map(({ time }) => time),
    ).toEqual(['16:00', '17:50']);
  });

  it('starts a move to a passed time tomorrow', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildDoseTimes('09:00'),
    });
    expect(
      listDoses(edited, TUESDAY, WEDNESDAY).map(({ time }) => time),
    ).toEqual(['16:00', '09:00']);
  });

  it('adds no second dose when a time moves twice in a day', () => {
    const first = editOnTuesday(afternoon, '12:00', {
      times: buildDoseTimes('13:00'),
    });
    const second = editOnTuesday(first, '14:00', {
      times: buildDoseTimes('18:00'),
    });
    expect(listTimes(second, TUESDAY)).toEqual(['13:00']);
  });

  it('adds an extra time today only if it has not passed', () => {
    const edited = editOnTuesday(afternoon, '12:00', {
      times: buildDoseTimes('09:00', '16:00', '22:00'),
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
