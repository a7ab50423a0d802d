import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../SegmentedControl';

const DAY_COUNTS = [7, 30, 90] as const;

export type RangeDayCount = (typeof DAY_COUNTS)[number];

interface RangeSelectorProps {
  value: RangeDayCount;
  onChange(dayCount: RangeDayCount): void;
}

export function RangeSelector({ value, onChange }: RangeSelectorProps) {
  const { t } = useTranslation('diaries');
  return (
    <SegmentedControl
      label={t('range.label')}
      options={DAY_COUNTS.map(dayCount => {
        const accessibilityLabel = t('range.days', { dayCount });
        const isLast = dayCount === DAY_COUNTS.at(-1);
        return {
          value: dayCount,
          label: isLast ? accessibilityLabel : String(dayCount),
          accessibilityLabel,
        };
      })}
      value={value}
      onChange={onChange}
      style={styles.selector}
    />
  );
}

const styles = StyleSheet.create({
  selector: { flexGrow: 1, minWidth: 190, maxWidth: '100%' },
});
