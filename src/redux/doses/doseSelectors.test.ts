import { createTestStore } from '../../../test/createTestStore';
import {
  buildDoseTimes,
  buildMedication,
} from '../../../test/factories/medication';
import { selectCurrentDoses, selectHistoryStart } from './doseSelectors';

it("drops last night's dose from the current doses once it is missed", async () => {
  const { store } = await createTestStore({
    now: '2027-01-12T02:00:00+01:00',
    records: {
      medications: [buildMedication({ times: buildDoseTimes('23:00') })],
    },
  });
  expect(selectCurrentDoses(store.getState())).toMatchObject([
    { date: '2027-01-12' },
  ]);
});

it.each([
  [10, { from: '2025-01-22', hasOlderDoses: true }],
  [60, { from: '2025-01-01', hasOlderDoses: false }],
])('pages %i doses across a two-year break', async (doseCount, expected) => {
  const medication = buildMedication({
    effectiveDate: '2025-01-01',
    startDate: '2025-01-01',
    endDate: '2025-01-31',
  });
  const { store } = await createTestStore({
    records: { medications: [medication] },
  });
  expect(selectHistoryStart(store.getState(), doseCount)).toEqual(expected);
});
