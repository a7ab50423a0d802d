import type {
  AnyRecord,
  CollectionName,
  Schemas,
} from '../../src/domain/records';

export interface LoggedChange {
  collection: CollectionName;
  id: string;
  updatedAt: string;
  record: AnyRecord | null;
}

/** One account's records on the fake server, in the order they were accepted. */
export class FakeSyncLog {
  pageSize = 500;
  private epoch = 0;
  private latestStamp = 0;
  private changes = new Map<string, LoggedChange & { stamp: number }>();

  findChange(collection: CollectionName, id: string): LoggedChange | undefined {
    return this.changes.get(`${collection}/${id}`);
  }

  listRecords(collection: CollectionName): AnyRecord[] {
    return [...this.changes.values()].flatMap(change =>
      change.collection === collection && change.record ? [change.record] : [],
    );
  }

  putChange(change: LoggedChange): void {
    const key = `${change.collection}/${change.id}`;
    this.changes.delete(key);
    this.changes.set(key, { ...change, stamp: ++this.latestStamp });
  }

  /** Returns the function that restores the backup, under a new epoch. */
  createBackup(): () => void {
    const { latestStamp } = this;
    const changes = [...this.changes];
    return () => {
      this.epoch += 1;
      this.latestStamp = latestStamp;
      this.changes = new Map(changes);
    };
  }

  isCursorExpired(cursor: string | null): boolean {
    return cursor !== null && !cursor.startsWith(`${this.epoch}:`);
  }

  exchangeChanges(request: Schemas['SyncRequest']): Schemas['SyncResponse'] {
    const stampBefore = this.latestStamp;
    const winners: LoggedChange[] = [];
    for (const change of listRequestChanges(request)) {
      const stored = this.findChange(change.collection, change.id);
      if (stored && stored.updatedAt >= change.updatedAt) {
        winners.push(stored);
      } else {
        this.putChange(change);
      }
    }

    const cursorStamp = Number(request.cursor?.split(':')[1] ?? 0);
    const unseen = [...this.changes.values()].filter(
      ({ stamp }) => cursorStamp < stamp && stamp <= stampBefore,
    );
    const nextPageStart = unseen[this.pageSize];
    const response: Schemas['SyncResponse'] = {
      cursor: `${this.epoch}:${nextPageStart ? nextPageStart.stamp - 1 : this.latestStamp}`,
      hasMore: nextPageStart !== undefined,
      changes: {},
      deletions: [],
    };
    const changes: Record<string, AnyRecord[]> = response.changes;
    for (const change of new Set([
      ...unseen.slice(0, this.pageSize),
      ...winners,
    ])) {
      const { collection, id, updatedAt, record } = change;
      if (record) {
        (changes[collection] ??= []).push(record);
      } else {
        response.deletions.push({ collection, id, updatedAt });
      }
    }
    return response;
  }
}

export function listRequestChanges(
  request: Schemas['SyncRequest'],
): LoggedChange[] {
  const records = Object.entries(request.changes).flatMap(([name, list]) =>
    list.map(record => ({
      collection: name as CollectionName,
      id: record.id,
      updatedAt: record.updatedAt,
      record,
    })),
  );
  return [
    ...records,
    ...request.deletions.map(deletion => ({ ...deletion, record: null })),
  ];
}
