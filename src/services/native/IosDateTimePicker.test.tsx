import NativePicker from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import '../../localization/i18n';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-localize', () => ({
  getTimeZone: () => 'Europe/Berlin',
}));

async function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(
    <IosDateTimePicker
      mode="date"
      title="Date of birth"
      value="1960-01-01"
      {...callbacks}
    />,
  );
  return callbacks;
}

function getNativeProps() {
  return jest.mocked(NativePicker).mock.lastCall?.[0];
}

async function selectInstant(isoText: string) {
  const nativeEvent = { timestamp: Date.parse(isoText), utcOffset: 60 };
  await act(() =>
    getNativeProps()?.onValueChange?.({ nativeEvent }, new Date(isoText)),
  );
}

test("shows a spinner in the phone's zone", async () => {
  await renderPicker();

  expect(getNativeProps()).toMatchObject({
    display: 'spinner',
    locale: 'en-GB',
    mode: 'date',
    timeZoneName: 'Europe/Berlin',
    value: new Date('1960-01-01T11:00:00Z'),
  });
});

test('Done confirms the selected date', async () => {
  const { onConfirm } = await renderPicker();

  await selectInstant('1958-07-04T11:00:00Z');
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([['1958-07-04']]);
});

test('Close cancels without confirming the selection', async () => {
  const { onCancel, onConfirm } = await renderPicker();

  await selectInstant('1958-07-04T11:00:00Z');
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
