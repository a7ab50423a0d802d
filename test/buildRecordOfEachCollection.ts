import { createRandomId } from '../src/domain/recordIds';
import type { CollectionName, RecordDraft } from '../src/domain/records';
import { buildAdherenceReview } from './factories/adherenceReview';
import { buildProfile } from './factories/profile';
import { buildSession } from './factories/measurementSession';
import { buildDoseEvents } from './factories/doseEvent';
import { buildGlucoseEntry } from './factories/glucoseEntry';
import { buildGoal, buildGoalProgress } from './factories/goal';
import { buildMedication } from './factories/medication';
import { buildProtocolWeek } from './factories/protocolWeek';
import { buildSleepEntry } from './factories/sleepEntry';
import { buildSleepTherapy } from './factories/sleepTherapy';

const DATE = '2027-01-05';

/**
 * The return type makes a new collection a compile error here. Optional fields
 * are set, since the server returns an omitted one as null.
 */
export function buildRecordOfEachCollection(): {
  [Name in CollectionName]: RecordDraft<Name>[];
} {
  const medication = buildMedication();
  const goal = buildGoal('steps');
  return {
    adherenceReviews: [buildAdherenceReview()],
    chatMessages: [
      {
        id: createRandomId(),
        sender: 'user',
        text: 'Größe ≥ 2 🙂',
        flowId: 'onboarding',
        card: null,
      },
    ],
    contentProgress: [
      {
        id: createRandomId(),
        itemId: 'techniqueQuiz',
        pageIndex: 0,
        completedAt: '2027-01-05T07:00:00.000Z',
        score: 3,
      },
    ],
    doseEvents: buildDoseEvents(medication, { from: DATE, to: DATE }),
    glucoseEntries: [buildGlucoseEntry()],
    goalProgress: [buildGoalProgress(goal, DATE, 3500)],
    goals: [goal],
    measurementSessions: [buildSession({ adviceAcknowledgedAt: null })],
    medications: [medication],
    profiles: [buildProfile({ patientName: null })],
    protocolWeeks: [buildProtocolWeek(DATE)],
    recommendations: [
      {
        id: createRandomId(),
        ruleId: 'measurementGap',
        date: DATE,
        text: 'Measure again.',
        dismissed: true,
      },
    ],
    sleepEntries: [buildSleepEntry()],
    sleepTherapies: [buildSleepTherapy()],
  };
}
