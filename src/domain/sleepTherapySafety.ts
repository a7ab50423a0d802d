import { calculateSessionAverage } from './bloodPressure';
import type { MeasurementSession, SleepTherapy } from './records';

export const SCREENING_QUESTIONS = [
  'mentalIllness',
  'epilepsy',
  'breathingPauses',
  'sleepwalking',
  'recentFall',
  'sleepingPills',
  'lowSugar',
  'pregnancy',
  'shiftWork',
  'professionalDriving',
] as const;

export const WEEKLY_QUESTIONS = ['dozing', 'fall', 'moodChange'] as const;

export type SafetyQuestion =
  (typeof SCREENING_QUESTIONS)[number] | (typeof WEEKLY_QUESTIONS)[number];

export type SafetyAnswers = Partial<Record<SafetyQuestion, boolean>>;

export type ApprovalReason = 'answers' | 'bloodPressure' | 'safetyStop';

export const APPROVAL_PRESSURE = { sys: 160, dia: 100 };

export function hasPositiveAnswer(answers: SafetyAnswers): boolean {
  return Object.values(answers).includes(true);
}

function isAverageTooHigh(sessions: readonly MeasurementSession[]): boolean {
  const readings = sessions.flatMap(session => session.readings);
  if (readings.length === 0) {
    return false;
  }
  const { avgSys, avgDia } = calculateSessionAverage(readings);
  return avgSys >= APPROVAL_PRESSURE.sys || avgDia >= APPROVAL_PRESSURE.dia;
}

/** Lists the reasons for which a start requires a doctor's agreement. */
export function listApprovalReasons(
  answers: SafetyAnswers,
  recentSessions: readonly MeasurementSession[],
  previousTherapy: SleepTherapy | undefined,
): ApprovalReason[] {
  const reasons: ApprovalReason[] = [];
  if (hasPositiveAnswer(answers)) {
    reasons.push('answers');
  }
  if (isAverageTooHigh(recentSessions)) {
    reasons.push('bloodPressure');
  }
  if (previousTherapy?.stopReason === 'safety') {
    reasons.push('safetyStop');
  }
  return reasons;
}
