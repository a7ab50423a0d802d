import { Stack } from '../../navigation/Stack';

export type AccountRouteParams = {
  Welcome: undefined;
  SignIn: undefined;
  LegalText: { document: 'terms' | 'privacy' | 'deviceNotice' };
};

export const signedOutScreens = <Stack.Group>{null}</Stack.Group>;

export const legalScreens = <Stack.Group>{null}</Stack.Group>;
