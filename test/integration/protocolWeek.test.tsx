import { act, screen } from '@testing-library/react-native';
import { selectDueScriptId } from '../../src/redux/coach/dueScripts';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { saveRecords } from '../../src/redux/records/recordThunks';
import { pressButton, pressButtons } from '../actions/controls';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../factories/protocolWeek';
import { renderApp } from '../renderApp';

const CLOSED_WEEK_RECORDS = {
  protocolWeeks: [buildProtocolWeek('2027-01-02')],
  measurementSessions: buildWeekSessions('2027-01-02', 137, 84),
};

async function renderResult(records = CLOSED_WEEK_RECORDS) {
  const app = await renderApp({ records });
  await pressButton(/result is ready/);
  return app;
}

describe('week result in the chat', () => {
  it('shows the advice and the date of the next week', async () => {
    await renderResult();
    expect(
      screen.getByRole('heading', { name: 'Talk to your doctor' }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/whether treatment would help/)).toBeOnTheScreen();
    expect(screen.getByText(/next week from 5 February/)).toBeOnTheScreen();
  });

  it('offers no "Not now" beside "Thanks"', async () => {
    await renderResult();
    expect(screen.getByRole('button', { name: 'Thanks' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Not now' })).toBeNull();
  });

  it('offers "Not now" once when the next week is due', async () => {
    await renderResult({ ...CLOSED_WEEK_RECORDS, measurementSessions: [] });
    expect(screen.getAllByRole('button', { name: 'Not now' })).toHaveLength(1);
  });

  it('follows a later edit in the stored card', async () => {
    const app = await renderResult();
    await pressButtons('Thanks');
    const editedSessions = CLOSED_WEEK_RECORDS.measurementSessions.map(
      ({ id, date, slot }) => buildSession({ id, date, slot }),
    );
    await act(() =>
      app.store.dispatch(saveRecords('measurementSessions', editedSessions)),
    );
    expect(
      screen.getByRole('heading', { name: 'Keep going' }),
    ).toBeOnTheScreen();
  });

  it('is not due on a phone that has the stored messages', async () => {
    const app = await renderResult();
    await pressButtons('Thanks');
    const chatMessages = selectAllRecords(app.store.getState(), 'chatMessages');
    await screen.unmount();
    const { store } = await createTestStore({
      records: { ...CLOSED_WEEK_RECORDS, chatMessages },
    });
    expect(selectDueScriptId(store.getState())).toBeUndefined();
  });

  it('starts the next week after an incomplete one', async () => {
    const app = await renderResult({
      ...CLOSED_WEEK_RECORDS,
      measurementSessions: [],
    });
    await pressButtons('Start a measurement week');
    expect(
      selectAllRecords(app.store.getState(), 'protocolWeeks'),
    ).toMatchObject([{ startDate: '2027-01-02' }, { startDate: '2027-01-12' }]);
  });
});

describe('active week', () => {
  const protocolWeeks = [buildProtocolWeek('2027-01-09')];

  it('explains why a session does not count', async () => {
    await renderApp({
      records: {
        protocolWeeks,
        measurementSessions: [buildSession({ readings: [{}] })],
      },
    });
    await pressButtons('Open week details: 0 of 14 measurements');
    expect(
      screen.getByRole('button', { name: /only one reading/ }),
    ).toBeOnTheScreen();
  });

  it('titles a session with its average', async () => {
    await renderApp({
      records: { protocolWeeks, measurementSessions: [buildSession()] },
    });
    await pressButtons('Open week details: 1 of 14 measurements');
    expect(
      screen.getByRole('button', { name: /^Morning · 07:30/ }),
    ).toHaveTextContent(/128\/80Morning · 07:30/);
  });

  it('restarts a week that cannot complete', async () => {
    await renderApp({ records: { protocolWeeks } });
    await pressButtons('Restart the week', 'Yes, restart');
    expect(
      await screen.findByText('Measurement week · day 1 of 7'),
    ).toBeOnTheScreen();
  });
});

describe('the chat menu while the next week is due', () => {
  async function renderMenu() {
    await renderResult({ ...CLOSED_WEEK_RECORDS, measurementSessions: [] });
    await pressButtons('Not now');
  }

  it('does not repeat a declined offer', async () => {
    await renderMenu();
    expect(screen.queryByText(/^Whenever you’re ready/)).toBeNull();
  });

  it('offers the week with the progress summary', async () => {
    await renderMenu();
    await pressButtons('How am I doing?');
    expect(screen.getByText(/^Whenever you’re ready/)).toBeOnTheScreen();
    await pressButtons('Start a measurement week');
    expect(screen.getByText(/^Your new week/)).toBeOnTheScreen();
  });
});
