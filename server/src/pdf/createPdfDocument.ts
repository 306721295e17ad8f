import { readFileSync } from 'node:fs';
import { create as parseFont } from 'fontkit';
import PDFDocument from 'pdfkit';

/** Names for `document.font(…)`. */
export const PDF_FONTS = { regular: 'Inter-Regular', bold: 'Inter-SemiBold' } as const;

// pdfkit's standard fonts lack ŵ, Ł and ≥. Inter covers Latin, Greek and Cyrillic names.
const FONT_FILES = Object.values(PDF_FONTS).map(name => ({
  name,
  content: readFileSync(new URL(`../../assets/fonts/${name}.ttf`, import.meta.url)),
}));

const PARSED_FONTS = FONT_FILES.map(({ content }) => parseFont(content));

/** True if every one of PDF_FONTS can draw `character`. */
export function hasGlyph(character: string): boolean {
  return PARSED_FONTS.every(font => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
}

/** Returns an A4 document with PDF_FONTS registered and the regular one selected. */
export function createPdfDocument(options: PDFKit.PDFDocumentOptions = {}): PDFKit.PDFDocument {
  const document = new PDFDocument({ size: 'A4', lang: 'en-GB', ...options });
  for (const { name, content } of FONT_FILES) {
    document.registerFont(name, content);
  }
  return document.font(PDF_FONTS.regular);
}
