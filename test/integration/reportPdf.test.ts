import { listDates, type DateRange } from '../../src/domain/localTime';
import { shareReport } from '../../src/redux/report/reportThunks';
import {
  REPORT_SECTIONS,
  type ReportOptions,
} from '../../src/report/reportOptions';
import { createTestStore } from '../createTestStore';
import { buildProfile } from '../factories/profile';
import { buildSession } from '../factories/measurementSession';
import { buildDoseEvents } from '../factories/doseEvent';
import { buildGlucoseEntry } from '../factories/glucoseEntry';
import {
  buildMedication,
  buildMedicationSchedule,
} from '../factories/medication';
import {
  buildProtocolWeek,
  buildWeekSessions,
} from '../factories/protocolWeek';
import { buildSleepEntry } from '../factories/sleepEntry';
import { readPdfPages } from '../support/readPdfPages';
import type { TestDeviceOptions } from '../TestDevice';

const RANGE: DateRange = { from: '2026-12-13', to: '2027-01-11' };
const YEAR: DateRange = { from: '2026-01-12', to: '2027-01-11' };

async function createReport(
  deviceOptions: TestDeviceOptions,
  options: Partial<ReportOptions> = {},
) {
  const device = await createTestStore(deviceOptions);
  const fractions: number[] = [];
  await Promise.all([
    device.store.dispatch(
      shareReport(
        {
          range: RANGE,
          sections: [...REPORT_SECTIONS],
          includesNotes: false,
          ...options,
        },
        fraction => fractions.push(fraction),
      ),
    ),
    device.advanceTime(1000),
  ]);
  const [file] = device.services.files.sharedFiles;
  const pages = readPdfPages(file?.bytes ?? new Uint8Array());
  return { file, fractions, pages, summary: pages[0], text: pages.join(' ') };
}

describe('page 1', () => {
  it('names the patient and gives the averages and the protocol week', async () => {
    const { file, summary } = await createReport({
      records: {
        profiles: [buildProfile({ patientName: 'Şule', monitorModel: 'M3' })],
        protocolWeeks: [buildProtocolWeek('2026-12-14')],
        measurementSessions: buildWeekSessions('2026-12-14', 147, 91),
      },
    });

    expect(file?.fileName).toBe('Ebbwell-report-2026-12-13-to-2027-01-11.pdf');
    expect(summary).toContain('Şule, born 14 March 1958 M3, left arm');
    expect(summary).toContain(
      'Average 147/91 Morning 147/91 Evening 147/91 Below 135/85 0% Pulse 68',
    );
    expect(summary).toContain(
      '14–20 December 14 of 14 147/91 147/91 147/91 Elevated',
    );
  });

  it('lists a very high reading with its repeat, and a low reading', async () => {
    const readings = [
      { sys: 182, dia: 104, pulse: 78 },
      { sys: 166, dia: 98, takenAt: '2026-12-16T06:36:00.000Z' },
    ];
    const { summary } = await createReport({
      records: {
        measurementSessions: [
          buildSession({ date: '2026-12-16', readings }),
          buildSession({ readings: [{ sys: 86, dia: 55 }] }),
        ],
      },
    });

    expect(summary).toContain(
      '16 Dec 2026, 07:30 182/104 166/98 78 11 Jan 2027, 07:30 86/55 – 68',
    );
  });

  it('summarizes blood sugar and sleep in German', async () => {
    const { summary } = await createReport({
      language: 'de',
      records: {
        glucoseEntries: [buildGlucoseEntry()],
        sleepEntries: [buildSleepEntry({ date: '2027-01-11' })],
      },
    });

    expect(summary).toContain('Nüchtern im Mittel 6,4 mmol/L aus 1 Wert.');
    expect(summary).toContain('Schlaf 7 Std. pro Nacht, Effizienz 88 %');
  });

  it('is the only page of an empty range and says "no entries"', async () => {
    const { pages, summary } = await createReport({});

    expect(pages).toHaveLength(1);
    expect(summary).toContain('Daily averages, mmHg No entries');
    expect(summary).toContain('Medication No entries');
    expect(summary).toContain('Blood sugar: no entries. Sleep: no entries.');
  });

  it('moves the rows that do not fit to a full table', async () => {
    const medications = Array.from({ length: 40 }, (_, index) =>
      buildMedication({ name: `Drug${index}`, startDate: '2027-01-11' }),
    );
    const { pages, summary } = await createReport({ records: { medications } });

    expect(summary).toMatch(/\d+ more rows\. .* Sleep: no entries\./);
    expect(pages[1]?.match(/Drug\d+ 5 mg, 08:00/g)).toHaveLength(40);
  });
});

describe('a table of 200 rows', () => {
  function createLongReport() {
    const measurementSessions = listDates(YEAR)
      .slice(0, 200)
      .map((date, index) =>
        buildSession({ date, readings: [{ note: `note-${index}` }] }),
      );
    return createReport(
      { records: { measurementSessions } },
      { range: YEAR, includesNotes: true },
    );
  }

  it('prints each row once', async () => {
    const { text } = await createLongReport();

    expect(text.match(/note-\d+/g)).toEqual(
      Array.from({ length: 200 }, (_, index) => `note-${index}`),
    );
  });

  it('has a header and a page number on every page', async () => {
    const { pages } = await createLongReport();

    expect(pages.length).toBeGreaterThan(2);
    for (const [index, page] of pages.slice(1).entries()) {
      expect(page).toContain('Date Time Session Reading Pulse Arm Category');
      expect(page).toContain(`Page ${index + 2} of ${pages.length}`);
    }
  });

  it('reports ascending progress for every page', async () => {
    const { pages, fractions } = await createLongReport();

    expect(fractions.length).toBeGreaterThan(pages.length);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('tables', () => {
  it('includes 23:59 on the last day and excludes the next midnight', async () => {
    const { text } = await createReport({
      records: {
        measurementSessions: [
          buildSession({ time: '23:59', avgSys: 141 }),
          buildSession({ date: '2027-01-12', time: '00:00', avgSys: 152 }),
        ],
        glucoseEntries: [
          buildGlucoseEntry({ takenAt: '2027-01-11T22:59:00.000Z' }),
          buildGlucoseEntry({ takenAt: '2027-01-11T23:00:00.000Z' }),
        ],
      },
    });

    expect(text).toContain('11 Jan 2027 23:59 Morning 141/80');
    expect(text).toContain('11 Jan 2027 23:59 6.4 mmol/L');
    expect(text).not.toContain('12 Jan 2027');
  });

  it('keeps the earlier strength of an edited medication', async () => {
    const medication = buildMedication();
    const doseEvents = buildDoseEvents(medication, {
      from: '2027-01-04',
      to: '2027-01-04',
    });
    medication.schedules.push(
      buildMedicationSchedule({
        effectiveDate: '2027-01-05',
        doseText: '10 mg',
      }),
    );
    const { summary, text } = await createReport({
      records: {
        medications: [medication],
        doseEvents,
        measurementSessions: [buildSession()],
      },
    });

    expect(summary).toContain('Ramipril changed (10 mg)');
    expect(summary).toContain('Ramipril 10 mg, 08:00 5 Jan 2027 0 (0%) 0 7');
    expect(summary).toContain(
      'Ramipril 5 mg, 08:00 4 Jan 2027 – 4 Jan 2027 1 (100%) 0 0',
    );
    expect(text).toContain('4 Jan 2027 08:00 Ramipril 5 mg');
    expect(text).toContain('5 Jan 2027 08:00 Ramipril 10 mg');
  });

  it('keeps non-Latin text and replaces the characters that Inter lacks', async () => {
    const { summary } = await createReport({
      records: {
        medications: [
          buildMedication({ name: 'Рамиприл', doseText: '½ µg' }),
          buildMedication({ name: 'A漢😀क', doseText: '≥ 5 mg' }),
        ],
      },
    });

    // PDF.js normalizes the micro sign to the Greek letter.
    expect(summary).toMatch(/Рамиприл ½ [µμ]g/);
    expect(summary).toContain('A??? ≥ 5 mg');
  });

  it('wraps a note without spaces and loses none of it', async () => {
    const session = buildSession({ readings: [{ note: 'Q'.repeat(500) }] });
    const { text } = await createReport(
      { records: { measurementSessions: [session] } },
      { includesNotes: true },
    );

    expect(text.match(/Q/g)).toHaveLength(500);
  });
});

describe('options', () => {
  it('omits the notes and the sections that were not chosen', async () => {
    const { text } = await createReport(
      {
        records: {
          measurementSessions: [
            buildSession({ readings: [{ note: 'Private' }] }),
          ],
          medications: [buildMedication()],
          glucoseEntries: [buildGlucoseEntry()],
        },
      },
      { sections: ['bloodPressure'] },
    );

    expect(text).toContain('128/80');
    expect(text).not.toMatch(/Private|Ramipril|mmol|Sleep/);
  });

  it('covers the longest range without a cache-size warning', async () => {
    const warn = jest.spyOn(console, 'warn');
    const range = { from: '2024-01-12', to: '2027-01-11' };
    const medication = buildMedication({
      startDate: range.from,
      effectiveDate: range.from,
    });

    const { text } = await createReport(
      { records: { medications: [medication] } },
      { range },
    );

    expect(text).toContain('0 of 1096 doses taken');
    expect(warn).not.toHaveBeenCalled();
  });

  it('rejects a range beyond the limit', async () => {
    const range = { from: '2024-01-11', to: '2027-01-11' };

    await expect(createReport({}, { range })).rejects.toThrow(
      'options.range has 1097 days, expected 1 to 1096.',
    );
  });
});

it("gives a night's latency and time awake in minutes", async () => {
  const { text } = await createReport({
    records: {
      sleepEntries: [
        buildSleepEntry({
          date: '2027-01-11',
          latencyMin: 75,
          wakeups: 3,
          awakeMin: 100,
        }),
      ],
    },
  });

  expect(text).toContain('75 min 3 100 min');
});
