import {
  createEmptyDraft,
  reduceReadingDraft,
  type ReadingDraft,
} from '../../src/domain/readingDraft';
import type { BpReading } from '../../src/domain/records';

/** `time` is `HH:mm:ss` in UTC on 12 January 2027. */
export function buildReadingAt(
  time: string,
  sys: number,
  dia: number,
  pulse = 70,
): BpReading {
  const takenAt = `2027-01-12T${time}.000Z`;
  return { id: time, sys, dia, pulse, arm: 'left', takenAt, note: null };
}

/** Returns `draft` after one keypad press per character of `digits`. */
export function typeDigits(
  digits: string,
  draft: ReadingDraft = createEmptyDraft('left'),
): ReadingDraft {
  return [...digits].reduce(
    (current, digit) =>
      reduceReadingDraft(current, { type: 'digitPressed', digit }),
    draft,
  );
}
