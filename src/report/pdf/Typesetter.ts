import type { PDFFont, PDFHexString } from 'pdf-lib';
import type { FontWeight, TextStyle } from './layout';

const REPLACEMENT_CHARACTER = '?';
const ELLIPSIS = '…';

/** Measures, wraps and encodes text. Shaping is slow, so results are cached. */
export class Typesetter {
  private readonly codePoints: Set<number>;
  private readonly unitWidths = new Map<string, number>();
  private readonly encodedTexts = new Map<string, PDFHexString>();

  constructor(readonly fonts: Record<FontWeight, PDFFont>) {
    this.codePoints = new Set(fonts.regular.getCharacterSet());
  }

  encodeText(text: string, { weight }: TextStyle): PDFHexString {
    const key = `${weight}:${text}`;
    const encodedText =
      this.encodedTexts.get(key) ??
      this.fonts[weight].encodeText(this.replaceUnsupported(text));
    this.encodedTexts.set(key, encodedText);
    return encodedText;
  }

  measureText(text: string, { weight, size }: TextStyle): number {
    let width = 0;
    // pdf-lib applies no kerning, so a text is as wide as its characters.
    for (const character of text) {
      const key = `${weight}:${character}`;
      const unitWidth =
        this.unitWidths.get(key) ??
        this.fonts[weight].widthOfTextAtSize(
          this.replaceUnsupported(character),
          1,
        );
      this.unitWidths.set(key, unitWidth);
      width += unitWidth;
    }
    return width * size;
  }

  /** Breaks at newlines and spaces, and inside a word wider than `maxWidth`. */
  wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    const lines: string[] = [];
    for (const paragraph of text.split(/[\r\n]+/)) {
      let line = '';
      for (const word of paragraph.split(/[ \t]+/)) {
        const extendedLine = line ? `${line} ${word}` : word;
        if (this.measureText(extendedLine, style) <= maxWidth) {
          line = extendedLine;
        } else {
          const parts = this.splitWord(word, style, maxWidth);
          lines.push(...[line, ...parts.slice(0, -1)].filter(Boolean));
          line = parts.at(-1) ?? '';
        }
      }
      lines.push(line);
    }
    return lines;
  }

  truncateText(text: string, style: TextStyle, maxWidth: number): string {
    if (this.measureText(text, style) <= maxWidth) {
      return text;
    }
    const prefixWidth = maxWidth - this.measureText(ELLIPSIS, style);
    return `${this.splitWord(text, style, prefixWidth)[0]}${ELLIPSIS}`;
  }

  private splitWord(word: string, style: TextStyle, maxWidth: number) {
    const parts: string[] = [];
    let part = '';
    for (const character of word) {
      if (part && this.measureText(part + character, style) > maxWidth) {
        parts.push(part);
        part = '';
      }
      part += character;
    }
    return [...parts, part];
  }

  // fontkit throws while shaping some scripts, even without their glyphs.
  private replaceUnsupported(text: string): string {
    return Array.from(text.normalize('NFC').replace(/\s/g, ' '), character =>
      this.codePoints.has(character.codePointAt(0) ?? 0)
        ? character
        : REPLACEMENT_CHARACTER,
    ).join('');
  }
}
