import type { AreaFacts } from '../../../coach/facts';
import {
  getAnswerValues,
  type RecordedAnswer,
} from '../../../coach/interpreter';
import { readSleepAnswers } from '../../../coach/sleepCheckIn';
import {
  createSleepEntry,
  findUncountedAwakeMinutes,
  type SleepNight,
  validateSleepAnswers,
} from '../../../domain/sleepAnswers';
import { createFormatter } from '../../../localization/formatter';
import { selectNowMs, selectTimeZone } from '../../clock/clockSlice';
import { selectLanguage } from '../../preferences/preferencesSlice';
import {
  selectLastNightDate,
  selectSleepEntry,
} from '../../sleep/sleepSelectors';
import type { RootState } from '../../types';

/** The first answer fixes the date, so a check-in resumed on a later day keeps its night. */
export function selectCheckInNight(
  state: RootState,
  answers: readonly RecordedAnswer[],
): SleepNight {
  return {
    date: String(answers[0]?.facts.sleepDate ?? selectLastNightDate(state)),
    timeZone: selectTimeZone(state),
  };
}

export function selectSleepFacts(
  state: RootState,
  answers: readonly RecordedAnswer[],
): AreaFacts<'sleep'> {
  const night = selectCheckInNight(state, answers);
  const sleepAnswers = readSleepAnswers(getAnswerValues(answers));
  const errors = sleepAnswers
    ? validateSleepAnswers(sleepAnswers, night, selectNowMs(state))
    : {};
  const [conflict = null] = Object.values(errors);
  return {
    hasSleepEntry: selectSleepEntry(state, night.date) !== undefined,
    sleepConflict: conflict,
    sleepDate: night.date,
    sleepDateText: createFormatter(selectLanguage(state)).formatDate(
      night.date,
      'weekday',
    ),
    sleepUncountedMinutes:
      sleepAnswers && !conflict
        ? findUncountedAwakeMinutes(createSleepEntry(sleepAnswers, night))
        : null,
  };
}
