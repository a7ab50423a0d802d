import { createTestStore } from '../../../test/createTestStore';
import { buildNights } from '../../../test/factories/sleepTherapy';
import { selectRecordPage } from './diary';

it.each([
  [2, ['2027-01-11', '2027-01-12'], true],
  [4, ['2027-01-10', '2027-01-11', '2027-01-12'], false],
])(
  'returns the latest records up to a limit of %i',
  async (entryLimit, expectedDates, hasOlderEntries) => {
    const { store } = await createTestStore({
      records: { sleepEntries: buildNights('2027-01-10', 3, 90) },
    });
    expect(
      selectRecordPage(store.getState(), 'sleepEntries', entryLimit),
    ).toMatchObject({
      entries: expectedDates.map(date => ({ date })),
      hasOlderEntries,
    });
  },
);
