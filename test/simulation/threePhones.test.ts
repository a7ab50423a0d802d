import * as fc from 'fast-check';
import { DAY_MS, HOUR_MS } from '../../src/domain/localTime';
import { COLLECTION_NAMES } from '../../src/storage/collections';
import { SyncSimulation } from './SyncSimulation';

function buildStep(type, fields = {}) {
  return fc.record({
    type: fc.constant(type),
    phoneIndex: fc.nat(2),
    ...fields,
  });
}

const recordIndex = fc.nat(7);
const accountIndex = fc.constantFrom(0, 0, 1);
const stepArbitrary = fc.oneof(
  { weight: 16, arbitrary: buildStep('save', { recordIndex }) },
  { weight: 6, arbitrary: buildStep('delete', { recordIndex }) },
  { weight: 9, arbitrary: buildStep('sync') },
  { weight: 3, arbitrary: buildStep('startSync') },
  { weight: 2, arbitrary: buildStep('restart') },
  {
    weight: 3,
    arbitrary: buildStep('crash', {
      writeCount: fc.integer({ min: 1, max: 4 }),
    }),
  },
  {
    weight: 4,
    arbitrary: buildStep('setNetwork', {
      fault: fc.oneof(
        fc.constant('none'),
        fc.constantFrom('lostRequest', 'lostReply', 'timeout', 'serverError'),
      ),
    }),
  },
  {
    weight: 3,
    arbitrary: buildStep('setClock', {
      offsetMs: fc.constantFrom(
        0,
        -HOUR_MS,
        HOUR_MS,
        -400 * DAY_MS,
        60 * DAY_MS,
      ),
    }),
  },
  {
    weight: 3,
    arbitrary: buildStep('wait', {
      durationMs: fc.constantFrom(1, 1000, 45 * DAY_MS),
    }),
  },
  {
    weight: 2,
    arbitrary: buildStep('setDisk', {
      isFull: fc.constantFrom(true, false, false),
    }),
  },
  { weight: 2, arbitrary: buildStep('signIn', { accountIndex }) },
  buildStep('revokeTokens'),
  buildStep('createBackup'),
  buildStep('restoreBackup'),
  buildStep('deleteAccount'),
);

const simulations = [];

beforeAll(async () => {
  // redux-persist logs each write that a full disk or a crash rejects.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const stepLists = await fc.sample(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 80, size: 'max' }),
    { seed: 20270112, numRuns: 40 },
  );
  for (const [runIndex, steps] of stepLists.entries()) {
    const simulation = new SyncSimulation(runIndex);
    await simulation.runSteps(steps);
    simulations.push(simulation.outcome);
  }
}, 600_000);

const listAll = field => simulations.flatMap(outcome => outcome[field]);

describe('three phones under faults', () => {
  it('save records of every collection', () => {
    const saves = listAll('accounts').flatMap(
      ({ confirmedSaves }) => confirmedSaves,
    );
    expect(new Set(saves.map(({ collection }) => collection))).toEqual(
      new Set(COLLECTION_NAMES),
    );
  });

  it("end with exactly the server's records, each once", () =>
    listAll('finalStates').forEach(({ local, remote, pendingCount }) => {
      expect(local).toEqual(remote);
      expect(pendingCount).toBe(0);
    }));

  it('lose a confirmed save only to an edit or deletion that is not older', () =>
    listAll('accounts').forEach(
      ({ log, confirmedSaves, attemptedDeletionIds }) => {
        const lostSaves = confirmedSaves.filter(
          ({ collection, id, updatedAt }) => {
            const change = log.findChange(collection, id);
            return (
              !change ||
              change.updatedAt < updatedAt ||
              (change.record === null && !attemptedDeletionIds.has(id))
            );
          },
        );
        expect(lostSaves).toEqual([]);
      },
    ));

  it('never bring back the version that a confirmed deletion removed', () =>
    listAll('accounts').forEach(({ log, confirmedDeletions }) => {
      const revived = confirmedDeletions.filter(
        ({ collection, id, updatedAt }) =>
          log.findChange(collection, id).updatedAt <= updatedAt,
      );
      expect(revived).toEqual([]);
    }));

  it("never send a record to another user's account", () =>
    listAll('accounts').forEach(({ log, login }) => {
      const records = COLLECTION_NAMES.flatMap(name => log.listRecords(name));
      expect(records.filter(({ owner }) => owner !== login.email)).toEqual([]);
    }));

  it('reject a save on a full disk and never show it', () => {
    expect(new Set(listAll('fullDiskResults'))).toEqual(
      new Set(['rejected, hidden']),
    );
  });

  it("erase a deleted account's database", () => {
    expect(new Set(listAll('keyCountsAfterDeletion'))).toEqual(new Set([0]));
  });
});
