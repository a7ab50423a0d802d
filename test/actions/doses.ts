import { screen } from '@testing-library/react-native';
import type { renderApp } from '../renderApp';

export async function openMedicationDiary({
  user,
}: Awaited<ReturnType<typeof renderApp>>) {
  await user.press(screen.getByRole('tab', { name: 'Diaries' }));
  await user.press(screen.getByRole('tab', { name: 'Medication' }));
}
