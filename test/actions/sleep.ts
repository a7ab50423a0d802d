import { answerDateTimePicker } from '../fakes/FakeDateTimePicker';
import { pressButton, pressControl } from './controls';

export async function openSleepDiary() {
  await pressControl('tab', 'Diaries');
  await pressControl('tab', 'Sleep');
}

export async function enterSleepTime(label: string, time: string) {
  await pressButton(new RegExp(`^${label}, `));
  await answerDateTimePicker(time);
}
