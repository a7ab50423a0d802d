import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import {
  isDateInRange,
  toLocalDateTime,
  type LocalDate,
} from '../../../domain/localTime';
import type { StepsPermission, StepsSource } from '../../stepsSource';
import { getRangeInstants } from './rangeInstants';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';

async function getPermission(): Promise<StepsPermission> {
  if (!isHealthDataAvailable()) {
    return 'unavailable';
  }
  const status = await getRequestStatusForAuthorization({
    toRead: [STEP_COUNT],
  });
  // HealthKit reveals that the user has answered, but not the answer.
  return status === AuthorizationRequestStatus.unnecessary
    ? 'granted'
    : 'unknown';
}

export function createStepsSource(): StepsSource {
  return {
    getPermission,

    async requestPermission() {
      if (isHealthDataAvailable()) {
        await requestAuthorization({ toRead: [STEP_COUNT] });
      }
      return getPermission();
    },

    async readDailySteps(range, timeZone) {
      const instants = getRangeInstants(range, timeZone);
      // Unlike a sum of samples, this counts steps once when phone and watch both record them.
      const statistics = await queryStatisticsCollectionForQuantity(
        STEP_COUNT,
        ['cumulativeSum'],
        instants.startDate,
        { day: 1 },
        { unit: 'count', filter: { date: instants } },
      );
      const dailySteps: Record<LocalDate, number> = {};
      for (const { startDate, sumQuantity } of statistics) {
        const date = startDate && toLocalDateTime(startDate, timeZone).date;
        const stepCount = Math.round(sumQuantity?.quantity ?? 0);
        // A sample that spans midnight adds a partial total outside `range`.
        if (date && stepCount > 0 && isDateInRange(date, range)) {
          dailySteps[date] = stepCount;
        }
      }
      return dailySteps;
    },

    async openSettings() {
      await Linking.openURL('x-apple-health://');
    },
  };
}
