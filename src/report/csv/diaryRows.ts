import {
  convertToDisplayValue,
  getGlucoseWallClock,
} from '../../domain/glucose';
import { applyUtcOffset } from '../../domain/localTime';
import {
  calculateSleepEfficiency,
  calculateSleepMinutes,
  getSleepClockTimes,
} from '../../domain/sleep';
import { createFormatter } from '../../localization/formatter';
import {
  formatBoolean,
  formatInstant,
  getTranslator,
  type CsvRow,
  type ExportSource,
} from './csvTable';

export function listReadingRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  return source
    .listRecords('measurementSessions')
    .flatMap((session, sessionIndex) =>
      session.readings.map(reading => ({
        ...applyUtcOffset(new Date(reading.takenAt), session.utcOffsetMinutes),
        sys: reading.sys,
        dia: reading.dia,
        pulse: reading.pulse,
        arm: t(`bloodPressure:arm.${reading.arm}`),
        slot: t(`diaries:bloodPressure.slot.${session.slot}`),
        sessionNumber: sessionIndex + 1,
        note: { text: reading.note },
      })),
    );
}

export function listGlucoseRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  return source.listRecords('glucoseEntries').map(entry => ({
    ...getGlucoseWallClock(entry),
    mmol: convertToDisplayValue(entry.valueMmol, 'mmol'),
    mgdl: convertToDisplayValue(entry.valueMmol, 'mgdl'),
    context: t(`glucose:context.${entry.context}`),
  }));
}

export function listSleepRows(source: ExportSource): CsvRow[] {
  return source.listRecords('sleepEntries').map(entry => ({
    date: entry.date,
    ...getSleepClockTimes(entry),
    latency: entry.latencyMin,
    wakeups: entry.wakeups,
    awake: entry.awakeMin,
    sleep: calculateSleepMinutes(entry),
    efficiency: calculateSleepEfficiency(entry),
    rating: entry.rating,
  }));
}

/** Returns one row per dose time of each schedule version. */
export function listMedicationRows(source: ExportSource): CsvRow[] {
  const { formatWeekday } = createFormatter(source.language);
  return source.listRecords('medications').flatMap(({ schedules, stock }) =>
    schedules.flatMap(schedule =>
      schedule.times.map(({ time, quantity }) => ({
        medication: { text: schedule.name },
        dose: { text: schedule.doseText },
        effectiveDate: `${schedule.effectiveDate} ${schedule.effectiveTime}`,
        time,
        quantity,
        weekdays: schedule.weekdays
          .map(weekday => formatWeekday(weekday, 'weekdayShort'))
          .join(' '),
        startDate: schedule.startDate,
        endDate: schedule.endDate,
        active: formatBoolean(schedule.active, source),
        stock: stock?.quantity ?? null,
      })),
    ),
  );
}

export function listDoseRows(source: ExportSource): CsvRow[] {
  const t = getTranslator(source);
  return source.listDoses().flatMap(dose =>
    dose.status === 'pending'
      ? []
      : {
          date: dose.date,
          time: dose.time,
          medication: { text: dose.name },
          dose: { text: dose.doseText },
          quantity: dose.quantity,
          status: t(`doses:status.${dose.status}`),
          takenAt: formatInstant(dose.takenAt, source),
        },
  );
}
