import { Stack } from '../../navigation/Stack';
import { DoseDetailsScreen } from './DoseDetailsScreen';

export type DoseRouteParams = {
  DoseDetails: { date: string; doseIds: string[] };
};

export const doseScreens = (
  <Stack.Group>
    <Stack.Screen name="DoseDetails" component={DoseDetailsScreen} />
  </Stack.Group>
);
