import { selectFeedbackQueue } from '../../src/redux/feedback/feedbackSlice';
import { selectMeasurementFlow } from '../../src/redux/measurement/measurementFlowSlice';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { selectHasUnreadableData } from '../../src/redux/records/recordsSlice';
import { selectSyncState } from '../../src/redux/sync/syncSlice';
import { TestDevice } from '../TestDevice';
// Written by release 1.0.0 and never edited: a record of every collection, then,
// offline, a deletion, feedback and a measurement's first reading. It omits the content cache.
import databases from './storage-1.0.0.json';

const partitions = Object.values(databases)
  .flatMap(Object.entries)
  .filter(([key]) => key.startsWith('records/'))
  .map(([key, value]) => [key.split('/')[1], JSON.parse(value).entries]);

async function openReleasedStorage() {
  const device = new TestDevice({ isSignedIn: false });
  const { network, storage, tokenStore } = device.services;
  for (const [name, values] of Object.entries(databases)) {
    await storage.openDatabase(name).setMany(values);
  }
  await tokenStore.writeToken('token');
  network.setOnline(false);
  await device.start();
  return device.store.getState();
}

describe('storage written by 1.0.0', () => {
  it('has no unreadable value', async () => {
    expect(selectHasUnreadableData(await openReleasedStorage())).toBe(false);
  });

  it.each(partitions)('keeps its %s', async (collection, entries) => {
    const state = await openReleasedStorage();
    expect(selectAllRecords(state, collection)).toEqual(
      entries.flatMap(({ record }) => record ?? []),
    );
  });

  it('keeps the unsent reading and deletion pending', async () => {
    const state = await openReleasedStorage();
    expect(selectSyncState(state).pendingCounts).toEqual({
      glucoseEntries: 1,
      measurementSessions: 1,
    });
  });

  it('keeps the unsent feedback', async () => {
    expect(selectFeedbackQueue(await openReleasedStorage())).toMatchObject([
      { text: 'Larger digits' },
    ]);
  });

  it('keeps the unfinished measurement', async () => {
    expect(selectMeasurementFlow(await openReleasedStorage())).toMatchObject({
      isPrepared: true,
      isClosed: false,
    });
  });
});
