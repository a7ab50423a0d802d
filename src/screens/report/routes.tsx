import { Stack } from '../../navigation/Stack';

export type ReportRouteParams = { Report: undefined; DataExport: undefined };

export const reportScreens = <Stack.Group>{null}</Stack.Group>;
