import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../../src/domain/localTime';
import { createNaturalId } from '../../src/domain/recordIds';
import { signIn } from '../../src/redux/account/accountThunks';
import {
  selectAllRecords,
  selectRecordById,
} from '../../src/redux/records/recordSelectors';
import { deleteRecord, saveRecord } from '../../src/redux/records/recordThunks';
import { selectSyncState } from '../../src/redux/sync/syncSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { FakeApiServer } from '../fakes/FakeApiServer';
import { SimulatedPhone } from './SimulatedPhone';

const LOGIN = { email: 'member@example.org', password: 'correct horse' };
const COLLECTION = 'chatMessages';
const RECORD_IDS = Array.from({ length: 8 }, (_, index) =>
  createNaturalId('simulation', String(index)),
);

function buildStep(type, fields = {}) {
  return fc.record({
    type: fc.constant(type),
    phoneIndex: fc.nat(2),
    ...fields,
  });
}

const recordId = fc.constantFrom(...RECORD_IDS);
const stepArbitrary = fc.oneof(
  { weight: 5, arbitrary: buildStep('save', { id: recordId }) },
  { weight: 2, arbitrary: buildStep('delete', { id: recordId }) },
  { weight: 3, arbitrary: buildStep('sync') },
  buildStep('startSync'),
  buildStep('restart'),
  buildStep('crash', { writeCount: fc.integer({ min: 1, max: 4 }) }),
  buildStep('setNetwork', {
    fault: fc.constantFrom('none', 'none', 'lostRequest', 'lostReply'),
  }),
  buildStep('setClock', {
    offsetMs: fc.constantFrom(0, -HOUR_MS, HOUR_MS, -400 * DAY_MS, 60 * DAY_MS),
  }),
  buildStep('wait', { durationMs: fc.constantFrom(1, 1000, 45 * DAY_MS) }),
);

/** Runs `steps`, then lets every phone sync without faults. */
async function runSimulation(steps) {
  const server = new FakeApiServer();
  const { log } = server.addAccount(LOGIN);
  log.pageSize = 3;
  const phones = [0, 1, 2].map(() => new SimulatedPhone(server));
  const confirmedSaves = [];
  const confirmedDeletions = [];
  const attemptedDeletionIds = new Set();
  for (const phone of phones) {
    await phone.restart();
    await phone.store.dispatch(signIn(LOGIN));
  }

  const stepHandlers = {
    async save(phone, { id }, stepIndex) {
      const text = `step ${stepIndex}`;
      const draft = { id, text, sender: 'user', flowId: 'test', card: null };
      confirmedSaves.push(
        await phone.store.dispatch(saveRecord(COLLECTION, draft)),
      );
    },
    async delete(phone, { id }) {
      const record = selectRecordById(phone.store.getState(), COLLECTION, id);
      if (record) {
        attemptedDeletionIds.add(id);
        await phone.store.dispatch(deleteRecord(COLLECTION, id));
        confirmedDeletions.push(record);
      }
    },
    sync: phone => phone.store.dispatch(requestSync()),
    startSync(phone) {
      phone.store.dispatch(requestSync());
    },
    restart: phone => phone.restart(),
    crash: (phone, { writeCount }) => phone.crashAtWrite(writeCount),
    setNetwork: (phone, { fault }) => (phone.networkFault = fault),
    setClock: (phone, { offsetMs }) => (phone.clockOffsetMs = offsetMs),
    wait: (_phone, { durationMs }) =>
      jest.setSystemTime(Date.now() + durationMs),
  };

  for (const [stepIndex, step] of steps.entries()) {
    const phone = phones[step.phoneIndex];
    if (phone.hasCrashed) {
      await phone.restart();
    }
    try {
      await stepHandlers[step.type](phone, step, stepIndex);
    } catch (error) {
      if (!phone.hasCrashed) {
        throw error;
      }
    }
  }

  for (const phone of [...phones, ...phones]) {
    phone.networkFault = 'none';
    await phone.restart();
    await phone.store.dispatch(requestSync());
  }
  jest.clearAllTimers();
  return {
    log,
    states: phones.map(phone => phone.store.getState()),
    confirmedSaves,
    confirmedDeletions,
    attemptedDeletionIds,
  };
}

const outcomes = [];

beforeAll(async () => {
  const stepLists = await fc.sample(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' }),
    { seed: 20270112, numRuns: 100 },
  );
  for (const steps of stepLists) {
    outcomes.push(await runSimulation(steps));
  }
}, 180_000);

const sortById = records =>
  [...records].sort((left, right) => left.id.localeCompare(right.id));

describe('three phones with wrong clocks, lost replies and crashes', () => {
  it("end with exactly the server's records, each once", () =>
    outcomes.forEach(({ log, states }) => {
      for (const state of states) {
        expect(sortById(selectAllRecords(state, COLLECTION))).toEqual(
          sortById(log.listRecords(COLLECTION)),
        );
        expect(selectSyncState(state).pendingCount).toBe(0);
      }
    }));

  it('lose a confirmed save only to an edit or deletion that is not older', () =>
    outcomes.forEach(({ log, confirmedSaves, attemptedDeletionIds }) => {
      const lostSaves = confirmedSaves.filter(({ id, updatedAt }) => {
        const change = log.findChange(COLLECTION, id);
        return (
          !change ||
          change.updatedAt < updatedAt ||
          (change.record === null && !attemptedDeletionIds.has(id))
        );
      });
      expect(lostSaves).toEqual([]);
    }));

  it('never bring back the version that a confirmed deletion removed', () =>
    outcomes.forEach(({ log, confirmedDeletions }) => {
      const revived = confirmedDeletions.filter(
        ({ id, updatedAt }) =>
          log.findChange(COLLECTION, id).updatedAt <= updatedAt,
      );
      expect(revived).toEqual([]);
    }));
});
