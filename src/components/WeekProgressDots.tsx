import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ProtocolSlot } from '../domain/protocolWeek';
import { useFormatter } from '../hooks/useFormatter';
import type { ColorName } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Typography } from './Typography';

interface WeekProgressDotsProps {
  slots: readonly ProtocolSlot[];
  /** True on a `HeroCard`. */
  onContainer?: boolean;
}

type DotColors = Record<ProtocolSlot['status'], ColorName>;

const SURFACE_COLORS: DotColors = {
  completed: 'accent',
  next: 'text',
  missed: 'inputBorder',
  upcoming: 'inputBorder',
};
const CONTAINER_COLORS: DotColors = {
  ...SURFACE_COLORS,
  completed: 'onContainerAccent',
  next: 'onPrimaryContainer',
};

export function WeekProgressDots({
  slots,
  onContainer = false,
}: WeekProgressDotsProps) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const dates = [...new Set(slots.map(({ date }) => date))];
  const completedCount = slots.filter(
    ({ status }) => status === 'completed',
  ).length;

  function renderDot({ slot, status }: ProtocolSlot) {
    const color =
      colors[(onContainer ? CONTAINER_COLORS : SURFACE_COLORS)[status]];
    return (
      <View
        key={slot}
        style={[
          styles.dot,
          { borderColor: color },
          status === 'completed' && { backgroundColor: color },
          status === 'missed' && styles.missedDot,
        ]}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('weekProgress', {
        completedCount,
        slotCount: slots.length,
      })}
      style={styles.week}
    >
      {dates.map(date => (
        <View key={date} style={styles.day}>
          <View style={styles.dots}>
            {slots.filter(slot => slot.date === date).map(renderDot)}
          </View>
          <Typography
            variant="caption"
            color={onContainer ? 'onPrimaryContainerMuted' : 'textMuted'}
            maxFontSizeMultiplier={1.2}
          >
            {formatDate(date, 'weekdayShort')}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const DOT_SIZE = 12;

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  dots: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: DOT_SIZE,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  missedDot: { height: 3, borderWidth: 1.5 },
});
