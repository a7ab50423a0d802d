import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { getTrailingRange, type LocalDate } from '../../../domain/localTime';
import type { StepsPermission, StepsSource } from '../../stepsSource';
import type { KeyValueStorage } from '../../types';
import { getRangeInstants } from './rangeInstants';

const HAS_ANSWERED_KEY = 'hasAnswered';
const FIRST_READABLE_DATE_KEY = 'firstReadableDate';
/** Health Connect serves data from this many days before the grant onwards. */
const HISTORY_DAY_COUNT = 30;

async function initializeIfAvailable(): Promise<boolean> {
  return (
    (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE &&
    initialize()
  );
}

/** `storage` holds what Health Connect does not report: whether and when the user answered. */
export function createHealthConnectSource(
  storage: KeyValueStorage,
): StepsSource {
  async function getPermission(): Promise<StepsPermission> {
    if (!(await initializeIfAvailable())) {
      return 'unavailable';
    }
    const permissions = await getGrantedPermissions();
    if (
      permissions.some(
        ({ accessType, recordType }) =>
          accessType === 'read' && recordType === 'Steps',
      )
    ) {
      return 'granted';
    }
    await storage.removeItem(FIRST_READABLE_DATE_KEY);
    return (await storage.getItem(HAS_ANSWERED_KEY)) ? 'denied' : 'unknown';
  }

  async function loadFirstReadableDate(today: LocalDate): Promise<LocalDate> {
    const storedDate = await storage.getItem(FIRST_READABLE_DATE_KEY);
    if (storedDate) {
      return storedDate;
    }
    const { from } = getTrailingRange(today, HISTORY_DAY_COUNT);
    await storage.setItem(FIRST_READABLE_DATE_KEY, from);
    return from;
  }

  return {
    getPermission,

    async requestPermission() {
      if (await initializeIfAvailable()) {
        await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
        await storage.setItem(HAS_ANSWERED_KEY, 'true');
      }
      return getPermission();
    },

    async readDailySteps(range, timeZone) {
      const firstDate = await loadFirstReadableDate(range.to);
      if (range.to < firstDate) {
        return {};
      }
      const { startDate, endDate } = getRangeInstants(
        { from: range.from < firstDate ? firstDate : range.from, to: range.to },
        timeZone,
      );
      // Unlike a sum of records, this counts steps once when several apps record them.
      const groups = await aggregateGroupByPeriod({
        recordType: 'Steps',
        timeRangeFilter: {
          operator: 'between',
          startTime: startDate.toISOString(),
          endTime: endDate.toISOString(),
        },
        timeRangeSlicer: { period: 'DAYS', length: 1 },
      });
      return Object.fromEntries(
        groups
          .filter(({ result }) => result.COUNT_TOTAL > 0)
          // `startTime` is a local date and time without an offset.
          .map(({ startTime, result }) => [
            startTime.slice(0, 10),
            result.COUNT_TOTAL,
          ]),
      );
    },

    async openSettings() {
      openHealthConnectSettings();
    },
  };
}
