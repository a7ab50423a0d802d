import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RecordedAnswer } from '../../coach/interpreter';
import {
  isAdherenceOnTarget,
  summarizeAdherence,
  summarizeAdherenceByDay,
} from '../../domain/adherence';
import { findAdherencePattern } from '../../domain/adherencePattern';
import {
  findUnratedStrategy,
  getActiveStrategies,
  getFinalReviewId,
} from '../../domain/adherenceReview';
import { isDosePending } from '../../domain/doses';
import {
  addDays,
  getCalendarWeek,
  type LocalDate,
} from '../../domain/localTime';
import { createNaturalId } from '../../domain/recordIds';
import { createFormatter } from '../../localization/formatter';
import { selectToday } from '../clock/clockSlice';
import { selectHasTranscript } from '../coach/conversationSelectors';
import { selectDoses } from '../doses/doseSelectors';
import { selectLanguage } from '../preferences/preferencesSlice';
import { selectAllRecords } from '../records/recordSelectors';
import type { RootState } from '../types';

function selectReviews(state: RootState) {
  return selectAllRecords(state, 'adherenceReviews');
}

function selectLastWeekStart(state: RootState): LocalDate {
  return addDays(getCalendarWeek(selectToday(state)).from, -7);
}

export function selectWeekDoses(state: RootState, weekStart: LocalDate) {
  return selectDoses(state, weekStart, addDays(weekStart, 6));
}

export const selectActiveStrategies = createSelector(
  [selectReviews],
  getActiveStrategies,
  { memoize: lruMemoize },
);

/** Returns last week's start date while its review is due, else undefined. */
export const selectMedicationReviewDueKey = createSelector(
  [
    selectLastWeekStart,
    (state: RootState) => selectWeekDoses(state, selectLastWeekStart(state)),
    selectReviews,
  ],
  (weekStart, doses, reviews) => {
    const reviewId = getFinalReviewId(weekStart);
    // A late Sunday dose is still pending early on Monday.
    const isDue =
      doses.length > 0 &&
      !doses.some(isDosePending) &&
      !reviews.some(({ id }) => id === reviewId);
    return isDue ? weekStart : undefined;
  },
  { memoize: lruMemoize },
);

/** After a declined review, a request must offer both weeks again. */
function selectIsReviewOffered(state: RootState): boolean {
  const dueKey = selectMedicationReviewDueKey(state);
  return (
    dueKey !== undefined &&
    !selectHasTranscript(state, createNaturalId('medicationReview', dueKey))
  );
}

/** The first answer fixes the week, so a conversation resumed later keeps it. */
function selectReviewWeekStart(
  state: RootState,
  [firstAnswer]: readonly RecordedAnswer[],
): LocalDate {
  const lastWeekStart = firstAnswer?.facts.reviewWeekStartDate;
  if (typeof lastWeekStart !== 'string') {
    return selectLastWeekStart(state);
  }
  return firstAnswer?.stepId === 'period' && firstAnswer.value === 'thisWeek'
    ? addDays(lastWeekStart, 7)
    : lastWeekStart;
}

export function selectIsReviewWeekFinished(
  state: RootState,
  answers: readonly RecordedAnswer[],
): boolean {
  return selectReviewWeekStart(state, answers) <= selectLastWeekStart(state);
}

export const selectMedicationReviewFacts = createSelector(
  [
    selectReviewWeekStart,
    (state: RootState, answers: readonly RecordedAnswer[]) =>
      selectWeekDoses(state, selectReviewWeekStart(state, answers)),
    selectIsReviewWeekFinished,
    selectIsReviewOffered,
    selectReviews,
    selectLanguage,
  ],
  (weekStart, doses, isWeekFinished, isOffered, reviews, language) => {
    const week = getCalendarWeek(weekStart);
    const { percent } = summarizeAdherence(doses, week);
    const pattern = findAdherencePattern(doses);
    return {
      isMedicationReviewDue: isOffered,
      isReviewOnTarget: percent !== null && isAdherenceOnTarget(percent),
      reviewCompleteDayCount: summarizeAdherenceByDay(doses, week).filter(
        day => day.percent === 100,
      ).length,
      reviewPattern: pattern?.kind ?? 'noData',
      reviewPatternMedication:
        pattern?.kind === 'medication' ? pattern.name : null,
      reviewPatternWeekday:
        pattern?.kind === 'singleDay'
          ? createFormatter(language).formatDate(pattern.date, 'weekday')
          : null,
      reviewPercent: percent,
      reviewUnratedStrategy: isWeekFinished
        ? findUnratedStrategy(reviews, weekStart)
        : null,
      reviewWeekStartDate: weekStart,
    };
  },
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);
