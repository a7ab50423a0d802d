import { pressControl } from './controls';

export async function openMedicationDiary() {
  await pressControl('tab', 'Diaries');
  await pressControl('tab', 'Medication');
}
