import { screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  pressButton,
  pressButtons,
  pressControl,
} from '../../../test/actions/controls';
import {
  openGlucoseDiary,
  submitGlucoseValue,
} from '../../../test/actions/glucose';
import {
  restoreWindow,
  setWindow,
  SMALL_WINDOW,
} from '../../../test/actions/window';
import { buildProfile } from '../../../test/factories/profile';
import { buildGlucoseEntry } from '../../../test/factories/glucoseEntry';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import type { GlucoseEntry } from '../../domain/records';
import { selectAllRecords } from '../../redux/records/recordSelectors';

async function openForm(entry?: GlucoseEntry) {
  const app = await renderApp({
    records: {
      profiles: [buildProfile({ hasType2Diabetes: true, glucoseUnit: 'mmol' })],
      glucoseEntries: entry ? [entry] : [],
    },
  });
  await openGlucoseDiary();
  await pressButton(entry ? /mmol\/L, 07:45/ : 'Add blood sugar');
  return app;
}

function getEntries(app: RenderedApp) {
  return selectAllRecords(app.store.getState(), 'glucoseEntries');
}

it('asks for the unit of 55 before saving it', async () => {
  const app = await openForm();
  await submitGlucoseValue(app, '55');
  expect(screen.getByText(/55 only makes sense in mg\/dL/)).toBeOnTheScreen();
  expect(getEntries(app)).toEqual([]);
});

it('saves 55 in the confirmed unit and gives the advice for low sugar', async () => {
  const app = await openForm();
  await submitGlucoseValue(app, '55');
  await pressButton('55 mg/dL');
  expect(await screen.findByText('Your blood sugar is low')).toBeOnTheScreen();
  expect(getEntries(app)).toMatchObject([{ valueMmol: 3.05 }]);
});

it('blocks an out-of-range value with the matching advice', async () => {
  const app = await openForm();
  await submitGlucoseValue(app, '0.5');
  expect(screen.getByText(/Take 15–20 g of fast sugar/)).toBeOnTheScreen();
  expect(getEntries(app)).toEqual([]);
});

it('gives the advice when the write fails', async () => {
  const app = await openForm();
  app.services.storage.shouldFailWrites = true;
  await submitGlucoseValue(app, '2.5');
  expect(screen.getByText('Your blood sugar is very low')).toBeOnTheScreen();
  expect(
    screen.getByText('This value could not be saved yet.'),
  ).toBeOnTheScreen();
});

it('shows a failed write below the value until it is saved', async () => {
  const app = await openForm();
  app.services.storage.shouldFailWrites = true;
  await submitGlucoseValue(app, '6.4');
  const field = screen.getByLabelText(/6.4 mmol\/L/).parent!;
  expect(within(field).getByText(/could not be saved/)).toBeOnTheScreen();

  app.services.storage.shouldFailWrites = false;
  await submitGlucoseValue(app, '');

  expect(getEntries(app)).toMatchObject([{ valueMmol: 6.4 }]);
  expect(screen.queryByText(/could not be saved/)).toBeNull();
});

it('dials 112 from the advice for HI', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openForm();
  await pressButtons('My meter shows LO or HI');
  await pressButton(/Too high/);
  await pressButtons('Call 112');
  expect(openUrl).toHaveBeenCalledWith('tel:112');
});

it('keeps the stored precision when only the context changes', async () => {
  const app = await openForm(buildGlucoseEntry({ valueMmol: 6.38 }));
  await pressControl('radio', 'After meal');
  await submitGlucoseValue(app, '');
  expect(getEntries(app)).toMatchObject([
    { valueMmol: 6.38, context: 'afterMeal' },
  ]);
});

describe('with large text on a small phone', () => {
  beforeEach(() => setWindow(SMALL_WINDOW));
  afterEach(restoreWindow);

  it('changes the context in a sheet', async () => {
    const app = await openForm(buildGlucoseEntry({ context: 'fasting' }));
    await pressButton('When you measured: Fasting');
    await pressControl('radio', /After meal/);
    await submitGlucoseValue(app, '');
    expect(getEntries(app)).toMatchObject([{ context: 'afterMeal' }]);
  });
});

it('restores a deleted entry on undo', async () => {
  const app = await openForm(buildGlucoseEntry());
  await pressButtons('Delete entry');
  await app.advanceTime(0);
  expect(getEntries(app)).toEqual([]);

  await pressButtons('Undo');
  await app.advanceTime(0);

  expect(getEntries(app)).toMatchObject([{ valueMmol: 6.4 }]);
});

it('asks before discarding a typed value', async () => {
  await openForm();
  await pressButtons('6', 'Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows an edited value when its day is tapped in the chart', async () => {
  const app = await openForm(buildGlucoseEntry());
  await submitGlucoseValue(app, '7.2');

  await userEvent.press(
    screen.getByTestId('chart-column-5', { includeHiddenElements: true }),
  );

  expect(screen.getByText(/07:45 · 7.2 mmol\/L · fasting/)).toBeOnTheScreen();
});
