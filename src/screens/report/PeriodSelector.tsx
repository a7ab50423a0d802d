import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/PickerField';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { LocalDate } from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { MAX_REPORT_DAY_COUNT } from '../../report/reportOptions';
import {
  findRangeError,
  PRESET_DAY_COUNTS,
  resolvePeriod,
  type ReportPeriod,
} from './reportPeriod';

interface PeriodSelectorProps {
  period: ReportPeriod;
  today: LocalDate;
  onChange(period: ReportPeriod): void;
}

export function PeriodSelector({
  period,
  today,
  onChange,
}: PeriodSelectorProps) {
  const { t } = useTranslation('report');
  const { formatDateRange } = useFormatter();
  const range = resolvePeriod(period, today);
  const errorCode = findRangeError(range, today);
  const isCustom = typeof period !== 'number';

  return (
    <>
      <SectionHeading
        title={t('period.title')}
        detail={isCustom ? undefined : formatDateRange(range)}
      />
      <SegmentedControl
        label={t('period.title')}
        options={[
          ...PRESET_DAY_COUNTS.map(dayCount => ({
            value: String(dayCount),
            label: t('period.days', { dayCount }),
          })),
          { value: 'custom', label: t('period.custom') },
        ]}
        value={isCustom ? 'custom' : String(period)}
        onChange={value =>
          onChange(
            PRESET_DAY_COUNTS.find(dayCount => String(dayCount) === value) ??
              range,
          )
        }
      />
      {isCustom && (
        <>
          <PickerField
            mode="date"
            label={t('period.from')}
            value={range.from}
            maximumDate={today}
            onChange={from => onChange({ ...range, from })}
          />
          <PickerField
            mode="date"
            label={t('period.to')}
            value={range.to}
            maximumDate={today}
            error={
              errorCode
                ? t(`period.error.${errorCode}`, {
                    dayCount: MAX_REPORT_DAY_COUNT,
                  })
                : undefined
            }
            onChange={to => onChange({ ...range, to })}
          />
        </>
      )}
    </>
  );
}
