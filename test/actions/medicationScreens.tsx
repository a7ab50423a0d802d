import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { createTestStore } from '../createTestStore';
import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { ToastHost } from '../../src/components/toast';
import type { DoseEvent, Medication } from '../../src/domain/records';
import { i18n } from '../../src/localization/i18n';
import { Stack } from '../../src/navigation/Stack';
import { selectAllRecords } from '../../src/redux/records/recordSelectors';
import {
  nameVisibilityChosen,
  remindersToggled,
} from '../../src/redux/reminders/remindersSlice';
import { refreshReminderAccess } from '../../src/redux/reminders/reminderThunks';
import type { NotificationPermission } from '../../src/services/reminderScheduler';
import { ServicesContext } from '../../src/services/ServicesContext';
import { medicationScreens } from '../../src/screens/medication/routes';
import { pressButton } from './controls';

const PreviousScreen = () => null;

interface ScreenOptions {
  now?: string;
  medications?: Medication[];
  medicationId?: string;
  doseEvents?: DoseEvent[];
  route?: 'MedicationForm' | 'MedicationList';
  hasChosenNameVisibility?: boolean;
  permission?: NotificationPermission;
  areRemindersEnabled?: boolean;
}

export async function renderMedicationScreen({
  now,
  medications = [],
  medicationId,
  doseEvents = [],
  route = 'MedicationForm',
  hasChosenNameVisibility = true,
  permission = 'granted',
  areRemindersEnabled = true,
}: ScreenOptions = {}) {
  const { store, services } = await createTestStore({
    now,
    records: { medications, doseEvents },
  });
  services.reminderScheduler.setPermission(permission);
  await store.dispatch(refreshReminderAccess());
  store.dispatch(remindersToggled(areRemindersEnabled));
  if (hasChosenNameVisibility) {
    store.dispatch(nameVisibilityChosen(false));
  }
  const navigation = createNavigationContainerRef();
  await render(
    <ServicesContext.Provider value={services}>
      <I18nextProvider i18n={i18n}>
        <Provider store={store}>
          <NavigationContainer ref={navigation}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={PreviousScreen} />
              {medicationScreens}
            </Stack.Navigator>
          </NavigationContainer>
        </Provider>
        <ToastHost />
      </I18nextProvider>
    </ServicesContext.Provider>,
  );
  await act(() =>
    route === 'MedicationList'
      ? navigation.navigate(route)
      : navigation.navigate(
          'MedicationForm',
          medicationId ? { medicationId } : undefined,
        ),
  );
  const getMedications = () =>
    selectAllRecords(store.getState(), 'medications');
  return {
    services,
    store,
    getMedications,
    getRouteName: () => navigation.getCurrentRoute()?.name,
  };
}

export async function addTime(time: string) {
  await pressButton('Add time');
  await answerDateTimePicker(time);
}
