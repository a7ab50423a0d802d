import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { saveRecord } from '../../src/redux/records/recordThunks';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { listRequestChanges } from '../fakes/FakeSyncLog';
import { TEST_LOGIN } from '../TestDevice';

const OLD_SESSION = buildSession({ date: '2023-05-02' });

const listSessions = device =>
  selectAllRecords(device.store.getState(), 'measurementSessions');

const createDevice = () =>
  createTestStore({ records: { measurementSessions: [OLD_SESSION] } });

async function restartAndSyncInBackground(device) {
  await device.runtime.stop();
  device.services.appLifecycle.setForeground(false);
  device.services.network.setOnline(true);
  await device.restart();
  await device.store.dispatch(requestSync());
}

function syncInForeground(device) {
  device.services.appLifecycle.setForeground(true);
  return device.store.dispatch(requestSync());
}

describe('a sync after a launch in the background', () => {
  it('leaves old months unread', async () => {
    const device = await createDevice();

    await restartAndSyncInBackground(device);

    expect(listSessions(device)).toEqual([]);
  });

  it('applies the deletion of a record in an unread month', async () => {
    const device = await createDevice();
    device.server.getAccount(TEST_LOGIN.email).log.putChange({
      collection: 'measurementSessions',
      id: OLD_SESSION.id,
      updatedAt: '2027-01-12T06:00:00.000Z',
      record: null,
    });

    await restartAndSyncInBackground(device);
    await syncInForeground(device);

    expect(listSessions(device)).toEqual([]);
  });

  it('sends nothing again because of an unreadable old month', async () => {
    const device = await createDevice();
    const { log, user } = device.server.getAccount(TEST_LOGIN.email);
    device.services.storage
      .getEntries(`ebbwell-${user.id}`)
      .set('records/doseEvents/2023-05', '{"broken');
    await device.restart();
    await syncInForeground(device);
    const exchangeChanges = jest.spyOn(log, 'exchangeChanges');

    await restartAndSyncInBackground(device);

    const requests = exchangeChanges.mock.calls.map(([request]) => request);
    expect(requests).not.toEqual([]);
    expect(requests.flatMap(listRequestChanges)).toEqual([]);
  });

  it("leaves an unread month's pending edit to the next foreground sync", async () => {
    const device = await createDevice();
    device.services.network.setOnline(false);
    const edited = await device.store.dispatch(
      saveRecord('measurementSessions', { ...OLD_SESSION, avgPulse: 80 }),
    );

    await restartAndSyncInBackground(device);
    await syncInForeground(device);

    expect(
      device.server.getRecords(TEST_LOGIN.email, 'measurementSessions'),
    ).toEqual([edited]);
  });
});
