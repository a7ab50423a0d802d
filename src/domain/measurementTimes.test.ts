import {
  buildDoseTime,
  buildMedication,
  buildMedicationSchedule,
} from '../../test/factories/medication';
import {
  findDoseTimeBeforeMeasurement,
  listOngoingSchedules,
} from './measurementTimes';

describe('findDoseTimeBeforeMeasurement', () => {
  it.each([
    [['08:00'], '07:59', null],
    [['08:00'], '08:00', '08:00'],
    [['07:00', '06:00', '20:00'], '07:30', '06:00'],
    [['00:30'], '07:30', null],
  ])(
    'for doses at %j and a measurement at %s returns %s',
    (times, morningTime, expected) => {
      const schedule = buildMedicationSchedule({
        times: times.map(time => buildDoseTime(time)),
      });

      expect(findDoseTimeBeforeMeasurement([schedule], morningTime)).toBe(
        expected,
      );
    },
  );
});

describe('listOngoingSchedules', () => {
  it('omits stopped and ended medications', () => {
    const medications = [
      buildMedication({ name: 'Stopped', active: false }),
      buildMedication({ name: 'Ended', endDate: '2027-01-11' }),
      buildMedication({ name: 'Ends today', endDate: '2027-01-12' }),
    ];

    expect(listOngoingSchedules(medications, '2027-01-12')).toMatchObject([
      { name: 'Ends today' },
    ]);
  });
});
