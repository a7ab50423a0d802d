import Svg, { Rect } from 'react-native-svg';
import {
  getColumnCenter,
  getValueOffset,
  type ValueDomain,
} from '../../domain/chartScale';
import type { Tone } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import type { PlotSize } from './chartMetrics';

export interface ValueSpan {
  upper: number;
  lower: number;
}

interface FloatingBarPlotProps extends PlotSize {
  /** One element per column; null is a gap. */
  bars: readonly (ValueSpan | null)[];
  /** The background band of each column. */
  bands: readonly (ValueSpan | null)[];
  domain: ValueDomain;
  tone: Tone;
  highlightedIndex: number | null;
}

const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 18;
const MUTED_BAR_OPACITY = 0.65;
const BAND_RADIUS = 6;

function mergeEqualBands(bands: readonly (ValueSpan | null)[]) {
  const runs: (ValueSpan & { startIndex: number; endIndex: number })[] = [];
  bands.forEach((band, index) => {
    const lastRun = runs.at(-1);
    if (
      lastRun?.endIndex === index &&
      lastRun.upper === band?.upper &&
      lastRun.lower === band.lower
    ) {
      lastRun.endIndex = index + 1;
    } else if (band) {
      runs.push({ ...band, startIndex: index, endIndex: index + 1 });
    }
  });
  return runs;
}

/** Bars with two free ends for a `ChartFrame`, which draws the axes and handles taps. */
export function FloatingBarPlot({
  bars,
  bands,
  domain,
  tone,
  highlightedIndex,
  width,
  height,
}: FloatingBarPlotProps) {
  const { fill, tint } = useTheme().tones[tone];
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  function getVerticalBounds({ upper, lower }: ValueSpan) {
    const y = getValueOffset(upper, domain, height);
    return { y, height: getValueOffset(lower, domain, height) - y };
  }

  return (
    <Svg width={width} height={height}>
      {mergeEqualBands(bands).map(run => (
        <Rect
          key={run.startIndex}
          {...getVerticalBounds(run)}
          x={run.startIndex * columnWidth}
          width={(run.endIndex - run.startIndex) * columnWidth}
          rx={BAND_RADIUS}
          fill={tint}
        />
      ))}
      {bars.map(
        (bar, index) =>
          bar && (
            <Rect
              key={index}
              {...getVerticalBounds(bar)}
              x={getColumnCenter(index, bars.length, width) - barWidth / 2}
              width={barWidth}
              rx={barWidth / 2}
              fill={fill}
              opacity={index === highlightedIndex ? 1 : MUTED_BAR_OPACITY}
            />
          ),
      )}
    </Svg>
  );
}
