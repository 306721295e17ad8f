import { text } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { createPdfDocument, PDF_FONTS } from '../src/pdf/createPdfDocument.js';

it.each(Object.values(PDF_FONTS))('embeds ŵ, Ł, ≥ and Ж from %s', async fontName => {
  const document = createPdfDocument({ compress: false });

  document.font(fontName).text('ŵŁ≥Ж').end();

  // The ToUnicode map lists a code point only if the font has its glyph.
  expect(await text(document)).toContain('<0175> <0141> <2265> <0416>');
});
