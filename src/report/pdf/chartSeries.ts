import { splitAtGaps } from '../../domain/chartScale';
import type { Chart, ChartPoint, ChartSeries } from '../model/types';
import { formatPolyline, type Box, type Canvas, type Point } from './Canvas';

// Shape and fill both differ, so that the series stay distinct without colour.
const MARKERS = {
  circle: { path: 'M-1 0A1 1 0 0 1 1 0A1 1 0 0 1-1 0Z', isFilled: true },
  square: { path: 'M-.85-.85H.85V.85H-.85Z', isFilled: false },
  triangle: { path: 'M0-1.15L1.1 .85H-1.1Z', isFilled: true },
  diamond: { path: 'M0-1.2L1.2 0L0 1.2L-1.2 0Z', isFilled: false },
};

const MAX_SPARSE_POINT_COUNT = 130;
const MIN_LINE_MARKER_DISTANCE = 14;
const MAX_BAR_WIDTH = 24;

type Projection = (point: ChartPoint) => Point;

export function drawMarker(
  canvas: Canvas,
  { marker, color }: ChartSeries,
  center: Point,
  radius: number,
): void {
  const { path, isFilled } = MARKERS[marker];
  canvas.drawPath(
    path,
    {
      fill: isFilled ? color : 'surface',
      stroke: color,
      strokeWidth: radius / 2.5,
    },
    center,
    radius,
  );
}

function projectSegments({ points }: ChartSeries, project: Projection) {
  return splitAtGaps(points).map(segment => segment.map(project));
}

/** Shades the area between two lines that have the same gaps. */
export function drawBand(
  canvas: Canvas,
  chart: Chart,
  project: Projection,
): void {
  const [upperSegments = [], lowerSegments = []] = chart.series.map(series =>
    projectSegments(series, project),
  );
  for (const [index, upper] of upperSegments.entries()) {
    const lower = [...(lowerSegments[index] ?? [])].reverse();
    canvas.drawPath(`${formatPolyline([...upper, ...lower])}Z`, {
      fill: 'background',
    });
  }
}

export function drawLines(
  canvas: Canvas,
  chart: Chart,
  project: Projection,
): void {
  for (const [index, series] of chart.series.entries()) {
    const isDense = series.points.length > MAX_SPARSE_POINT_COUNT;
    const strokeWidth = (index === 0 ? 2 : 1.3) * (isDense ? 0.55 : 1);
    for (const segment of projectSegments(series, project)) {
      canvas.drawLine(segment, { stroke: series.color, strokeWidth });
      let markerX = -Infinity;
      for (const point of segment) {
        if (point.x - markerX >= MIN_LINE_MARKER_DISTANCE) {
          drawMarker(canvas, series, point, isDense ? 1.4 : 2);
          markerX = point.x;
        }
      }
    }
  }
}

export function drawDots(
  canvas: Canvas,
  chart: Chart,
  project: Projection,
): void {
  const isDense = chart.series.some(
    ({ points }) => points.length > MAX_SPARSE_POINT_COUNT,
  );
  for (const series of chart.series) {
    for (const point of projectSegments(series, project).flat()) {
      drawMarker(canvas, series, point, isDense ? 1.1 : 2);
    }
  }
}

export function drawBars(
  canvas: Canvas,
  chart: Chart,
  project: Projection,
  plot: Box,
): void {
  const bottom = plot.y + plot.height;
  for (const series of chart.series) {
    const width = Math.min(
      MAX_BAR_WIDTH,
      (0.6 * plot.width) / series.points.length,
    );
    for (const { x, y } of projectSegments(series, project).flat()) {
      // A value of zero keeps a visible bar, unlike a day without data.
      const height = Math.max(1, bottom - y);
      canvas.fillBox(
        { x: x - width / 2, y: bottom - height, width, height },
        series.color,
      );
    }
  }
}
