import { LOGO_PATHS } from '../../assets/illustrations/logoPaths';
import type { ReportModel, Table, Tile } from '../model/types';
import type { Canvas } from './Canvas';
import { drawChart, hasChartValues } from './chart';
import {
  BLOCK_GAP,
  CONTENT_BOTTOM,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  HEADING_HEIGHT,
  MARGIN,
  TEXT_STYLES,
} from './layout';
import { drawSummaryTables } from './summaryTables';
import { drawHeading } from './table';

const LOGO_SIZE = 32;
const LOGO_VIEW_BOX_SIZE = 96;
const TITLE_LEFT = MARGIN + LOGO_SIZE + 12;
const TILE_HEIGHT = 56;
const TILE_GAP = 6;
const TILE_INSET = 12;

function drawLogo(canvas: Canvas): void {
  const origin = { x: MARGIN, y: MARGIN + 3 };
  const scale = LOGO_SIZE / LOGO_VIEW_BOX_SIZE;
  canvas.fillBox(
    { ...origin, width: LOGO_SIZE, height: LOGO_SIZE },
    'primary',
    LOGO_SIZE / 4,
  );
  canvas.drawPath(LOGO_PATHS.heart, { fill: 'surface' }, origin, scale);
  canvas.drawPath(
    LOGO_PATHS.wave,
    { fill: 'onContainerAccent' },
    origin,
    scale,
  );
}

function drawHeader(canvas: Canvas, model: ReportModel): number {
  const { typesetter } = canvas;
  const { title, label } = TEXT_STYLES;
  drawLogo(canvas);
  const titleBottom = canvas.drawText(
    model.title,
    { x: TITLE_LEFT, y: MARGIN },
    title,
  );
  const periodBottom = canvas.drawText(
    model.period,
    { x: TITLE_LEFT, y: titleBottom + 2 },
    label,
  );
  const titleWidth = Math.max(
    typesetter.measureText(model.title, title),
    typesetter.measureText(model.period, label),
  );
  const patientWidth = CONTENT_RIGHT - TITLE_LEFT - titleWidth - BLOCK_GAP;
  const patientBottom = canvas.drawText(
    model.patientLines.flatMap(line =>
      typesetter.wrapText(line, label, patientWidth),
    ),
    { x: CONTENT_RIGHT, y: MARGIN + 6 },
    label,
    'right',
  );
  return Math.max(periodBottom, patientBottom);
}

function drawTiles(canvas: Canvas, tiles: Tile[], top: number): number {
  const width = (CONTENT_WIDTH + TILE_GAP) / tiles.length - TILE_GAP;
  for (const [index, { label, value }] of tiles.entries()) {
    const left = MARGIN + index * (width + TILE_GAP);
    const x = left + TILE_INSET;
    canvas.fillBox(
      { x: left, y: top, width, height: TILE_HEIGHT },
      'background',
      8,
    );
    canvas.drawText(label, { x, y: top + 9 }, TEXT_STYLES.label);
    canvas.drawText(value, { x, y: top + 26 }, TEXT_STYLES.figure);
  }
  return top + TILE_HEIGHT;
}

/** Draws page 1 and returns the tables of which it omits rows. */
export function drawSummaryPage(canvas: Canvas, model: ReportModel): Table[] {
  const { tiles, chart, diarySummary } = model;
  const { body, label } = TEXT_STYLES;
  let y = drawHeader(canvas, model);
  if (tiles.length > 0) {
    y = drawTiles(canvas, tiles, y + BLOCK_GAP);
  }
  if (chart && hasChartValues(chart)) {
    y = drawChart(canvas, chart, y + BLOCK_GAP);
  } else if (chart) {
    y = drawHeading(canvas, chart.title, y + BLOCK_GAP);
    y = canvas.drawText(model.noEntriesText, { x: MARGIN, y }, label);
  }

  const diaryLines = (diarySummary?.lines ?? []).flatMap(line =>
    canvas.typesetter.wrapText(line, body, CONTENT_WIDTH),
  );
  const diaryHeight = diarySummary
    ? BLOCK_GAP + HEADING_HEIGHT + diaryLines.length * body.lineHeight
    : 0;
  const { bottom, truncatedTables } = drawSummaryTables(
    canvas,
    model,
    y,
    CONTENT_BOTTOM - diaryHeight,
  );
  if (diarySummary) {
    y = drawHeading(canvas, diarySummary.title, bottom + BLOCK_GAP);
    canvas.drawText(diaryLines, { x: MARGIN, y }, body);
  }
  return truncatedTables;
}
