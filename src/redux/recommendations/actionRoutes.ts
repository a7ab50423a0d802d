import type { RuleAction } from '../../coach/recommendations/rule';
import type { LocalDate } from '../../domain/localTime';

type RouteParams = ReactNavigation.RootParamList;

export type ActionRoute = {
  [Name in keyof RouteParams]: [name: Name, params: RouteParams[Name]];
}[keyof RouteParams];

interface RouteContext {
  itemId: string;
  /** Of the latest closed week. */
  startDate: LocalDate | undefined;
}

/** The actions that this app version has, and the screen that each opens. */
export const ACTION_ROUTES: Record<
  RuleAction,
  (context: RouteContext) => ActionRoute
> = {
  addGoal: () => ['GoalSuggestions', undefined],
  openBloodPressureDiary: () => [
    'Tabs',
    { screen: 'Diaries', params: { diary: 'bloodPressure' } },
  ],
  openGlucoseDiary: () => [
    'Tabs',
    { screen: 'Diaries', params: { diary: 'glucose' } },
  ],
  openLesson: ({ itemId }) => ['ContentItem', { itemId }],
  openMedicationDiary: () => [
    'Tabs',
    { screen: 'Diaries', params: { diary: 'medication' } },
  ],
  openPlan: () => ['Tabs', { screen: 'Plan' }],
  openReminders: () => ['Reminders', undefined],
  openReport: () => ['Report', undefined],
  openSleepDiary: () => [
    'Tabs',
    { screen: 'Diaries', params: { diary: 'sleep' } },
  ],
  openSleepTherapy: () => ['SleepTherapy', undefined],
  openWeek: ({ startDate }) =>
    startDate
      ? ['ProtocolWeekDetails', { startDate }]
      : ['ProtocolWeekList', undefined],
  startMeasurement: () => ['Measurement', undefined],
  startWeek: () => ['Tabs', { screen: 'Coach' }],
};
