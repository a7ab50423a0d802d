import { sumValues } from '../../domain/statistics';
import type { ReportModel, SummaryTable } from '../model/types';
import type { Canvas } from './Canvas';
import { BLOCK_GAP, HEADING_HEIGHT, MARGIN, TEXT_STYLES } from './layout';
import {
  drawHeaderRow,
  drawHeading,
  drawRow,
  layOutHeader,
  layOutRow,
  ROW_PADDINGS,
} from './table';
import type { Typesetter } from './Typesetter';

/** More rows than a page holds, which bounds the work of fitting. */
const MAX_ROW_COUNT = 45;
const NOTE_GAP = 3;

type TableLayout = ReturnType<typeof layOutTable>;

function layOutTable(
  typesetter: Typesetter,
  table: SummaryTable,
  padding: number,
) {
  const rows =
    table.retainedEnd === 'first'
      ? table.rows.slice(0, MAX_ROW_COUNT)
      : table.rows.slice(-MAX_ROW_COUNT);
  return {
    table,
    header: layOutHeader(typesetter, table, padding),
    rows: rows.map(row => layOutRow(typesetter, table, row, padding)),
  };
}

function countOmittedRows({ table, rows }: TableLayout): number {
  return table.rows.length - rows.length;
}

function measureTable(layout: TableLayout): number {
  const { header, rows } = layout;
  const hasNote = rows.length === 0 || countOmittedRows(layout) > 0;
  return (
    BLOCK_GAP +
    HEADING_HEIGHT +
    (rows.length > 0 ? header.height : 0) +
    sumValues(rows.flat().map(({ height }) => height)) +
    (hasNote ? NOTE_GAP + TEXT_STYLES.label.lineHeight : 0)
  );
}

function getWeightedHeight(layout: TableLayout): number {
  return measureTable(layout) / (layout.table.spaceWeight ?? 1);
}

/** Tightens the rows first, then shortens the tallest table until all fit. */
function fitTables(
  typesetter: Typesetter,
  tables: SummaryTable[],
  maxHeight: number,
): TableLayout[] {
  const layOutTables = (padding: number) =>
    tables.map(table => layOutTable(typesetter, table, padding));
  const isOverflowing = (layouts: TableLayout[]) =>
    sumValues(layouts.map(measureTable)) > maxHeight;

  const regularLayouts = layOutTables(ROW_PADDINGS.regular);
  if (!isOverflowing(regularLayouts)) {
    return regularLayouts;
  }
  const layouts = layOutTables(ROW_PADDINGS.compact);
  while (isOverflowing(layouts)) {
    // A table loses its last row only after all others are down to one.
    const minRowCount = layouts.some(({ rows }) => rows.length > 1) ? 1 : 0;
    const [tallest] = layouts
      .filter(({ rows }) => rows.length > minRowCount)
      .sort(
        (first, second) => getWeightedHeight(second) - getWeightedHeight(first),
      );
    if (!tallest) {
      break;
    }
    tallest.rows.splice(tallest.table.retainedEnd === 'first' ? -1 : 0, 1);
  }
  return layouts;
}

function drawTable(
  canvas: Canvas,
  model: ReportModel,
  layout: TableLayout,
  top: number,
): number {
  const { table, header, rows } = layout;
  let y = drawHeading(canvas, table.title, top + BLOCK_GAP);
  if (table.rows.length === 0) {
    return canvas.drawText(
      table.emptyText,
      { x: MARGIN, y },
      TEXT_STYLES.label,
    );
  }
  if (rows.length > 0) {
    y = drawHeaderRow(canvas, header, y);
  }
  for (const row of rows.flat()) {
    y = drawRow(canvas, row, y);
  }
  const omittedCount = countOmittedRows(layout);
  return omittedCount === 0
    ? y
    : canvas.drawText(
        model.formatOmittedRows(omittedCount),
        { x: MARGIN, y: y + NOTE_GAP },
        TEXT_STYLES.label,
      );
}

/** Draws as many rows as fit between `top` and `maxBottom`. */
export function drawSummaryTables(
  canvas: Canvas,
  model: ReportModel,
  top: number,
  maxBottom: number,
) {
  const layouts = fitTables(
    canvas.typesetter,
    model.summaryTables,
    maxBottom - top,
  );
  let bottom = top;
  for (const layout of layouts) {
    bottom = drawTable(canvas, model, layout, bottom);
  }
  const truncatedTables = layouts
    .filter(layout => countOmittedRows(layout) > 0)
    .map(({ table }) => table);
  return { bottom, truncatedTables };
}
