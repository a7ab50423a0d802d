/** @jest-environment node */
import type { GlucoseEntry, Schemas } from '../../src/domain/records';
import { selectIsTokenExpired } from '../../src/redux/account/accountSlice';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { saveRecord, saveRecords } from '../../src/redux/records/recordThunks';
import { COLLECTION_NAMES } from '../../src/storage/collections';
import { buildRecordOfEachCollection } from '../buildRecordOfEachCollection';
import { buildGlucoseEntry } from '../factories/glucoseEntry';
import { HttpDevice } from './HttpDevice';
import { StandInServer, type Fault } from './StandInServer';

let server: StandInServer;
let login: Schemas['LoginRequest'];
let device: HttpDevice;

beforeAll(async () => {
  server = await StandInServer.start();
});

beforeEach(async () => {
  login = await server.createAccount();
  device = new HttpDevice(server.baseUrl);
  await device.signIn(login);
});

afterEach(async () => {
  await device.stop();
  await server.clearFaults();
});

afterAll(() => server.stop());

function saveGlucoseEntry(overrides: Partial<GlucoseEntry> = {}) {
  return device.store.dispatch(
    saveRecord('glucoseEntries', buildGlucoseEntry(overrides)),
  );
}

/** Saves an entry and runs one sync under `fault`, which must leave it queued. */
async function saveDuringFault(fault: Omit<Fault, 'path'>) {
  await server.setFault({ path: '/sync', ...fault });
  const entry = await saveGlucoseEntry();
  await device.runSync();
  expect(device.syncState).toMatchObject({
    hasLastSyncFailed: true,
    pendingCount: 1,
    rejectedKeys: [],
  });
  await server.clearFaults();
  return entry;
}

function getLocalEntries() {
  return selectAllRecords(device.store.getState(), 'glucoseEntries');
}

async function pullServerEntries() {
  return (await server.pullRecords(login)).glucoseEntries ?? [];
}

async function expectStoredOnce(entry: GlucoseEntry) {
  expect(getLocalEntries()).toEqual([entry]);
  expect(await pullServerEntries()).toEqual([entry]);
  expect(device.services.crashReporter.errors).toEqual([]);
}

test('retries after a reply slower than the 10 s timeout', async () => {
  const entry = await saveDuringFault({
    phase: 'afterApplying',
    delaySeconds: 15,
  });

  await device.waitUntilSynced();

  await expectStoredOnce(entry);
});

test('retries after a 5xx', async () => {
  const entry = await saveDuringFault({ statusCode: 503 });

  await device.waitUntilSynced();

  await expectStoredOnce(entry);
});

test('stores a record once if the reply is lost after applying', async () => {
  const entry = await saveDuringFault({
    phase: 'afterApplying',
    statusCode: 502,
  });
  expect(await pullServerEntries()).toEqual([entry]);

  await device.waitUntilSynced();

  await expectStoredOnce(entry);
});

test('keeps an edit made between a lost reply and the retry', async () => {
  const { id } = await saveDuringFault({
    phase: 'afterApplying',
    statusCode: 502,
  });
  const editedEntry = await saveGlucoseEntry({ id, valueMmol: 7.1 });

  await device.waitUntilSynced();

  await expectStoredOnce(editedEntry);
});

test('keeps the queue across a 401 and a new sign-in', async () => {
  const entry = await saveDuringFault({ statusCode: 401 });
  expect(selectIsTokenExpired(device.store.getState())).toBe(true);
  expect(await pullServerEntries()).toEqual([]);

  await device.signIn(login);

  expect(device.syncState.pendingCount).toBe(0);
  await expectStoredOnce(entry);
});

test('keeps a refused record on the phone and syncs the rest of its batch', async () => {
  const invalidEntry = await saveGlucoseEntry({ valueMmol: 99 });
  const validEntry = await saveGlucoseEntry({
    takenAt: '2027-01-11T12:00:00.000Z',
  });

  await device.runSync();

  expect(device.syncState).toMatchObject({
    hasLastSyncFailed: false,
    rejectedKeys: [`glucoseEntries/${invalidEntry.id}`],
  });
  expect(getLocalEntries()).toEqual([invalidEntry, validEntry]);
  expect(await pullServerEntries()).toEqual([validEntry]);
});

test('syncs a refused record once it is corrected', async () => {
  const { id } = await saveGlucoseEntry({ valueMmol: 99 });
  await device.runSync();

  const correctedEntry = await saveGlucoseEntry({ id, valueMmol: 9.9 });
  await device.runSync();

  expect(device.syncState.rejectedKeys).toEqual([]);
  await expectStoredOnce(correctedEntry);
});

test('the real schemas return a record of every collection unchanged', async () => {
  const drafts = buildRecordOfEachCollection();
  const savedRecords: Record<string, unknown> = {};
  for (const name of COLLECTION_NAMES) {
    savedRecords[name] = await device.store.dispatch(
      saveRecords(name, drafts[name]),
    );
  }

  await device.runSync();

  expect(device.syncState).toMatchObject({ pendingCount: 0, rejectedKeys: [] });
  expect(await server.pullRecords(login)).toEqual(savedRecords);
});
