import { act, screen } from '@testing-library/react-native';
import { pressButtons, pressControl } from '../../../test/actions/controls';
import { buildSession } from '../../../test/factories/measurementSession';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { renderApp } from '../../../test/renderApp';
import type { MeasurementSession } from '../../domain/records';
import { selectAllRecords } from '../../redux/records/recordSelectors';
import { deleteRecord } from '../../redux/records/recordThunks';

const SESSION = buildSession({
  readings: [
    { sys: 142, dia: 88, note: 'Slept badly' },
    { sys: 130, dia: 80 },
  ],
});

const getButton = (name: string | RegExp) =>
  screen.getByRole('button', { name });

async function openDiary(measurementSessions: MeasurementSession[]) {
  const app = await renderApp({ records: { measurementSessions } });
  await pressControl('tab', 'Diaries');
  return {
    app,
    getSessions: () =>
      selectAllRecords(app.store.getState(), 'measurementSessions'),
  };
}

async function openDetails(session = SESSION) {
  const context = await openDiary([session]);
  await pressButtons(new RegExp(`^${session.avgSys} over ${session.avgDia}`));
  return context;
}

async function openEarlierReading(time: string) {
  const context = await openDiary([]);
  await pressButtons('Add an earlier reading', /^Time, /);
  await answerDateTimePicker(time);
  return context;
}

describe('session details', () => {
  it('lists a reading with time, pulse, arm and note', async () => {
    await openDetails();
    expect(
      getButton(
        'Edit reading 1, 142 over 88, 07:30 · Pulse 68 · left arm, Slept badly',
      ),
    ).toBeOnTheScreen();
  });

  it('opens the emergency symptoms from "I feel unwell"', async () => {
    await openDetails();
    await pressButtons('I feel unwell');
    expect(screen.getByText('Chest pain or pressure')).toBeOnTheScreen();
  });

  it('recalculates the category after an edit', async () => {
    const { getSessions } = await openDetails();
    await pressButtons(/^Edit reading 1/, ...'12078', /^Save/);
    expect(getSessions()).toMatchObject([
      { avgSys: 125, avgDia: 79, category: 'normal' },
    ]);
  });

  it('shows emergency advice when a recent reading becomes very high', async () => {
    await openDetails(buildSession({ date: '2027-01-12', time: '07:00' }));
    await pressButtons(/^Edit reading 2/, ...'188112', /^Save/);
    expect(getButton('Call 112')).toBeOnTheScreen();
  });

  it('adds a reading one minute after the last', async () => {
    const { getSessions } = await openDetails();
    await pressButtons(/Add a reading/, ...'1247860', /^Save/);
    expect(getSessions()).toMatchObject([
      {
        avgSys: 132,
        readings: [{}, {}, { takenAt: '2027-01-11T06:31:00.000Z' }],
      },
    ]);
  });

  it('recalculates the average when a reading is removed', async () => {
    const { getSessions } = await openDetails();
    await pressButtons('Remove reading 1');
    expect(getSessions()).toMatchObject([{ avgSys: 130 }]);
  });

  it('restores a removed reading on undo', async () => {
    const { getSessions } = await openDetails();
    await pressButtons('Remove reading 1', 'Undo');
    expect(getSessions()[0]?.readings).toEqual(SESSION.readings);
  });

  it('changes the slot with the time', async () => {
    const { getSessions } = await openDetails();
    await pressButtons(/Time of measurement/, /^Time, /);
    await answerDateTimePicker('20:00');
    await pressButtons('Done');
    expect(getSessions()).toMatchObject([
      { date: '2027-01-11', slot: 'evening' },
    ]);
  });

  it('advises the doctor after two high sessions within 14 days', async () => {
    await openDiary([
      buildSession({ date: '2027-01-05', avgSys: 162 }),
      buildSession({ avgSys: 166 }),
    ]);
    await pressButtons(/^166 over 80/);
    expect(
      screen.getByText(
        /more than one result of 160\/100 or above within 14 days/,
      ),
    ).toBeOnTheScreen();
  });

  it('refuses a future time', async () => {
    await openDetails(buildSession({ date: '2027-01-12', time: '07:00' }));
    await pressButtons(/Time of measurement/, /^Time, /);
    await answerDateTimePicker('07:45');
    expect(getButton('Done')).toBeDisabled();
  });

  it('deletes the session', async () => {
    const { getSessions } = await openDetails();
    await pressButtons(/Delete measurement/);
    expect(getSessions()).toEqual([]);
  });

  it('restores a deleted session on undo', async () => {
    const { getSessions } = await openDetails();
    await pressButtons(/Delete measurement/, 'Undo');
    expect(getSessions()).toMatchObject([{ id: SESSION.id, avgSys: 136 }]);
  });

  it('explains a session that was deleted elsewhere', async () => {
    const { app } = await openDetails();
    await act(() =>
      app.store.dispatch(deleteRecord('measurementSessions', SESSION.id)),
    );
    expect(screen.getByText('This entry is no longer here')).toBeOnTheScreen();
  });
});

describe('earlier reading', () => {
  it('refuses a future time', async () => {
    await openEarlierReading('07:45');
    expect(getButton('Continue')).toBeDisabled();
  });

  it('saves the reading at the chosen time', async () => {
    const { getSessions } = await openEarlierReading('06:00');
    await pressButtons('Continue', ...'1288264');
    await pressButtons(/^Save/);
    expect(getSessions()).toMatchObject([
      { startedAt: '2027-01-12T05:00:00.000Z', readings: [{ sys: 128 }] },
    ]);
  });

  it('asks before discarding typed values', async () => {
    await openEarlierReading('06:00');
    await pressButtons('Continue', '1', 'Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('advises telling the doctor about an old very high reading', async () => {
    await openEarlierReading('06:00');
    await pressButtons('Continue', ...'18811270', /^Save/);
    expect(screen.getByText(/Please tell your doctor/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call 112' })).toBeNull();
  });

  it('offers the repeat for a recent very high reading', async () => {
    await openEarlierReading('07:00');
    await pressButtons('Continue', ...'18811270', /^Save/);
    expect(screen.getByText('Chest pain or pressure')).toBeOnTheScreen();
    await pressButtons('Measure again');
    expect(getButton('I’m ready')).toBeOnTheScreen();
  });
});
