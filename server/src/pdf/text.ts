import { hasGlyph } from './createPdfDocument.js';
import type { TextStyle } from './theme.js';

export const MISSING_GLYPH = '□';

/** One line of text. `x` is its left edge, centre or right edge, according to `align`. */
export interface TextSpan {
  text: string;
  x: number;
  style: TextStyle;
  align?: 'center' | 'right';
}

/** Drops invisible characters, and replaces each one that the fonts lack with MISSING_GLYPH. */
function toPrintableText(text: string): string {
  return text
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\p{Default_Ignorable_Code_Point}|\p{Emoji_Modifier}/gu, '')
    .replace(/[^\S\n\u00A0]+/g, ' ')
    .replace(/[^\n -~]/gu, character => (hasGlyph(character) ? character : MISSING_GLYPH));
}

/** Returns printable lines no wider than `width`. A longer word is split between characters. */
export function wrapText(
  document: PDFKit.PDFDocument,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  document.font(style.font).fontSize(style.size);
  const lines: string[] = [];
  for (const paragraph of toPrintableText(text).split('\n')) {
    let line = '';
    let lineWidth = 0;
    for (const word of paragraph.split(/(?<= )/)) {
      const segments = document.widthOfString(word.trimEnd()) > width ? [...word] : [word];
      for (const segment of segments) {
        const segmentWidth = document.widthOfString(segment);
        if (line && segment !== ' ' && lineWidth + segmentWidth > width) {
          lines.push(line.trimEnd());
          line = '';
          lineWidth = 0;
        }
        line += segment;
        lineWidth += segmentWidth;
      }
    }
    lines.push(line.trimEnd());
  }
  return lines;
}

/** Returns the first line of `text`, with an ellipsis if there are more. */
export function truncateText(
  document: PDFKit.PDFDocument,
  text: string,
  width: number,
  style: TextStyle,
): string {
  const [firstLine = '', ...otherLines] = wrapText(document, text, width - style.size, style);
  return otherLines.length > 0 ? `${firstLine}…` : firstLine;
}

/** Users' text must come from wrapText or truncateText. */
export function drawText(
  document: PDFKit.PDFDocument,
  y: number,
  { text, x, style, align }: TextSpan,
): void {
  document.font(style.font).fontSize(style.size).fillColor(style.color);
  const offset = align ? document.widthOfString(text) / (align === 'center' ? 2 : 1) : 0;
  document.text(text, x - offset, y, { lineBreak: false });
}
