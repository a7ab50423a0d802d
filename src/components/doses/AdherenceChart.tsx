import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ADHERENCE_TARGET_PERCENT,
  isAdherenceOnTarget,
  summarizeAdherence,
  summarizeAdherenceByDay,
  summarizeAdherenceByWeek,
} from '../../domain/adherence';
import { getTrailingRange } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../redux/clock/clockSlice';
import { selectDoses } from '../../redux/doses/doseSelectors';
import { useAppSelector } from '../../redux/hooks';
import { BarPlot } from '../charts/BarPlot';
import { ChartCard } from '../charts/ChartCard';
import { ChartFrame } from '../charts/ChartFrame';
import type { RangeDayCount } from '../charts/RangeSelector';
import { Divider } from '../Divider';
import { StatRow } from '../StatRow';
import { Typography } from '../Typography';
import { useAdherenceText } from './useAdherenceText';

export function AdherenceChart() {
  const { t } = useTranslation('doses');
  const { formatDateRange, formatNumber } = useFormatter();
  const { formatPercent, formatSummary } = useAdherenceText();
  const [dayCount, setDayCount] = useState<RangeDayCount>(7);
  const range = getTrailingRange(useAppSelector(selectToday), dayCount);
  const doses = useAppSelector(state =>
    selectDoses(state, range.from, range.to),
  );
  const total = summarizeAdherence(doses, range);
  // 90 daily bars would be too narrow to read or tap.
  const isWeekly = dayCount === 90;
  const columns = isWeekly
    ? summarizeAdherenceByWeek(doses, range)
    : summarizeAdherenceByDay(doses, range);
  const columnLabels = columns.map(
    column => `${formatDateRange(column.range)}: ${formatSummary(column)}`,
  );

  return (
    <ChartCard
      title={t('adherence.title')}
      value={formatPercent(total.percent)}
      dayCount={dayCount}
      onDayCountChange={setDayCount}
    >
      <ChartFrame
        key={dayCount}
        description={t('adherence.description', {
          dayCount,
          summary: formatSummary(total),
          targetPercent: ADHERENCE_TARGET_PERCENT,
        })}
        hint={t(isWeekly ? 'adherence.weeklyHint' : 'adherence.dailyHint')}
        range={range}
        minValue={0}
        maxValue={100}
        ticks={[0, 50, 100]}
        limits={[ADHERENCE_TARGET_PERCENT]}
        formatValue={formatPercent}
        columnLabels={columnLabels}
        renderPlot={plotSize => (
          <BarPlot
            {...plotSize}
            maxValue={100}
            bars={columns.map(({ percent }) =>
              percent === null
                ? null
                : {
                    value: percent,
                    tone: isAdherenceOnTarget(percent) ? 'normal' : 'elevated',
                  },
            )}
          />
        )}
      />
      <Typography variant="caption" color="textMuted">
        {t('adherence.target', { percent: ADHERENCE_TARGET_PERCENT })}
      </Typography>
      <Divider />
      <StatRow
        stats={(['taken', 'skipped', 'missed'] as const).map(status => ({
          label: t(`status.${status}`),
          value: formatNumber(total[`${status}Count`]),
        }))}
      />
    </ChartCard>
  );
}
