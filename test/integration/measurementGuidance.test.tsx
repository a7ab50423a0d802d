import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton } from '../actions/controls';
import {
  completeMeasurement,
  enterReading,
  openMeasurement,
  startMeasurement,
} from '../actions/measurement';
import { buildSession } from '../factories/measurementSession';
import { buildMedication } from '../factories/medication';
import { renderApp } from '../renderApp';

it('teaches the cuff position the first time', async () => {
  await renderApp();
  await openMeasurement();
  expect(screen.getByText('Where the cuff goes')).toBeOnTheScreen();
});

it('teaches the cuff position only on request later', async () => {
  await renderApp({
    records: { measurementSessions: [buildSession()] },
  });
  await openMeasurement();
  expect(screen.queryByText('Where the cuff goes')).toBeNull();
  await pressButton('Show me posture and cuff');
  expect(screen.getByText('Where the cuff goes')).toBeOnTheScreen();
});

it('changes from inhaling to exhaling after 4 seconds of rest', async () => {
  const app = await renderApp();
  await openMeasurement();
  await pressButton('Rest 5 minutes with me first');
  expect(screen.getByText('Breathe in')).toBeOnTheScreen();
  await app.advanceTime(4250);
  expect(screen.getByText('Breathe out')).toBeOnTheScreen();
});

it('announces a very high reading to the screen reader', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp();
  await startMeasurement();
  await enterReading({ sys: 185, dia: 112 });
  expect(announce).toHaveBeenLastCalledWith(
    expect.stringMatching(/^185 over 112 is very high.*call 112/),
  );
});

it('keeps urgent advice on Home across restarts until it is acknowledged', async () => {
  const measurementSessions = ['07:00', '07:10'].map(time =>
    buildSession({ time, readings: [{ sys: 185, dia: 112 }] }),
  );
  const app = await renderApp({ records: { measurementSessions } });
  await app.restart();
  await pressButton('I have read this advice');
  await app.restart();
  expect(screen.queryByText('Please contact a doctor now')).toBeNull();
});

it('starts a week from a second high result', async () => {
  const app = await renderApp({
    records: { measurementSessions: [buildSession({ avgSys: 165 })] },
  });
  const high = { sys: 162, dia: 95 };
  await completeMeasurement(app, high, high);
  await pressButton('Start a measurement week');
  expect(await screen.findByText('1 of 14')).toBeOnTheScreen();
});

it.each([
  [128, 1],
  [78, 0],
])(
  'after two readings of systolic %i shows %i dose rows',
  async (sys, expectedCount) => {
    const app = await renderApp({
      records: { medications: [buildMedication()] },
    });
    await completeMeasurement(app, { sys, dia: 55 }, { sys, dia: 55 });
    expect(screen.queryAllByText(/Ramipril/)).toHaveLength(expectedCount);
  },
);

it('advises on Home, offline, after leaving before the repeat', async () => {
  const app = await renderApp();
  await act(() => app.services.network.setOnline(false));
  await startMeasurement();
  await enterReading({ sys: 185, dia: 112 });
  await pressButton('Close');
  await pressButton('Leave');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /measure again from 07:35/,
  );
});

it('advises reporting the peak after a lower repeat in a separate session', async () => {
  const measurementSessions = [
    buildSession({
      date: '2027-01-12',
      time: '06:50',
      readings: [{ sys: 185, dia: 112 }],
    }),
  ];
  const app = await renderApp({ records: { measurementSessions } });
  await completeMeasurement(app, { sys: 140, dia: 88 }, { sys: 140, dia: 88 });
  expect(
    screen.getByText(/tell your doctor about the very high one/),
  ).toBeOnTheScreen();
});
