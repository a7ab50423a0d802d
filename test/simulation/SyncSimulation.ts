import { createNaturalId } from '../../src/domain/recordIds';
import type { AnyRecord, CollectionName } from '../../src/domain/records';
import {
  selectIsSignedIn,
  selectUser,
} from '../../src/redux/account/accountSlice';
import { signIn } from '../../src/redux/account/accountThunks';
import {
  selectAllRecords,
  selectRecordById,
} from '../../src/redux/records/recordSelectors';
import { deleteRecord, saveRecord } from '../../src/redux/records/recordThunks';
import { selectSyncState } from '../../src/redux/sync/syncSlice';
import { requestSync } from '../../src/redux/sync/syncThunks';
import { COLLECTION_NAMES } from '../../src/storage/collections';
import { DatabaseClosedError } from '../../src/storage/Database';
import { buildRecordOfEachCollection } from '../buildRecordOfEachCollection';
import { FakeApiServer } from '../fakes/FakeApiServer';
import { SimulatedPhone, type NetworkFault } from './SimulatedPhone';

const SAMPLE_RECORDS = buildRecordOfEachCollection();

export type Step = { phoneIndex: number } & (
  | { type: 'save' | 'delete'; recordIndex: number }
  | { type: 'crash'; writeCount: number }
  | { type: 'setNetwork'; fault: NetworkFault }
  | { type: 'setClock'; offsetMs: number }
  | { type: 'setDisk'; isFull: boolean }
  | { type: 'wait'; durationMs: number }
  | { type: 'signIn'; accountIndex: 0 | 1 }
  | {
      type:
        | 'sync'
        | 'startSync'
        | 'restart'
        | 'revokeTokens'
        | 'createBackup'
        | 'restoreBackup'
        | 'deleteAccount';
    }
);

interface RecordVersion {
  collection: CollectionName;
  id: string;
  updatedAt: string;
}

function createAccount(server: FakeApiServer, email: string) {
  const login = { email, password: 'correct horse' };
  const { log, user } = server.addAccount(login);
  log.pageSize = 3;
  return {
    login,
    log,
    userId: user.id,
    restoreBackup: log.createBackup(),
    confirmedSaves: [] as RecordVersion[],
    confirmedDeletions: [] as RecordVersion[],
    attemptedDeletionIds: new Set<string>(),
  };
}

type Account = ReturnType<typeof createAccount>;

function listSorted(
  listRecords: (name: CollectionName) => readonly AnyRecord[],
) {
  return COLLECTION_NAMES.flatMap(name =>
    [...listRecords(name)].sort((left, right) =>
      left.id.localeCompare(right.id),
    ),
  );
}

/** Three phones and two accounts. The second account can be deleted and replaced. */
export class SyncSimulation {
  // Parsing the shipped content at each start would dominate the run time.
  private readonly server = new FakeApiServer({
    scripts: [],
    items: [],
    rules: [],
  });
  private readonly phones = [0, 1, 2].map(
    () => new SimulatedPhone(this.server),
  );
  private stepIndex = 0;
  readonly outcome = {
    accounts: [
      createAccount(this.server, 'first@example.org'),
      createAccount(this.server, 'second@example.org'),
    ] as [Account, Account],
    finalStates: [] as {
      local: AnyRecord[];
      remote: AnyRecord[];
      pendingCount: number;
    }[],
    fullDiskResults: [] as string[],
    keyCountsAfterDeletion: [] as number[],
  };

  /** A run edits four collections from `collectionOffset` on, so that conflicts are frequent. */
  constructor(private readonly collectionOffset: number) {}

  /** Runs `steps`, then lets every phone sync each account without faults. */
  async runSteps(steps: Step[]): Promise<void> {
    for (const phone of this.phones) {
      await phone.restart();
      await phone.store.dispatch(signIn(this.outcome.accounts[0].login));
    }
    for (const step of steps) {
      const phone = this.phones[step.phoneIndex] as SimulatedPhone;
      this.stepIndex += 1;
      await phone.waitForAccount();
      if (phone.hasCrashed) {
        await phone.restart();
      }
      try {
        await this.applyStep(phone, step);
      } catch (error) {
        const isExpected =
          phone.hasCrashed ||
          error instanceof DatabaseClosedError ||
          (step.type === 'signIn' && phone.hasFault) ||
          (step.type === 'delete' && phone.services.storage.shouldFailWrites);
        if (!isExpected) {
          throw error;
        }
      }
    }
    for (const phone of this.phones) {
      await phone.recover();
    }
    for (const account of this.outcome.accounts) {
      await this.syncAllPhones(account);
    }
    jest.clearAllTimers();
  }

  private async syncAllPhones({ login, log }: Account): Promise<void> {
    for (const phone of this.phones) {
      await this.signInAndSync(phone, login);
    }
    for (const phone of this.phones) {
      await phone.restart();
      await phone.store.dispatch(requestSync());
      const state = phone.store.getState();
      this.outcome.finalStates.push({
        local: listSorted(name => selectAllRecords(state, name)),
        remote: listSorted(name => log.listRecords(name)),
        pendingCount: selectSyncState(state).pendingCount,
      });
    }
  }

  private async signInAndSync(
    phone: SimulatedPhone,
    login: Account['login'],
  ): Promise<void> {
    // A start with a deleted account's token erases it, which must end first.
    await phone.store.dispatch(requestSync());
    await phone.waitForAccount();
    await phone.store.dispatch(signIn(login));
    await phone.store.dispatch(requestSync());
  }

  private async applyStep(phone: SimulatedPhone, step: Step): Promise<unknown> {
    const { accounts } = this.outcome;
    switch (step.type) {
      case 'save':
        return this.saveRecord(phone, step.recordIndex);
      case 'delete':
        return this.deleteRecord(phone, step.recordIndex);
      case 'sync':
        return selectIsSignedIn(phone.store.getState()) || phone.hasFault
          ? phone.store.dispatch(requestSync())
          : this.signInAndSync(
              phone,
              (this.findAccount(phone) ?? accounts[0]).login,
            );
      case 'startSync':
        phone.store.dispatch(requestSync());
        return;
      case 'restart':
        return phone.restart();
      case 'crash':
        return phone.crashAtWrite(step.writeCount);
      case 'setNetwork':
        return (phone.networkFault = step.fault);
      case 'setClock':
        return (phone.clockOffsetMs = step.offsetMs);
      case 'setDisk':
        return (phone.services.storage.shouldFailWrites = step.isFull);
      case 'wait':
        return jest.setSystemTime(Date.now() + step.durationMs);
      case 'signIn':
        return phone.store.dispatch(signIn(accounts[step.accountIndex].login));
      case 'revokeTokens':
        return this.server.revokeAllTokens();
      case 'createBackup':
        return accounts.forEach(account => {
          account.restoreBackup = account.log.createBackup();
        });
      case 'restoreBackup':
        return accounts.forEach(account => account.restoreBackup());
      case 'deleteAccount':
        return this.deleteSecondAccount(phone);
    }
  }

  private findAccount(phone: SimulatedPhone): Account | undefined {
    const user = selectUser(phone.store.getState());
    return this.outcome.accounts.find(({ userId }) => userId === user?.id);
  }

  private getRecordKey(recordIndex: number) {
    const index =
      (this.collectionOffset + (recordIndex % 4)) % COLLECTION_NAMES.length;
    return {
      collection: COLLECTION_NAMES[index] as CollectionName,
      id: createNaturalId('simulation', String(recordIndex)),
    };
  }

  private async saveRecord(
    phone: SimulatedPhone,
    recordIndex: number,
  ): Promise<void> {
    const { collection, id } = this.getRecordKey(recordIndex);
    const account = this.findAccount(phone);
    const { dispatch, getState } = phone.store;
    const markers = {
      owner: selectUser(getState())?.email,
      stepIndex: this.stepIndex,
    };
    const draft = { ...SAMPLE_RECORDS[collection][0], ...markers, id };
    const savePromise = dispatch(saveRecord(collection, draft));
    if (phone.services.storage.shouldFailWrites) {
      const result = await savePromise.then(
        () => 'confirmed',
        () => 'rejected',
      );
      const shown: object = selectRecordById(getState(), collection, id) ?? {};
      const isShown =
        'stepIndex' in shown && shown.stepIndex === this.stepIndex;
      this.outcome.fullDiskResults.push(
        `${result}, ${isShown ? 'shown' : 'hidden'}`,
      );
    } else {
      const { updatedAt } = await savePromise;
      account?.confirmedSaves.push({ collection, id, updatedAt });
    }
  }

  private async deleteRecord(
    phone: SimulatedPhone,
    recordIndex: number,
  ): Promise<void> {
    const { collection, id } = this.getRecordKey(recordIndex);
    const account = this.findAccount(phone);
    const record = selectRecordById(phone.store.getState(), collection, id);
    if (record && account) {
      account.attemptedDeletionIds.add(id);
      await phone.store.dispatch(deleteRecord(collection, id));
      account.confirmedDeletions.push({
        collection,
        id,
        updatedAt: record.updatedAt,
      });
    }
  }

  /** `phone` learns of the deletion at once, the others whenever they next sync. */
  private async deleteSecondAccount(phone: SimulatedPhone): Promise<void> {
    const { accounts, keyCountsAfterDeletion } = this.outcome;
    const { login, userId } = accounts[1];
    await phone.recover();
    await this.signInAndSync(phone, login);
    this.server.deleteAccount(login.email);
    await phone.store.dispatch(requestSync());
    await phone.waitForAccount();
    keyCountsAfterDeletion.push(
      phone.services.storage.getEntries(`ebbwell-${userId}`).size,
    );
    accounts[1] = createAccount(
      this.server,
      `user${this.stepIndex}@example.org`,
    );
  }
}
