import {
  ADHERENCE_TARGET_PERCENT,
  summarizeAdherence,
  summarizeAdherenceByDay,
  summarizeAdherenceByWeek,
} from '../../domain/adherence';
import { isDosePending, type Dose } from '../../domain/doses';
import { addDays, isDateInRange, type LocalDate } from '../../domain/localTime';
import {
  findRegimen,
  listChanges,
  listRegimens,
  type Dosage,
  type MedicationChange,
  type Regimen,
} from './regimens';
import type { ReportContext } from './reportContext';
import type { AxisLabel, Chart, DetailSection, SummaryTable } from './types';

const MAX_DAILY_BAR_COUNT = 31;
const LISTED_STATUSES = ['taken', 'skipped', 'missed'] as const;

function appendToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

function formatDoseTime(
  { formatQuantity }: ReportContext,
  { time, quantity }: Pick<Dose, 'time' | 'quantity'>,
): string {
  return quantity === null
    ? time
    : `${time}\u00A0(${formatQuantity(quantity)}×)`;
}

function formatDosage(context: ReportContext, schedule: Dosage) {
  const { doseText, times, weekdays } = schedule;
  return [
    doseText,
    ...times.map(time => formatDoseTime(context, time)),
    ...(weekdays.length < 7 ? weekdays : []).map(weekday =>
      context.formatWeekday(weekday, 'weekdayShort'),
    ),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Covers a version that was replaced on its first day, after a dose was due. */
function createSingleDayRegimen(dose: Dose): Regimen {
  const { medicationId, name, doseText, date, time, quantity } = dose;
  const times = [{ id: dose.timeId, time, quantity }];
  return {
    medicationId,
    schedule: { name, doseText, times, weekdays: [] },
    from: date,
    to: date,
  };
}

function buildRegimenTable(
  context: ReportContext,
  storedRegimens: Regimen[],
): SummaryTable {
  const { t, data, range, createTable, formatRowDate, formatPercent } = context;
  const regimens = storedRegimens.filter(
    ({ from, to }) =>
      from <= range.to && (to === null || addDays(to, 1) >= range.from),
  );
  const dosesByRegimen = new Map<Regimen, Dose[]>();
  for (const dose of data.doses) {
    let regimen = findRegimen(regimens, dose);
    if (!regimen) {
      regimen = createSingleDayRegimen(dose);
      regimens.push(regimen);
    }
    appendToGroup(dosesByRegimen, regimen, dose);
  }

  const isCurrent = ({ to }: Regimen) => to === null || to >= range.to;
  const rows = [
    ...regimens.filter(isCurrent),
    ...regimens.filter(
      regimen => !isCurrent(regimen) && dosesByRegimen.has(regimen),
    ),
  ].map(regimen => {
    const { schedule, from, to } = regimen;
    const { takenCount, skippedCount, missedCount, percent } =
      summarizeAdherence(dosesByRegimen.get(regimen) ?? [], range);
    return [
      schedule.name,
      formatDosage(context, schedule),
      [from, to]
        .flatMap(date => (date ? formatRowDate(date) : []))
        .join(' –\n'),
      percent === null ? '0' : `${takenCount} (${formatPercent(percent)})`,
      String(skippedCount),
      String(missedCount),
    ];
  });
  return {
    ...createTable(
      t('medication.title'),
      {
        name: 11,
        dose: 9.5,
        since: 9,
        taken: 7.5,
        skipped: 7.3,
        unanswered: 8,
      },
      rows,
    ),
    retainedEnd: 'first',
    spaceWeight: 1.5,
  };
}

function formatChange(
  { t }: ReportContext,
  { kind, schedule }: MedicationChange,
): string {
  const { name, doseText } = schedule;
  return t(`medication.${kind}`, { name, doseText });
}

function buildEvents(
  context: ReportContext,
  changes: MedicationChange[],
): AxisLabel[] {
  const labelsByDate = new Map<LocalDate, string[]>();
  for (const change of changes) {
    appendToGroup(labelsByDate, change.date, formatChange(context, change));
  }
  return [...labelsByDate].map(([date, labels]) => ({
    position: context.getPosition(date),
    label: labels.join(', '),
  }));
}

function buildChart(context: ReportContext): Chart {
  const { t, data, range, dayCount, getPosition } = context;
  const isDaily = dayCount <= MAX_DAILY_BAR_COUNT;
  const summarize = isDaily
    ? summarizeAdherenceByDay
    : summarizeAdherenceByWeek;
  const points = summarize(data.doses, range).map(
    ({ percent, range: { from, to } }) =>
      percent === null
        ? null
        : {
            position: (getPosition(from) + getPosition(to)) / 2,
            value: percent,
          },
  );
  return {
    title: t(isDaily ? 'medication.dailyChart' : 'medication.weeklyChart'),
    kind: 'bars',
    series: [
      { label: t('column.taken'), color: 'indigo', marker: 'square', points },
    ],
    scale: { minValue: 0, maxValue: 100, ticks: [0, 50, 100] },
    formatValue: String,
    limits: {
      label: t('medication.target'),
      values: [ADHERENCE_TARGET_PERCENT],
    },
    dateLabels: context.dateLabels,
    events: [],
  };
}

function listDoseRows(context: ReportContext): string[][] {
  const dosesByDate = new Map<LocalDate, Dose[]>();
  for (const dose of context.data.doses) {
    if (!isDosePending(dose)) {
      appendToGroup(dosesByDate, dose.date, dose);
    }
  }
  return [...dosesByDate].map(([date, doses]) => [
    context.formatRowDate(date),
    ...LISTED_STATUSES.map(status =>
      doses
        .filter(dose => dose.status === status)
        .map(
          dose =>
            `${formatDoseTime(context, dose)} ${dose.name} ${dose.doseText}`,
        )
        .join('\n'),
    ),
  ]);
}

export function buildMedicationContent(context: ReportContext) {
  const { t, data, range, createTable, formatRowDate, formatPercent } = context;
  const regimenLists = data.medications.map(listRegimens);
  const changes = regimenLists
    .flatMap(listChanges)
    .filter(({ date }) => isDateInRange(date, range))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  const adherence = summarizeAdherence(data.doses, range);
  const tables = [
    createTable(
      t('medication.changes'),
      { date: 1, change: 3, dose: 3 },
      changes.map(change => [
        formatRowDate(change.date),
        formatChange(context, change),
        formatDosage(context, change.schedule),
      ]),
    ),
    createTable(
      t('medication.doses'),
      { date: 1, taken: 2, skipped: 2, unanswered: 2 },
      listDoseRows(context),
    ),
  ].filter(({ rows }) => rows.length > 0);
  const section: DetailSection | null =
    adherence.doseCount === 0
      ? null
      : {
          title: t('medication.adherence'),
          summary: t('medication.summary', {
            takenCount: adherence.takenCount,
            skippedCount: adherence.skippedCount,
            missedCount: adherence.missedCount,
            count: adherence.doseCount,
            percent: formatPercent(adherence.percent),
          }),
          chart: buildChart(context),
          tables,
        };
  return {
    events: buildEvents(context, changes),
    regimenTable: buildRegimenTable(context, regimenLists.flat()),
    section,
  };
}
