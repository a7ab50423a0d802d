import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {
  selectIsSignedIn,
  selectIsTokenExpired,
} from '../redux/account/accountSlice';
import { useAppSelector } from '../redux/hooks';
import { selectProfile } from '../redux/records/recordSelectors';
import { selectHasFirstSyncEnded } from '../redux/sync/syncSlice';
import type { RootState } from '../redux/types';
import { legalScreens, signedOutScreens } from '../screens/account/routes';
import { coachScreens, onboardingScreens } from '../screens/coach/routes';
import { measurementScreens } from '../screens/measurement/routes';
import { medicationScreens } from '../screens/medication/routes';
import { profileScreens } from '../screens/profile/routes';
import { reminderScreens } from '../screens/reminders/routes';
import { doseScreens } from '../screens/doses/routes';
import { protocolWeekScreens } from '../screens/protocolWeek/routes';
import { sessionScreens } from '../screens/sessions/routes';
import { planScreens } from '../screens/plan/routes';
import { learnScreens } from '../screens/learn/routes';
import { glucoseScreens } from '../screens/glucose/routes';
import { sleepScreens } from '../screens/sleep/routes';
import { sleepTherapyScreens } from '../screens/sleepTherapy/routes';
import { reportScreens } from '../screens/report/routes';
import { FirstSyncScreen } from '../screens/status/FirstSyncScreen';
import { useRejectionToast } from '../screens/status/useRejectionToast';
import { useTheme } from '../theme/useTheme';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

/** Each phase is named after its first route. */
const SCREENS_BY_PHASE = {
  Welcome: signedOutScreens,
  SignIn: signedOutScreens,
  FirstSync: <Stack.Screen name="FirstSync" component={FirstSyncScreen} />,
  Onboarding: (
    <>
      {onboardingScreens}
      {medicationScreens}
    </>
  ),
  Tabs: (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {coachScreens}
      {measurementScreens}
      {medicationScreens}
      {reminderScreens}
      {doseScreens}
      {protocolWeekScreens}
      {sessionScreens}
      {planScreens}
      {learnScreens}
      {glucoseScreens}
      {sleepScreens}
      {sleepTherapyScreens}
      {reportScreens}
      {profileScreens}
    </>
  ),
};

function selectPhase(state: RootState): keyof typeof SCREENS_BY_PHASE {
  if (!selectIsSignedIn(state)) {
    return selectIsTokenExpired(state) ? 'SignIn' : 'Welcome';
  }
  // Without the first pull, a second phone would onboard again.
  if (!selectHasFirstSyncEnded(state)) {
    return 'FirstSync';
  }
  return selectProfile(state) ? 'Tabs' : 'Onboarding';
}

export function RootNavigator() {
  const phase = useAppSelector(selectPhase);
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useRejectionToast();

  return (
    // The key drops the previous phase's routes, also those that two phases share.
    <NavigationContainer
      key={phase}
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.background },
      }}
    >
      <Stack.Navigator
        initialRouteName={phase}
        screenOptions={{ headerShown: false }}
      >
        {SCREENS_BY_PHASE[phase]}
        {legalScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
