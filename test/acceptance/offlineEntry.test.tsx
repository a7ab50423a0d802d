import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../actions/controls';
import { openGlucoseDiary, submitGlucoseValue } from '../actions/glucose';
import { buildProfile } from '../factories/profile';
import { renderApp } from '../renderApp';
import { TEST_LOGIN } from '../TestDevice';

it('Offline entry', async () => {
  const app = await renderApp({
    records: {
      profiles: [buildProfile({ hasType2Diabetes: true, glucoseUnit: 'mmol' })],
    },
  });
  await act(() => app.services.network.setOnline(false));
  await openGlucoseDiary();

  await pressButton('Add blood sugar');
  await submitGlucoseValue(app, '6.4');
  await app.advanceTime(1000);

  expect(
    screen.getByRole('button', { name: '6.4 mmol/L, 07:30, fasting' }),
  ).toBeOnTheScreen();
  expect(app.server.getRecords(TEST_LOGIN.email, 'glucoseEntries')).toEqual([]);

  await act(() => app.services.network.setOnline(true));
  await app.advanceTime(1000);

  expect(
    app.server.getRecords(TEST_LOGIN.email, 'glucoseEntries'),
  ).toMatchObject([
    { valueMmol: 6.4, context: 'fasting', utcOffsetMinutes: 60 },
  ]);
});
