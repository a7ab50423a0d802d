import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRouteParams } from '../screens/account/routes';
import type { CoachRouteParams } from '../screens/coach/routes';
import type { MeasurementRouteParams } from '../screens/measurement/routes';
import type { MedicationRouteParams } from '../screens/medication/routes';
import type { ProfileRouteParams } from '../screens/profile/routes';
import type { ReminderRouteParams } from '../screens/reminders/routes';
import type { DoseRouteParams } from '../screens/doses/routes';
import type { ProtocolWeekRouteParams } from '../screens/protocolWeek/routes';
import type { SessionRouteParams } from '../screens/sessions/routes';
import type { PlanRouteParams } from '../screens/plan/routes';
import type { LearnRouteParams } from '../screens/learn/routes';
import type { GlucoseRouteParams } from '../screens/glucose/routes';
import type { SleepRouteParams } from '../screens/sleep/routes';
import type { SleepTherapyRouteParams } from '../screens/sleepTherapy/routes';
import type { ReportRouteParams } from '../screens/report/routes';

export type DiaryName = 'bloodPressure' | 'glucose' | 'sleep' | 'medication';

export type TabParamList = {
  Coach: undefined;
  Diaries: { diary: DiaryName } | undefined;
  Plan: undefined;
  Learn: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  FirstSync: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountRouteParams &
  CoachRouteParams &
  MeasurementRouteParams &
  MedicationRouteParams &
  ReminderRouteParams &
  DoseRouteParams &
  ProtocolWeekRouteParams &
  SessionRouteParams &
  PlanRouteParams &
  LearnRouteParams &
  GlucoseRouteParams &
  SleepRouteParams &
  SleepTherapyRouteParams &
  ReportRouteParams &
  ProfileRouteParams;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
