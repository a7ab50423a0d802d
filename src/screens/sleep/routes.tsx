import type { LocalDate } from '../../domain/localTime';
import { Stack } from '../../navigation/Stack';
import { SleepEntryScreen } from './SleepEntryScreen';

export type SleepRouteParams = {
  /** `date` is the date of rising and defaults to last night's. */
  SleepEntry: { date?: LocalDate } | undefined;
};

export const sleepScreens = (
  <Stack.Group>
    <Stack.Screen name="SleepEntry" component={SleepEntryScreen} />
  </Stack.Group>
);
