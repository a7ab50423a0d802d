import { StyleSheet, View } from 'react-native';
import {
  addDays,
  countDaysBetween,
  listDates,
  type DateRange,
} from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/metrics';
import { Typography } from '../Typography';
import { AXIS_MAX_FONT_SCALE, VALUE_AXIS_WIDTH } from './chartMetrics';

/** Labels each day of a week, or the start, middle and end of a longer `range`. */
export function TimeAxis({ range }: { range: DateRange }) {
  const { formatDate } = useFormatter();
  const lastIndex = countDaysBetween(range.from, range.to);
  const isWeek = lastIndex < 7;
  const dates = isWeek
    ? listDates(range)
    : [range.from, addDays(range.from, Math.round(lastIndex / 2)), range.to];

  return (
    <View style={styles.axis}>
      {dates.map(date => (
        <Typography
          key={date}
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
          style={isWeek && styles.weekday}
        >
          {formatDate(date, isWeek ? 'weekdayShort' : 'dayMonthShort')}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
    marginRight: VALUE_AXIS_WIDTH,
  },
  weekday: { flex: 1 },
});
