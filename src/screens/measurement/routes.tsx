import { Stack } from '../../navigation/Stack';

export type MeasurementRouteParams = { Measurement: undefined };

export const measurementScreens = <Stack.Group>{null}</Stack.Group>;
