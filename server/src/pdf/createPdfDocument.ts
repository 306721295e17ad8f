import { readFileSync } from 'node:fs';
import PDFDocument from 'pdfkit';

/** Names for `document.font(…)`. */
export const PDF_FONTS = { regular: 'Inter-Regular', bold: 'Inter-SemiBold' } as const;

// pdfkit's standard fonts lack ŵ, Ł and ≥. Inter covers Latin, Greek and Cyrillic names.
const FONT_FILES = Object.values(PDF_FONTS).map(name => ({
  name,
  content: readFileSync(new URL(`../../assets/fonts/${name}.ttf`, import.meta.url)),
}));

/** Returns an A4 document with PDF_FONTS registered and the regular one selected. */
export function createPdfDocument(options: PDFKit.PDFDocumentOptions = {}): PDFKit.PDFDocument {
  const document = new PDFDocument({ size: 'A4', lang: 'en-GB', ...options });
  for (const { name, content } of FONT_FILES) {
    document.registerFont(name, content);
  }
  return document.font(PDF_FONTS.regular);
}
