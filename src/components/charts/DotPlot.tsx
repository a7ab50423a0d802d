import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { getValueOffset, type ValueDomain } from '../../domain/chartScale';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { PlotSize } from './chartMetrics';

export interface PlotDot {
  id: string;
  columnIndex: number;
  /** The horizontal position within the column, from 0 to 1. */
  columnFraction: number;
  value: number;
  tone: Tone;
}

interface DotPlotProps extends PlotSize {
  dots: readonly PlotDot[];
  columnCount: number;
  domain: ValueDomain;
  band: ValueDomain;
  /** The dots of all other columns are dimmed. */
  selectedIndex: number | null;
}

const MIN_DOT_RADIUS = 2.25;
const MAX_DOT_RADIUS = 4.5;
/** Extends the SVG canvas so that dots at its edges are not clipped. */
const OVERFLOW = 6;

/** Dots over a band, for a `ChartFrame`. */
export function DotPlot({
  dots,
  columnCount,
  domain,
  band,
  selectedIndex,
  width,
  height,
}: DotPlotProps) {
  const { colors, tones } = useTheme();
  const columnWidth = width / columnCount;
  const dotRadius = Math.min(
    MAX_DOT_RADIUS,
    Math.max(MIN_DOT_RADIUS, columnWidth / 3),
  );
  const getY = (value: number) =>
    OVERFLOW + getValueOffset(value, domain, height);

  return (
    <Svg
      width={width + 2 * OVERFLOW}
      height={height + 2 * OVERFLOW}
      style={styles.canvas}
    >
      <Rect
        x={OVERFLOW}
        y={getY(band.maxValue)}
        width={width}
        height={getY(band.minValue) - getY(band.maxValue)}
        rx={6}
        fill={colors.blueTint}
      />
      {dots.map(({ id, columnIndex, columnFraction, value, tone }) => (
        <Circle
          key={id}
          cx={OVERFLOW + (columnIndex + columnFraction) * columnWidth}
          cy={getY(value)}
          r={columnIndex === selectedIndex ? MAX_DOT_RADIUS : dotRadius}
          fill={tones[tone].fill}
          opacity={
            selectedIndex === null || columnIndex === selectedIndex ? 1 : 0.35
          }
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -OVERFLOW, left: -OVERFLOW },
});
