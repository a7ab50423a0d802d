import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createRuntime } from '../../src/runtime/createRuntime';
import { buildMedication } from '../factories/medication';
import {
  createReminderDevice,
  listDisplayedIds,
  runUntil,
} from './reminderDevice';

/** Presses the first notification whose id starts with `idPrefix` while the app is closed. */
async function launchFromNotification(idPrefix: string) {
  const stock = { quantity: 2, countedAt: '2027-01-12T05:00:00.000Z' };
  const device = await createReminderDevice({
    now: '2027-01-12T07:00+01:00',
    medications: [buildMedication({}, { stock })],
    profile: { measurementFrequency: 'daily' },
  });
  const { reminderScheduler } = device.services;
  await runUntil(device, '2027-01-12T10:00+01:00');
  await device.runtime.stop();
  reminderScheduler.clearEventHandler();
  const id = listDisplayedIds(device).find(text => text.startsWith(idPrefix));
  await reminderScheduler.pressNotification(id ?? idPrefix);
  await render(<App runtime={createRuntime(device.services)} />);
  await act(() => device.advanceTime(1000));
}

test('a measurement reminder opens the flow from a cold start', async () => {
  await launchFromNotification('measurement');
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('a dose reminder opens its dose from a cold start', async () => {
  await launchFromNotification('dose');
  expect(screen.getByText('Dose at 08:00')).toBeOnTheScreen();
  expect(screen.getByText(/Ramipril/)).toBeOnTheScreen();
});

test('a refill reminder opens its medication from a cold start', async () => {
  await launchFromNotification('refill');
  expect(screen.getByDisplayValue('Ramipril')).toBeOnTheScreen();
});
