import { createTestStore } from '../../../test/createTestStore';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import {
  buildDoseTime,
  buildMedication,
  buildMedicationInput,
} from '../../../test/factories/medication';
import { toMedicationInput } from '../../domain/medication';
import { selectDoses } from '../doses/doseSelectors';
import { answerDoses } from '../doses/doseThunks';
import { selectAllRecords } from '../records/recordSelectors';
import {
  addMedication,
  deleteMedication,
  resumeStoredMedication,
  stopStoredMedication,
  updateMedication,
} from './medicationThunks';

const TODAY = '2027-01-12';

describe('addMedication', () => {
  const input = buildMedicationInput({
    times: [buildDoseTime('07:00')],
    stockQuantity: 30,
  });

  async function interruptSecondWrite() {
    const device = await createTestStore();
    const unsubscribe = device.store.subscribe(() => {
      if (selectAllRecords(device.store.getState(), 'doseEvents').length > 0) {
        device.services.storage.shouldFailWrites = true;
      }
    });
    await expect(
      device.store.dispatch(addMedication(input, ['07:00'])),
    ).rejects.toThrow();
    unsubscribe();
    device.services.storage.shouldFailWrites = false;
    return device;
  }

  it('stores an already taken dose at its scheduled time', async () => {
    const { store } = await createTestStore();
    await store.dispatch(addMedication(input, ['07:00']));
    expect(selectDoses(store.getState(), TODAY, TODAY)).toMatchObject([
      { status: 'taken', takenAt: '2027-01-12T06:00:00.000Z' },
    ]);
  });

  it('leaves no due dose after an interruption between the writes', async () => {
    const device = await interruptSecondWrite();
    await device.restart();
    expect(selectDoses(device.store.getState(), TODAY, TODAY)).toEqual([]);
  });

  it('accepts an answer after an interrupted attempt is retried', async () => {
    const { store } = await interruptSecondWrite();
    await store.dispatch(addMedication(input, []));
    const doses = selectDoses(store.getState(), TODAY, TODAY);
    expect(await store.dispatch(answerDoses(doses, 'taken'))).toHaveLength(1);
  });
});

describe('a stored medication', () => {
  const medication = buildMedication(
    {},
    { stock: { quantity: 30, countedAt: '2027-01-04T06:00:00.000Z' } },
  );
  const otherMedication = buildMedication({ name: 'Amlodipine' });
  const yesterday = { from: '2027-01-11', to: '2027-01-11' };
  const doseEvents = buildDoseEvents(medication, yesterday);
  const options = { records: { medications: [medication], doseEvents } };

  it('keeps only its history when stopped', async () => {
    const { store } = await createTestStore(options);
    await store.dispatch(stopStoredMedication(medication.id));
    expect(
      selectDoses(store.getState(), '2027-01-11', '2027-01-13'),
    ).toMatchObject([{ date: '2027-01-11', status: 'taken' }]);
  });

  it('has no doses for the pause when resumed', async () => {
    const { store, services } = await createTestStore(options);
    await store.dispatch(stopStoredMedication(medication.id));
    services.clock.setNow('2027-01-14T12:00:00+01:00');
    await store.dispatch(resumeStoredMedication(medication.id));
    expect(selectDoses(store.getState(), TODAY, '2027-01-15')).toMatchObject([
      { date: '2027-01-15' },
    ]);
  });

  it('has no stock after the quantity is cleared', async () => {
    const { store } = await createTestStore(options);
    const input = { ...toMedicationInput(medication), stockQuantity: null };
    const updated = await store.dispatch(
      updateMedication(medication.id, input, true),
    );
    expect(updated.stock).toBeNull();
  });

  it('is deleted with its own dose events only', async () => {
    const { store } = await createTestStore({
      records: {
        medications: [medication, otherMedication],
        doseEvents: [
          ...doseEvents,
          ...buildDoseEvents(otherMedication, yesterday),
        ],
      },
    });
    await store.dispatch(deleteMedication(medication.id));
    expect(selectAllRecords(store.getState(), 'doseEvents')).toMatchObject([
      { name: 'Amlodipine' },
    ]);
  });
});
