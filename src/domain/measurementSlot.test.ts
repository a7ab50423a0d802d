import { getLocalSlot, getMeasurementSlot } from './measurementSlot';

describe('getLocalSlot', () => {
  it.each([
    ['00:00', 'evening', '2027-01-11'],
    ['03:59', 'evening', '2027-01-11'],
    ['04:00', 'morning', '2027-01-12'],
    ['11:59', 'morning', '2027-01-12'],
    ['12:00', 'other', '2027-01-12'],
    ['16:59', 'other', '2027-01-12'],
    ['17:00', 'evening', '2027-01-12'],
  ])('assigns %s to the %s slot of %s by default', (time, slot, date) => {
    expect(getLocalSlot({ date: '2027-01-12', time }, undefined)).toEqual({
      date,
      slot,
    });
  });

  it.each([
    ['13:00', '11:00', '19:00', 'morning', '2027-01-12'],
    ['13:01', '11:00', '19:00', 'other', '2027-01-12'],
    ['16:00', '07:00', '18:00', 'evening', '2027-01-12'],
    ['03:30', '05:00', '19:00', 'morning', '2027-01-12'],
    ['04:15', '11:00', '02:30', 'evening', '2027-01-11'],
    ['23:30', '11:00', '01:00', 'evening', '2027-01-12'],
    ['14:45', '13:00', '16:00', 'evening', '2027-01-12'],
  ])(
    'assigns %s with preferred times %s and %s to the %s slot of %s',
    (time, morningTime, eveningTime, slot, date) => {
      expect(
        getLocalSlot(
          { date: '2027-01-12', time },
          { morningTime, eveningTime },
        ),
      ).toEqual({ date, slot });
    },
  );
});

describe('getMeasurementSlot', () => {
  it('uses the UTC offset of the time zone', () => {
    expect(
      getMeasurementSlot(
        new Date('2027-01-12T01:00:00Z'),
        'America/New_York',
        undefined,
      ),
    ).toEqual({ date: '2027-01-11', slot: 'evening', utcOffsetMinutes: -300 });
  });
});
