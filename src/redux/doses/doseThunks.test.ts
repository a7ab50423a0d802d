import { createTestStore } from '../../../test/createTestStore';
import {
  buildChangeContext,
  buildDoseTime,
  buildMedication,
} from '../../../test/factories/medication';
import { TEST_LOGIN } from '../../../test/TestDevice';
import { summarizeAdherence } from '../../domain/adherence';
import { editMedication, toMedicationInput } from '../../domain/medication';
import type { Medication } from '../../domain/records';
import { refreshClock } from '../clock/clockThunks';
import { updateMedication } from '../medication/medicationThunks';
import { selectCurrentDoses, selectDoses } from './doseSelectors';
import { answerDoses, correctDose } from './doseThunks';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

async function createDevice(time: string, ...medications: Medication[]) {
  const { store, services, server, advanceTime } = await createTestStore({
    now: `${TUESDAY}T${time}:00+01:00`,
    records: { medications },
  });
  const getDoses = (date = TUESDAY) =>
    selectDoses(store.getState(), date, date);
  return { store, services, server, advanceTime, getDoses };
}

it("takes Monday's 23:00 dose at 00:20 and leaves Tuesday's pending", async () => {
  const { store, getDoses } = await createDevice(
    '00:20',
    buildMedication({ times: [buildDoseTime('23:00')] }),
  );
  await store.dispatch(answerDoses(getDoses(MONDAY), 'taken'));
  expect(selectCurrentDoses(store.getState())).toMatchObject([
    { date: MONDAY, status: 'taken' },
    { date: TUESDAY, status: 'pending' },
  ]);
});

it('writes one event for two concurrent answers', async () => {
  const { store, getDoses } = await createDevice('08:00', buildMedication());
  const doses = getDoses();
  const results = await Promise.all([
    store.dispatch(answerDoses(doses, 'taken')),
    store.dispatch(answerDoses(doses, 'taken')),
  ]);
  expect(results.flat()).toHaveLength(1);
});

it('writes nothing when an 08:00 dose is answered at 19:30', async () => {
  const { store, getDoses } = await createDevice('19:30', buildMedication());
  await store.dispatch(answerDoses(getDoses(), 'taken'));
  expect(getDoses()).toMatchObject([{ status: 'missed' }]);
});

it('has no second dose that day in New York after 08:00 is taken in Berlin', async () => {
  const { store, services, getDoses } = await createDevice(
    '08:00',
    buildMedication(),
  );
  await store.dispatch(answerDoses(getDoses(), 'taken'));
  services.clock.setTimeZone('America/New_York');
  store.dispatch(refreshClock());
  expect(getDoses()).toMatchObject([{ status: 'taken' }]);
  expect(getDoses('2027-01-13')).toMatchObject([
    { scheduledAt: '2027-01-13T13:00:00.000Z' },
  ]);
});

it('has no second dose when 16:00 is taken offline and another phone moves it to 17:50', async () => {
  const time = buildDoseTime('16:00');
  const medication = buildMedication({ times: [time] });
  const { store, services, server, advanceTime, getDoses } = await createDevice(
    '15:45',
    medication,
  );
  services.network.setOnline(false);
  await store.dispatch(answerDoses(getDoses(), 'taken'));
  const edited = editMedication(
    medication,
    { ...toMedicationInput(medication), times: [{ ...time, time: '17:50' }] },
    buildChangeContext(TUESDAY, '15:45'),
  );
  server.putRecords(TEST_LOGIN.email, 'medications', [
    { ...medication, ...edited, updatedAt: '2027-01-12T14:45:00.000Z' },
  ]);

  services.network.setOnline(true);
  await advanceTime(1000);

  expect([...getDoses(), ...getDoses('2027-01-13')]).toMatchObject([
    { time: '16:00', status: 'taken' },
    { time: '17:50', status: 'pending' },
  ]);
});

it("keeps Monday's 5 mg after an edit to 10 mg on Tuesday", async () => {
  const medication = buildMedication();
  const { store, getDoses } = await createDevice('07:00', medication);
  await store.dispatch(
    updateMedication(medication.id, {
      ...toMedicationInput(medication),
      doseText: '10 mg',
    }),
  );
  expect([...getDoses(MONDAY), ...getDoses()]).toMatchObject([
    { doseText: '5 mg' },
    { doseText: '10 mg' },
  ]);
});

it('counts a missed dose as taken after its correction', async () => {
  const { store, getDoses } = await createDevice('17:00', buildMedication());
  for (const dose of getDoses()) {
    await store.dispatch(
      correctDose(dose, 'taken', '2027-01-12T07:10:00.000Z'),
    );
  }
  expect(
    summarizeAdherence(getDoses(), { from: TUESDAY, to: TUESDAY }),
  ).toMatchObject({ takenCount: 1, percent: 100 });
});
