import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions/controls';
import { enterSleepTime, openSleepDiary } from '../../../test/actions/sleep';
import { buildSleepEntry } from '../../../test/factories/sleepEntry';
import { buildNights } from '../../../test/factories/sleepTherapy';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { renderApp } from '../../../test/renderApp';

async function openForm(buttonName: RegExp = /Add last night/) {
  const entry = buildSleepEntry({
    date: '2027-01-11',
    bedtime: '22:15',
    riseTime: '06:15',
  });
  const app = await renderApp({ records: { sleepEntries: [entry] } });
  await openSleepDiary();
  await pressButton(buttonName);
  return app;
}

it('prefills the times from the previous night', async () => {
  await openForm();
  expect(screen.getByLabelText('Went to bed, 22:15')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Woke for the last time, 06:15'),
  ).toBeOnTheScreen();
});

it('refuses a future rise time', async () => {
  await openForm();
  await enterSleepTime('Got up', '08:00');
  await pressButton('Save');
  expect(screen.getByText(/This time is still to come/)).toBeOnTheScreen();
});

it('refuses a missing rating', async () => {
  await openForm();
  await pressButton('Save');
  expect(screen.getByText('Please choose 1 to 5 stars.')).toBeOnTheScreen();
});

it('adds the gap after the final waking on request', async () => {
  await openForm();
  await enterSleepTime('Woke for the last time', '05:30');
  await pressButton('Add 45 min to time awake');
  expect(screen.getByText('7 h asleep of 8 h in bed')).toBeOnTheScreen();
  expect(screen.queryByText(/after waking/)).toBeNull();
});

it('asks before it replaces unsaved answers with a saved night', async () => {
  await openForm();
  await enterSleepTime('Went to bed', '21:00');
  await pressButton('Choose another night');
  await answerDateTimePicker('2027-01-11');
  await pressButton('Discard');
  expect(await screen.findByText('Night before Monday')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '4 of 5 stars' })).toBeChecked();
});

it('restores a deleted night on undo', async () => {
  await openForm(/^Monday, /);
  await pressButton('Delete this night');
  expect(await screen.findByText(/^No entries yet/)).toBeOnTheScreen();
  await pressButton('Undo');
  expect(await screen.findByText('Monday · 7 h')).toBeOnTheScreen();
});

it('keeps the duration of a diary row on one line', async () => {
  await renderApp({
    records: { sleepEntries: buildNights('2027-01-11', 1, 92) },
  });
  await openSleepDiary();
  expect(
    screen.getByText('Monday\u00A0· 7\u00A0h\u00A040\u00A0min', {
      normalizer: text => text,
    }),
  ).toBeOnTheScreen();
});

it.each([
  ['2026-12-30', '30 Dec · 7 h 40 min'],
  ['2026-01-12', '12 Jan 2026 · 7 h 40 min'],
])('titles the diary row of %s "%s"', async (date, expectedTitle) => {
  await renderApp({ records: { sleepEntries: buildNights(date, 1, 92) } });
  await openSleepDiary();
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
