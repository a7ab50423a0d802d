import { z } from 'zod';
import { PROFILE_ID } from '../domain/recordIds';
import type { RecordDraft } from '../domain/records';
import type { AnswerValues } from './script';

const timeSchema = z.iso.time({ precision: -1 });

const onboardingAnswersSchema = z.object({
  hasHypertension: z.boolean(),
  hasType2Diabetes: z.boolean(),
  // Not asked without diabetes. Most meters in Germany show mg/dL.
  glucoseUnit: z.enum(['mmol', 'mgdl']).default('mgdl'),
  morningTime: timeSchema,
  eveningTime: timeSchema,
  monitorModel: z.string().max(100).nullable().default(null),
});

/** Reads the answers of the steps named after the profile's fields. Throws if one is invalid. */
export function createProfileDraft(
  answerValues: AnswerValues,
): RecordDraft<'profiles'> {
  return {
    id: PROFILE_ID,
    doseFollowUp: 'once',
    measurementFrequency: 'twiceWeekly',
    ...onboardingAnswersSchema.parse(answerValues),
  };
}
