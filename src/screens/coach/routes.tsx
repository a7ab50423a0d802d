import { Stack } from '../../navigation/Stack';

export type CoachRouteParams = { Onboarding: undefined; CoachConversation: undefined };

export const onboardingScreens = <Stack.Group>{null}</Stack.Group>;

export const coachScreens = <Stack.Group>{null}</Stack.Group>;
