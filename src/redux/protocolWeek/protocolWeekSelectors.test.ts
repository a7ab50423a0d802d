import { createTestStore } from '../../../test/createTestStore';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../../../test/factories/protocolWeek';
import { getWeekOutlook } from '../../domain/protocolWeekReview';
import { selectDueScriptId } from '../coach/dueScripts';
import { saveRecord } from '../records/recordThunks';
import { refreshClock } from '../clock/clockThunks';
import {
  selectLatestProtocolWeek,
  selectNextWeekOffer,
  selectPreviousCompletedWeek,
} from './protocolWeekSelectors';
import { startProtocolWeek } from './protocolWeekThunks';

/** Starts a week and visits its 14 slots on the fake clock, measuring in all but the first `missedCount`. */
async function runWeek(missedCount: number) {
  const { store, services } = await createTestStore();
  const { startDate } = await store.dispatch(startProtocolWeek());
  const outlooks = new Set<string>();
  for (const [index, session] of buildWeekSessions(
    startDate,
    137,
    84,
  ).entries()) {
    services.clock.setNow(session.startedAt);
    store.dispatch(refreshClock());
    const week = selectLatestProtocolWeek(store.getState());
    outlooks.add(week?.status === 'active' ? getWeekOutlook(week) : 'closed');
    if (index >= missedCount) {
      await store.dispatch(saveRecord('measurementSessions', session));
    }
  }
  const state = store.getState();
  return {
    outlooks: [...outlooks],
    week: selectLatestProtocolWeek(state),
    offer: selectNextWeekOffer(state),
    dueScriptId: selectDueScriptId(state),
  };
}

it('drives a week with two missed slots to completion', async () => {
  expect(await runWeek(2)).toMatchObject({
    outlooks: ['onTrack', 'atRisk'],
    week: {
      status: 'completed',
      validSessionCount: 12,
      average: { avgSys: 137, avgDia: 84 },
    },
    offer: { date: '2027-02-15', isDue: false },
    dueScriptId: 'weekResult',
  });
});

it('drives a week with three missed slots to an incomplete end', async () => {
  expect(await runWeek(3)).toMatchObject({
    outlooks: ['onTrack', 'atRisk', 'unreachable'],
    week: { status: 'incomplete', validSessionCount: 11 },
    offer: { reason: 'incomplete', isDue: true },
    dueScriptId: 'weekResult',
  });
});

it('skips an incomplete week as the baseline', async () => {
  const { store } = await createTestStore({
    records: {
      protocolWeeks: ['2026-12-01', '2026-12-20', '2027-01-02'].map(
        buildProtocolWeek,
      ),
      measurementSessions: [
        ...buildWeekSessions('2026-12-01'),
        ...buildWeekSessions('2026-12-20').slice(5),
      ],
    },
  });
  expect(
    selectPreviousCompletedWeek(store.getState(), '2027-01-02')?.range.from,
  ).toBe('2026-12-01');
});
