import { screen } from '@testing-library/react-native';
import { enterReading, startMeasurement } from '../actions/measurement';
import { renderApp } from '../renderApp';
import { TEST_LOGIN } from '../TestDevice';

it('Invalid reading', async () => {
  const app = await renderApp();
  await startMeasurement();

  await enterReading({ sys: 80, dia: 90 });
  await app.advanceTime(1000);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Systolic must be higher than diastolic/,
  );
  expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
  expect(
    app.server.getRecords(TEST_LOGIN.email, 'measurementSessions'),
  ).toEqual([]);
});
