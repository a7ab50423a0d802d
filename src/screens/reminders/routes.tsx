import { Stack } from '../../navigation/Stack';
import { RemindersScreen } from './RemindersScreen';

export type ReminderRouteParams = { Reminders: undefined };

export const reminderScreens = (
  <Stack.Group>
    <Stack.Screen name="Reminders" component={RemindersScreen} />
  </Stack.Group>
);
