import { screen, userEvent } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { renderApp } from '../../../test/renderApp';
import { shareReport } from '../../redux/report/reportThunks';

// The acceptance test covers the PDF itself.
jest.mock('../../redux/report/reportThunks');

const CREATE_LABEL = 'Create and share PDF';

beforeEach(() => {
  jest
    .mocked(shareReport)
    .mockReset()
    .mockReturnValue(async () => {});
});

async function openReport() {
  const app = await renderApp({
    records: {
      measurementSessions: [
        buildSession({ date: '2027-01-11' }),
        buildSession({ date: '2026-12-20' }),
      ],
    },
  });
  await pressControl('tab', 'Diaries');
  await pressButton('Report');
  async function createWithoutName() {
    await pressButton(CREATE_LABEL);
    await userEvent.press(
      screen.getAllByRole('button', { name: CREATE_LABEL })[0]!,
    );
  }
  return { ...app, createWithoutName };
}

it('defaults to 30 days, the diaries with entries and no notes', async () => {
  const { createWithoutName } = await openReport();
  expect(screen.queryByRole('checkbox', { name: /Blood sugar/ })).toBeNull();

  await createWithoutName();

  expect(shareReport).toHaveBeenCalledWith(
    {
      range: { from: '2026-12-14', to: '2027-01-12' },
      sections: ['bloodPressure'],
      includesNotes: false,
    },
    expect.any(Function),
  );
});

it('counts and shares what the user selects', async () => {
  const { createWithoutName } = await openReport();
  await pressControl('radio', '7 days');
  await pressControl('checkbox', /Sleep/);
  await pressControl('switch', /Private notes/);
  expect(screen.getByText('1 measurement')).toBeOnTheScreen();

  await createWithoutName();

  expect(shareReport).toHaveBeenCalledWith(
    {
      range: { from: '2027-01-06', to: '2027-01-12' },
      sections: ['bloodPressure', 'sleep'],
      includesNotes: true,
    },
    expect.any(Function),
  );
});

it('does not ask again for a name that was left out', async () => {
  const { createWithoutName } = await openReport();
  await createWithoutName();
  await pressButton(CREATE_LABEL);
  expect(shareReport).toHaveBeenCalledTimes(2);
});

it('refuses a custom period over the limit', async () => {
  await openReport();
  await pressControl('radio', 'Custom');
  await pressButton(/First day/);
  await answerDateTimePicker('2023-01-01');

  expect(screen.getByText(/covers up to 1096 days/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CREATE_LABEL })).toBeDisabled();
});

it('shows and reports a failure', async () => {
  const error = new Error('shareFiles failed');
  jest.mocked(shareReport).mockReturnValue(() => Promise.reject(error));
  const { services, createWithoutName } = await openReport();

  await createWithoutName();

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  expect(services.crashReporter.errors).toEqual([error]);
});

it('scrolls to the error when sharing fails', async () => {
  const { createWithoutName } = await openReport();
  await createWithoutName();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  jest
    .mocked(shareReport)
    .mockReturnValue(() => Promise.reject(new Error('shareFiles failed')));

  await pressButton(CREATE_LABEL);

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});
