import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../test/actions/controls';
import {
  restoreWindow,
  setWindow,
  SMALL_WINDOW,
} from '../../../test/actions/window';
import { buildProfile } from '../../../test/factories/profile';
import { buildSession } from '../../../test/factories/measurementSession';
import { buildMedication } from '../../../test/factories/medication';
import { buildNights } from '../../../test/factories/sleepTherapy';
import { renderApp } from '../../../test/renderApp';
import type { TestRecords } from '../../../test/TestDevice';
import { saveRecord } from '../../redux/records/recordThunks';
import { RecordStore } from '../../storage/RecordStore';
import { bloodPressureDiary } from './bloodPressureDiary';

const DIABETES_RECORDS = {
  profiles: [buildProfile({ hasType2Diabetes: true })],
};

async function openDiaries(records?: TestRecords) {
  const app = await renderApp({ records });
  await pressControl('tab', 'Diaries');
  return app;
}

afterEach(restoreWindow);

it.each(['Blood pressure', 'Blood sugar', 'Sleep', 'Medication'])(
  'shows the empty state of the %s diary',
  async name => {
    await openDiaries(DIABETES_RECORDS);
    await pressControl('tab', name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
    expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
  },
);

it('hides the blood sugar diary without diabetes', async () => {
  await openDiaries();
  expect(screen.queryByRole('tab', { name: 'Blood sugar' })).toBeNull();
});

describe('with large text on a small phone', () => {
  beforeEach(() => setWindow(SMALL_WINDOW));

  it('keeps the selector mounted when the diary changes', async () => {
    await openDiaries();
    const sleepTab = screen.getByRole('tab', { name: 'Sleep' });
    await pressControl('tab', 'Sleep');
    expect(sleepTab).toBeOnTheScreen();
    expect(sleepTab).toBeSelected();
  });

  it('replaces the entries when the diary changes', async () => {
    await openDiaries({
      measurementSessions: [buildSession()],
      sleepEntries: buildNights('2027-01-11', 1, 90),
    });
    await pressControl('tab', 'Sleep');
    expect(screen.getByLabelText(/^Monday, .* 90%$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^128 over 80/)).toBeNull();
  });
});

describe('when the header switches from fixed to scrolling', () => {
  beforeEach(() => setWindow({ ...SMALL_WINDOW, height: 844, fontScale: 1 }));

  it('keeps a dose menu open', async () => {
    await openDiaries({ medications: [buildMedication()] });
    await pressControl('tab', 'Medication');
    await pressButton('Options for Ramipril');
    await setWindow(SMALL_WINDOW);
    expect(screen.getByText('Ramipril · 08:00')).toBeOnTheScreen();
  });

  it('keeps the sheet for a new measurement open', async () => {
    await openDiaries();
    await pressButton('Add a measurement');
    await setWindow(SMALL_WINDOW);
    expect(screen.getByText('Measure now')).toBeOnTheScreen();
  });
});

it("does not apply one diary's page count to the next", async () => {
  await openDiaries({ sleepEntries: buildNights('2026-11-01', 70, 90) });
  await pressControl('tab', 'Sleep');
  await fireEvent(screen.getByText('4–10 January'), 'endReached');
  const selectPage = jest.spyOn(bloodPressureDiary, 'selectPage');
  await pressControl('tab', 'Blood pressure');
  expect(selectPage).toHaveBeenLastCalledWith(expect.anything(), 60);
  selectPage.mockRestore();
});

it('renders two weeks of nights at first', async () => {
  await openDiaries({ sleepEntries: buildNights('2026-11-01', 70, 90) });
  await pressControl('tab', 'Sleep');
  expect(screen.getAllByLabelText(/ asleep, in bed from /)).toHaveLength(14);
});

it('adds earlier nights at the end of the list', async () => {
  await openDiaries({ sleepEntries: buildNights('2026-11-01', 70, 90) });
  await pressControl('tab', 'Sleep');
  await fireEvent(screen.getByText('4–10 January'), 'endReached');
  expect(screen.getAllByLabelText(/ asleep, in bed from /)).toHaveLength(28);
});

it('lists earlier nights under their week', async () => {
  await openDiaries({ sleepEntries: buildNights('2027-01-09', 4, 90) });
  await pressControl('tab', 'Sleep');
  expect(screen.getAllByRole('heading', { name: /January/ })).toEqual([
    screen.getByText('4–10 January'),
  ]);
});

it('leaves pending doses out of the medication history', async () => {
  await openDiaries({ medications: [buildMedication()] });
  await pressControl('tab', 'Medication');
  // The doses of 4 to 11 January are missed; today's is pending.
  expect(screen.getAllByLabelText(/^Ramipril, 08:00 · /)).toHaveLength(8);
});

it('lists a session under its day', async () => {
  await openDiaries({
    measurementSessions: [
      buildSession({ avgSys: 138, avgDia: 87, avgPulse: 72 }),
    ],
  });
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(
    screen.getByLabelText('138 over 87, Elevated, Morning, 07:30 · pulse 72'),
  ).toBeOnTheScreen();
});

it("shows a reading's note", async () => {
  await openDiaries({
    measurementSessions: [
      buildSession({ readings: [{ note: 'Slept badly' }, {}] }),
    ],
  });
  expect(screen.getByText(/Slept badly/)).toBeOnTheScreen();
});

it('describes the graph of the selected range', async () => {
  await openDiaries({
    measurementSessions: [
      buildSession({ date: '2026-11-01', avgSys: 150, avgDia: 90 }),
      buildSession({ avgSys: 130, avgDia: 80 }),
    ],
  });
  await pressControl('radio', '90 days');
  expect(
    screen.getByRole('img', {
      name: /average is 140 over 85, and 50% of readings/,
    }),
  ).toBeOnTheScreen();
});

it('shows the values of the day nearest to a tap', async () => {
  await openDiaries({ measurementSessions: [buildSession()] });
  await userEvent.press(screen.getByTestId('chart-column-3'));
  expect(screen.getByText('11 January: 128/80 · pulse 68')).toBeOnTheScreen();
});

it('explains a range without sessions', async () => {
  await openDiaries({
    measurementSessions: [buildSession({ date: '2026-11-01' })],
  });
  expect(
    screen.getByText('No measurements in the last 30 days'),
  ).toBeOnTheScreen();
});

it("adds a reading after midnight to today's list and statistics", async () => {
  const app = await openDiaries();
  const startedAt = '2027-01-12T23:10:00.000Z';
  await act(async () => {
    app.services.clock.setNow(startedAt);
    await app.advanceTime(60_000);
    await app.store.dispatch(
      saveRecord(
        'measurementSessions',
        buildSession({ date: '2027-01-12', slot: 'evening', startedAt }),
      ),
    );
  });
  await userEvent.press(screen.getByTestId('chart-column-6'));
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('13 January: 128/80 · pulse 68')).toBeOnTheScreen();
});

it('offers both ways to add a measurement', async () => {
  await openDiaries({ measurementSessions: [buildSession()] });
  await pressButton('Add a measurement');
  expect(screen.getByRole('button', { name: /Measure now/ })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: /Add an earlier reading/ }),
  ).toBeOnTheScreen();
});

it('shows the empty state after a restart without a network', async () => {
  const app = await renderApp();
  await act(async () => app.services.network.setOnline(false));
  await app.restart();
  await pressControl('tab', 'Diaries');
  expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
});

it('shows the empty state only after the history has loaded', async () => {
  let resolveHistory = () => {};
  const historyPromise = new Promise<void>(resolve => {
    resolveHistory = resolve;
  });
  const app = await renderApp();
  await app.advanceTime(1000);
  const loadHistory = jest
    .spyOn(RecordStore.prototype, 'loadHistory')
    .mockReturnValue(historyPromise);
  await app.restart();
  await pressControl('tab', 'Diaries');
  expect(screen.queryByText(/^No entries yet/)).toBeNull();

  loadHistory.mockRestore();
  await act(async () => resolveHistory());
  expect(screen.getByText(/^No entries yet/)).toBeOnTheScreen();
});
