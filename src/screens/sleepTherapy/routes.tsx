import { Stack } from '../../navigation/Stack';

export type SleepTherapyRouteParams = { SleepTherapy: undefined };

export const sleepTherapyScreens = <Stack.Group>{null}</Stack.Group>;
