import {
  selectIsTokenExpired,
  selectUser,
} from '../../src/redux/account/accountSlice';
import { signIn, signOut } from '../../src/redux/account/accountThunks';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { saveRecord, saveRecords } from '../../src/redux/records/recordThunks';
import { selectSyncState } from '../../src/redux/sync/syncSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { TEST_LOGIN } from '../TestDevice';

const OTHER_LOGIN = { email: 'other@example.org', password: 'other-password' };

const listLocalSessions = device =>
  selectAllRecords(device.store.getState(), 'measurementSessions');
const listServerSessions = (device, email = TEST_LOGIN.email) =>
  device.server.getRecords(email, 'measurementSessions');
const saveSession = (device, session = buildSession()) =>
  device.store.dispatch(saveRecord('measurementSessions', session));
const runSync = device => device.store.dispatch(requestSync());

describe('sync', () => {
  it('sends a saved record by itself', async () => {
    const device = await createTestStore();
    const session = await saveSession(device);

    await device.advanceTime(1000);

    expect(listServerSessions(device)).toEqual([session]);
  });

  it('sends the queue when the connection returns', async () => {
    const device = await createTestStore();
    device.services.network.setOnline(false);
    const session = await saveSession(device);
    await device.advanceTime(60_000);

    device.services.network.setOnline(true);
    await device.advanceTime(0);

    expect(listServerSessions(device)).toEqual([session]);
  });

  it.each([
    [503, 'unavailable'],
    [429, 'rate_limited'],
    [408, 'timeout'],
  ])('retries after status %i', async (status, code) => {
    const device = await createTestStore();
    device.server.failure = { status, code };
    const session = await saveSession(device);
    await device.advanceTime(1000);

    device.server.failure = null;
    await device.advanceTime(2000);

    expect(listServerSessions(device)).toEqual([session]);
  });

  it('sends more than 500 records in batches', async () => {
    const device = await createTestStore();
    const sessions = Array.from({ length: 501 }, () => buildSession());
    await device.store.dispatch(saveRecords('measurementSessions', sessions));
    device.server.requestedUrls.length = 0;

    await runSync(device);

    expect(device.server.requestedUrls).toEqual(['/sync', '/sync', '/content']);
    expect(listServerSessions(device)).toHaveLength(501);
  });

  it('renews the token on the first sync of a day', async () => {
    const device = await createTestStore();
    const firstToken = device.services.tokenStore.token;
    device.services.clock.setNow('2027-01-13T07:30:00Z');

    await runSync(device);

    expect(device.services.tokenStore.token).not.toBe(firstToken);
  });
});

describe('a record that the server refuses', () => {
  async function syncInvalidAndValidSession() {
    const device = await createTestStore();
    const invalid = await saveSession(device);
    const valid = await saveSession(device);
    device.server.invalidRecordIds.add(invalid.id);
    await runSync(device);
    return { device, invalid, valid };
  }

  it('stays on the phone, marked as rejected', async () => {
    const { device, invalid } = await syncInvalidAndValidSession();

    expect(listLocalSessions(device)).toContainEqual(invalid);
    expect(selectSyncState(device.store.getState()).rejectedKeys).toEqual([
      `measurementSessions/${invalid.id}`,
    ]);
  });

  it('does not hold back the others', async () => {
    const { device, valid } = await syncInvalidAndValidSession();

    expect(listServerSessions(device)).toEqual([valid]);
  });

  it('is sent again after an edit', async () => {
    const { device, invalid } = await syncInvalidAndValidSession();
    device.server.invalidRecordIds.clear();

    const edited = await saveSession(device, invalid);
    await runSync(device);

    expect(listServerSessions(device)).toContainEqual(edited);
  });
});

describe('a rejected token', () => {
  async function expireTokenWithQueuedSession() {
    const device = await createTestStore();
    device.server.revokeAllTokens();
    const session = await saveSession(device);
    await runSync(device);
    return { device, session };
  }

  it('asks for a sign-in', async () => {
    const { device } = await expireTokenWithQueuedSession();

    expect(selectIsTokenExpired(device.store.getState())).toBe(true);
  });

  it('keeps the queue for the next sign-in', async () => {
    const { device, session } = await expireTokenWithQueuedSession();

    await device.store.dispatch(signIn(TEST_LOGIN));
    await runSync(device);

    expect(listServerSessions(device)).toEqual([session]);
  });

  it('neither shows nor sends the queue when another user signs in', async () => {
    const { device } = await expireTokenWithQueuedSession();
    device.server.addAccount(OTHER_LOGIN);

    await device.store.dispatch(signIn(OTHER_LOGIN));
    await runSync(device);

    expect(listLocalSessions(device)).toEqual([]);
    expect(listServerSessions(device, OTHER_LOGIN.email)).toEqual([]);
  });
});

describe.each([
  ['signing out', device => device.store.dispatch(signOut())],
  [
    'a sync after the account was deleted',
    device => {
      device.server.deleteAccount(TEST_LOGIN.email);
      return runSync(device);
    },
  ],
])('%s', (_description, leaveAccount) => {
  it("erases the user's database and token", async () => {
    const device = await createTestStore();
    const { id } = selectUser(device.store.getState());
    await saveSession(device);

    await leaveAccount(device);
    await device.advanceTime(1000);

    expect(device.services.storage.getEntries(`ebbwell-${id}`).size).toBe(0);
    expect(device.services.tokenStore.token).toBeNull();
    expect(selectUser(device.store.getState())).toBeNull();
  });
});
