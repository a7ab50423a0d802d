import { useTranslation } from 'react-i18next';
import type { AdherenceSummary } from '../../domain/adherence';

export function useAdherenceText() {
  const { t } = useTranslation('doses');

  function formatPercent(percent: number | null): string {
    return percent === null ? '–' : t('adherence.percent', { percent });
  }

  function formatCounts({ takenCount, doseCount }: AdherenceSummary): string {
    return doseCount === 0
      ? t('adherence.noData')
      : t('adherence.summary', { takenCount, count: doseCount });
  }

  /** Returns "5 of 7 doses taken, 71%" or "No data". */
  function formatSummary(summary: AdherenceSummary): string {
    return summary.percent === null
      ? formatCounts(summary)
      : `${formatCounts(summary)}, ${formatPercent(summary.percent)}`;
  }

  return { formatCounts, formatPercent, formatSummary };
}
