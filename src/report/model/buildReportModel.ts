import type { Language } from '../../localization/language';
import type { ReportOptions } from '../reportOptions';
import { buildBloodPressureContent } from './bloodPressureContent';
import { buildGlucoseSection } from './glucoseSection';
import { buildMedicationContent } from './medicationContent';
import { buildProtocolWeekTable } from './protocolWeekTable';
import { createReportContext, type ReportContext } from './reportContext';
import { buildSleepSection } from './sleepSection';
import type { ReportData, ReportModel } from './types';

const DIARY_BUILDERS = [
  ['glucose', buildGlucoseSection],
  ['sleep', buildSleepSection],
] as const;

function buildDiaries(context: ReportContext) {
  const { t, options } = context;
  const diaries = DIARY_BUILDERS.filter(([name]) =>
    options.sections.includes(name),
  ).map(([name, buildSection]) => ({
    title: t(`${name}.title`),
    section: buildSection(context),
  }));
  const lines = diaries.map(
    ({ title, section }) =>
      section?.summary ?? t('sectionWithoutEntries', { title }),
  );
  const heading = diaries.length > 1 ? t('bothDiaries') : diaries[0]?.title;
  return {
    summary: heading ? { title: heading, lines } : null,
    sections: diaries.map(({ section }) => section),
  };
}

function formatPatient({ t, data, formatDate }: ReportContext): string {
  const name = data.profile.patientName;
  const date = formatDate(data.dateOfBirth, 'long');
  return name ? t('patient', { name, date }) : t('unnamedPatient', { date });
}

export function buildReportModel(
  data: ReportData,
  options: ReportOptions,
  language: Language,
): ReportModel {
  const context = createReportContext(data, options, language);
  const { t, range, formatDate } = context;
  const medication = options.sections.includes('medication')
    ? buildMedicationContent(context)
    : null;
  const pressure = options.sections.includes('bloodPressure')
    ? buildBloodPressureContent(context, medication?.events ?? [])
    : null;
  const diaries = buildDiaries(context);

  return {
    title: t(pressure ? 'title' : 'diaryTitle'),
    period: [...new Set([range.from, range.to])]
      .map(date => formatDate(date, 'long'))
      .join(' – '),
    patientLines: [formatPatient(context), pressure?.monitor ?? ''].filter(
      Boolean,
    ),
    tiles: pressure?.tiles ?? [],
    chart: pressure?.chart ?? null,
    summaryTables: [
      pressure && buildProtocolWeekTable(context),
      medication?.regimenTable,
      pressure?.extremesTable,
    ].flatMap(table => table ?? []),
    diarySummary: diaries.summary,
    sections: [
      pressure?.section,
      medication?.section,
      ...diaries.sections,
    ].flatMap(section => section ?? []),
    noEntriesText: t('noEntries'),
    footer: t('footer', { date: formatDate(data.now.date, 'long') }),
    formatOmittedRows: count => t('omittedRows', { count }),
    formatContinuedTitle: title => t('continued', { title }),
    formatPageNumber: (pageNumber, pageCount) =>
      t('pageNumber', { pageNumber, pageCount }),
  };
}
