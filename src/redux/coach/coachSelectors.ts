import { weakMapMemoize } from '@reduxjs/toolkit';
import { isScriptSupported } from '../../coach/compatibility';
import {
  type AreaFacts,
  type FactArea,
  listFactAreas,
} from '../../coach/facts';
import type { RecordedAnswer } from '../../coach/interpreter';
import type { CoachFacts, CoachScript, ScriptId } from '../../coach/script';
import { applyWindowSuggestions } from '../../coach/sleepCheckIn';
import { selectContent } from '../content/contentSlice';
import { selectMedicationReviewFacts } from '../medicationReview/medicationReviewSelectors';
import { selectLastNightDate } from '../sleep/sleepSelectors';
import { selectSleepWindow } from '../sleepTherapy/sleepTherapySelectors';
import type { RootState } from '../types';
import { selectConversation } from './conversationSelectors';
import { selectGoalFacts } from './facts/goalFacts';
import { selectRecentFacts } from './facts/recentFacts';
import { selectSetupFacts } from './facts/setupFacts';
import { selectSleepFacts } from './facts/sleepFacts';
import { selectWeekFacts } from './facts/weekFacts';

const FACT_SELECTORS: {
  [Area in FactArea]: (
    state: RootState,
    answers: readonly RecordedAnswer[],
  ) => AreaFacts<Area>;
} = {
  goal: selectGoalFacts,
  medicationReview: selectMedicationReviewFacts,
  recent: selectRecentFacts,
  setup: selectSetupFacts,
  sleep: selectSleepFacts,
  week: state => selectWeekFacts(state),
};

const isScriptSupportedMemoized = weakMapMemoize(isScriptSupported);
const listFactAreasMemoized = weakMapMemoize(listFactAreas);
const applyWindowSuggestionsMemoized = weakMapMemoize(applyWindowSuggestions);

/** Computes only the areas that `script` reads. Not memoized: compare results with `shallowEqual`. */
export function selectCoachFacts(
  state: RootState,
  script: CoachScript,
  answers: readonly RecordedAnswer[],
): CoachFacts {
  return Object.assign(
    {},
    ...listFactAreasMemoized(script).map(area =>
      FACT_SELECTORS[area](state, answers),
    ),
  );
}

function selectServedScript(state: RootState, scriptId: ScriptId) {
  const script = selectContent(state).scripts.find(({ id }) => id === scriptId);
  const window =
    scriptId === 'sleepCheckIn' &&
    selectSleepWindow(state, selectLastNightDate(state));
  return script && window
    ? applyWindowSuggestionsMemoized(script, window.bedtime, window.riseTime)
    : script;
}

/** Returns the version that an unfinished conversation began with, else the served one. */
export function selectScript(
  state: RootState,
  scriptId: ScriptId,
): CoachScript | undefined {
  const script =
    selectConversation(state, scriptId)?.script ??
    selectServedScript(state, scriptId);
  return script && isScriptSupportedMemoized(script) ? script : undefined;
}
