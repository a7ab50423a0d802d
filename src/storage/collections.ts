import { applyUtcOffset } from '../domain/localTime';
import type { CollectionName, RecordOf } from '../domain/records';

interface CollectionDefinition<Name extends CollectionName> {
  /** Orders the records. Starts with the `YYYY-MM-DD` that range queries use. */
  getSortKey(record: RecordOf<Name>): string;
  /**
   * Set for a collection that grows without bound: returns a date that never
   * changes, whose month names the record's storage partition.
   */
  getPartitionDate?(record: RecordOf<Name>): string;
}

const getCreatedAt = (record: { createdAt: string }) => record.createdAt;
const getDate = (record: { date: string }) => record.date;

const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<Name> } = {
  profiles: { getSortKey: getCreatedAt },
  protocolWeeks: { getSortKey: week => week.startDate },
  medications: { getSortKey: getCreatedAt },
  measurementSessions: {
    getSortKey: session => `${session.date}/${session.startedAt}`,
    getPartitionDate: getCreatedAt,
  },
  chatMessages: { getSortKey: getCreatedAt, getPartitionDate: getCreatedAt },
  doseEvents: {
    getSortKey: event => `${event.date}/${event.time}`,
    getPartitionDate: getDate,
  },
  goals: { getSortKey: getCreatedAt },
  goalProgress: { getSortKey: getDate, getPartitionDate: getDate },
  contentProgress: { getSortKey: getCreatedAt },
  glucoseEntries: {
    getSortKey: entry =>
      `${applyUtcOffset(new Date(entry.takenAt), entry.utcOffsetMinutes).date}/${entry.takenAt}`,
    getPartitionDate: getCreatedAt,
  },
  sleepEntries: { getSortKey: getDate, getPartitionDate: getDate },
  sleepTherapies: {
    getSortKey: therapy => `${therapy.startedAt}/${therapy.createdAt}`,
  },
  adherenceReviews: { getSortKey: review => review.weekStart },
  recommendations: { getSortKey: getDate, getPartitionDate: getDate },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

export function getCollection<Name extends CollectionName>(
  name: Name,
): CollectionDefinition<Name> {
  return COLLECTIONS[name];
}
