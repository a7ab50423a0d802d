import { isTimeInRange } from '../domain/measurementTimes';
import type { CoachInput, ScriptValue } from './script';

/** Returns whether `value` is a valid answer to `input`. */
export function isValidInputValue(
  input: CoachInput,
  value: ScriptValue,
): boolean {
  switch (input.type) {
    case 'replies':
      return (
        value !== null && input.replies.some(reply => reply.value === value)
      );
    case 'number':
      return (
        typeof value === 'number' &&
        Number.isInteger(value) &&
        input.minimum <= value &&
        value <= input.maximum
      );
    case 'time':
      return typeof value === 'string' && isTimeInRange(value, input);
    case 'text':
      return value === null
        ? Boolean(input.skipLabel)
        : typeof value === 'string' &&
            value.trim() !== '' &&
            value.length <= input.maxLength;
  }
}
