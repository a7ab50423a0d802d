import {
  buildChangeContext,
  buildDoseTime,
  buildMedication,
} from '../../test/factories/medication';
import { findShortDoseInterval } from './doseInterval';
import { editMedication, toMedicationInput } from './medication';

function findIntervalAfterEdit(
  previousTimes: string[],
  editedTimes: string[],
  editTime: string,
) {
  const context = buildChangeContext('2027-01-12', editTime);
  const medication = buildMedication({
    times: previousTimes.map(time => buildDoseTime(time)),
  });
  const edited = editMedication(
    medication,
    {
      ...toMedicationInput(medication),
      times: editedTimes.map(time => buildDoseTime(time)),
    },
    context,
  );
  return findShortDoseInterval(edited, context.now, context.timeZone);
}

describe('findShortDoseInterval', () => {
  it.each(['00:10', '14:00', '23:30'])(
    'finds a move across midnight made at %s',
    editTime => {
      expect(findIntervalAfterEdit(['23:00'], ['00:30'], editTime)).toEqual({
        earlierTime: '23:00',
        laterTime: '00:30',
        minutes: 90,
      });
    },
  );

  it('ignores a move that leaves 12 hours', () => {
    expect(findIntervalAfterEdit(['20:00'], ['08:00'], '14:00')).toBeNull();
  });

  it('ignores two dose times that are close to each other', () => {
    expect(
      findIntervalAfterEdit(['23:00'], ['00:30', '23:00'], '14:00'),
    ).toBeNull();
  });
});
