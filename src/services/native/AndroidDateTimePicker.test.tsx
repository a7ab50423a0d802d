import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import '../../localization/i18n';
import type { DateTimePickerProps } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/Berlin',
}));

async function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    mode: 'time',
    title: 'Morning',
    value: '08:00',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  const view = await render(<AndroidDateTimePicker {...props} />);
  const dialog = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
  const selectInstant = (isoText: string) =>
    dialog?.onValueChange?.(
      { nativeEvent: { timestamp: Date.parse(isoText), utcOffset: 60 } },
      new Date(isoText),
    );
  return { dialog, props, selectInstant, view };
}

beforeEach(() => jest.clearAllMocks());

test("opens a 24-hour dialog in the phone's zone", async () => {
  const { dialog } = await renderPicker();

  expect(dialog).toMatchObject({
    mode: 'time',
    is24Hour: true,
    timeZoneName: 'Europe/Berlin',
    value: new Date('2021-01-15T07:00:00Z'),
  });
});

test('confirms the selected time', async () => {
  const { props, selectInstant } = await renderPicker();

  selectInstant('2021-01-15T20:15:00Z');

  expect(props.onConfirm).toHaveBeenCalledWith('21:15');
});

test('cancels when the dialog is dismissed', async () => {
  const { dialog, props } = await renderPicker();

  dialog?.onDismiss?.();

  expect(props.onCancel).toHaveBeenCalledTimes(1);
});

test.each([
  ['1910-01-01', true],
  ['2026-12-01', false],
])(
  'startOnYearSelection for minimumDate %s is %p',
  async (minimumDate, expected) => {
    const { dialog } = await renderPicker({
      mode: 'date',
      value: '2027-01-12',
      minimumDate,
      maximumDate: '2027-01-12',
    });

    expect(dialog?.startOnYearSelection).toBe(expected);
  },
);

test('a re-render keeps the dialog and uses the latest onConfirm', async () => {
  const { props, selectInstant, view } = await renderPicker();
  const onConfirm = jest.fn();

  await view.rerender(
    <AndroidDateTimePicker {...props} onConfirm={onConfirm} />,
  );
  selectInstant('2021-01-15T20:15:00Z');

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onConfirm).toHaveBeenCalledWith('21:15');
});

test('unmounting dismisses the dialog', async () => {
  const { view } = await renderPicker();

  await view.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
