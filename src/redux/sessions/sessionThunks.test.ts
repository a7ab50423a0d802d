import { createTestStore } from '../../../test/createTestStore';
import { buildSession } from '../../../test/factories/measurementSession';
import { findUrgentAdvice } from '../../domain/measurementAdviceHistory';
import { createRandomId } from '../../domain/recordIds';
import { selectLatestProtocolWeek } from '../protocolWeek/protocolWeekSelectors';
import { startProtocolWeek } from '../protocolWeek/protocolWeekThunks';
import { selectAllRecords } from '../records/recordSelectors';
import { saveEarlierSession, saveSessionReading } from './sessionThunks';

const INPUT = {
  sys: 128,
  dia: 82,
  pulse: 64,
  arm: 'left',
  note: null,
} as const;

it('saves an earlier session once on a double tap', async () => {
  const { store } = await createTestStore();
  const start = {
    epochMs: Date.parse('2027-01-11T06:00:00Z'),
    utcOffsetMinutes: 60,
  };
  const thunk = saveEarlierSession(createRandomId(), start, INPUT);
  await Promise.all([store.dispatch(thunk), store.dispatch(thunk)]);
  expect(
    selectAllRecords(store.getState(), 'measurementSessions'),
  ).toMatchObject([{ readings: [INPUT] }]);
});

it('adds a reading once on a double tap', async () => {
  const session = buildSession({ readings: [{}] });
  const { store } = await createTestStore({
    records: { measurementSessions: [session] },
  });
  const thunk = saveSessionReading(session.id, createRandomId(), INPUT);
  await Promise.all([store.dispatch(thunk), store.dispatch(thunk)]);
  expect(
    selectAllRecords(store.getState(), 'measurementSessions'),
  ).toMatchObject([{ readings: [{}, INPUT] }]);
});

it.each([
  ['2027-01-12T06:30:00.000Z', '2027-01-12T06:30:00.000Z'],
  ['2027-01-12T06:31:00.000Z', '2027-01-12T06:01:00.000Z'],
])(
  'dates a reading added to a 06:00Z session at %s as %s',
  async (now, expectedTakenAt) => {
    const session = buildSession({
      date: '2027-01-12',
      time: '07:00',
      readings: [{}],
    });
    const { store } = await createTestStore({
      now,
      records: { measurementSessions: [session] },
    });
    await store.dispatch(
      saveSessionReading(session.id, createRandomId(), INPUT),
    );
    expect(
      selectAllRecords(store.getState(), 'measurementSessions'),
    ).toMatchObject([{ readings: [{}, { takenAt: expectedTakenAt }] }]);
  },
);

it('gives urgent advice for a very high reading added five minutes after a peak', async () => {
  const session = buildSession({
    date: '2027-01-12',
    time: '07:00',
    readings: [{ sys: 185 }],
  });
  const { store } = await createTestStore({
    now: '2027-01-12T07:05+01:00',
    records: { measurementSessions: [session] },
  });
  await store.dispatch(
    saveSessionReading(session.id, createRandomId(), { ...INPUT, sys: 186 }),
  );
  expect(
    findUrgentAdvice(selectAllRecords(store.getState(), 'measurementSessions')),
  ).toBeDefined();
});

it('keeps the offset, date and slot when a reading is edited in another zone', async () => {
  const readingId = createRandomId();
  const session = buildSession({ readings: [{ id: readingId }] });
  const { store } = await createTestStore({
    records: { measurementSessions: [session] },
    timeZone: 'America/New_York',
  });
  await store.dispatch(saveSessionReading(session.id, readingId, INPUT));
  expect(
    selectAllRecords(store.getState(), 'measurementSessions'),
  ).toMatchObject([
    { avgDia: 82, utcOffsetMinutes: 60, date: '2027-01-11', slot: 'morning' },
  ]);
});

it('counts a session for its week once a second reading is added', async () => {
  const session = buildSession({
    date: '2027-01-12',
    time: '07:00',
    readings: [{}],
  });
  const { store } = await createTestStore({
    records: { measurementSessions: [session] },
  });
  await store.dispatch(startProtocolWeek());
  expect(selectLatestProtocolWeek(store.getState())?.validSessionCount).toBe(0);
  await store.dispatch(saveSessionReading(session.id, createRandomId(), INPUT));
  expect(selectLatestProtocolWeek(store.getState())?.validSessionCount).toBe(1);
});

it('gives no urgent advice when an old session is corrected to a very high repeat', async () => {
  const session = buildSession({
    readings: [{ sys: 185 }, { takenAt: '2027-01-11T06:36:00.000Z' }],
  });
  const { store } = await createTestStore({
    records: { measurementSessions: [session] },
  });
  await store.dispatch(
    saveSessionReading(session.id, session.readings[1].id, {
      ...INPUT,
      sys: 186,
    }),
  );
  expect(
    findUrgentAdvice(selectAllRecords(store.getState(), 'measurementSessions')),
  ).toBeUndefined();
});

it('gives no urgent advice when an old session is corrected to repeat the peak of another', async () => {
  const peakSession = buildSession({ time: '07:00', readings: [{ sys: 185 }] });
  const session = buildSession({ time: '07:20' });
  const { store } = await createTestStore({
    records: { measurementSessions: [peakSession, session] },
  });
  await store.dispatch(
    saveSessionReading(session.id, session.readings[0].id, {
      ...INPUT,
      sys: 186,
    }),
  );
  expect(
    findUrgentAdvice(selectAllRecords(store.getState(), 'measurementSessions')),
  ).toBeUndefined();
});
