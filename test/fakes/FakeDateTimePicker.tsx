import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/types';

const TEST_ID = 'date-time-picker';

export function FakeDateTimePicker({
  value,
  minimumDate,
  maximumDate,
  onConfirm,
}: DateTimePickerProps) {
  function confirmValue(newValue: string) {
    const isBelowMinimum = minimumDate !== undefined && newValue < minimumDate;
    const isAboveMaximum = maximumDate !== undefined && newValue > maximumDate;
    if (isBelowMinimum || isAboveMaximum) {
      throw new RangeError(
        `value ${newValue} is outside minimumDate ${minimumDate} and maximumDate ${maximumDate}`,
      );
    }
    onConfirm(newValue);
  }

  return (
    <TextInput testID={TEST_ID} value={value} onChangeText={confirmValue} />
  );
}

/** Returns the open picker; its display value is the preselected value. */
export function findDateTimePicker() {
  // A native picker is presented above any modal that hides its siblings.
  return screen.findByTestId(TEST_ID, { includeHiddenElements: true });
}

/** Confirms the open picker with `value`, as `YYYY-MM-DD` or `HH:mm`. */
export async function answerDateTimePicker(value: string): Promise<void> {
  await fireEvent.changeText(await findDateTimePicker(), value);
}
