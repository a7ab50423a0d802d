import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../test/actions/controls';
import { renderMedicationScreen } from '../../../test/actions/medicationScreens';
import {
  restoreWindow,
  setWindow,
  SMALL_WINDOW,
} from '../../../test/actions/window';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import { buildMedication } from '../../../test/factories/medication';
import type { Medication } from '../../domain/records';

const stock = { quantity: 10, countedAt: '2027-01-04T06:00:00.000Z' };
const stocked = buildMedication({}, { stock });
const doseEvents = buildDoseEvents(stocked, {
  from: '2027-01-04',
  to: '2027-01-10',
});

const renderList = (...medications: Medication[]) =>
  renderMedicationScreen({ route: 'MedicationList', medications, doseEvents });

afterEach(restoreWindow);

it('shows an empty state without medications', async () => {
  await renderList();
  expect(screen.getByText('No medications yet')).toBeOnTheScreen();
});

it('marks a stock that lasts under a week', async () => {
  await renderList(stocked);
  expect(screen.getByText('3 tablets left, about 3 days')).toBeOnTheScreen();
  expect(screen.getByText('Running low')).toBeOnTheScreen();
});

it('scales the width of the stock status with the font', async () => {
  await setWindow(SMALL_WINDOW);
  await renderList(stocked);
  expect(screen.getByText(/^3 tablets left/).parent).toHaveStyle({
    flexBasis: 260,
  });
});

it('adds a pack to the remaining stock', async () => {
  await renderList(stocked);
  await pressButton('New pack of Ramipril');
  await pressControl('radio', '100');
  await pressButton('Add to supply');
  expect(await screen.findByText(/^103 tablets left/)).toBeOnTheScreen();
  expect(screen.queryByText('Running low')).toBeNull();
});

it('rejects a pack that exceeds the stock limit', async () => {
  await renderList(stocked);
  await pressButton('New pack of Ramipril');
  await fillField('Tablets in the pack', '9997');
  await pressButton('Add to supply');
  expect(screen.getByText(/9999 tablets at most/)).toBeOnTheScreen();
});

it('asks before discarding a typed pack size', async () => {
  await renderList(stocked);
  await pressButton('New pack of Ramipril');
  await fillField('Tablets in the pack', '98');
  await pressButton('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the count when an untouched form is saved', async () => {
  const { getMedications } = await renderList(stocked);
  await pressButton(/every day at/);
  expect(
    screen.getByRole('button', { name: /3 tablets left/ }),
  ).toBeOnTheScreen();
  await pressButton('Save medication');
  expect(getMedications()[0]?.stock).toEqual(stock);
});

it('restarts the count when the original quantity is entered again', async () => {
  await renderList(stocked);
  await pressButton(/every day at/);
  await pressButton(/Remind me to refill/);
  await fillField('Tablets left', '10');
  await pressButton('Set reminder');
  await pressButton('Save medication');
  expect(await screen.findByText(/^10 tablets left/)).toBeOnTheScreen();
});

it.each([
  ['I no longer take this', 'Mark as stopped'],
  ['Delete medication', 'Stop and keep the history'],
])('stops a medication through "%s"', async (action, confirmation) => {
  await renderList(stocked);
  await pressButton(/every day at/);
  await pressButton(action);
  await pressButton(confirmation);
  expect(await screen.findByText('5 mg · stopped')).toBeOnTheScreen();
});

it('resumes an ended medication without its end date', async () => {
  await renderList(buildMedication({ endDate: '2027-01-08' }));
  await pressButton(/ended on/);
  await pressButton('I take this again');
  await pressButton('Save medication');
  expect(
    await screen.findByText('5 mg · every day at 08:00'),
  ).toBeOnTheScreen();
});
