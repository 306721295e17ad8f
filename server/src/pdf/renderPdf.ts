import { buffer } from 'node:stream/consumers';
import { addCaption } from './blocks.js';
import { addTitleBanner, drawPageMargins, type PdfMetadata } from './branding.js';
import { createPdfDocument, PDF_FONTS } from './createPdfDocument.js';
import { PageLayout } from './PageLayout.js';
import { MISSING_GLYPH } from './text.js';

/** Returns a branded A4 PDF of what `addContent` lays out. Rejects if `signal` is aborted. */
export async function renderPdf(
  metadata: PdfMetadata,
  addContent: (layout: PageLayout) => Promise<void>,
  signal: AbortSignal,
): Promise<Buffer> {
  signal.throwIfAborted();
  const document = createPdfDocument({
    autoFirstPage: false,
    margin: 0,
    displayTitle: true,
    info: { Title: `${metadata.kind}: ${metadata.title}`, Creator: 'Pitchwarden' },
  });
  const layout = new PageLayout(document, signal);
  // A font's first use parses its tables, which is slow enough to need a turn of its own.
  for (const font of Object.values(PDF_FONTS)) {
    await layout.yieldToEventLoop();
    document.font(font).widthOfString(metadata.kind);
  }
  await layout.yieldToEventLoop();
  addTitleBanner(layout, metadata);
  await addContent(layout);
  if (layout.hasMissingGlyph) {
    addCaption(
      layout,
      `${MISSING_GLYPH} stands for a character that this document can’t print. The app shows the original text.`,
    );
  }

  for (const [pageIndex, blocks] of layout.pages.entries()) {
    document.addPage();
    // Removing the blocks releases each page's content once it is drawn.
    for (const { y, draw } of blocks.splice(0)) {
      draw(y);
      await layout.yieldToEventLoop();
    }
    drawPageMargins(layout, metadata, pageIndex + 1);
  }
  document.end();
  return buffer(document);
}
