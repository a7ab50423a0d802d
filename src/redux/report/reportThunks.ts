import type { Dose } from '../../domain/doses';
import {
  addDays,
  countDaysBetween,
  type DateRange,
} from '../../domain/localTime';
import { PROTOCOL_DAY_COUNT } from '../../domain/protocolWeek';
import { i18n } from '../../localization/i18n';
import { buildReportModel } from '../../report/model/buildReportModel';
import type { ReportData } from '../../report/model/types';
import {
  MAX_REPORT_DAY_COUNT,
  type ReportOptions,
} from '../../report/reportOptions';
import { yieldToEventLoop } from '../../report/yieldToEventLoop';
import { selectUser } from '../account/accountSlice';
import { selectLocalNow, selectNowMs } from '../clock/clockSlice';
import { selectDoses } from '../doses/doseSelectors';
import { selectLanguage } from '../preferences/preferencesSlice';
import {
  selectAllRecords,
  selectProfile,
  selectRecordsInRange,
} from '../records/recordSelectors';
import type { AppThunk, RootState } from '../types';

/** The share of the progress that precedes rendering. */
const PREPARATION_SHARE = 0.1;
const DOSE_BATCH_DAY_COUNT = 31;

function validateOptions({ range, sections }: ReportOptions): void {
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  if (!(dayCount >= 1 && dayCount <= MAX_REPORT_DAY_COUNT)) {
    throw new RangeError(
      `options.range has ${dayCount} days, expected 1 to ${MAX_REPORT_DAY_COUNT}.`,
    );
  }
  if (sections.length === 0) {
    throw new RangeError('options.sections must contain at least one element.');
  }
}

// Deriving a dose hashes its id, which would block the UI for a year's doses.
async function collectDoses(state: RootState, range: DateRange) {
  const batches: Dose[][] = [];
  for (
    let from = range.from;
    from <= range.to;
    from = addDays(from, DOSE_BATCH_DAY_COUNT)
  ) {
    const to = addDays(from, DOSE_BATCH_DAY_COUNT - 1);
    batches.push(selectDoses(state, from, to < range.to ? to : range.to));
    await yieldToEventLoop();
  }
  return batches.flat();
}

async function collectReportData(
  state: RootState,
  { range, sections }: ReportOptions,
): Promise<ReportData> {
  const profile = selectProfile(state);
  const user = selectUser(state);
  if (!profile || !user) {
    throw new Error('shareReport requires a signed-in user with a profile.');
  }
  // A protocol week that overlaps the range is summarized whole.
  const from = addDays(range.from, -PROTOCOL_DAY_COUNT);
  const to = addDays(range.to, PROTOCOL_DAY_COUNT);
  return {
    now: selectLocalNow(state),
    profile,
    dateOfBirth: user.dateOfBirth,
    sessions: selectRecordsInRange(state, 'measurementSessions', from, to),
    protocolWeeks: selectAllRecords(state, 'protocolWeeks'),
    medications: selectAllRecords(state, 'medications'),
    doses: sections.includes('medication')
      ? await collectDoses(state, range)
      : [],
    glucoseEntries: selectRecordsInRange(state, 'glucoseEntries', from, to),
    sleepEntries: selectRecordsInRange(state, 'sleepEntries', from, to),
  };
}

/** Defers the evaluation of pdf-lib and fontkit from start-up to first use. */
function loadRenderer(): typeof import('../../report/pdf/renderReportPdf') {
  return require('../../report/pdf/renderReportPdf');
}

/**
 * Builds the PDF and opens the share sheet. `onProgress` receives ascending
 * fractions, and 1 just before the sheet opens.
 */
export function shareReport(
  options: ReportOptions,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, recordStore }) => {
    validateOptions(options);
    onProgress(0);
    await recordStore.loadHistory();
    const state = getState();
    const language = selectLanguage(state);
    const data = await collectReportData(state, options);
    const model = buildReportModel(data, options, language);
    onProgress(PREPARATION_SHARE);
    await yieldToEventLoop();

    const bytes = await loadRenderer().renderReportPdf(model, {
      language,
      createdAt: new Date(selectNowMs(state)),
      readFont: fileName => services.files.readFont(fileName),
      onProgress: fraction =>
        onProgress(PREPARATION_SHARE + (1 - PREPARATION_SHARE) * fraction),
    });
    const fileName = i18n.t('reportDocument:fileName', {
      ...options.range,
      lng: language,
    });
    await services.files.shareFiles([
      { fileName, mimeType: 'application/pdf', bytes },
    ]);
  };
}
