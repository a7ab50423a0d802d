import { Stack } from '../../navigation/Stack';
import { MedicationFormScreen } from './MedicationFormScreen';
import { MedicationListScreen } from './MedicationListScreen';

export type MedicationRouteParams = {
  MedicationForm: { medicationId: string } | undefined;
  MedicationList: undefined;
};

export const medicationScreens = (
  <Stack.Group>
    <Stack.Screen name="MedicationForm" component={MedicationFormScreen} />
    <Stack.Screen name="MedicationList" component={MedicationListScreen} />
  </Stack.Group>
);
