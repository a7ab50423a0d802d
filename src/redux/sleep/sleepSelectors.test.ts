import { createTestStore } from '../../../test/createTestStore';
import { buildSleepEntry } from '../../../test/factories/sleepEntry';
import { buildSleepTherapy } from '../../../test/factories/sleepTherapy';
import { getInitialSleepAnswers } from './sleepSelectors';

async function getAnswersAfterNight(date: string) {
  const { store } = await createTestStore({
    records: {
      sleepTherapies: [buildSleepTherapy()],
      sleepEntries: [buildSleepEntry({ date, bedtime: '22:00' })],
    },
  });
  return getInitialSleepAnswers(store.getState(), '2027-01-06');
}

it('prefills the first entry of a therapy with its window', async () => {
  expect(await getAnswersAfterNight('2027-01-04')).toMatchObject({
    bedtime: '23:30',
    riseTime: '06:30',
  });
});

it('prefills from the previous night while the window is unchanged', async () => {
  expect(await getAnswersAfterNight('2027-01-05')).toMatchObject({
    bedtime: '22:00',
    riseTime: '07:00',
  });
});
