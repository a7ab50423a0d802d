import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle, G, Polygon } from 'react-native-svg';
import {
  getColumnCenter,
  getValueOffset,
  splitAtGaps,
  type ValueDomain,
} from '../../domain/chartScale';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { PlotSize } from './chartMetrics';

const SERIES_NAMES = ['upper', 'lower'] as const;

type SeriesName = (typeof SERIES_NAMES)[number];

interface LinePairPlotProps extends PlotSize {
  /** A null pair is a gap. */
  pairs: readonly (Record<SeriesName, number> | null)[];
  domain: ValueDomain;
  seriesTones: Record<SeriesName, Tone>;
  /** The column marked with rings; null marks the last one with values. */
  highlightedIndex: number | null;
}

const LINE_WIDTH = 2.5;
const RING_RADIUS = 4.5;
const MAX_POINT_RADIUS = 3.5;
const MIN_POINT_RADIUS = 2.25;
/** Extends the SVG canvas so that rings in the outer columns are not clipped. */
const OVERFLOW = 8;
/** LineChart always adds this padding above `height`. */
const LINE_CHART_TOP_PADDING = 10;
/** At this value, the top of LineChart's canvas is the top of its container. */
const LINE_CHART_EXTRA_HEIGHT = 11;

/** Two lines and the band between them, for a `ChartFrame`. */
export function LinePairPlot({
  pairs,
  domain,
  seriesTones,
  highlightedIndex,
  width,
  height,
}: LinePairPlotProps) {
  const { colors, tones } = useTheme();
  const columnWidth = width / pairs.length;
  const pointRadius = columnWidth < 6 ? MIN_POINT_RADIUS : MAX_POINT_RADIUS;
  const points = pairs.map(
    (pair, index) =>
      pair && {
        x: OVERFLOW + getColumnCenter(index, pairs.length, width),
        upper: OVERFLOW + getValueOffset(pair.upper, domain, height),
        lower: OVERFLOW + getValueOffset(pair.lower, domain, height),
      },
  );
  const segments = splitAtGaps(points);
  const markedPoints = segments
    .filter(segment => segment.length === 1 || pairs.length <= 7)
    .flat();
  const highlightedPoint =
    highlightedIndex === null
      ? segments.at(-1)?.at(-1)
      : points[highlightedIndex];
  const canvasProps = {
    width: width + 2 * OVERFLOW,
    height: height + 2 * OVERFLOW,
    style: styles.canvas,
  };
  const getColor = (name: SeriesName) => tones[seriesTones[name]].fill;
  const getLineData = (name: SeriesName) =>
    pairs.map(pair => ({
      value: pair ? pair[name] - domain.minValue : undefined,
    }));

  return (
    <>
      <Svg {...canvasProps}>
        <G opacity={0.07}>
          {segments.map(segment => (
            <Polygon
              key={segment[0]?.x}
              points={[
                ...segment.map(({ x, upper }) => `${x},${upper}`),
                ...segment.map(({ x, lower }) => `${x},${lower}`).reverse(),
              ].join(' ')}
              fill={getColor('lower')}
              stroke={getColor('lower')}
              strokeWidth={segment.length === 1 ? 2 * pointRadius : 0}
            />
          ))}
        </G>
      </Svg>
      <View style={styles.lines}>
        <LineChart
          data={getLineData('upper')}
          data2={getLineData('lower')}
          color1={getColor('upper')}
          color2={getColor('lower')}
          thickness={LINE_WIDTH}
          strokeLinecap="round"
          interpolateMissingValues={false}
          width={width}
          height={height}
          maxValue={domain.maxValue - domain.minValue}
          spacing={columnWidth}
          initialSpacing={columnWidth / 2}
          endSpacing={0}
          yAxisExtraHeight={LINE_CHART_EXTRA_HEIGHT}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideDataPoints
          hideYAxisText
          hideRules
          disableScroll
        />
      </View>
      <Svg {...canvasProps}>
        {SERIES_NAMES.map(name => (
          <G key={name}>
            {markedPoints.map(point => (
              <Circle
                key={point.x}
                cx={point.x}
                cy={point[name]}
                r={pointRadius}
                fill={getColor(name)}
              />
            ))}
            {highlightedPoint && (
              <Circle
                cx={highlightedPoint.x}
                cy={highlightedPoint[name]}
                r={RING_RADIUS}
                fill={colors.surface}
                stroke={getColor(name)}
                strokeWidth={LINE_WIDTH}
              />
            )}
          </G>
        ))}
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
  lines: { marginTop: -LINE_CHART_TOP_PADDING },
});
