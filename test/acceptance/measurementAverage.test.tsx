import { screen } from '@testing-library/react-native';
import { completeMeasurement } from '../actions/measurement';
import { renderApp } from '../renderApp';
import { TEST_LOGIN } from '../TestDevice';

it('Measurement average', async () => {
  const app = await renderApp();

  await completeMeasurement(app, { sys: 142, dia: 88 }, { sys: 138, dia: 84 });
  await app.advanceTime(1000);

  expect(screen.getByText('140/86')).toBeOnTheScreen();
  expect(screen.getByText('Elevated')).toBeOnTheScreen();
  expect(
    app.server.getRecords(TEST_LOGIN.email, 'measurementSessions'),
  ).toMatchObject([
    {
      avgSys: 140,
      avgDia: 86,
      category: 'elevated',
      readings: [
        { sys: 142, dia: 88 },
        { sys: 138, dia: 84 },
      ],
    },
  ]);
});
