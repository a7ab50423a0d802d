import type { LocalDate } from '../../domain/localTime';
import { Stack } from '../../navigation/Stack';
import { DataExportScreen } from './DataExportScreen';
import { ReportScreen } from './ReportScreen';

export type ReportRouteParams = {
  /** The initial period contains `firstDate`. */
  Report: { firstDate: LocalDate } | undefined;
  DataExport: undefined;
};

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="DataExport" component={DataExportScreen} />
  </Stack.Group>
);
