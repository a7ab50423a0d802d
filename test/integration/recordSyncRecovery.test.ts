import { signIn, signOut } from '../../src/redux/account/accountThunks';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import {
  deleteRecord,
  saveRecord,
  saveRecords,
} from '../../src/redux/records/recordThunks';
import {
  stopTherapy,
  updateTherapyReminders,
} from '../../src/redux/sleepTherapy/sleepTherapyThunks';
import { selectSyncState } from '../../src/redux/sync/syncSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { createTestStore } from '../createTestStore';
import { buildSession } from '../factories/measurementSession';
import { buildSleepTherapy } from '../factories/sleepTherapy';
import { SimulatedPhone } from '../simulation/SimulatedPhone';
import { TEST_LOGIN } from '../TestDevice';

const COLLECTION = 'measurementSessions';

const listServerSessions = device =>
  device.server.getRecords(TEST_LOGIN.email, COLLECTION);
const runSync = device => device.store.dispatch(requestSync());

async function syncNewSession(device, draft = buildSession()) {
  const session = await device.store.dispatch(saveRecord(COLLECTION, draft));
  await runSync(device);
  return session;
}

describe('after a restored backup', () => {
  async function restoreAfterEdits() {
    const deleted = buildSession();
    const device = await createTestStore({
      records: { [COLLECTION]: [deleted] },
    });
    const { log, user } = device.server.getAccount(TEST_LOGIN.email);
    const restoreBackup = log.createBackup();
    await device.store.dispatch(deleteRecord(COLLECTION, deleted.id));
    const session = await syncNewSession(device);
    restoreBackup();
    return { device, session, user };
  }

  it('the phone sends its records and deletions again', async () => {
    const { device, session } = await restoreAfterEdits();

    await runSync(device);

    expect(listServerSessions(device)).toEqual([session]);
  });

  it('the phone sends them although a new release discarded its cursor', async () => {
    const { device, session, user } = await restoreAfterEdits();
    device.services.storage
      .getEntries(`ebbwell-${user.id}`)
      .set('syncCursor', 'previous release|0:3');

    await runSync(device);

    expect(listServerSessions(device)).toEqual([session]);
  });
});

describe('a new account with the same e-mail', () => {
  async function registerAgain(device, dateOfBirth) {
    device.server.dropAccount(TEST_LOGIN.email);
    await runSync(device);
    device.server.addAccount({ ...TEST_LOGIN, dateOfBirth });
    await device.store.dispatch(signIn(TEST_LOGIN));
    await runSync(device);
  }

  it("receives the phone's records if the date of birth matches", async () => {
    const device = await createTestStore();
    const session = await syncNewSession(device);

    await registerAgain(device, '1958-03-14');

    expect(listServerSessions(device)).toEqual([session]);
  });

  it('neither sees nor receives them with another date of birth', async () => {
    const device = await createTestStore();
    await syncNewSession(device);

    await registerAgain(device, '1960-01-01');

    expect(selectAllRecords(device.store.getState(), COLLECTION)).toEqual([]);
    expect(listServerSessions(device)).toEqual([]);
  });

  it("erases the previous id's database on sign-out", async () => {
    const device = await createTestStore();
    const { user } = device.server.getAccount(TEST_LOGIN.email);
    await registerAgain(device, '1958-03-14');

    await device.store.dispatch(signOut());

    expect(device.services.storage.getEntries(`ebbwell-${user.id}`).size).toBe(
      0,
    );
  });
});

describe('the body limit', () => {
  it('splits a batch that exceeds it', async () => {
    const device = await createTestStore();
    device.server.maxBodyLength = 2000;
    const sessions = Array.from({ length: 20 }, () => buildSession());
    await device.store.dispatch(saveRecords(COLLECTION, sessions));

    await runSync(device);

    expect(listServerSessions(device)).toHaveLength(20);
  });

  it('marks a single record that exceeds it as rejected', async () => {
    const device = await createTestStore();
    device.server.maxBodyLength = 100;

    const { id } = await syncNewSession(device);

    expect(selectSyncState(device.store.getState()).rejectedKeys).toEqual([
      `${COLLECTION}/${id}`,
    ]);
  });
});

describe('a later offline change of a sleep therapy', () => {
  const therapy = buildSleepTherapy();
  const enableReminder = updateTherapyReminders(therapy.id, {
    hasBedtimeReminder: true,
  });

  it.each([
    ['a reminder switch', 'user', enableReminder],
    ['a reminder switch', 'safety', enableReminder],
    ['an ordinary stop', 'safety', stopTherapy(therapy.id, 'user')],
  ] as const)('by %s keeps a %s stop', async (_name, stopReason, change) => {
    const device = await createTestStore({
      records: { sleepTherapies: [therapy] },
    });
    const secondPhone = new SimulatedPhone(device.server);
    await secondPhone.restart();
    await secondPhone.store.dispatch(signIn(TEST_LOGIN));
    await runSync(secondPhone);
    const stopped = await device.store.dispatch(
      stopTherapy(therapy.id, stopReason),
    );
    await runSync(device);
    secondPhone.clockOffsetMs = Date.parse('2027-01-13T12:00:00Z') - Date.now();

    await secondPhone.store.dispatch(change);
    await runSync(secondPhone);

    expect(
      selectAllRecords(secondPhone.store.getState(), 'sleepTherapies'),
    ).toEqual([stopped]);
  });
});
