import { screen } from '@testing-library/react-native';
import { pressButtons, pressControl } from '../actions/controls';
import { startMeasurement } from '../actions/measurement';
import { restoreWindow, setWindow, SMALL_WINDOW } from '../actions/window';
import { buildSession } from '../factories/measurementSession';
import { renderApp } from '../renderApp';

const DOCTOR_BUTTON_NAME = 'Call the on-call doctor: 116117';

const getButton = (name: string) => screen.getByRole('button', { name });

async function renderEntry() {
  await renderApp();
  await startMeasurement();
}

beforeEach(() => setWindow(SMALL_WINDOW));

afterEach(restoreWindow);

it('shortens the arm labels but not their accessible names', async () => {
  await renderEntry();
  expect(screen.getByRole('radio', { name: 'Right arm' })).toHaveTextContent(
    'Right',
  );
});

it('opens the note from its icon button', async () => {
  await renderEntry();
  await pressButtons('Add a note');
  expect(screen.getByLabelText('Note for this reading')).toBeOnTheScreen();
});

it('skips the pause', async () => {
  await renderEntry();
  await pressButtons(...'1428870', 'Save', 'My monitor has already taken it');
  expect(screen.getByText('Reading 2 of 2')).toBeOnTheScreen();
});

it('shows the time until the repeat in the header', async () => {
  await renderEntry();
  await pressButtons(...'18511270', 'Save');
  expect(screen.getByText('Repeat in 5:00')).toBeOnTheScreen();
});

it('offers both numbers to a user who feels unwell', async () => {
  await renderApp();
  await pressButtons(/^Your coach/, 'I feel unwell');
  expect(getButton('Call 112')).toBeOnTheScreen();
  expect(getButton(DOCTOR_BUTTON_NAME)).toBeOnTheScreen();
});

it('offers the repeat in the details of a very high session', async () => {
  const session = buildSession({
    date: '2027-01-12',
    time: '07:10',
    readings: [{ sys: 190, dia: 100 }],
  });
  await renderApp({ records: { measurementSessions: [session] } });
  await pressControl('tab', 'Diaries');
  await pressButtons(/^190 over 100/);
  expect(getButton('Call 112')).toBeOnTheScreen();
  expect(getButton('Measure again')).toBeOnTheScreen();
});
