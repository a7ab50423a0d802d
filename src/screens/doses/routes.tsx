import { Stack } from '../../navigation/Stack';

export type DoseRouteParams = {
  DoseDetails: { date: string; doseIds: string[] };
};

export const doseScreens = <Stack.Group>{null}</Stack.Group>;
