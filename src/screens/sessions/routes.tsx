import { Stack } from '../../navigation/Stack';

export type SessionRouteParams = { SessionDetails: { sessionId: string } };

export const sessionScreens = <Stack.Group>{null}</Stack.Group>;
