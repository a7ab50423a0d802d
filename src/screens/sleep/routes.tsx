import { Stack } from '../../navigation/Stack';

export type SleepRouteParams = { SleepEntry: { date: string } | undefined };

export const sleepScreens = <Stack.Group>{null}</Stack.Group>;
