import { createTestStore } from '../../../test/createTestStore';
import { selectAllRecords } from '../records/recordSelectors';
import { startProtocolWeek } from './protocolWeekThunks';

it('creates one record when the same week is started twice', async () => {
  const { store } = await createTestStore();
  await store.dispatch(startProtocolWeek());
  await store.dispatch(startProtocolWeek());
  expect(selectAllRecords(store.getState(), 'protocolWeeks')).toMatchObject([
    { startDate: '2027-01-12' },
  ]);
});

it('rejects without a profile', async () => {
  const { store } = await createTestStore({ isOnboarded: false });
  await expect(store.dispatch(startProtocolWeek())).rejects.toThrow(
    'requires a saved profile',
  );
});
