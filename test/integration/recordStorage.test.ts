import {
  selectAllRecords,
  selectRecordsInRange,
} from '../../src/redux/records/recordSelectors';
import { selectHasUnreadableData } from '../../src/redux/records/recordsSlice';
import {
  deleteRecord,
  saveRecord,
  updateRecord,
} from '../../src/redux/records/recordThunks';
import { languageOverrideChanged } from '../../src/redux/preferences/preferencesSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { TEST_LOGIN } from '../TestDevice';

const JANUARY_KEY = 'records/measurementSessions/2027-01';

const listSessions = device =>
  selectAllRecords(device.store.getState(), 'measurementSessions');

const saveSession = (device, options?) =>
  device.store.dispatch(
    saveRecord('measurementSessions', buildSession(options)),
  );

function getUserEntries(device) {
  const { user } = device.server.getAccount(TEST_LOGIN.email);
  return device.services.storage.getEntries(`ebbwell-${user.id}`);
}

describe('record storage', () => {
  it('keeps a record that was saved offline across a restart', async () => {
    const device = await createTestStore();
    device.services.network.setOnline(false);
    const session = await saveSession(device);

    await device.restart();

    expect(listSessions(device)).toEqual([session]);
  });

  it('does not show a record whose write failed', async () => {
    const device = await createTestStore();
    device.services.storage.shouldFailWrites = true;

    await expect(saveSession(device)).rejects.toThrow('write failed');

    expect(listSessions(device)).toEqual([]);
  });

  it('applies two simultaneous updates one after the other', async () => {
    const device = await createTestStore();
    const { id } = await saveSession(device, { avgPulse: 60 });
    const incrementPulse = () =>
      device.store.dispatch(
        updateRecord('measurementSessions', id, session => ({
          ...session,
          avgPulse: session.avgPulse + 1,
        })),
      );

    await Promise.all([incrementPulse(), incrementPulse()]);

    expect(listSessions(device)[0].avgPulse).toBe(62);
  });

  it('stamps an edit after the previous version when the clock is behind', async () => {
    const device = await createTestStore({ now: '2027-01-12T10:00:00Z' });
    const session = await saveSession(device);
    await device.store.dispatch(
      deleteRecord('measurementSessions', session.id),
    );
    device.services.clock.setNow('2026-01-01T00:00:00Z');

    const restored = await saveSession(device, session);

    expect(restored.updatedAt).toBe('2027-01-12T10:00:00.002Z');
  });

  it('finds a record under its new date after the date was edited', async () => {
    const device = await createTestStore();
    const session = await saveSession(device, { date: '2027-01-11' });

    await saveSession(device, { ...session, date: '2026-12-30' });

    const listRange = (from, to) =>
      selectRecordsInRange(
        device.store.getState(),
        'measurementSessions',
        from,
        to,
      );
    expect(listRange('2026-12-30', '2026-12-30')).toHaveLength(1);
    expect(listRange('2026-12-31', '2027-01-12')).toHaveLength(0);
  });

  it('loads old months after start-up, also offline', async () => {
    const session = buildSession({ date: '2023-05-02' });
    const device = await createTestStore({
      records: { measurementSessions: [session] },
    });
    device.services.network.setOnline(false);

    await device.restart();
    await device.store.dispatch(requestSync());

    expect(listSessions(device)).toEqual([session]);
  });

  it('fails to start, and writes nothing, while the storage cannot be read', async () => {
    const device = await createTestStore();
    await device.runtime.stop();
    const entriesBefore = new Map(getUserEntries(device));
    device.services.storage.shouldFailReads = true;

    await device.restart();

    expect(device.runtime.getState().status).toBe('failed');
    expect(getUserEntries(device)).toEqual(entriesBefore);
  });
});

describe.each([
  ['is not JSON', '{"version":1,"entr'],
  ['has a later format version', '{"version":2,"entries":[]}'],
])('a stored month that %s', (_description, unreadableValue) => {
  const session = buildSession({ date: '2027-01-05' });

  async function restartWithUnreadableMonth() {
    const device = await createTestStore({
      records: { measurementSessions: [session] },
    });
    getUserEntries(device).set(JANUARY_KEY, unreadableValue);
    await device.restart();
    return device;
  }

  it('is reported', async () => {
    const device = await restartWithUnreadableMonth();

    expect(selectHasUnreadableData(device.store.getState())).toBe(true);
  });

  it('stays untouched when a record is saved in that month', async () => {
    const device = await restartWithUnreadableMonth();

    await saveSession(device);

    expect(getUserEntries(device).get(JANUARY_KEY)).toBe(unreadableValue);
  });

  it('does not keep a new record from surviving a restart', async () => {
    const device = await restartWithUnreadableMonth();
    device.services.network.setOnline(false);
    const saved = await saveSession(device);

    await device.restart();

    expect(listSessions(device)).toContainEqual(saved);
  });

  it('gets its records back from the server', async () => {
    const device = await restartWithUnreadableMonth();

    await device.store.dispatch(requestSync());

    expect(listSessions(device)).toEqual([session]);
  });
});

describe('an unreadable settings value', () => {
  it('stays untouched when the setting changes', async () => {
    const device = await createTestStore();
    await device.runtime.stop();
    const entries = device.services.storage.getEntries('ebbwell-device');
    entries.set('slices/preferences', '{"broken');
    await device.restart();

    device.store.dispatch(languageOverrideChanged('de'));
    await device.restart();

    expect(entries.get('slices/preferences')).toBe('{"broken');
    expect(device.store.getState().preferences.languageOverride).toBe('de');
  });
});
