import { createPickerOptions, formatPickerValue } from './pickerOptions';

const PROPS = {
  title: 'Date of birth',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

test("passes dates as noon in the phone's zone", () => {
  const options = createPickerOptions(
    {
      ...PROPS,
      mode: 'date',
      value: '1958-07-04',
      minimumDate: '1910-01-01',
      maximumDate: '2027-07-12',
    },
    'Europe/Berlin',
  );

  expect(options).toEqual({
    mode: 'date',
    timeZoneName: 'Europe/Berlin',
    value: new Date('1958-07-04T11:00:00Z'),
    minimumDate: new Date('1910-01-01T11:00:00Z'),
    maximumDate: new Date('2027-07-12T10:00:00Z'),
  });
});

test('passes a time on a date without a clock change', () => {
  expect(
    createPickerOptions(
      { ...PROPS, mode: 'time', value: '02:30' },
      'Europe/Berlin',
    ),
  ).toEqual({
    mode: 'time',
    timeZoneName: 'Europe/Berlin',
    value: new Date('2021-01-15T01:30:00Z'),
  });
});

describe.each(['Pacific/Auckland', 'Asia/Kolkata', 'UTC', 'America/St_Johns'])(
  'in %s',
  timeZone => {
    test.each([
      ['date', '1958-07-04'],
      ['date', '2027-03-28'],
      ['time', '00:00'],
      ['time', '23:59'],
    ] as const)('the %s %s round-trips', (mode, value) => {
      const options = createPickerOptions({ ...PROPS, mode, value }, timeZone);

      expect(formatPickerValue(options.value, mode, timeZone)).toBe(value);
    });
  },
);

test.each([
  ['2026-12-24', '2027-01-01T12:00:00Z'],
  ['2027-02-03', '2027-01-31T12:00:00Z'],
])('clamps the out-of-range date %s to %s', (value, expected) => {
  const options = createPickerOptions(
    {
      ...PROPS,
      mode: 'date',
      value,
      minimumDate: '2027-01-01',
      maximumDate: '2027-01-31',
    },
    'UTC',
  );

  expect(options.value).toEqual(new Date(expected));
});
