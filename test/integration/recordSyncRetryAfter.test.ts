import { saveRecord } from '../../src/redux/records/recordThunks';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { TEST_LOGIN } from '../TestDevice';

const saveSession = device =>
  device.store.dispatch(saveRecord('measurementSessions', buildSession()));
const runSync = device => device.store.dispatch(requestSync());
const listServerSessions = device =>
  device.server.getRecords(TEST_LOGIN.email, 'measurementSessions');

/** At 07:30, the server refuses one session with `Retry-After: 60`. */
async function createThrottledDevice(status = 429) {
  const device = await createTestStore({ now: '2027-01-12T07:30:00Z' });
  device.server.failure = { status, code: 'refused', retryAfterSeconds: 60 };
  await saveSession(device);
  await runSync(device);
  device.server.failure = null;
  device.server.requestedUrls.length = 0;
  return device;
}

test.each([429, 503])('status %i delays the retry by 60 s', async status => {
  const device = await createThrottledDevice(status);

  await device.advanceTime(60_000);
  expect(device.server.requestedUrls).toEqual([]);
  await device.advanceTime(2000);
  expect(listServerSessions(device)).toHaveLength(1);
});

test.each([
  ['an edit', saveSession, 2],
  ['a requested sync', runSync, 1],
])('%s waits for the retry', async (_name, triggerSync, expectedCount) => {
  const device = await createThrottledDevice();

  await triggerSync(device);

  await device.advanceTime(60_000);
  expect(device.server.requestedUrls).toEqual([]);
  await device.advanceTime(2000);
  expect(listServerSessions(device)).toHaveLength(expectedCount);
});

test('the delay elapses while the app is suspended', async () => {
  const device = await createThrottledDevice();
  device.services.clock.setNow('2027-01-12T07:31:00Z');

  await runSync(device);

  expect(listServerSessions(device)).toHaveLength(1);
});

test('the retry runs although the clock was set back', async () => {
  const device = await createThrottledDevice();
  device.services.clock.setNow('2027-01-12T06:30:00Z');

  await device.advanceTime(62_000);

  expect(listServerSessions(device)).toHaveLength(1);
});
