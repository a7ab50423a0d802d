import { PROFILE_ID } from '../../src/domain/recordIds';
import type { Profile } from '../../src/domain/records';

const CREATED_AT = '2027-01-01T09:00:00.000Z';

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    hasHypertension: true,
    hasType2Diabetes: false,
    glucoseUnit: 'mmol',
    morningTime: '07:30',
    eveningTime: '19:30',
    monitorModel: null,
    doseFollowUp: 'once',
    measurementFrequency: 'twiceWeekly',
    ...overrides,
  };
}
