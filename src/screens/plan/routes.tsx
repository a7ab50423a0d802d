import { Stack } from '../../navigation/Stack';

export type PlanRouteParams = {};

export const planScreens = <Stack.Group>{null}</Stack.Group>;
