import { addDays } from '../../domain/localTime';
import { buildCsvFile, TABLE_NAMES } from '../../report/csv/buildCsvFile';
import type { ExportSource } from '../../report/csv/csvTable';
import { yieldToEventLoop } from '../../report/yieldToEventLoop';
import type { SharedFile } from '../../services/files';
import { selectTimeZone, selectToday } from '../clock/clockSlice';
import { selectContent } from '../content/contentSlice';
import { selectDoses, selectHistoryStart } from '../doses/doseSelectors';
import { selectLanguage } from '../preferences/preferencesSlice';
import { selectAllRecords } from '../records/recordSelectors';
import type { AppThunk, RootState } from '../types';

function createExportSource(state: RootState): ExportSource {
  const language = selectLanguage(state);
  return {
    language,
    timeZone: selectTimeZone(state),
    listRecords: collection => selectAllRecords(state, collection),
    // A dose shortly after midnight can be answered on the day before.
    listDoses: () =>
      selectDoses(
        state,
        selectHistoryStart(state, Infinity).from,
        addDays(selectToday(state), 1),
      ),
    findItemTitle: itemId =>
      selectContent(state).items.find(({ id }) => id === itemId)?.title[
        language
      ],
  };
}

/** Shares one CSV file per table with rows. `onProgress` receives 0 to 1. */
export function shareDataExport(
  onProgress: (fraction: number) => void,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { recordStore, services }) => {
    await recordStore.loadHistory();
    const state = getState();
    const source = createExportSource(state);
    const files: SharedFile[] = [];
    for (const [index, tableName] of TABLE_NAMES.entries()) {
      onProgress(index / TABLE_NAMES.length);
      await yieldToEventLoop();
      const file = buildCsvFile(tableName, source, selectToday(state));
      if (file) {
        files.push(file);
      }
    }
    onProgress(1);
    await services.files.shareFiles(files);
  };
}
