import { Stack } from '../../navigation/Stack';
import { BreathingScreen } from './BreathingScreen';
import { GoalDetailsScreen } from './GoalDetailsScreen';
import { GoalSuggestionsScreen } from './GoalSuggestionsScreen';

export type PlanRouteParams = {
  GoalSuggestions: undefined;
  GoalDetails: { goalId: string };
  Breathing: undefined;
};

export const planScreens = (
  <Stack.Group>
    <Stack.Screen name="GoalSuggestions" component={GoalSuggestionsScreen} />
    <Stack.Screen name="GoalDetails" component={GoalDetailsScreen} />
    <Stack.Screen name="Breathing" component={BreathingScreen} />
  </Stack.Group>
);
