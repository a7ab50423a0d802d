import { createTestStore } from '../../../test/createTestStore';
import { buildSession } from '../../../test/factories/measurementSession';
import { buildDoseEvents } from '../../../test/factories/doseEvent';
import { buildGlucoseEntry } from '../../../test/factories/glucoseEntry';
import { buildGoal, buildGoalProgress } from '../../../test/factories/goal';
import { buildMedication } from '../../../test/factories/medication';
import { buildSleepEntry } from '../../../test/factories/sleepEntry';
import { shareDataExport } from './dataExportThunks';

/** Returns the lines of each shared file, by file name. */
async function exportLines(options: Parameters<typeof createTestStore>[0]) {
  const device = await createTestStore(options);
  await device.restart();
  const completion = device.store.dispatch(shareDataExport(jest.fn()));
  await device.advanceTime(1000);
  await completion;
  return Object.fromEntries(
    device.services.files.sharedFiles.map(({ fileName, bytes }) => [
      fileName,
      new TextDecoder().decode(bytes).split('\r\n'),
    ]),
  );
}

it('exports every reading, including old history', async () => {
  const files = await exportLines({
    records: {
      measurementSessions: [
        buildSession({ date: '2022-07-01', readings: [{ note: '=1+1' }] }),
        buildSession({
          slot: 'evening',
          time: '23:59',
          readings: [{ sys: 142, dia: 88 }],
        }),
      ],
    },
  });

  expect(files['Ebbwell-blood-pressure-2027-01-12.csv']).toEqual([
    'Date,Time,Systolic (mmHg),Diastolic (mmHg),Pulse (per minute),Arm,Time of day,Measurement number,Note',
    `2022-07-01,07:30,128,80,68,Left arm,Morning,1,"'=1+1"`,
    '2027-01-11,23:59,142,88,68,Left arm,Evening,2,',
  ]);
});

it('exports German headers and decimals', async () => {
  const files = await exportLines({
    language: 'de',
    records: { glucoseEntries: [buildGlucoseEntry()] },
  });

  expect(files['Ebbwell-Blutzucker-2027-01-12.csv']).toEqual([
    'Datum;Uhrzeit;Blutzucker (mmol/L);Blutzucker (mg/dL);Anlass',
    '2027-01-11;07:45;6,4;115;Nüchtern',
  ]);
});

it('exports taken and missed doses, but no pending dose', async () => {
  const medication = buildMedication({ startDate: '2027-01-10' });
  const doseEvents = buildDoseEvents(medication, {
    from: '2027-01-10',
    to: '2027-01-10',
  });

  const files = await exportLines({
    records: { medications: [medication], doseEvents },
  });

  expect(files['Ebbwell-doses-2027-01-12.csv']?.slice(1)).toEqual([
    '2027-01-10,08:00,Ramipril,5 mg,,Taken,2027-01-10 08:00',
    '2027-01-11,08:00,Ramipril,5 mg,,Missed,',
  ]);
});

it('exports nights with their efficiency', async () => {
  const files = await exportLines({
    records: { sleepEntries: [buildSleepEntry()] },
  });

  expect(files['Ebbwell-sleep-2027-01-12.csv']?.[1]).toBe(
    '2027-01-12,23:00,07:00,07:00,30,2,30,420,88,4',
  );
});

it('exports goal progress with the title of its goal', async () => {
  const goal = buildGoal('steps');
  const files = await exportLines({
    records: {
      goals: [goal],
      goalProgress: [buildGoalProgress(goal, '2027-01-11', 3500)],
    },
  });

  expect(files['Ebbwell-goal-progress-2027-01-12.csv']?.[1]).toBe(
    '2027-01-11,Daily steps,Steps,Day,8000,3500,Entered by you',
  );
});

it('omits tables without rows', async () => {
  expect(Object.keys(await exportLines({}))).toEqual([
    'Ebbwell-profile-2027-01-12.csv',
  ]);
});
