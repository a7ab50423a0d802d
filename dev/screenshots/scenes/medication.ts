import { answerDateTimePicker } from '../../../e2e/support/preview';
import type { Medication } from '../../../src/domain/records';
import {
  buildDoseTime,
  buildMedication,
} from '../../../test/factories/medication';
import { uploadDeletion } from '../accounts';
import { openDiary } from '../diarySteps';
import type { PreviewApp } from '../PreviewApp';
import { scene } from '../scene';

async function openList(app: PreviewApp, medications: Medication[]) {
  const account = await app.start({ records: { medications } });
  await openDiary(app, 'medication');
  await app.pressButtons('diaries:medication.list');
  return account!;
}

scene('adding a medication', async ({ app }) => {
  await app.start({
    now: '2027-01-12T14:00:00+01:00',
    notificationPermission: 'denied',
  });
  await openDiary(app, 'medication');
  await app.pressButtons('diaries:medication.add');
  await app.capture('form-notifications-denied');
  await app.getControl('medication:days.certainDays', 'radio').click();
  await app.pressButtons('medication:form.save');
  await app.capture('form-errors');
  await app.getControl('medication:days.everyDay', 'radio').click();
  await app.fillField('medication:form.name', 'Ramipril');
  await app.pressButtons('medication:form.save');
  await app.capture('passed-dose-sheet');
  await app.pressButtons('medication:passedDose.taken');
  await app.capture('name-visibility-sheet');
});

scene('current, stopped and ended medications', async ({ app }) => {
  await openList(app, [
    buildMedication(
      {},
      { stock: { quantity: 4, countedAt: '2027-01-11T12:00:00.000Z' } },
    ),
    buildMedication({
      name: 'Candesartancilexetil/Hydrochlorothiazid',
      doseText: '16 mg/12.5 mg',
      weekdays: [1, 3, 5],
    }),
    buildMedication({ name: 'Bisoprolol', active: false }),
    buildMedication({
      name: 'Amoxicillin',
      doseText: '500 mg',
      endDate: '2027-01-08',
    }),
  ]);
  await app.capture('list');
  await app.pressButtons('medication:pack.actionFor');
  await app.capture('new-pack-sheet');
  await app.pressButtons('common:close', /^\W*Bisoprolol/);
  await app.capture('form-stopped');
});

scene('editing and deleting a medication', async ({ app }) => {
  await openList(app, [buildMedication({ times: [buildDoseTime('23:00')] })]);
  await app.pressButtons(/^\W*Ramipril/, 'medication:stock.title');
  await app.capture('stock-sheet');
  await app.pressButtons('common:close');
  await app
    .getControl('medication:times.change', 'button', { time: '23:00' })
    .click();
  await app.capture('time-sheet');
  await app.pressButtons('medication:times.time');
  await answerDateTimePicker(app.page, '00:30');
  await app.pressButtons('medication:times.done');
  await app.capture('form-short-interval');
  await app.pressButtons('medication:form.save');
  await app.capture('short-interval-sheet');
  await app.pressButtons(
    'medication:warning.cancel',
    'medication:delete.action',
  );
  await app.capture('delete-sheet');
  await app.pressButtons('medication:delete.confirm');
  await app.captureWithText('list-empty', 'medication:list.emptyTitle');
});

scene('a medication deleted on another phone', async ({ app }) => {
  const medication = buildMedication();
  const account = await openList(app, [medication]);
  await app.pressButtons(/^\W*Ramipril/, 'medication:stop.action');
  await app.captureWithText('stop-sheet', 'medication:stop.title');
  await app.pressButtons('common:cancel');
  await uploadDeletion(account, 'medications', medication);
  await app.captureWithText('missing', 'medication:missing.title');
});

scene('adding a medication twice', async ({ app }) => {
  await openList(app, [buildMedication()]);
  await app.pressButtons('medication:list.add');
  await app.fillField('medication:form.name', 'Ramipril');
  await app.pressButtons('medication:form.save');
  await app.captureWithText('duplicate-sheet', 'medication:duplicate.title');
});
