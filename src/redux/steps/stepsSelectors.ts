import type { StepsPermission } from '../../services/stepsSource';
import type { RootState } from '../types';

export type StepsStatus =
  'automatic' | 'empty' | Exclude<StepsPermission, 'granted'>;

/** Returns null until the health store has answered. */
export function selectStepsStatus({ steps }: RootState): StepsStatus | null {
  if (steps.permission === 'granted') {
    return steps.hasRecentSteps ? 'automatic' : 'empty';
  }
  return steps.permission;
}

export function selectAreStepsAutomatic(state: RootState): boolean {
  return selectStepsStatus(state) === 'automatic';
}

export function selectShouldExplainSteps({ steps }: RootState): boolean {
  return steps.permission === 'unknown' && !steps.hasAnsweredExplanation;
}
