import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxRow } from '../../components/CheckboxRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { KnownGoal } from '../../domain/goalCatalog';
import type { GoalDay } from '../../domain/goalProgress';
import type { LocalDate } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { ProgressEntrySheet } from './ProgressEntrySheet';
import { useGoalDays } from './useGoalDays';
import { useGoalLogging } from './useGoalLogging';
import { useGoalText } from './useGoalText';

const PAGE_DAY_COUNT = 7;
/** Covers the chart's longest range. */
const MAX_DAY_COUNT = 91;

export function GoalDayList({ goal }: { goal: KnownGoal }) {
  const { t } = useTranslation('plan');
  const { formatRelativeDate } = useFormatter();
  const { formatAmount } = useGoalText();
  const { setProgress } = useGoalLogging(goal);
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const [entryDate, setEntryDate] = useState<LocalDate | null>(null);
  const { days, today } = useGoalDays(goal, dayCount);

  function formatEntry({ value, source }: GoalDay): string {
    if (!source) {
      return t('details.noEntry');
    }
    const amount = formatAmount(goal.unit, value);
    return source === 'healthStore' ? t('details.counted', { amount }) : amount;
  }

  return (
    <>
      <SectionHeading title={t('details.days')} />
      <RowGroup>
        {[...days]
          .reverse()
          .map(day =>
            goal.unit === 'days' ? (
              <CheckboxRow
                key={day.date}
                title={formatRelativeDate(day.date, today)}
                checked={day.value > 0}
                onChange={isChecked => setProgress(day.date, isChecked ? 1 : 0)}
              />
            ) : (
              <ListRow
                key={day.date}
                title={formatRelativeDate(day.date, today)}
                subtitle={formatEntry(day)}
                trailingIcon="pencil-outline"
                onPress={() => setEntryDate(day.date)}
              />
            ),
          )}
        {dayCount < MAX_DAY_COUNT && (
          <ListRow
            title={t('details.earlierDays')}
            trailingIcon="chevron-down"
            onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
          />
        )}
      </RowGroup>
      {entryDate && (
        <ProgressEntrySheet
          goal={goal}
          date={entryDate}
          onClose={() => setEntryDate(null)}
        />
      )}
    </>
  );
}
