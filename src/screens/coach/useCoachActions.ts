import { useNavigation } from '@react-navigation/native';
import type { AnswerValues, CoachAction } from '../../coach/script';
import { completeOnboarding } from '../../redux/coach/onboardingThunks';
import { useAppDispatch } from '../../redux/hooks';
import { startProtocolWeek } from '../../redux/protocolWeek/protocolWeekThunks';
import { requestReminderPermission } from '../../redux/reminders/reminderThunks';
import { useServices } from '../../services/ServicesContext';

type ActionHandler = (answerValues: AnswerValues) => void | Promise<void>;

export function useCoachActions(): Record<CoachAction, ActionHandler> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { reminderScheduler } = useServices();
  return {
    addMedication: () => navigation.navigate('MedicationForm'),
    completeOnboarding: answerValues =>
      dispatch(completeOnboarding(answerValues)),
    openBloodPressureDiary: () =>
      navigation.navigate(
        'Tabs',
        { screen: 'Diaries', params: { diary: 'bloodPressure' } },
        { pop: true },
      ),
    openExactAlarmSettings: () =>
      reminderScheduler.openSettings('exactAlarmDenied'),
    requestNotificationPermission: async () => {
      await dispatch(requestReminderPermission());
    },
    startMeasurement: () => navigation.navigate('Measurement'),
    startProtocolWeek: async () => {
      await dispatch(startProtocolWeek());
    },
  };
}
