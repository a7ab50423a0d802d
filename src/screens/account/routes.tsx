import { Stack } from '../../navigation/Stack';
import type { LegalDocumentName } from './legalDocuments';
import { LegalTextScreen } from './LegalTextScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetConfirmScreen } from './ResetConfirmScreen';
import { ResetRequestScreen } from './ResetRequestScreen';
import { SignInScreen } from './SignInScreen';
import { WelcomeScreen } from './WelcomeScreen';

export type AccountRouteParams = {
  Welcome: undefined;
  Register: undefined;
  SignIn: { email: string } | undefined;
  ResetRequest: { email: string };
  ResetConfirm: { email: string };
  LegalText: { document: LegalDocumentName };
};

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Register" component={RegisterScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ResetRequest" component={ResetRequestScreen} />
    <Stack.Screen name="ResetConfirm" component={ResetConfirmScreen} />
  </Stack.Group>
);

export const legalScreens = (
  <Stack.Group>
    <Stack.Screen name="LegalText" component={LegalTextScreen} />
  </Stack.Group>
);
