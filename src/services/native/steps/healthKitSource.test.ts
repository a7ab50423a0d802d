import {
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { createStepsSource } from './createStepsSource.ios';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const RANGE = { from: '2027-01-11', to: '2027-01-12' };
const source = createStepsSource();

function buildStatistics(startDate: string, quantity: number) {
  return {
    startDate: new Date(startDate),
    sumQuantity: { unit: 'count', quantity },
    sources: [],
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isHealthDataAvailable).mockReturnValue(true);
  jest.mocked(getRequestStatusForAuthorization).mockResolvedValue(2);
  jest.mocked(queryStatisticsCollectionForQuantity).mockResolvedValue([]);
});

test('reports unknown before the first request', async () => {
  jest.mocked(getRequestStatusForAuthorization).mockResolvedValue(1);

  expect(await source.getPermission()).toBe('unknown');
});

test('requests only the step count and reports granted', async () => {
  expect(await source.requestPermission()).toBe('granted');
  expect(requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount'],
  });
});

test('reports a denied read as granted without steps', async () => {
  expect(await source.getPermission()).toBe('granted');
  expect(await source.readDailySteps(RANGE, 'Europe/Berlin')).toEqual({});
});

test('reports unavailable without a request', async () => {
  jest.mocked(isHealthDataAvailable).mockReturnValue(false);

  expect(await source.requestPermission()).toBe('unavailable');
  expect(requestAuthorization).not.toHaveBeenCalled();
});

test('returns whole totals for the local dates in the range', async () => {
  jest
    .mocked(queryStatisticsCollectionForQuantity)
    .mockResolvedValue([
      buildStatistics('2027-01-09T23:00:00Z', 12.5),
      buildStatistics('2027-01-10T23:00:00Z', 6100.6),
      buildStatistics('2027-01-11T23:00:00Z', 0),
    ]);

  expect(await source.readDailySteps(RANGE, 'Europe/Berlin')).toEqual({
    '2027-01-11': 6101,
  });
});

test('queries daily sums anchored at local midnight', async () => {
  const startDate = new Date('2027-01-10T23:00:00Z');
  const endDate = new Date('2027-01-12T23:00:00Z');

  await source.readDailySteps(RANGE, 'Europe/Berlin');

  expect(queryStatisticsCollectionForQuantity).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierStepCount',
    ['cumulativeSum'],
    startDate,
    { day: 1 },
    { unit: 'count', filter: { date: { startDate, endDate } } },
  );
});
