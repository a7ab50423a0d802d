import { useState } from 'react';
import {
  convertToDisplayValue,
  getDefaultContext,
  GLUCOSE_FRACTION_DIGITS,
} from '../../domain/glucose';
import { appendGlucoseKey } from '../../domain/glucoseKeypad';
import {
  createRecordedTime,
  toWallClock,
  type RecordedTime,
} from '../../domain/recordedTime';
import type { GlucoseContext, GlucoseEntry } from '../../domain/records';
import { selectNowMs, selectTimeZone } from '../../redux/clock/clockSlice';
import { selectGlucoseUnit } from '../../redux/glucose/glucoseSelectors';
import { useAppSelector } from '../../redux/hooks';

/** Holds only the edited fields; the others follow `entry`, or the clock for a new entry. */
export function useGlucoseDraft(entry: GlucoseEntry | undefined) {
  const unit = useAppSelector(selectGlucoseUnit);
  const nowMs = useAppSelector(selectNowMs);
  const timeZone = useAppSelector(selectTimeZone);
  const [editedText, setEditedText] = useState<string>();
  const [editedContext, setContext] = useState<GlucoseContext>();
  const [editedTime, setTime] = useState<RecordedTime>();

  const storedText = entry
    ? convertToDisplayValue(entry.valueMmol, unit).toFixed(
        GLUCOSE_FRACTION_DIGITS[unit],
      )
    : '';
  const initialTime = entry
    ? {
        epochMs: Date.parse(entry.takenAt),
        utcOffsetMinutes: entry.utcOffsetMinutes,
      }
    : createRecordedTime(nowMs, timeZone);
  const text = editedText ?? storedText;
  const time = editedTime ?? initialTime;
  const context =
    editedContext ??
    entry?.context ??
    getDefaultContext(toWallClock(time).time);
  const isValueChanged = text !== storedText;
  const isTimeChanged = time.epochMs !== initialTime.epochMs;

  return {
    text,
    context,
    time,
    /** The stored value at full precision, while the displayed one is unchanged. */
    unchangedValueMmol: isValueChanged ? undefined : entry?.valueMmol,
    isTextSelected: entry !== undefined && editedText === undefined,
    isMeasurementChanged: isValueChanged || isTimeChanged,
    hasChanges:
      isValueChanged ||
      isTimeChanged ||
      (entry !== undefined && context !== entry.context),
    appendKey: (key: string) =>
      setEditedText(current => appendGlucoseKey(current ?? '', key)),
    deleteLastKey: () =>
      setEditedText(current => (current ?? storedText).slice(0, -1)),
    setContext,
    setTime,
  };
}

export type GlucoseDraft = ReturnType<typeof useGlucoseDraft>;
