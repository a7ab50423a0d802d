import { getValueOffset } from '../../domain/chartScale';
import type { Chart, ChartPoint } from '../model/types';
import type { Box, Canvas, PathStyle } from './Canvas';
import {
  drawBand,
  drawBars,
  drawDots,
  drawLines,
  drawMarker,
} from './chartSeries';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from './layout';
import { drawHeading } from './table';

const PLOT_HEIGHT = 112;
const VALUE_AXIS_WIDTH = 30;
const EVENT_LANE_COUNT = 3;
const MAX_EVENT_LABEL_WIDTH = 240;
const EVENT_LABEL_GAP = 5;

const LIMIT_LINE: PathStyle = { stroke: 'normal', dashPattern: [4, 3] };
const GRID_LINE: PathStyle = { stroke: 'border', strokeWidth: 0.75 };
const EVENT_LINE: PathStyle = {
  stroke: 'textMuted',
  strokeWidth: 0.75,
  dashPattern: [1.5, 2.5],
};

const SERIES_RENDERERS = { lines: drawLines, dots: drawDots, bars: drawBars };

const PLOT_WIDTH = CONTENT_WIDTH - VALUE_AXIS_WIDTH;

function getX(position: number): number {
  return MARGIN + position * PLOT_WIDTH;
}

/** Assigns each label the first lane with room. Without room, `lane` is -1. */
function layOutEvents({ typesetter }: Canvas, { events }: Chart) {
  const style = TEXT_STYLES.caption;
  const laneEnds = new Array<number>(EVENT_LANE_COUNT).fill(0);
  return events.map(({ position, label }) => {
    const x = getX(position);
    const text = typesetter.truncateText(label, style, MAX_EVENT_LABEL_WIDTH);
    const width = typesetter.measureText(text, style) + 2 * EVENT_LABEL_GAP;
    const left = x + width <= CONTENT_RIGHT ? x : x - width;
    const lane = laneEnds.findIndex(end => end <= left);
    if (lane >= 0) {
      laneEnds[lane] = left + width;
    }
    return { x, text, left, width, lane };
  });
}

function drawEvents(
  canvas: Canvas,
  events: ReturnType<typeof layOutEvents>,
  top: number,
  plot: Box,
): void {
  const style = TEXT_STYLES.caption;
  const getTop = (lane: number) =>
    lane < 0 ? plot.y : top + lane * style.lineHeight;
  for (const { x, lane } of events) {
    canvas.drawLine(
      [
        { x, y: getTop(lane) },
        { x, y: plot.y + plot.height },
      ],
      EVENT_LINE,
    );
  }
  for (const { text, left, width, lane } of events) {
    if (lane >= 0) {
      const origin = { x: left + EVENT_LABEL_GAP, y: getTop(lane) };
      canvas.fillBox(
        {
          ...origin,
          width: width - 2 * EVENT_LABEL_GAP,
          height: style.lineHeight - 1,
        },
        'surface',
      );
      canvas.drawText(text, origin, style);
    }
  }
}

function drawDateAxis(canvas: Canvas, chart: Chart, top: number): number {
  const style = TEXT_STYLES.label;
  for (const { position, label } of chart.dateLabels) {
    const x = getX(position);
    canvas.drawLine(
      [
        { x, y: top },
        { x, y: top + 3 },
      ],
      { stroke: 'inputBorder', strokeWidth: 0.75 },
    );
    const width = canvas.typesetter.measureText(label, style);
    const left = Math.max(MARGIN, Math.min(x - width / 2, getX(1) - width));
    canvas.drawText(label, { x: left, y: top + 6 }, style);
  }
  return top + 6 + style.lineHeight;
}

function drawLegend(canvas: Canvas, chart: Chart, top: number): number {
  const style = TEXT_STYLES.label;
  const y = top + style.lineHeight / 2;
  let x = MARGIN;
  for (const series of chart.series) {
    if (chart.kind === 'bars') {
      canvas.fillBox({ x, y: y - 4, width: 8, height: 8 }, series.color);
    } else {
      drawMarker(canvas, series, { x: x + 4, y }, 3.3);
    }
    canvas.drawText(series.label, { x: x + 13, y: top }, style);
    x += canvas.typesetter.measureText(series.label, style) + 28;
  }
  if (chart.limits) {
    canvas.drawHorizontalLine(y, x, x + 18, LIMIT_LINE);
    canvas.drawText(chart.limits.label, { x: x + 23, y: top }, style);
  }
  return top + style.lineHeight;
}

export function hasChartValues({ series }: Chart): boolean {
  return series.some(({ points }) => points.some(Boolean));
}

export function drawChart(canvas: Canvas, chart: Chart, top: number): number {
  const eventsTop = drawHeading(canvas, chart.title, top);
  const events = layOutEvents(canvas, chart);
  const laneCount = 1 + Math.max(-1, ...events.map(({ lane }) => lane));
  const plot = {
    x: MARGIN,
    y: eventsTop + Math.max(4, laneCount * TEXT_STYLES.caption.lineHeight),
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT,
  };
  const getY = (value: number) =>
    plot.y + getValueOffset(value, chart.scale, plot.height);
  const project = ({ position, value }: ChartPoint) => ({
    x: getX(position),
    y: getY(value),
  });
  const drawLevels = (values: number[], line: PathStyle, style: TextStyle) => {
    for (const value of values) {
      const y = getY(value);
      canvas.drawHorizontalLine(y, getX(0), getX(1), line);
      canvas.drawText(
        chart.formatValue(value),
        { x: CONTENT_RIGHT, y: y - style.lineHeight / 2 },
        style,
        'right',
      );
    }
  };

  if (chart.kind === 'lines') {
    drawBand(canvas, chart, project);
  }
  const bottom = plot.y + plot.height;
  canvas.drawHorizontalLine(bottom, getX(0), getX(1), GRID_LINE);
  drawLevels(chart.scale.ticks, GRID_LINE, TEXT_STYLES.label);
  drawLevels(chart.limits?.values ?? [], LIMIT_LINE, TEXT_STYLES.limit);
  drawEvents(canvas, events, eventsTop, plot);
  SERIES_RENDERERS[chart.kind](canvas, chart, project, plot);
  return drawLegend(canvas, chart, drawDateAxis(canvas, chart, bottom) + 6);
}
