import { createTestStore } from '../../../test/createTestStore';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import {
  buildDoseTime,
  buildMedication,
} from '../../../test/factories/medication';
import type { MedicationSchedule } from '../../domain/records';
import { selectDoses } from '../doses/doseSelectors';
import { answerDoses, undoDoseAnswers } from '../doses/doseThunks';
import { selectRefillDate, selectStockQuantity } from './stockSelectors';

const TODAY = '2027-01-12';

function buildStocked(
  quantity: number,
  schedule: Partial<MedicationSchedule> = {},
) {
  return buildMedication(schedule, {
    stock: { quantity, countedAt: '2027-01-08T12:00:00.000Z' },
  });
}

describe('selectStockQuantity', () => {
  it('subtracts doses confirmed together and restores them on undo', async () => {
    const medication = buildStocked(100, {
      times: [
        buildDoseTime('07:00', { quantity: 1 }),
        buildDoseTime('08:00', { quantity: 2 }),
      ],
    });
    const { store } = await createTestStore({
      records: { medications: [medication] },
    });
    const doses = selectDoses(store.getState(), TODAY, TODAY);
    await store.dispatch(answerDoses(doses, 'taken'));
    expect(selectStockQuantity(store.getState(), medication.id)).toBe(97);
    await store.dispatch(undoDoseAnswers(doses.map(({ id }) => id)));
    expect(selectStockQuantity(store.getState(), medication.id)).toBe(100);
  });

  it.each([
    ['ignores doses before the count', 10, 'taken', 7],
    ['ignores skipped doses', 10, 'skipped', 10],
    ['stops at zero', 2, 'taken', 0],
  ] as const)('%s', async (_name, quantity, answer, expected) => {
    const medication = buildStocked(quantity);
    const doseEvents = buildDoseEvents(
      medication,
      { from: '2027-01-04', to: '2027-01-11' },
      answer,
    );
    const { store } = await createTestStore({
      records: { medications: [medication], doseEvents },
    });
    expect(selectStockQuantity(store.getState(), medication.id)).toBe(expected);
  });
});

describe('selectRefillDate', () => {
  it.each<[number, Partial<MedicationSchedule>, string | null]>([
    [10, {}, '2027-01-15'],
    [0, {}, '2027-01-05'],
    [3, { weekdays: [1, 4] }, '2027-01-18'],
    [10, { startDate: '2027-02-01' }, '2027-02-04'],
    [10, { endDate: '2027-01-21' }, null],
    [10, { endDate: '2027-01-22' }, '2027-01-15'],
    [10, { active: false }, null],
  ])('for %d tablets and %j is %s', async (quantity, schedule, expected) => {
    const medication = buildStocked(quantity, schedule);
    const { store } = await createTestStore({
      records: { medications: [medication] },
    });
    expect(selectRefillDate(store.getState(), medication.id)).toBe(expected);
  });

  it('does not move when a dose is taken', async () => {
    const medication = buildStocked(10);
    const { store } = await createTestStore({
      records: { medications: [medication] },
    });
    await store.dispatch(
      answerDoses(selectDoses(store.getState(), TODAY, TODAY), 'taken'),
    );
    expect(selectRefillDate(store.getState(), medication.id)).toBe(
      '2027-01-15',
    );
  });

  it('is null without stock', async () => {
    const medication = buildMedication();
    const { store } = await createTestStore({
      records: { medications: [medication] },
    });
    expect(selectRefillDate(store.getState(), medication.id)).toBeNull();
  });
});
