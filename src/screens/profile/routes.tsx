import { Stack } from '../../navigation/Stack';

export type ProfileRouteParams = {};

export const profileScreens = <Stack.Group>{null}</Stack.Group>;
