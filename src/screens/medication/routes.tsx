import { Stack } from '../../navigation/Stack';

export type MedicationRouteParams = { MedicationForm: { medicationId: string } | undefined };

export const medicationScreens = <Stack.Group>{null}</Stack.Group>;
