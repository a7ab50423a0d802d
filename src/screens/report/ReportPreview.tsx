import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Logo } from '../../assets/illustrations/Logo';
import {
  calculateValueScale,
  getColumnCenter,
  getValueOffset,
  splitAtGaps,
} from '../../domain/chartScale';
import { Typography } from '../../components/Typography';
import {
  CATEGORY_THRESHOLDS,
  formatBloodPressure,
} from '../../domain/bloodPressure';
import type { BloodPressureStatistics } from '../../domain/bloodPressureStatistics';
import { lightColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { fontFamily } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const PAGE_WIDTH = 184;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * spacing.md;
const PLOT = { width: CONTENT_WIDTH - 18, height: 64 };
const TABLE_ROW_OFFSETS = [76, 88, 100];
const LIMIT = CATEGORY_THRESHOLDS.elevated;
// The page depicts paper, so it keeps the light palette in dark mode.
const LIMIT_COLOR = lightColors.normal;
const SERIES = [
  { name: 'sys', color: lightColors.rose },
  { name: 'dia', color: lightColors.blue },
] as const;

/** `statistics` is null if the report has no blood pressure section. */
export function ReportPreview({
  statistics,
}: {
  statistics: BloodPressureStatistics | null;
}) {
  const { t } = useTranslation('report');
  const { tones } = useTheme();
  const average = statistics?.average;
  const days = statistics?.days ?? [];
  const scale = calculateValueScale(
    days.flatMap(day =>
      day.average ? [day.average.sys, day.average.dia] : [],
    ),
    [LIMIT.sys, LIMIT.dia],
    10,
  );
  const getY = (value: number) => getValueOffset(value, scale, PLOT.height);

  function renderSeries(name: 'sys' | 'dia', color: string) {
    const points = days.map(
      (day, index) =>
        day.average &&
        `${getColumnCenter(index, days.length, PLOT.width)} ${getY(day.average[name])}`,
    );
    return splitAtGaps(points).map(segment => (
      <Path
        key={segment[0]}
        // The trailing segment draws an isolated day as a dot.
        d={`M${segment.join('L')}h0.1`}
        fill="none"
        stroke={color}
        strokeWidth={segment.length === 1 ? 3.5 : 1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={
        average
          ? t('preview.labelWithAverage', {
              sys: average.sys,
              dia: average.dia,
            })
          : t('preview.label')
      }
      style={[styles.frame, { backgroundColor: tones.accent.tint }]}
    >
      <View style={styles.page}>
        <View style={styles.header}>
          <Logo size={16} />
          <Typography
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.title}
          >
            {t('preview.title')}
          </Typography>
        </View>
        <Typography
          allowFontScaling={false}
          variant="heading"
          align="center"
          style={styles.average}
        >
          {average ? formatBloodPressure(average) : '–'}
        </Typography>
        <Svg width={CONTENT_WIDTH} height={110}>
          {SERIES.map(({ name, color }) => (
            <G key={name}>
              <Line
                x2={PLOT.width}
                y1={getY(LIMIT[name])}
                y2={getY(LIMIT[name])}
                stroke={LIMIT_COLOR}
                strokeWidth={0.75}
                strokeDasharray="2 2"
              />
              <SvgText
                x={CONTENT_WIDTH}
                y={getY(LIMIT[name]) + 2.5}
                textAnchor="end"
                fontSize={7}
                fontFamily={fontFamily.semiBold}
                fill={LIMIT_COLOR}
              >
                {LIMIT[name]}
              </SvgText>
              {renderSeries(name, color)}
            </G>
          ))}
          {TABLE_ROW_OFFSETS.map(y => (
            <Rect
              key={y}
              y={y}
              width={CONTENT_WIDTH}
              height={5}
              rx={2.5}
              fill={lightColors.border}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    paddingTop: spacing.xl,
    borderRadius: radius.cardLarge,
    overflow: 'hidden',
  },
  page: {
    width: PAGE_WIDTH,
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderTopLeftRadius: spacing.sm,
    borderTopRightRadius: spacing.sm,
    backgroundColor: lightColors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: {
    flex: 1,
    color: lightColors.text,
    fontFamily: fontFamily.bold,
    fontSize: 9,
    lineHeight: 16,
  },
  average: { color: lightColors.text, fontFamily: fontFamily.bold },
});
