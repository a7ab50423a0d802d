import { buildMedication } from '../factories/medication';
import {
  createReminderDevice,
  listDisplayedIds,
  listTriggerInstants,
  runUntil,
} from './reminderDevice';

const TODAY = '2027-01-12';

describe('refill reminders', () => {
  function createStockedDevice(quantity: number) {
    const stock = { quantity, countedAt: `${TODAY}T06:00:00.000Z` };
    return createReminderDevice({
      medications: [buildMedication({}, { stock })],
    });
  }

  test('come a week before the stock runs out', async () => {
    const device = await createStockedDevice(10);
    expect(listTriggerInstants(device, 'refill')).toEqual([
      '2027-01-15T09:00:00.000Z',
    ]);
  });

  test('come once for a stock that is already low', async () => {
    const device = await createStockedDevice(2);
    expect(listTriggerInstants(device, 'refill')).toEqual([
      `${TODAY}T09:00:00.000Z`,
    ]);
    await runUntil(device, '2027-01-14T06:00Z');
    await device.restart();
    expect(listTriggerInstants(device, 'refill')).toEqual([]);
    expect(listDisplayedIds(device)).toEqual([
      expect.stringMatching(/^refill/),
    ]);
  });
});
