import { READING_RANGES } from './bloodPressure';
import {
  isValueComplete,
  READING_FIELDS,
  type ReadingDraft,
  type ReadingField,
  type ReadingInput,
} from './readingDraft';

export type ReadingError =
  | { type: 'systolicNotHigher'; canSwap: boolean }
  | { type: 'outOfRange'; field: ReadingField }
  | { type: 'missing'; field: ReadingField };

function isInRange(field: ReadingField, digits: string): boolean {
  const { min, max } = READING_RANGES[field];
  return min <= Number(digits) && Number(digits) <= max;
}

/** A value that is still being typed is not validated yet. */
function isValueFinal(draft: ReadingDraft, field: ReadingField): boolean {
  const digits = draft.digits[field];
  return (
    digits !== '' &&
    (draft.isSubmitted ||
      draft.focusedField !== field ||
      isValueComplete(digits))
  );
}

/** Returns the first error in the values that `draft` has so far. */
export function findReadingError(draft: ReadingDraft): ReadingError | null {
  const { digits } = draft;
  const isOrderInvalid =
    isValueFinal(draft, 'sys') &&
    isValueFinal(draft, 'dia') &&
    Number(digits.sys) <= Number(digits.dia);
  // Checked before the ranges: 95/170 is a swapped pair, not a diastolic of 170.
  if (
    isOrderInvalid &&
    isInRange('sys', digits.dia) &&
    isInRange('dia', digits.sys)
  ) {
    return { type: 'systolicNotHigher', canSwap: digits.sys !== digits.dia };
  }

  const outOfRangeField = READING_FIELDS.find(
    field => isValueFinal(draft, field) && !isInRange(field, digits[field]),
  );
  if (outOfRangeField) {
    return { type: 'outOfRange', field: outOfRangeField };
  }

  const missingField = READING_FIELDS.find(field => digits[field] === '');
  return draft.isSubmitted && missingField
    ? { type: 'missing', field: missingField }
    : null;
}

export function getInvalidFields(error: ReadingError | null): ReadingField[] {
  if (!error) {
    return [];
  }
  return error.type === 'systolicNotHigher' ? ['sys', 'dia'] : [error.field];
}

/** Returns null if `draft` is incomplete or invalid. */
export function parseReadingDraft(draft: ReadingDraft): ReadingInput | null {
  if (findReadingError({ ...draft, isSubmitted: true })) {
    return null;
  }
  return {
    sys: Number(draft.digits.sys),
    dia: Number(draft.digits.dia),
    pulse: Number(draft.digits.pulse),
    arm: draft.arm,
    note: draft.note.trim() || null,
  };
}
