import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getColumnCenter } from '../../domain/chartScale';
import {
  addDays,
  countDaysBetween,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../domain/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/metrics';
import { Typography } from '../Typography';
import { AXIS_MAX_FONT_SCALE } from './chartMetrics';

const DATE_LABEL_WIDTH = 68;

/** Labels each day of a week, or two to four dates of a longer `range`. */
export function TimeAxis({
  range,
  width,
}: {
  range: DateRange;
  width: number;
}) {
  const { formatDate } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const dayCount = countDaysBetween(range.from, range.to) + 1;
  const isWeek = dayCount <= 7;
  const innerRatios =
    width >= 4 * DATE_LABEL_WIDTH * fontScale ? [1 / 3, 2 / 3] : [1 / 2];
  const innerIndexes =
    isWeek || width < 3 * DATE_LABEL_WIDTH
      ? []
      : innerRatios.map(ratio => Math.round((dayCount - 1) * ratio));

  const renderLabel = (date: LocalDate) => (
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
  );

  return (
    <View style={styles.axis}>
      {(isWeek ? listDates(range) : [range.from, range.to]).map(renderLabel)}
      {innerIndexes.map(index => (
        <View
          key={index}
          style={[
            styles.innerLabel,
            { left: getColumnCenter(index, dayCount, width) },
          ]}
        >
          {renderLabel(addDays(range.from, index))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.sm,
  },
  weekday: { flex: 1 },
  innerLabel: {
    position: 'absolute',
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
  },
});
