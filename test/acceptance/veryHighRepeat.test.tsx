import { screen } from '@testing-library/react-native';
import { enterReading, startMeasurement } from '../actions/measurement';
import { renderApp } from '../renderApp';

it('Very high repeat', async () => {
  const app = await renderApp();
  await startMeasurement();

  await enterReading({ sys: 185, dia: 112 });
  await app.advanceTime(5 * 60_000);
  await enterReading({ sys: 185, dia: 112 });

  expect(
    screen.getByRole('heading', { name: 'Please contact a doctor now' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 112' })).toBeEnabled();
});
