import {
  degrees,
  drawSvgPath,
  drawText,
  LineCapStyle,
  LineJoinStyle,
  PDFName,
  rgb,
  setLineJoin,
  type PDFDocument,
  type PDFPage,
} from 'pdf-lib';
import { lightColors, type ColorName } from '../../theme/colors';
import { PAGE_HEIGHT, PAGE_WIDTH, type TextStyle } from './layout';
import type { Typesetter } from './Typesetter';

/** Inter's cap height as a share of the font size. */
const CAP_HEIGHT_RATIO = 0.727;
const NO_ROTATION = degrees(0);

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

export interface PathStyle {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  dashPattern?: number[];
}

function toPdfColor(name: ColorName) {
  const parseChannel = (index: number) =>
    Number(
      (parseInt(lightColors[name].slice(index, index + 2), 16) / 255).toFixed(
        3,
      ),
    );
  return rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

export function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

/**
 * One page, with the y axis pointing down. It pushes operators because
 * `PDFPage.drawText` shapes its text and registers its font on every call.
 */
export class Canvas {
  private readonly page: PDFPage;

  constructor(
    document: PDFDocument,
    readonly typesetter: Typesetter,
  ) {
    this.page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    for (const [weight, font] of Object.entries(typesetter.fonts)) {
      this.page.node.setFontDictionary(PDFName.of(weight), font.ref);
    }
    this.page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  /** `y` is the top of the first line. Returns the bottom of the last. */
  drawText(
    text: string | readonly string[],
    { x, y }: Point,
    style: TextStyle,
    alignment: 'left' | 'right' = 'left',
  ): number {
    const lines = typeof text === 'string' ? [text] : text;
    const baseline = y + (style.lineHeight + style.size * CAP_HEIGHT_RATIO) / 2;
    for (const [index, line] of lines.entries()) {
      if (line) {
        this.page.pushOperators(
          ...drawText(this.typesetter.encodeText(line, style), {
            x:
              alignment === 'right'
                ? x - this.typesetter.measureText(line, style)
                : x,
            y: PAGE_HEIGHT - baseline - index * style.lineHeight,
            font: style.weight,
            size: style.size,
            color: toPdfColor(style.color),
            rotate: NO_ROTATION,
            xSkew: NO_ROTATION,
            ySkew: NO_ROTATION,
          }),
        );
      }
    }
    return y + lines.length * style.lineHeight;
  }

  /** `path` is SVG path data, relative to `origin`. */
  drawPath(
    path: string,
    { fill, stroke, strokeWidth = 1, dashPattern }: PathStyle,
    origin: Point = { x: 0, y: 0 },
    scale = 1,
  ): void {
    const operators = drawSvgPath(path, {
      x: origin.x,
      y: PAGE_HEIGHT - origin.y,
      scale,
      color: fill && toPdfColor(fill),
      borderColor: stroke && toPdfColor(stroke),
      borderWidth: stroke ? strokeWidth / scale : 0,
      borderDashArray: dashPattern,
      borderLineCap: LineCapStyle.Butt,
    });
    this.page.pushOperators(...operators);
  }

  drawLine(points: readonly Point[], style: PathStyle): void {
    this.drawPath(formatPolyline(points), style);
  }

  drawHorizontalLine(y: number, left: number, right: number, style: PathStyle) {
    this.drawLine(
      [
        { x: left, y },
        { x: right, y },
      ],
      style,
    );
  }

  fillBox(box: Box, fill: ColorName, radius = 0): void {
    const { width, height } = box;
    const arc = `A${radius} ${radius} 0 0 1`;
    const path =
      radius === 0
        ? `M0 0H${width}V${height}H0Z`
        : `M${radius} 0H${width - radius}${arc} ${width} ${radius}` +
          `V${height - radius}${arc} ${width - radius} ${height}` +
          `H${radius}${arc} 0 ${height - radius}V${radius}${arc} ${radius} 0Z`;
    this.drawPath(path, { fill }, box);
  }
}
