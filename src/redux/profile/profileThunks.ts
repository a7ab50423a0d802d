import { PROFILE_ID } from '../../domain/recordIds';
import type { Profile, RecordDraft } from '../../domain/records';
import { updateRecord } from '../records/recordThunks';
import type { AppThunk } from '../types';

export type ProfileChanges = Partial<Omit<RecordDraft<'profiles'>, 'id'>>;

/** Rejects if onboarding has not created the profile yet. */
export function updateProfile(
  changes: ProfileChanges,
): AppThunk<Promise<Profile>> {
  return updateRecord('profiles', PROFILE_ID, profile => ({
    ...profile,
    ...changes,
  }));
}
