import type { RecordedAnswer } from '../../coach/interpreter';
import type { AnswerValues } from '../../coach/script';
import {
  getFinalReviewId,
  getInterimReviewId,
  MAX_ROUTINE_LENGTH,
  reviewAnswersSchema,
} from '../../domain/adherenceReview';
import type { AdherenceStrategy } from '../../domain/records';
import { i18n } from '../../localization/i18n';
import type { Language } from '../../localization/language';
import { selectLanguage } from '../preferences/preferencesSlice';
import { updateProfile } from '../profile/profileThunks';
import { selectAllRecords } from '../records/recordSelectors';
import { writeRecords } from '../records/recordThunks';
import type { AppThunk } from '../types';
import {
  selectIsReviewWeekFinished,
  selectMedicationReviewFacts,
} from './medicationReviewSelectors';

const PRESET_ROUTINES = ['brushingTeeth', 'settingTable', 'coffee'] as const;

/** A `routine` value that is no preset is stored as it is. */
function getRoutineText(answerValues: AnswerValues, language: Language) {
  const { routine, customRoutine } = reviewAnswersSchema.parse(answerValues);
  const preset = PRESET_ROUTINES.find(name => name === routine);
  const text = preset
    ? i18n.getFixedT(language, 'medicationReview')(`routines.${preset}`)
    : (customRoutine ?? routine);
  return text?.slice(0, MAX_ROUTINE_LENGTH) ?? null;
}

/** A repeated review of one week keeps the stored answers that it does not replace. */
export function saveMedicationReview(
  answerValues: AnswerValues,
  answers: readonly RecordedAnswer[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const { reviewPercent: percent, reviewWeekStartDate: weekStart } =
      selectMedicationReviewFacts(state, answers);
    if (percent === null) {
      return;
    }
    const id = selectIsReviewWeekFinished(state, answers)
      ? getFinalReviewId(weekStart)
      : getInterimReviewId(weekStart);
    const { strategy, obstacle, didStrategyHelp } =
      reviewAnswersSchema.parse(answerValues);
    const routine =
      strategy === 'routine'
        ? getRoutineText(answerValues, selectLanguage(state))
        : null;
    const supersededReviews = selectAllRecords(
      state,
      'adherenceReviews',
    ).filter(
      review => routine !== null && review.routine !== null && review.id !== id,
    );

    // The review ends the due state, so it is the last write.
    if (strategy === 'alarm') {
      await dispatch(updateProfile({ doseFollowUp: 'repeated' }));
    }
    await dispatch(
      writeRecords('adherenceReviews', readRecord => {
        const stored = readRecord(id);
        return [
          ...supersededReviews.map(review => ({ ...review, routine: null })),
          {
            id,
            weekStart,
            percent,
            strategy: strategy ?? stored?.strategy ?? null,
            routine: routine ?? stored?.routine ?? null,
            obstacle: obstacle ?? stored?.obstacle ?? null,
            didStrategyHelp: didStrategyHelp ?? stored?.didStrategyHelp ?? null,
          },
        ];
      }),
    );
  };
}

/** Removes `strategy` from the reviews that keep it active. */
export function endStrategy(
  strategy: Exclude<AdherenceStrategy, 'alarm'>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isRoutine = strategy === 'routine';
    const drafts = selectAllRecords(getState(), 'adherenceReviews')
      .filter(review =>
        isRoutine ? review.routine !== null : review.strategy === strategy,
      )
      .map(review => ({
        ...review,
        strategy: review.strategy === strategy ? null : review.strategy,
        routine: isRoutine ? null : review.routine,
      }));
    await dispatch(writeRecords('adherenceReviews', () => drafts));
  };
}
