import { Stack } from '../../navigation/Stack';
import { MeasurementScreen } from './MeasurementScreen';

export type MeasurementRouteParams = { Measurement: undefined };

export const measurementScreens = (
  <Stack.Group>
    <Stack.Screen
      name="Measurement"
      component={MeasurementScreen}
      options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
    />
  </Stack.Group>
);
