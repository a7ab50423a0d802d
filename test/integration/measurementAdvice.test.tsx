import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { pressButton } from '../actions/controls';
import {
  completeMeasurement,
  enterReading,
  startMeasurement,
} from '../actions/measurement';
import { buildSession } from '../factories/measurementSession';
import { renderApp } from '../renderApp';

const VERY_HIGH = { sys: 185, dia: 112 };
const NORMAL = { sys: 124, dia: 78 };

async function renderRepeatPause() {
  const app = await renderApp();
  await startMeasurement();
  await enterReading(VERY_HIGH);
  return app;
}

/** The first very high reading is in a session from 07:10. */
async function renderUrgentAdvice() {
  const measurementSessions = [
    buildSession({
      date: '2027-01-12',
      time: '07:10',
      readings: [{ sys: 190, dia: 100 }],
    }),
  ];
  const app = await renderApp({ records: { measurementSessions } });
  await startMeasurement();
  await enterReading(VERY_HIGH);
  return app;
}

it('lists the emergency symptoms directly after a very high reading', async () => {
  await renderRepeatPause();
  expect(screen.getByText('Chest pain or pressure')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 112' })).toBeEnabled();
});

it('gives advice before leaving without the repeat', async () => {
  await renderRepeatPause();
  await pressButton('Close');
  expect(screen.getByText(/contact a doctor now/)).toBeOnTheScreen();
});

it('advises reporting the peak when the repeat is lower', async () => {
  const app = await renderRepeatPause();
  await app.advanceTime(5 * 60_000);
  await enterReading({ sys: 150, dia: 92 });
  expect(
    screen.getByText(/tell your doctor about the very high one/),
  ).toBeOnTheScreen();
});

it.each([
  ['Call 112', 'tel:112'],
  ['Call the on-call doctor: 116117', 'tel:116117'],
])('opens the dialer from "%s"', async (name, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderUrgentAdvice();
  await pressButton(name);
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shows the number when the device has no dialer', async () => {
  jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValue(new Error('No handler for tel:112'));
  await renderUrgentAdvice();
  await pressButton('Call 112');
  expect(await screen.findByText(/Please dial 112/)).toBeOnTheScreen();
});

it('shares both very high readings', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: null });
  await renderUrgentAdvice();
  await pressButton('Share these readings');
  expect(share).toHaveBeenLastCalledWith({
    message: [
      'My blood pressure readings',
      '12 January 2027, 07:10: 190/100 mmHg, pulse 68',
      '12 January 2027, 07:30: 185/112 mmHg, pulse 70',
    ].join('\n'),
  });
});

it('displays a low result as low', async () => {
  const low = { sys: 88, dia: 58 };
  await completeMeasurement(await renderApp(), low, low);
  expect(screen.getByText('Low')).toBeOnTheScreen();
});

it('opens the emergency symptoms from a normal result', async () => {
  const app = await renderApp();
  await completeMeasurement(app, NORMAL, NORMAL);
  await pressButton('I feel unwell');
  expect(screen.getByText('Shortness of breath')).toBeOnTheScreen();
});
