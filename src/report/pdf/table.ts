import { sumValues } from '../../domain/statistics';
import type { Table } from '../model/types';
import type { Canvas } from './Canvas';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  HEADING_HEIGHT,
  MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from './layout';
import type { Typesetter } from './Typesetter';

/** The space above and below a row's text. */
export const ROW_PADDINGS = { regular: 6, compact: 1.5 };

const CELL_INSET = 6;
const MIN_CELL_GAP = 2;

/** A taller row is divided, so that any row fits on an empty page. */
const MAX_ROW_LINE_COUNT = 40;

export interface RowLayout {
  cells: { x: number; lines: string[] }[];
  style: TextStyle;
  padding: number;
  height: number;
}

function layOutCells(
  typesetter: Typesetter,
  { columns }: Table,
  texts: readonly string[],
  style: TextStyle,
  padding: number,
): RowLayout {
  const totalWeight = sumValues(columns.map(({ weight }) => weight));
  let left = MARGIN;
  const cells = columns.map(({ weight }, index) => {
    const width = (CONTENT_WIDTH * weight) / totalWeight;
    const x = left + CELL_INSET;
    left += width;
    const textWidth = width - CELL_INSET - MIN_CELL_GAP;
    return {
      x,
      lines: typesetter.wrapText(texts[index] ?? '', style, textWidth),
    };
  });
  return createRow(cells, style, padding);
}

function countLines(cells: RowLayout['cells']): number {
  return Math.max(...cells.map(({ lines }) => lines.length));
}

function createRow(
  cells: RowLayout['cells'],
  style: TextStyle,
  padding: number,
): RowLayout {
  const height = countLines(cells) * style.lineHeight + 2 * padding;
  return { cells, style, padding, height };
}

export function layOutHeader(
  typesetter: Typesetter,
  table: Table,
  padding: number,
): RowLayout {
  const labels = table.columns.map(({ label }) => label);
  return layOutCells(
    typesetter,
    table,
    labels,
    TEXT_STYLES.headerCell,
    padding,
  );
}

/** Returns one layout, or several for a row beyond `MAX_ROW_LINE_COUNT`. */
export function layOutRow(
  typesetter: Typesetter,
  table: Table,
  texts: readonly string[],
  padding: number,
): RowLayout[] {
  const style = TEXT_STYLES.cell;
  const { cells } = layOutCells(typesetter, table, texts, style, padding);
  const partCount = Math.ceil(countLines(cells) / MAX_ROW_LINE_COUNT);
  return Array.from({ length: partCount }, (_, index) => {
    const start = index * MAX_ROW_LINE_COUNT;
    const partCells = cells.map(({ x, lines }) => ({
      x,
      lines: lines.slice(start, start + MAX_ROW_LINE_COUNT),
    }));
    return createRow(partCells, style, padding);
  });
}

function drawCells(canvas: Canvas, row: RowLayout, top: number): number {
  for (const { x, lines } of row.cells) {
    canvas.drawText(lines, { x, y: top + row.padding }, row.style);
  }
  return top + row.height;
}

/** Like every drawing function with a `top`, returns the bottom of its output. */
export function drawHeading(
  canvas: Canvas,
  title: string,
  top: number,
): number {
  canvas.drawText(title, { x: MARGIN, y: top }, TEXT_STYLES.heading);
  return top + HEADING_HEIGHT;
}

export function drawHeaderRow(
  canvas: Canvas,
  row: RowLayout,
  top: number,
): number {
  canvas.fillBox(
    { x: MARGIN, y: top, width: CONTENT_WIDTH, height: row.height },
    'surfaceMuted',
  );
  return drawCells(canvas, row, top);
}

export function drawRow(canvas: Canvas, row: RowLayout, top: number): number {
  const bottom = drawCells(canvas, row, top);
  canvas.drawHorizontalLine(bottom, MARGIN, CONTENT_RIGHT, {
    stroke: 'border',
    strokeWidth: 0.75,
  });
  return bottom;
}
