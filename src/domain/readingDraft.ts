import type { ReadingValues } from './bloodPressure';
import type { Arm, BpReading } from './records';

export type ReadingField = keyof ReadingValues;
export type ReadingInput = Omit<BpReading, 'id' | 'takenAt'>;

export const READING_FIELDS = ['sys', 'dia', 'pulse'] as const;
export const MAX_NOTE_LENGTH = 500;

/** A reading while it is typed on the keypad. */
export interface ReadingDraft {
  digits: Record<ReadingField, string>;
  focusedField: ReadingField;
  /** The next digit replaces the focused field's value, as after "select all". */
  isValueSelected: boolean;
  /** Saving was attempted since the last edit, so incomplete values are errors. */
  isSubmitted: boolean;
  arm: Arm;
  note: string;
}

export type ReadingDraftEvent =
  | { type: 'digitPressed'; digit: string }
  | { type: 'deletePressed' }
  | { type: 'fieldFocused'; field: ReadingField }
  | { type: 'valuesSwapped' }
  | { type: 'armSelected'; arm: Arm }
  | { type: 'noteChanged'; note: string }
  | { type: 'submitted' };

export function createEmptyDraft(arm: Arm): ReadingDraft {
  return {
    digits: { sys: '', dia: '', pulse: '' },
    focusedField: 'sys',
    isValueSelected: false,
    isSubmitted: false,
    arm,
    note: '',
  };
}

export function createDraftFromReading(reading: ReadingInput): ReadingDraft {
  return {
    ...createEmptyDraft(reading.arm),
    digits: {
      sys: String(reading.sys),
      dia: String(reading.dia),
      pulse: String(reading.pulse),
    },
    isValueSelected: true,
    note: reading.note ?? '',
  };
}

export function isDraftEmpty({ digits, note }: ReadingDraft): boolean {
  return note === '' && READING_FIELDS.every(field => digits[field] === '');
}

/** No valid value reaches 300, so two digits that start with 3 to 9 are complete. */
export function isValueComplete(digits: string): boolean {
  return /^(\d{3}|[3-9]\d)$/.test(digits);
}

export function getNextField(field: ReadingField): ReadingField | undefined {
  return READING_FIELDS[READING_FIELDS.indexOf(field) + 1];
}

function focusField(draft: ReadingDraft, field: ReadingField): ReadingDraft {
  return {
    ...draft,
    focusedField: field,
    isValueSelected: draft.digits[field] !== '',
  };
}

function setDigits(
  draft: ReadingDraft,
  field: ReadingField,
  digits: string,
): ReadingDraft {
  return {
    ...draft,
    digits: { ...draft.digits, [field]: digits },
    focusedField: field,
    isValueSelected: false,
    isSubmitted: false,
  };
}

function appendDigit(draft: ReadingDraft, digit: string): ReadingDraft {
  const field = draft.focusedField;
  const prefix = draft.isValueSelected ? '' : draft.digits[field];
  const digits = prefix + digit;
  if (digits === '0' || isValueComplete(prefix)) {
    return draft;
  }
  const editedDraft = setDigits(draft, field, digits);
  const nextField = getNextField(field);
  return nextField && isValueComplete(digits)
    ? focusField(editedDraft, nextField)
    : editedDraft;
}

function deleteDigit(draft: ReadingDraft): ReadingDraft {
  const { digits, focusedField } = draft;
  const previousField =
    READING_FIELDS[READING_FIELDS.indexOf(focusedField) - 1];
  const field =
    digits[focusedField] === '' && previousField ? previousField : focusedField;
  return setDigits(draft, field, digits[field].slice(0, -1));
}

export function reduceReadingDraft(
  draft: ReadingDraft,
  event: ReadingDraftEvent,
): ReadingDraft {
  switch (event.type) {
    case 'digitPressed':
      return appendDigit(draft, event.digit);
    case 'deletePressed':
      return deleteDigit(draft);
    case 'fieldFocused':
      return focusField(draft, event.field);
    case 'valuesSwapped': {
      const { sys, dia, pulse } = draft.digits;
      const digits = { sys: dia, dia: sys, pulse };
      return focusField({ ...draft, digits, isSubmitted: false }, 'pulse');
    }
    case 'armSelected':
      return { ...draft, arm: event.arm };
    case 'noteChanged':
      return { ...draft, note: event.note };
    case 'submitted':
      return { ...draft, isSubmitted: true };
  }
}
