import { useNavigation } from '@react-navigation/native';
import type { CoachAction } from '../../coach/script';
import type { DiaryName } from '../../navigation/routeParams';
import {
  saveGoalTargets,
  saveSleepCheckIn,
} from '../../redux/coach/checkInThunks';
import {
  type ActionHandler,
  startScript,
} from '../../redux/coach/conversationThunks';
import { completeOnboarding } from '../../redux/coach/onboardingThunks';
import { useAppDispatch } from '../../redux/hooks';
import { saveMedicationReview } from '../../redux/medicationReview/medicationReviewThunks';
import { startProtocolWeek } from '../../redux/protocolWeek/protocolWeekThunks';
import { requestReminderPermission } from '../../redux/reminders/reminderThunks';
import { useServices } from '../../services/ServicesContext';

export function useCoachActions(): Record<CoachAction, ActionHandler> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { reminderScheduler } = useServices();
  const openTab = (screen: 'Plan' | 'Learn') =>
    navigation.navigate('Tabs', { screen }, { pop: true });
  const openDiary = (diary: DiaryName) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Diaries', params: { diary } },
      { pop: true },
    );

  return {
    // Setup
    completeOnboarding: answerValues =>
      dispatch(completeOnboarding(answerValues)),
    openExactAlarmSettings: () =>
      reminderScheduler.openSettings('exactAlarmDenied'),
    requestNotificationPermission: () => dispatch(requestReminderPermission()),

    // Blood pressure
    openBloodPressureDiary: () => openDiary('bloodPressure'),
    openReport: () => navigation.navigate('Report'),
    startMeasurement: () => navigation.navigate('Measurement'),
    startProtocolWeek: () => dispatch(startProtocolWeek()),

    // Medication
    addMedication: () => navigation.navigate('MedicationForm'),
    openMedicationDiary: () => openDiary('medication'),
    saveMedicationReview: (answerValues, answers) =>
      dispatch(saveMedicationReview(answerValues, answers)),
    startMedicationReview: () => dispatch(startScript('medicationReview')),

    // Sleep
    openSleepDiary: () => openDiary('sleep'),
    openSleepTherapy: () => navigation.navigate('SleepTherapy'),
    saveSleepEntry: (_, answers) => dispatch(saveSleepCheckIn(answers)),
    startSleepCheckIn: () => dispatch(startScript('sleepCheckIn')),

    // Plan and Learn
    openGoalSuggestions: () => navigation.navigate('GoalSuggestions'),
    openLearn: () => openTab('Learn'),
    openPlan: () => openTab('Plan'),
    saveGoalTargets: (_, answers) => dispatch(saveGoalTargets(answers)),
    startGoalReview: () => dispatch(startScript('goalReview')),
  };
}
