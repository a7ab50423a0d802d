import { buildSession } from '../../../test/factories/measurementSession';
import { uploadDeletion } from '../accounts';
import { scene } from '../scene';

const NOTE = 'Slept badly, and climbed the stairs just before measuring.';

scene('editing a stored measurement', async ({ app }) => {
  const readings = [
    { sys: 164, dia: 98, note: NOTE },
    { sys: 158, dia: 96 },
  ];
  await app.start({
    records: { measurementSessions: [buildSession({ readings })] },
  });
  await app.openTab('Diaries');
  await app.pressButtons('bloodPressure:spokenValue');
  await app.capture('details');
  await app.pressButtons('sessions:editReading');
  await app.capture('edit-reading');
  await app.pressButtons('bloodPressure:note.title');
  await app.capture('note');
});

scene('adding an earlier reading', async ({ app }) => {
  await app.start({ account: 'demo' });
  await app.openTab('Diaries');
  await app.capture('diary');
  await app.pressButtons(
    'diaries:bloodPressure.add',
    'diaries:bloodPressure.addEarlier',
  );
  await app.capture('earlier-reading');
});

scene('a measurement deleted on another phone', async ({ app }) => {
  const session = buildSession();
  const account = await app.start({
    records: { measurementSessions: [session] },
  });
  await app.openTab('Diaries');
  await app.pressButtons('bloodPressure:spokenValue');
  await uploadDeletion(account!, 'measurementSessions', session);
  await app.captureWithText('missing', 'sessions:missing.title');
});
