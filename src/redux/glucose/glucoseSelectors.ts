import type { GlucoseUnit } from '../../domain/records';
import { selectProfile } from '../records/recordSelectors';
import type { RootState } from '../types';

export function selectGlucoseUnit(state: RootState): GlucoseUnit {
  return selectProfile(state)?.glucoseUnit ?? 'mgdl';
}
