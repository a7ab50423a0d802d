import { startProtocolWeek } from '../../src/redux/protocolWeek/protocolWeekThunks';
import { saveRecord } from '../../src/redux/records/recordThunks';
import { buildSession } from '../factories/measurementSession';
import {
  createReminderDevice,
  listTriggerInstants,
  listTriggerTimes,
} from './reminderDevice';

const TODAY = '2027-01-12';

describe('measurement reminders', () => {
  const options = { now: `${TODAY}T06:00+01:00`, medications: [] };

  test('come on Monday and Thursday between weeks', async () => {
    const device = await createReminderDevice({
      ...options,
      profile: { measurementFrequency: 'twiceWeekly' },
    });
    expect(listTriggerInstants(device).slice(0, 3)).toEqual([
      '2027-01-14T06:30:00.000Z',
      '2027-01-14T18:30:00.000Z',
      '2027-01-18T06:30:00.000Z',
    ]);
  });

  test('cover the 14 slots of a protocol week', async () => {
    const device = await createReminderDevice(options);
    await device.store.dispatch(startProtocolWeek());
    await device.advanceTime(0);
    expect(listTriggerInstants(device)).toHaveLength(14);
  });

  test.each([
    ['05:30', ['19:30']],
    ['05:29', ['07:30', '19:30']],
  ])('a session at %s leaves %j', async (time, expected) => {
    const device = await createReminderDevice({
      ...options,
      profile: { measurementFrequency: 'daily' },
    });
    await device.store.dispatch(
      saveRecord('measurementSessions', buildSession({ date: TODAY, time })),
    );
    await device.advanceTime(0);
    expect(listTriggerTimes(device, `measurement/${TODAY}`)).toEqual(expected);
  });
});
