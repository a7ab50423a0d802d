import { Stack } from '../../navigation/Stack';
import { EarlierReadingScreen } from './EarlierReadingScreen';
import { SessionDetailsScreen } from './SessionDetailsScreen';
import { SessionReadingScreen } from './SessionReadingScreen';

export type SessionRouteParams = {
  SessionDetails: { sessionId: string };
  /** Without `readingId`, a reading is added. */
  SessionReading: { sessionId: string; readingId?: string };
  EarlierReading: undefined;
};

export const sessionScreens = (
  <Stack.Group>
    <Stack.Screen name="SessionDetails" component={SessionDetailsScreen} />
    <Stack.Screen name="SessionReading" component={SessionReadingScreen} />
    <Stack.Screen name="EarlierReading" component={EarlierReadingScreen} />
  </Stack.Group>
);
