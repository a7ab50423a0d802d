import { screen } from '@testing-library/react-native';
import { enterSleepTime, openSleepDiary, pressButton } from '../actions/sleep';
import { renderApp } from '../renderApp';
import { TEST_LOGIN } from '../TestDevice';

it('Sleep efficiency', async () => {
  const app = await renderApp();
  await openSleepDiary(app);
  await pressButton(app, 'Add last night');

  await enterSleepTime(app, 'Went to bed', '23:00');
  await enterSleepTime(app, 'Got up', '07:00');
  await pressButton(app, 'Increase Time to fall asleep', 3);
  await pressButton(app, 'Increase Time awake', 6);

  expect(screen.getByText('88%')).toBeOnTheScreen();
  expect(screen.getByText('7 h asleep of 8 h in bed')).toBeOnTheScreen();

  await app.user.press(screen.getByRole('radio', { name: '4 of 5 stars' }));
  await pressButton(app, 'Save');
  await app.advanceTime(1000);

  expect(
    screen.getByRole('button', { name: /^Last night, .* efficiency 88%$/ }),
  ).toBeOnTheScreen();
  expect(app.server.getRecords(TEST_LOGIN.email, 'sleepEntries')).toMatchObject(
    [{ date: '2027-01-12', latencyMin: 30, awakeMin: 30, rating: 4 }],
  );
});
