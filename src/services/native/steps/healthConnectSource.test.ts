import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  requestPermission,
} from 'react-native-health-connect';
import { FakeStorage } from '../../../../test/fakes/FakeStorage';
import { createHealthConnectSource } from './healthConnectSource';

jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: { SDK_AVAILABLE: 3 },
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: async () => true,
  requestPermission: jest.fn(),
}));

const READ_STEPS = { accessType: 'read', recordType: 'Steps' } as const;

function createSource(storage = new FakeStorage()) {
  return createHealthConnectSource(storage.openDatabase('steps'));
}

function buildGroup(startTime: string, endTime: string, stepCount: number) {
  return {
    startTime,
    endTime,
    result: { COUNT_TOTAL: stepCount, dataOrigins: [] },
  };
}

function getQueriedRange() {
  return jest.mocked(aggregateGroupByPeriod).mock.lastCall?.[0].timeRangeFilter;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getSdkStatus).mockResolvedValue(3);
  jest.mocked(getGrantedPermissions).mockResolvedValue([]);
  jest.mocked(aggregateGroupByPeriod).mockResolvedValue([]);
});

test('reports unknown before the first request', async () => {
  expect(await createSource().getPermission()).toBe('unknown');
});

test('requests only the step permission and reports granted', async () => {
  jest.mocked(getGrantedPermissions).mockResolvedValue([READ_STEPS]);

  expect(await createSource().requestPermission()).toBe('granted');
  expect(requestPermission).toHaveBeenCalledWith([READ_STEPS]);
});

test('reports denied after a refusal, also after a restart', async () => {
  const storage = new FakeStorage();

  expect(await createSource(storage).requestPermission()).toBe('denied');
  expect(await createSource(storage).getPermission()).toBe('denied');
});

test.each([1, 2])(
  'reports unavailable without a request for SDK status %d',
  async status => {
    jest.mocked(getSdkStatus).mockResolvedValue(status);

    expect(await createSource().requestPermission()).toBe('unavailable');
    expect(requestPermission).not.toHaveBeenCalled();
  },
);

test('returns the totals of local days with steps across a clock change', async () => {
  jest
    .mocked(aggregateGroupByPeriod)
    .mockResolvedValue([
      buildGroup('2027-03-27T00:00', '2027-03-28T00:00', 0),
      buildGroup('2027-03-28T00:00', '2027-03-29T00:00', 4200),
    ]);

  expect(
    await createSource().readDailySteps(
      { from: '2027-03-27', to: '2027-03-28' },
      'Europe/Berlin',
    ),
  ).toEqual({ '2027-03-28': 4200 });
  expect(getQueriedRange()).toEqual({
    operator: 'between',
    startTime: '2027-03-26T23:00:00.000Z',
    endTime: '2027-03-28T22:00:00.000Z',
  });
});

test('reads no earlier than 30 days before its first read', async () => {
  const source = createSource();
  await source.readDailySteps({ from: '2027-01-30', to: '2027-01-30' }, 'UTC');

  await source.readDailySteps({ from: '2026-06-01', to: '2027-04-01' }, 'UTC');

  expect(getQueriedRange()).toMatchObject({
    startTime: '2027-01-01T00:00:00.000Z',
  });
});
