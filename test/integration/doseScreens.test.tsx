import { act, screen, userEvent } from '@testing-library/react-native';
import {
  deleteMedication,
  stopStoredMedication,
} from '../../src/redux/medication/medicationThunks';
import { pressButton, pressControl } from '../actions/controls';
import { openMedicationDiary } from '../actions/doses';
import { buildProfile } from '../factories/profile';
import { buildDoseEvents } from '../factories/doseEvent';
import { buildDoseTime, buildMedication } from '../factories/medication';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { renderApp } from '../renderApp';
import { TEST_LOGIN, type TestRecords } from '../TestDevice';

const ramipril = buildMedication({ effectiveDate: '2027-01-12' });
const amlodipine = buildMedication(
  { effectiveDate: '2027-01-12', name: 'Amlodipine' },
  { createdAt: '2027-01-04T06:00:01.000Z' },
);

async function renderAt(
  time: string,
  records: TestRecords = { medications: [ramipril] },
) {
  const app = await renderApp({ now: `2027-01-12T${time}:00+01:00`, records });
  async function getSyncedEvents() {
    await app.advanceTime(1000);
    return app.server.getRecords(TEST_LOGIN.email, 'doseEvents');
  }
  return { app, getSyncedEvents };
}

describe('Home', () => {
  it('marks a dose as taken and undoes it', async () => {
    await renderAt('07:40');
    await pressButton('Mark taken: Ramipril, 08:00');
    expect(await screen.findByText('Taken at 07:40')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await screen.findByText('At 08:00')).toBeOnTheScreen();
  });

  it('orders doses and measurements between weeks by urgency', async () => {
    const times = ['08:00', '13:00', '22:00'].map(time => buildDoseTime(time));
    await renderAt('13:30', {
      medications: [buildMedication({ times })],
      profiles: [buildProfile({ measurementFrequency: 'daily' })],
    });
    expect(
      screen
        .getAllByText(/^(Due at|At \d|Missed$|Not measured)/)
        .map(({ props }) => props.children),
    ).toEqual([
      'Due at 13:00',
      'At 19:30',
      'At 22:00',
      'Not measured this time',
      'Missed',
    ]);
  });

  it('leaves the dose due when the write fails', async () => {
    const { app } = await renderAt('08:05');
    app.services.storage.shouldFailWrites = true;
    await pressButton('Mark taken: Ramipril, 08:00');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Due at 08:00')).toBeOnTheScreen();
  });
});

describe('medication diary', () => {
  const records = { medications: [ramipril, amlodipine] };

  it('shows the empty history until a group is answered', async () => {
    const { getSyncedEvents } = await renderAt('08:05', records);
    await openMedicationDiary();
    expect(screen.getByText('No entries yet')).toBeOnTheScreen();
    await pressButton(/^Mark both taken/);
    expect(await getSyncedEvents()).toMatchObject([
      { status: 'taken' },
      { status: 'taken' },
    ]);
    expect(screen.queryByText('No entries yet')).toBeNull();
  });

  it('skips one dose of a group', async () => {
    const { getSyncedEvents } = await renderAt('08:05', records);
    await openMedicationDiary();
    await pressButton('Options for Amlodipine');
    await pressButton(/Skip(?!:)/);
    expect(await getSyncedEvents()).toMatchObject([
      { name: 'Amlodipine', status: 'skipped' },
    ]);
  });

  it('snoozes a group for 15 minutes and undoes it', async () => {
    await renderAt('08:05', records);
    await openMedicationDiary();
    await pressButton(/^Later/);
    expect(await screen.findByText('Reminder at 08:20')).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await screen.findByText('Due now')).toBeOnTheScreen();
  });

  it('restores the earlier snooze when a second one is undone', async () => {
    const { app } = await renderAt('08:05', records);
    await openMedicationDiary();
    await pressButton(/^Later/);
    await app.advanceTime(5 * 60_000);
    await pressButton(/^Later/);
    await pressButton('Undo');
    expect(await screen.findByText('Reminder at 08:20')).toBeOnTheScreen();
  });

  it('names the time at which a shortened snooze fires', async () => {
    await renderAt('10:43', records);
    await openMedicationDiary();
    await pressButton(/^Later/);
    expect(
      await screen.findByText('Next reminder at 10:55.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Reminder at 10:55')).toBeOnTheScreen();
  });

  it('promises no reminder after the medication is stopped', async () => {
    const { app } = await renderAt('08:05');
    await openMedicationDiary();
    await pressButton(/^Later/);
    await act(() => app.store.dispatch(stopStoredMedication(ramipril.id)));
    expect(screen.getByText('Due now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Later/ })).toBeNull();
  });

  it('describes the selected range and column of the chart', async () => {
    const medication = buildMedication();
    await renderAt('07:30', {
      medications: [medication],
      doseEvents: buildDoseEvents(medication, {
        from: '2027-01-04',
        to: '2027-01-08',
      }),
    });
    await openMedicationDiary();
    await pressControl('radio', '90 days');
    await userEvent.press(screen.getByTestId('chart-column-12'));
    expect(
      screen.getByRole('img', {
        name: 'Chart of the last 90 days: 5 of 8 doses taken, 63%. The goal is 80%.',
      }),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('4–10 January: 5 of 7 doses taken, 71%'),
    ).toBeOnTheScreen();
  });
});

describe('dose details', () => {
  async function enterTakenTime(time: string) {
    const context = await renderAt('17:00');
    await pressButton(/^Ramipril 5 mg/);
    await pressButton(/Enter when I took it/);
    await pressButton('Time, 08:00');
    await answerDateTimePicker(time);
    await pressButton('Save');
    return context;
  }

  it('warns against a double dose when the dose is missed', async () => {
    await renderAt('17:00');
    await pressButton(/^Ramipril 5 mg/);
    expect(
      screen.getByText(
        'Don’t take a double dose. Check the leaflet or ask your pharmacy.',
      ),
    ).toBeOnTheScreen();
  });

  it('corrects a missed dose with the time it was taken', async () => {
    const { getSyncedEvents } = await enterTakenTime('08:10');
    expect(await getSyncedEvents()).toMatchObject([
      { status: 'taken', takenAt: '2027-01-12T07:10:00.000Z' },
    ]);
  });

  it('rejects a time in the future', async () => {
    const { getSyncedEvents } = await enterTakenTime('17:30');
    expect(screen.getByText(/still to come/)).toBeOnTheScreen();
    expect(await getSyncedEvents()).toEqual([]);
  });

  it('restores the previous answer when a correction is undone', async () => {
    const { getSyncedEvents } = await enterTakenTime('08:10');
    await pressButton(/Mark skipped/);
    await pressButton('Undo');
    expect(await getSyncedEvents()).toMatchObject([
      { status: 'taken', takenAt: '2027-01-12T07:10:00.000Z' },
    ]);
  });

  it('explains a dose whose medication was deleted', async () => {
    const { app } = await renderAt('08:05');
    await pressButton(/^Ramipril 5 mg/);
    await act(() => app.store.dispatch(deleteMedication(ramipril.id)));
    expect(
      screen.getByText('This dose is no longer planned'),
    ).toBeOnTheScreen();
  });
});
