import {
  addPack,
  deleteMedication,
} from '../../src/redux/medication/medicationThunks';
import { selectStockQuantity } from '../../src/redux/medication/stockSelectors';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import { RecordStore } from '../../src/storage/RecordStore';
import { buildDoseEvents } from '../factories/doseEvent';
import { buildMedication } from '../factories/medication';
import type { TestDevice } from '../TestDevice';
import {
  createReminderDevice,
  listDisplayedIds,
  listTriggerInstants,
  runUntil,
} from './reminderDevice';

const HISTORY_DELAY_MS = 100;

/** 225 of the 230 tablets are taken, 122 of them before the recent months. */
async function createLowStockDevice() {
  const from = '2026-06-01';
  const medication = buildMedication(
    { effectiveDate: from, startDate: from },
    { stock: { quantity: 230, countedAt: `${from}T00:00:00.000Z` } },
  );
  const doseEvents = buildDoseEvents(medication, { from, to: '2027-01-11' });
  const device = await createReminderDevice({
    medications: [medication],
    records: { doseEvents },
  });
  return { device, medicationId: medication.id };
}

async function restartWithDelayedHistory(device: TestDevice) {
  const { loadHistory } = RecordStore.prototype;
  const delay = new Promise(resolve => setTimeout(resolve, HISTORY_DELAY_MS));
  jest.spyOn(RecordStore.prototype, 'loadHistory').mockImplementation(function (
    this: RecordStore,
  ) {
    return delay.then(() => loadHistory.call(this));
  });
  await device.restart();
}

afterEach(() => jest.restoreAllMocks());

test('a launch neither removes nor repeats a delivered refill reminder', async () => {
  const { device } = await createLowStockDevice();
  await runUntil(device, '2027-01-12T10:01+01:00');

  await restartWithDelayedHistory(device);
  await device.advanceTime(HISTORY_DELAY_MS);

  expect(listTriggerInstants(device, 'refill')).toEqual([]);
  expect(listDisplayedIds(device)).toContainEqual(
    expect.stringMatching(/^refill/),
  );
});

test('a pack added right after launch counts the older doses', async () => {
  const { device, medicationId } = await createLowStockDevice();
  await restartWithDelayedHistory(device);

  await Promise.all([
    device.store.dispatch(addPack(medicationId, 100)),
    device.advanceTime(HISTORY_DELAY_MS),
  ]);

  expect(selectStockQuantity(device.store.getState(), medicationId)).toBe(105);
});

test('a deletion right after launch includes the older dose events', async () => {
  const { device, medicationId } = await createLowStockDevice();
  await restartWithDelayedHistory(device);

  await Promise.all([
    device.store.dispatch(deleteMedication(medicationId)),
    device.advanceTime(HISTORY_DELAY_MS),
  ]);

  expect(selectAllRecords(device.store.getState(), 'doseEvents')).toHaveLength(
    0,
  );
});
