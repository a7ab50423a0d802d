import { screen } from '@testing-library/react-native';
import {
  enterSleepTime,
  openSleepDiary,
  pressButton,
} from '../../../test/actions/sleep';
import { buildSleepEntry } from '../../../test/factories/sleepEntry';
import { answerDateTimePicker } from '../../../test/fakes/FakeDateTimePicker';
import { renderApp } from '../../../test/renderApp';

async function openForm(buttonName: RegExp = /Add last night/) {
  const entry = buildSleepEntry({
    date: '2027-01-11',
    bedtime: '22:15',
    riseTime: '06:15',
  });
  const app = await renderApp({ records: { sleepEntries: [entry] } });
  await openSleepDiary(app);
  await pressButton(app, buttonName);
  return app;
}

it('prefills the times from the previous night', async () => {
  await openForm();
  expect(screen.getByLabelText('Went to bed, 22:15')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Woke for the last time, 06:15'),
  ).toBeOnTheScreen();
});

it('refuses a future rise time and a missing rating', async () => {
  const app = await openForm();
  await enterSleepTime(app, 'Got up', '08:00');
  await pressButton(app, 'Save');
  expect(screen.getByText(/This time is still to come/)).toBeOnTheScreen();
  expect(screen.getByText('Please choose 1 to 5 stars.')).toBeOnTheScreen();
});

it('adds the gap after the final waking on request', async () => {
  const app = await openForm();
  await enterSleepTime(app, 'Woke for the last time', '05:30');
  await pressButton(app, 'Add 45 min to time awake');
  expect(screen.getByText('7 h asleep of 8 h in bed')).toBeOnTheScreen();
  expect(screen.queryByText(/after waking/)).toBeNull();
});

it('asks before it replaces unsaved answers with a saved night', async () => {
  const app = await openForm();
  await enterSleepTime(app, 'Went to bed', '21:00');
  await pressButton(app, 'Choose another night');
  await answerDateTimePicker('2027-01-11');
  await pressButton(app, 'Discard');
  expect(await screen.findByText('Night before Monday')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '4 of 5 stars' })).toBeChecked();
});

it('restores a deleted night on undo', async () => {
  const app = await openForm(/^Monday, /);
  await pressButton(app, 'Delete this night');
  expect(await screen.findByText(/^No entries yet/)).toBeOnTheScreen();
  await pressButton(app, 'Undo');
  expect(await screen.findByText('Monday · 7 h')).toBeOnTheScreen();
});
