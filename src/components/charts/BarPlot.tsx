import { BarChart } from 'react-native-gifted-charts';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { PlotSize } from './chartMetrics';

interface BarPlotProps extends PlotSize {
  /** A null bar is a gap. */
  bars: readonly ({ value: number; tone: Tone } | null)[];
  maxValue: number;
}

const BAR_WIDTH_RATIO = 0.6;
/** Keeps a value of 0 distinct from a gap. */
const MIN_BAR_RATIO = 0.03;

/** The bars of a `ChartFrame`, which draws the axes and handles taps. */
export function BarPlot({ bars, maxValue, width, height }: BarPlotProps) {
  const { tones } = useTheme();
  const columnWidth = width / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const barSpacing = columnWidth - barWidth;

  return (
    <BarChart
      data={bars.map(bar =>
        bar
          ? {
              value: Math.max(bar.value, maxValue * MIN_BAR_RATIO),
              frontColor: tones[bar.tone].fill,
            }
          : { value: 0, frontColor: 'transparent' },
      )}
      width={width}
      height={height}
      maxValue={maxValue}
      barWidth={barWidth}
      spacing={barSpacing}
      initialSpacing={barSpacing / 2}
      endSpacing={0}
      barBorderTopLeftRadius={barWidth / 4}
      barBorderTopRightRadius={barWidth / 4}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      yAxisExtraHeight={0}
      xAxisThickness={0}
      hideYAxisText
      hideRules
      disablePress
      disableScroll
    />
  );
}
