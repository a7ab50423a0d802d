import { isDosePending, type Dose } from './doses';
import { getIsoWeekday, type LocalDate, type LocalTime } from './localTime';

/** The minimum fraction of the untaken doses that a pattern must cover. */
const MIN_COVERAGE = 0.75;
/** The minimum ratio of the untaken rate inside a group to the rate outside it. */
const MIN_RATE_RATIO = 2;
const ISO_SATURDAY = 6;

type DayPeriod = 'morning' | 'afternoon' | 'evening';

export type AdherencePattern =
  | { kind: 'allTaken' | 'noneTaken' | 'scattered' | 'weekend' | DayPeriod }
  | { kind: 'singleDay'; date: LocalDate }
  | { kind: 'medication'; name: string };

interface PatternCandidate {
  pattern: AdherencePattern;
  includesDose(dose: Dose): boolean;
}

function getDayPeriod(time: LocalTime): DayPeriod {
  if (time < '04:00' || time >= '17:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

function isDoseUntaken({ status }: Dose): boolean {
  return status === 'missed' || status === 'skipped';
}

/** Of two candidates with the same score, the earlier one applies. */
function listCandidates(untakenDoses: readonly Dose[]): PatternCandidate[] {
  return [
    {
      pattern: { kind: 'weekend' },
      includesDose: ({ date }) => getIsoWeekday(date) >= ISO_SATURDAY,
    },
    ...untakenDoses.map<PatternCandidate>(({ time }) => ({
      pattern: { kind: getDayPeriod(time) },
      includesDose: dose => getDayPeriod(dose.time) === getDayPeriod(time),
    })),
    ...untakenDoses.map<PatternCandidate>(({ medicationId, name }) => ({
      pattern: { kind: 'medication', name },
      includesDose: dose => dose.medicationId === medicationId,
    })),
  ];
}

/** Returns the untaken rate inside the group minus the rate outside it, or 0 if insignificant. */
function scoreCandidate(
  { includesDose }: PatternCandidate,
  doses: readonly Dose[],
): number {
  const inside = doses.filter(includesDose);
  const outside = doses.filter(dose => !includesDose(dose));
  if (inside.length === 0 || outside.length === 0) {
    return 0;
  }
  const insideCount = inside.filter(isDoseUntaken).length;
  const outsideCount = outside.filter(isDoseUntaken).length;
  const insideRate = insideCount / inside.length;
  const outsideRate = outsideCount / outside.length;
  const isSignificant =
    insideCount >= MIN_COVERAGE * (insideCount + outsideCount) &&
    insideRate >= MIN_RATE_RATIO * outsideRate;
  return isSignificant ? insideRate - outsideRate : 0;
}

/** Classifies the missed and skipped doses. Returns null if no dose counts yet. */
export function findAdherencePattern(
  doses: readonly Dose[],
): AdherencePattern | null {
  const countedDoses = doses.filter(dose => !isDosePending(dose));
  const untakenDoses = countedDoses.filter(isDoseUntaken);
  const [firstUntaken] = untakenDoses;
  if (!firstUntaken) {
    return countedDoses.length > 0 ? { kind: 'allTaken' } : null;
  }
  if (untakenDoses.length === countedDoses.length) {
    return { kind: 'noneTaken' };
  }
  if (untakenDoses.every(({ date }) => date === firstUntaken.date)) {
    return { kind: 'singleDay', date: firstUntaken.date };
  }
  let best: { pattern: AdherencePattern; score: number } = {
    pattern: { kind: 'scattered' },
    score: 0,
  };
  for (const candidate of listCandidates(untakenDoses)) {
    const score = scoreCandidate(candidate, countedDoses);
    if (score > best.score) {
      best = { pattern: candidate.pattern, score };
    }
  }
  return best.pattern;
}
