import { isKnownGoal } from '../../domain/goalCatalog';
import { toLocalDateTime } from '../../domain/localTime';
import type { Goal } from '../../domain/records';
import {
  formatBoolean,
  formatInstant,
  getTranslator,
  type CsvRow,
  type ExportSource,
} from './csvTable';

export function listProtocolWeekRows(source: ExportSource): CsvRow[] {
  return source
    .listRecords('protocolWeeks')
    .map(({ startDate }) => ({ startDate }));
}

export function listSleepTherapyRows(source: ExportSource): CsvRow[] {
  return source.listRecords('sleepTherapies').map(therapy => ({
    startDate: therapy.startedAt,
    endDate: therapy.stoppedOn,
    riseTime: therapy.riseTime,
    window: therapy.initialWindowMinutes,
  }));
}

export function listAdherenceReviewRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  return source.listRecords('adherenceReviews').map(review => ({
    startDate: review.weekStart,
    adherence: review.percent,
    obstacle: review.obstacle && t(`obstacle.${review.obstacle}`),
    strategy: review.strategy && t(`strategy.${review.strategy}`),
    routine: { text: review.routine },
    didStrategyHelp: formatBoolean(review.didStrategyHelp, source),
  }));
}

function describeGoal(goal: Goal, source: ExportSource): CsvRow {
  const t = getTranslator(source);
  const period = t(`goalPeriod.${goal.period}`);
  return isKnownGoal(goal)
    ? {
        goal: t(`plan:kinds.${goal.kind}.title`),
        unit: t(`goalUnit.${goal.unit}`),
        period,
      }
    : { goal: { text: goal.kind }, unit: { text: goal.unit }, period };
}

export function listGoalRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  return source.listRecords('goals').map(goal => ({
    ...describeGoal(goal, source),
    target: goal.target,
    status: t(`goalStatus.${goal.status}`),
  }));
}

export function listGoalProgressRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  const descriptionsById = new Map(
    source
      .listRecords('goals')
      .map(goal => [goal.id, describeGoal(goal, source)]),
  );
  return source.listRecords('goalProgress').map(progress => ({
    date: progress.date,
    ...(descriptionsById.get(progress.goalId) ?? {
      goal: null,
      unit: null,
      period: null,
    }),
    target: progress.target,
    value: progress.value,
    source: t(`source.${progress.source}`),
  }));
}

export function listLessonRows(source: ExportSource): CsvRow[] {
  return source
    .listRecords('contentProgress')
    .map(({ itemId, completedAt, score }) => ({
      title: { text: source.findItemTitle(itemId) ?? itemId },
      completedAt: formatInstant(completedAt, source),
      score,
    }));
}

export function listMessageRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  return source
    .listRecords('chatMessages')
    .filter(({ text }) => text !== '')
    .map(({ createdAt, sender, text }) => ({
      ...toLocalDateTime(new Date(createdAt), source.timeZone),
      sender: t(`sender.${sender}`),
      message: { text },
    }));
}

export function listProfileRows(source: ExportSource): CsvRow[] {
  return source.listRecords('profiles').map(profile => ({
    name: { text: profile.patientName ?? null },
    hypertension: formatBoolean(profile.hasHypertension, source),
    diabetes: formatBoolean(profile.hasType2Diabetes, source),
    monitor: { text: profile.monitorModel },
    morningTime: profile.morningTime,
    eveningTime: profile.eveningTime,
  }));
}
