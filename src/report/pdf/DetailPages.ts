import type { DetailSection, ReportModel, Table } from '../model/types';
import type { Canvas } from './Canvas';
import { drawChart } from './chart';
import {
  BLOCK_GAP,
  CONTENT_BOTTOM,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  HEADING_HEIGHT,
  MARGIN,
  TEXT_STYLES,
} from './layout';
import {
  drawHeaderRow,
  drawHeading,
  drawRow,
  layOutHeader,
  layOutRow,
  ROW_PADDINGS,
} from './table';

/** Room for a section's title, summary and chart, and the start of its table. */
const MIN_SECTION_HEIGHT = 340;

/** Flows sections and tables over the pages that follow `canvas`. */
export class DetailPages {
  private y = CONTENT_BOTTOM;
  private drawnRowCount = 0;

  constructor(
    private readonly model: ReportModel,
    private canvas: Canvas,
    private readonly addPage: (drawnRowCount: number) => Promise<Canvas>,
  ) {}

  async drawSection(section: DetailSection): Promise<void> {
    const { title, body } = TEXT_STYLES;
    this.y += 2 * BLOCK_GAP;
    if (this.y + MIN_SECTION_HEIGHT > CONTENT_BOTTOM) {
      await this.startPage();
    }
    const { canvas } = this;
    this.y = canvas.drawText(section.title, { x: MARGIN, y: this.y }, title);
    this.y = canvas.drawText(
      canvas.typesetter.wrapText(section.summary, body, CONTENT_WIDTH),
      { x: MARGIN, y: this.y + 4 },
      body,
    );
    this.y = drawChart(canvas, section.chart, this.y + BLOCK_GAP);
    for (const table of section.tables) {
      await this.drawTable(table);
    }
  }

  /** Repeats the title and the header row on every page. */
  async drawTable(table: Table): Promise<void> {
    const { typesetter } = this.canvas;
    const padding = ROW_PADDINGS.compact;
    const header = layOutHeader(typesetter, table, padding + 1);
    let isStarted = false;
    this.y += BLOCK_GAP;
    for (const texts of table.rows) {
      for (const row of layOutRow(typesetter, table, texts, padding)) {
        const headerHeight = isStarted ? 0 : HEADING_HEIGHT + header.height;
        const isPageFull = this.y + headerHeight + row.height > CONTENT_BOTTOM;
        if (isPageFull) {
          await this.startPage();
        }
        if (isPageFull || !isStarted) {
          const title = isStarted
            ? this.model.formatContinuedTitle(table.title)
            : table.title;
          this.y = drawHeading(this.canvas, title, this.y);
          this.y = drawHeaderRow(this.canvas, header, this.y);
          isStarted = true;
        }
        this.y = drawRow(this.canvas, row, this.y);
      }
      this.drawnRowCount += 1;
    }
  }

  // Printed pages get separated, so each one names the patient.
  private async startPage(): Promise<void> {
    const { period, patientLines } = this.model;
    const style = TEXT_STYLES.caption;
    const canvas = await this.addPage(this.drawnRowCount);
    const { typesetter } = canvas;
    const patientWidth =
      CONTENT_WIDTH - typesetter.measureText(period, style) - BLOCK_GAP;
    const bottom = canvas.drawText(
      typesetter.wrapText(patientLines[0] ?? '', style, patientWidth),
      { x: MARGIN, y: MARGIN },
      style,
    );
    canvas.drawText(period, { x: CONTENT_RIGHT, y: MARGIN }, style, 'right');
    this.canvas = canvas;
    this.y = bottom + BLOCK_GAP;
  }
}
