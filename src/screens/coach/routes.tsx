import type { RequestableScriptId } from '../../coach/script';
import { Stack } from '../../navigation/Stack';
import { CoachConversationScreen } from './CoachConversationScreen';
import { OnboardingScreen } from './OnboardingScreen';

export type CoachRouteParams = {
  Onboarding: undefined;
  CoachConversation: { scriptId: RequestableScriptId } | undefined;
};

export const onboardingScreens = (
  <Stack.Group>
    <Stack.Screen name="Onboarding" component={OnboardingScreen} />
  </Stack.Group>
);

export const coachScreens = (
  <Stack.Group>
    <Stack.Screen
      name="CoachConversation"
      component={CoachConversationScreen}
    />
  </Stack.Group>
);
