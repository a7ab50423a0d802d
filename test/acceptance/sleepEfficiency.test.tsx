import { screen } from '@testing-library/react-native';
import { pressButton, pressButtons, pressControl } from '../actions/controls';
import { enterSleepTime, openSleepDiary } from '../actions/sleep';
import { renderApp } from '../renderApp';
import { TEST_LOGIN } from '../TestDevice';

it('Sleep efficiency', async () => {
  const app = await renderApp();
  await openSleepDiary();
  await pressButton('Add last night');

  await enterSleepTime('Went to bed', '23:00');
  await enterSleepTime('Got up', '07:00');
  await pressButtons(...Array(3).fill('Increase Time to fall asleep'));
  await pressButtons(...Array(6).fill('Increase Time awake'));

  expect(screen.getByText('88%')).toBeOnTheScreen();
  expect(screen.getByText('7 h asleep of 8 h in bed')).toBeOnTheScreen();

  await pressControl('radio', '4 of 5 stars');
  await pressButton('Save');
  await app.advanceTime(1000);

  expect(
    screen.getByRole('button', { name: /^Last night, .* efficiency 88%$/ }),
  ).toBeOnTheScreen();
  expect(app.server.getRecords(TEST_LOGIN.email, 'sleepEntries')).toMatchObject(
    [{ date: '2027-01-12', latencyMin: 30, awakeMin: 30, rating: 4 }],
  );
});
