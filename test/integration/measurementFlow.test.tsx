import { act, screen, userEvent } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { saveFlowReading } from '../../src/redux/measurement/measurementThunks';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { pressButton, pressControl } from '../actions/controls';
import {
  completeMeasurement,
  enterReading,
  openMeasurement,
  pressDigits,
  startMeasurement,
} from '../actions/measurement';
import { buildSession } from '../factories/measurementSession';
import { renderApp, type RenderedApp } from '../renderApp';

const FIRST = { sys: 142, dia: 88 };
const SECOND = { sys: 138, dia: 84 };

const getHeading = (name: string) => screen.getByRole('heading', { name });
const getButton = (name: string) => screen.getByRole('button', { name });

function listReadings(app: RenderedApp) {
  return selectAllRecords(app.store.getState(), 'measurementSessions').flatMap(
    ({ readings }) => readings,
  );
}

async function renderEntry() {
  const app = await renderApp();
  await startMeasurement();
  return app;
}

async function renderPause() {
  const app = await renderEntry();
  await enterReading(FIRST);
  return app;
}

async function renderFailedSave() {
  const app = await renderEntry();
  await pressDigits('1428870');
  app.services.storage.shouldFailWrites = true;
  await pressButton('Save reading');
  app.services.storage.shouldFailWrites = false;
  return app;
}

async function suspendApp(
  { services, advanceTime }: RenderedApp,
  durationMs: number,
) {
  await act(() => {
    services.appLifecycle.setForeground(false);
    services.clock.setNow(
      new Date(services.clock.getNow().getTime() + durationMs),
    );
    services.appLifecycle.setForeground(true);
  });
  await advanceTime(250);
}

it('takes 18 taps from Home to the result', async () => {
  const app = await renderApp();
  const press = jest.spyOn(userEvent, 'press');
  const reading = { sys: 128, dia: 82, pulse: 64 };
  await completeMeasurement(app, reading, reading);
  expect(getHeading('Your result')).toBeOnTheScreen();
  expect(press).toHaveBeenCalledTimes(18);
});

describe('preparation', () => {
  it('checks a checklist item', async () => {
    await renderApp();
    await openMeasurement();
    await pressControl('checkbox', /Seated/);
    expect(screen.getByRole('checkbox', { name: /Seated/ })).toBeChecked();
  });

  it('advances to the first reading after the rest', async () => {
    const app = await renderApp();
    await openMeasurement();
    await pressButton('Rest 5 minutes with me first');
    await app.advanceTime(5 * 60_000);
    expect(getHeading('Reading 1 of 2')).toBeOnTheScreen();
  });
});

describe('entry', () => {
  it('swaps the values before the pulse is entered', async () => {
    await renderEntry();
    await pressDigits('82128');
    await pressButton('Swap them');
    expect(getButton('Systolic, 128')).toBeOnTheScreen();
    expect(getButton('Diastolic, 82')).toBeOnTheScreen();
  });

  it('advises getting help for a value out of range', async () => {
    await renderEntry();
    await pressDigits('270');
    expect(getButton('Systolic, 270')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      /60 to 260.*get help at once/,
    );
  });

  it('names a missing value on save', async () => {
    await renderEntry();
    await pressDigits('12882');
    await pressButton('Save reading');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Pulse is still missing/,
    );
  });

  it('preselects the arm of the previous session', async () => {
    const measurementSessions = [
      buildSession({ readings: [{ arm: 'right' }] }),
    ];
    await renderApp({ records: { measurementSessions } });
    await startMeasurement();
    expect(screen.getByRole('radio', { name: 'Right arm' })).toBeChecked();
  });

  it('saves the note with the reading', async () => {
    const app = await renderEntry();
    await pressButton('Add a note');
    await userEvent.type(
      screen.getByLabelText('Note for this reading'),
      'Tired',
    );
    await pressButton('Done');
    await enterReading(FIRST);
    expect(listReadings(app)).toMatchObject([{ note: 'Tired' }]);
  });

  it('stores one reading for two concurrent saves', async () => {
    const app = await renderEntry();
    const save = () =>
      app.store.dispatch(
        saveFlowReading(0, { ...FIRST, pulse: 70, arm: 'left', note: null }),
      );
    await act(() => Promise.all([save(), save()]));
    expect(listReadings(app)).toHaveLength(1);
  });

  it('shows a failed save and keeps the digits', async () => {
    await renderFailedSave();
    expect(
      await screen.findByText('That could not be saved. Please try again.'),
    ).toBeOnTheScreen();
    expect(getButton('Systolic, 142')).toBeOnTheScreen();
  });

  it('still shows a failed save after a minute', async () => {
    const app = await renderFailedSave();
    await app.advanceTime(60_000);
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  it('removes the failure notice when a field is pressed', async () => {
    await renderFailedSave();
    await pressButton('Systolic, 142');
    expect(screen.queryByText(/could not be saved/)).toBeNull();
  });

  it('stores the reading when a failed save is retried', async () => {
    const app = await renderFailedSave();
    await pressButton('Save reading');
    expect(listReadings(app)).toMatchObject([FIRST]);
  });
});

describe('pause', () => {
  it('has 15 seconds left after 45 seconds in the background', async () => {
    await suspendApp(await renderPause(), 45_000);
    expect(screen.getByText('0:15')).toBeOnTheScreen();
  });

  it('keeps the screen awake only while it runs', async () => {
    const app = await renderPause();
    await app.advanceTime(60_000);
    expect(app.services.setKeepAwake.mock.calls).toEqual([[true], [false]]);
  });

  it('vibrates once at the end', async () => {
    const app = await renderPause();
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    await app.advanceTime(70_000);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('can be skipped', async () => {
    await renderPause();
    await pressButton('My monitor has already taken it');
    expect(getHeading('Reading 2 of 2')).toBeOnTheScreen();
  });
});

describe('correction', () => {
  it('updates the average', async () => {
    const app = await renderApp();
    await completeMeasurement(app, FIRST, SECOND);
    await pressButton('Correct reading 1, 142 over 88');
    await pressDigits('132');
    await pressButton('Save reading');
    expect(screen.getByText('135/86')).toBeOnTheScreen();
  });

  it('is cancelled by going back', async () => {
    await renderPause();
    await pressButton('Correct reading 1, 142 over 88');
    await pressDigits('132');
    await pressButton('Back');
    expect(screen.getByText('Reading 1 · 142/88')).toBeOnTheScreen();
  });
});

describe('interruption', () => {
  it('resumes with the typed digits after a restart', async () => {
    const app = await renderPause();
    await app.advanceTime(60_000);
    await pressDigits('138');
    await app.restart();
    await pressButton('Continue your measurement');
    expect(getHeading('Reading 2 of 2')).toBeOnTheScreen();
    expect(getButton('Systolic, 138')).toBeOnTheScreen();
  });

  it('starts a new session after 30 minutes and keeps the reading', async () => {
    const app = await renderPause();
    await suspendApp(app, 31 * 60_000);
    expect(getHeading('Morning measurement')).toBeOnTheScreen();
    expect(listReadings(app)).toMatchObject([FIRST]);
  });

  it('keeps the digits when leaving is cancelled', async () => {
    await renderEntry();
    await pressDigits('142');
    await pressButton('Close');
    await pressButton('Keep measuring');
    expect(getButton('Systolic, 142')).toBeOnTheScreen();
  });

  it('offers to continue after leaving during the pause', async () => {
    await renderPause();
    await pressButton('Close');
    await pressButton('Leave');
    expect(getButton('Continue your measurement')).toBeOnTheScreen();
  });

  it('starts a new session after Done', async () => {
    const app = await renderApp();
    await completeMeasurement(app, FIRST, SECOND);
    await pressButton('Done');
    await openMeasurement();
    expect(getHeading('Morning measurement')).toBeOnTheScreen();
  });
});
