import fontkit from '@pdf-lib/fontkit';
import { PDFDocument } from 'pdf-lib';
import { sumValues } from '../../domain/statistics';
import type { Language } from '../../localization/language';
import type { FileService } from '../../services/files';
import type { ReportModel } from '../model/types';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { Canvas } from './Canvas';
import { DetailPages } from './DetailPages';
import { CONTENT_RIGHT, FOOTER_TOP, MARGIN, TEXT_STYLES } from './layout';
import { drawSummaryPage } from './summaryPage';
import { Typesetter } from './Typesetter';

/** The share of the progress that drawing takes; the rest is serialization. */
const DRAWING_SHARE = 0.8;

/** pdf-lib yields to the event loop after this many objects; a page has two. */
const OBJECTS_PER_TICK = 4;

export interface RenderOptions {
  language: Language;
  createdAt: Date;
  readFont: FileService['readFont'];
  onProgress(fraction: number): void;
}

async function embedFonts(
  document: PDFDocument,
  readFont: FileService['readFont'],
) {
  document.registerFontkit(fontkit);
  const embedFont = async (fileName: string) =>
    document.embedFont(await readFont(fileName), {
      // fontkit's subsetter corrupts glyphs of odd byte length, which Inter has.
      subset: false,
      // Substituted glyphs have no code point, so their text can't be copied.
      features: { calt: false, ccmp: false, locl: false, liga: false },
    });
  return {
    regular: await embedFont('Inter-Regular.ttf'),
    semiBold: await embedFont('Inter-SemiBold.ttf'),
  };
}

function drawFooters(canvases: Canvas[], model: ReportModel): void {
  const style = TEXT_STYLES.caption;
  for (const [index, canvas] of canvases.entries()) {
    canvas.drawText(model.footer, { x: MARGIN, y: FOOTER_TOP }, style);
    canvas.drawText(
      model.formatPageNumber(index + 1, canvases.length),
      { x: CONTENT_RIGHT, y: FOOTER_TOP },
      style,
      'right',
    );
  }
}

export async function renderReportPdf(
  model: ReportModel,
  { language, createdAt, readFont, onProgress }: RenderOptions,
): Promise<Uint8Array> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(`${model.title}, ${model.period}`);
  document.setCreator('Ebbwell');
  document.setLanguage(language);
  document.setCreationDate(createdAt);
  const typesetter = new Typesetter(await embedFonts(document, readFont));

  const firstCanvas = new Canvas(document, typesetter);
  const canvases = [firstCanvas];
  const truncatedTables = drawSummaryPage(firstCanvas, model);
  const rowCount = sumValues(
    [...truncatedTables, ...model.sections.flatMap(({ tables }) => tables)].map(
      ({ rows }) => rows.length,
    ),
  );
  const pages = new DetailPages(model, firstCanvas, async drawnRowCount => {
    onProgress((DRAWING_SHARE * drawnRowCount) / rowCount);
    await yieldToEventLoop();
    const canvas = new Canvas(document, typesetter);
    canvases.push(canvas);
    return canvas;
  });
  for (const table of truncatedTables) {
    await pages.drawTable(table);
  }
  for (const section of model.sections) {
    await pages.drawSection(section);
  }
  drawFooters(canvases, model);

  onProgress(DRAWING_SHARE);
  await yieldToEventLoop();
  const bytes = await document.save({
    useObjectStreams: false,
    objectsPerTick: OBJECTS_PER_TICK,
  });
  onProgress(1);
  return bytes;
}
