import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarPlot } from '../../components/charts/BarPlot';
import { ChartCard } from '../../components/charts/ChartCard';
import { ChartFrame } from '../../components/charts/ChartFrame';
import type { RangeDayCount } from '../../components/charts/RangeSelector';
import { GOAL_UNITS, type KnownGoal } from '../../domain/goalCatalog';
import { isDayAchieved } from '../../domain/goalProgress';
import { calculateRoundedMean, sumValues } from '../../domain/statistics';
import { useFormatter } from '../../hooks/useFormatter';
import { getGoalAppearance } from './goalAppearance';
import { useGoalDays } from './useGoalDays';
import { useGoalText } from './useGoalText';

const STEP_AXIS_WIDTH = 60;
/** Keeps the top tick's label clear of the target's. */
const TARGET_HEADROOM_RATIO = 1.25;

export function GoalHistoryChart({ goal }: { goal: KnownGoal }) {
  const { t } = useTranslation('plan');
  const { formatDateRange, formatNumber, formatRelativeDate } = useFormatter();
  const { formatAmount, formatTitle } = useGoalText();
  const [dayCount, setDayCount] = useState<RangeDayCount>(7);
  const { days, range, today } = useGoalDays(goal, dayCount);
  const { tone } = getGoalAppearance(goal.kind);
  const isDaily = goal.period === 'daily';
  const values = days.filter(day => day.source).map(day => day.value);
  const summaryValue = isDaily
    ? calculateRoundedMean(values)
    : sumValues(values);
  const limits = isDaily ? [goal.target] : [];
  const { increment } = GOAL_UNITS[goal.unit];
  const highestValue = Math.max(
    increment,
    ...values,
    ...limits.map(limit => limit * TARGET_HEADROOM_RATIO),
  );
  const maxValue = increment * Math.ceil(highestValue / increment);

  return (
    <ChartCard
      title={t(isDaily ? 'chart.average' : 'chart.total')}
      value={summaryValue === null ? '–' : formatNumber(summaryValue)}
      dayCount={dayCount}
      onDayCountChange={setDayCount}
    >
      <ChartFrame
        key={dayCount}
        description={t('chart.description', {
          title: formatTitle(goal),
          range: formatDateRange(range),
          dayCount: values.length,
        })}
        hint={values.length > 0 ? t('chart.hint') : undefined}
        emptyMessage={values.length === 0 ? t('chart.empty') : undefined}
        range={range}
        minValue={0}
        maxValue={maxValue}
        ticks={[0, maxValue]}
        limits={values.length > 0 ? limits : []}
        valueAxisWidth={goal.unit === 'steps' ? STEP_AXIS_WIDTH : undefined}
        formatValue={value => formatNumber(value)}
        columnLabels={days.map(
          day =>
            `${formatRelativeDate(day.date, today)}: ${day.source ? formatAmount(goal.unit, day.value) : t('details.noEntry')}`,
        )}
        renderPlot={plotSize => (
          <BarPlot
            {...plotSize}
            maxValue={maxValue}
            bars={days.map(
              day =>
                day.source && {
                  value: day.value,
                  tone: !isDaily || isDayAchieved(day) ? tone : 'neutral',
                },
            )}
          />
        )}
      />
    </ChartCard>
  );
}
