import { buildSession } from '../../../test/factories/measurementSession';
import { createTestStore } from '../../../test/createTestStore';
import { selectLatestRecords, selectRecordsInRange } from './recordSelectors';
import { saveRecord } from './recordThunks';

const readings = [{ sys: 132, dia: 84 }];

async function createJanuaryStore() {
  const { store } = await createTestStore({
    records: {
      measurementSessions: [buildSession({ date: '2027-01-10', readings })],
    },
  });
  return {
    saveSession: (date: string) =>
      store.dispatch(
        saveRecord('measurementSessions', buildSession({ date, readings })),
      ),
    listJanuary: () =>
      selectRecordsInRange(
        store.getState(),
        'measurementSessions',
        '2027-01-01',
        '2027-01-31',
      ),
    listLatest: () =>
      selectLatestRecords(store.getState(), 'measurementSessions', 1),
  };
}

test('results keep their identity when an older month changes', async () => {
  const { saveSession, listJanuary, listLatest } = await createJanuaryStore();
  const january = listJanuary();
  const latest = listLatest();

  await saveSession('2026-03-01');

  expect(listJanuary()).toBe(january);
  expect(listLatest()).toBe(latest);
});

test('results include a record added to their month', async () => {
  const { saveSession, listJanuary, listLatest } = await createJanuaryStore();
  expect(listJanuary()).toHaveLength(1);
  expect(listLatest()).toMatchObject([{ date: '2027-01-10' }]);

  await saveSession('2027-01-11');

  expect(listJanuary()).toHaveLength(2);
  expect(listLatest()).toMatchObject([{ date: '2027-01-11' }]);
});
