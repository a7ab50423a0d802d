import { Stack } from '../../navigation/Stack';

export type GlucoseRouteParams = {
  GlucoseEntry: { entryId: string } | undefined;
};

export const glucoseScreens = <Stack.Group>{null}</Stack.Group>;
