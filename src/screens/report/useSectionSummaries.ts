import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../domain/localTime';
import { summarizeAdherence } from '../../domain/adherence';
import { selectDoses } from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';
import {
  selectProfile,
  selectRecordsInRange,
} from '../../redux/records/recordSelectors';
import type { ReportSection } from '../../report/reportOptions';

export interface SectionSummary {
  section: ReportSection;
  /** Null without entries in the range. */
  text: string | null;
}

/** Returns the sections that this user can include, in display order. */
export function useSectionSummaries(
  range: DateRange,
  sessionCount: number,
): SectionSummary[] {
  const { t } = useTranslation('report');
  const { from, to } = range;
  const hasDiabetes = useAppSelector(selectProfile)?.hasType2Diabetes;
  const doses = useAppSelector(state => selectDoses(state, from, to));
  const glucoseCount = useAppSelector(
    state => selectRecordsInRange(state, 'glucoseEntries', from, to).length,
  );
  const nightCount = useAppSelector(
    state => selectRecordsInRange(state, 'sleepEntries', from, to).length,
  );
  const { percent } = summarizeAdherence(doses, range);

  function summarizeCount(
    section: Exclude<ReportSection, 'medication'>,
    count: number,
  ): SectionSummary {
    return {
      section,
      text: count === 0 ? null : t(`summary.${section}`, { count }),
    };
  }

  return [
    summarizeCount('bloodPressure', sessionCount),
    {
      section: 'medication',
      text: percent === null ? null : t('summary.medication', { percent }),
    },
    ...(hasDiabetes ? [summarizeCount('glucose', glucoseCount)] : []),
    summarizeCount('sleep', nightCount),
  ];
}
