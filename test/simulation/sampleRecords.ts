import type { CollectionName } from '../../src/domain/records';
import { buildAdherenceReview } from '../factories/adherenceReview';
import { buildProfile } from '../factories/profile';
import { buildSession } from '../factories/measurementSession';
import { buildContentProgress } from '../factories/contentItem';
import { buildGlucoseEntry } from '../factories/glucoseEntry';
import { buildGoal, buildGoalProgress } from '../factories/goal';
import { buildMedication } from '../factories/medication';
import { buildProtocolWeek } from '../factories/protocolWeek';
import { buildSleepEntry } from '../factories/sleepEntry';
import { buildSleepTherapy } from '../factories/sleepTherapy';

const DATE = '2027-01-11';

export const SAMPLE_RECORDS: Record<CollectionName, object> = {
  profiles: buildProfile(),
  protocolWeeks: buildProtocolWeek(DATE),
  medications: buildMedication(),
  measurementSessions: buildSession(),
  chatMessages: { text: 'Hello', sender: 'user', flowId: 'test', card: null },
  doseEvents: { date: DATE, time: '08:00', status: 'taken' },
  goals: buildGoal('steps'),
  goalProgress: buildGoalProgress(buildGoal('steps'), DATE, 1),
  contentProgress: buildContentProgress('lesson'),
  glucoseEntries: buildGlucoseEntry(),
  sleepEntries: buildSleepEntry({ date: DATE }),
  sleepTherapies: buildSleepTherapy(),
  adherenceReviews: buildAdherenceReview(),
  recommendations: { date: DATE, ruleId: 'test' },
};
