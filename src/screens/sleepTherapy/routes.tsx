import { Stack } from '../../navigation/Stack';
import { SleepTherapyScreen } from './SleepTherapyScreen';
import { TherapyReviewScreen } from './TherapyReviewScreen';
import { TherapySetupScreen } from './TherapySetupScreen';

export type SleepTherapyRouteParams = {
  SleepTherapy: undefined;
  SleepTherapySetup: undefined;
  SleepTherapyReview: undefined;
};

export const sleepTherapyScreens = (
  <Stack.Group>
    <Stack.Screen name="SleepTherapy" component={SleepTherapyScreen} />
    <Stack.Screen name="SleepTherapySetup" component={TherapySetupScreen} />
    <Stack.Screen name="SleepTherapyReview" component={TherapyReviewScreen} />
  </Stack.Group>
);
