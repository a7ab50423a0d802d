import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { findNearestIndex, getValueOffset } from '../../domain/chartScale';
import type { DateRange } from '../../domain/localTime';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Typography } from '../Typography';
import { ChartLegend, type LegendItem } from './ChartLegend';
import {
  AXIS_MAX_FONT_SCALE,
  PLOT_HEIGHT,
  VALUE_AXIS_WIDTH,
  type PlotSize,
} from './chartMetrics';
import { TimeAxis } from './TimeAxis';

interface ChartFrameProps {
  /** The sentence that screen readers say in place of the chart. */
  description: string;
  /** Displayed until a column is selected. */
  hint?: string;
  /** Displayed in place of `hint`. */
  legend?: readonly LegendItem[];
  /** Displayed in place of the plot, for a range without data. */
  emptyMessage?: string;
  range: DateRange;
  minValue: number;
  maxValue: number;
  ticks: readonly number[];
  limits: readonly number[];
  limitTone?: Tone;
  /** Keeps thin lines and points clear of the dashes; bars would hide them. */
  hasLimitsBehindPlot?: boolean;
  hasGridLines?: boolean;
  valueAxisWidth?: number;
  formatValue(value: number): string;
  /** The text of each column when selected. Columns share the width equally. */
  columnLabels: readonly string[];
  /**
   * One element per column. A column can be 3 points wide, so if this is set,
   * a tap selects the nearest column whose element is not null.
   */
  snapTargets?: readonly unknown[];
  renderPlot(plotSize: PlotSize, selectedIndex: number | null): ReactNode;
}

const LABEL_HEIGHT = 20;

/** Draws the axes, limit lines and selection around any plot. A new `key` clears the selection. */
export function ChartFrame({
  description,
  hint,
  legend,
  emptyMessage,
  range,
  minValue,
  maxValue,
  ticks,
  limits,
  limitTone,
  hasLimitsBehindPlot = false,
  hasGridLines = true,
  valueAxisWidth = VALUE_AXIS_WIDTH,
  formatValue,
  columnLabels,
  snapTargets,
  renderPlot,
}: ChartFrameProps) {
  const { colors, tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const axisScale = Math.min(fontScale, AXIS_MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const selectedLabel =
    selectedIndex === null ? undefined : columnLabels[selectedIndex];
  const getOffset = (value: number) =>
    getValueOffset(value, { minValue, maxValue }, PLOT_HEIGHT);
  const limitColors = limitTone
    ? tones[limitTone]
    : { color: colors.text, fill: colors.text };

  function toggleSelection(tappedIndex: number) {
    const index = snapTargets
      ? findNearestIndex(snapTargets, tappedIndex)
      : tappedIndex;
    setSelectedIndex(index === selectedIndex ? null : index);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.frame, { paddingRight: valueAxisWidth * axisScale }]}
      >
        <View
          style={styles.plot}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={styles.columns}>
            {columnLabels.map((label, index) => (
              <Pressable
                key={label}
                testID={`chart-column-${index}`}
                accessible={false}
                tabIndex={-1}
                onPress={() => toggleSelection(index)}
                style={[
                  styles.column,
                  index === selectedIndex && {
                    backgroundColor: colors.surfaceMuted,
                  },
                ]}
              />
            ))}
          </View>
          <View style={styles.overlay}>
            {hasGridLines &&
              !emptyMessage &&
              ticks.map(value => (
                <View
                  key={value}
                  style={[
                    styles.gridLine,
                    { top: getOffset(value), backgroundColor: colors.border },
                  ]}
                />
              ))}
          </View>
          <View
            style={[styles.overlay, hasLimitsBehindPlot && styles.foreground]}
          >
            {width > 0 &&
              !emptyMessage &&
              renderPlot({ width, height: PLOT_HEIGHT }, selectedIndex)}
          </View>
          <View style={styles.overlay}>
            <Svg width={width} height={PLOT_HEIGHT}>
              {limits.map(value => (
                <Line
                  key={value}
                  x1={0}
                  x2={width}
                  y1={getOffset(value)}
                  y2={getOffset(value)}
                  stroke={limitColors.fill}
                  strokeWidth={1.25}
                  strokeDasharray={[4, 4]}
                />
              ))}
            </Svg>
          </View>
          {emptyMessage && (
            <View style={[styles.overlay, styles.emptyMessage]}>
              <Typography
                variant="captionMedium"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
              >
                {emptyMessage}
              </Typography>
            </View>
          )}
        </View>
        {[...new Set([...ticks, ...limits])].map(value => (
          <Typography
            key={value}
            variant={limits.includes(value) ? 'captionStrong' : 'caption'}
            color="textMuted"
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            style={[
              styles.valueLabel,
              { top: getOffset(value) - LABEL_HEIGHT / 2 },
              limits.includes(value) && { color: limitColors.color },
            ]}
          >
            {formatValue(value)}
          </Typography>
        ))}
        <TimeAxis range={range} width={width} />
      </View>
      <View aria-live="polite">
        {legend && !selectedLabel ? (
          <ChartLegend items={legend} />
        ) : (
          <Typography
            variant={selectedLabel ? 'captionStrong' : 'caption'}
            color={selectedLabel ? 'text' : 'textMuted'}
          >
            {selectedLabel ?? hint}
          </Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: spacing.md },
  plot: { height: PLOT_HEIGHT },
  columns: { flex: 1, flexDirection: 'row', marginVertical: -spacing.xs },
  column: { flex: 1, borderRadius: spacing.xs },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  foreground: { zIndex: 1 },
  emptyMessage: { justifyContent: 'center' },
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  valueLabel: { position: 'absolute', right: 0 },
});
