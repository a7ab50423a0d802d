import { Stack } from '../../navigation/Stack';

export type ReminderRouteParams = { Reminders: undefined };

export const reminderScreens = <Stack.Group>{null}</Stack.Group>;
