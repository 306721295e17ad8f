import type { PageLayout } from './PageLayout.js';
import { drawText, truncateText } from './text.js';
import { COLORS, PAGE, TEXT_STYLES } from './theme.js';

const RIGHT_EDGE = PAGE.left + PAGE.contentWidth;
const TITLE_Y = 66;
const HEADER_Y = 27;
const FOOTER_Y = 812;
const MARGIN_TEXT_WIDTH = 440;

export interface PdfMetadata {
  /** Such as "Compliance report". */
  kind: string;
  title: string;
  subtitle: string;
  footer: string;
}

function drawBrandMark(document: PDFKit.PDFDocument, y: number, size: number, isOnBrand: boolean) {
  document
    .save()
    .translate(PAGE.left, y)
    .scale(size / 48)
    .translate(-6, 0);
  document
    .path('M24 2l18 6.5V23c0 11.5-7.5 19-18 23C13.5 42 6 34.5 6 23V8.5z')
    .fill(isOnBrand ? COLORS.onBrand : COLORS.brand);
  document.path('M24 11.5L36.5 32h-25z').fill(isOnBrand ? COLORS.accent : COLORS.onBrand);
  document.path('M24 22l5.5 10h-11z').fill(COLORS.highlight).restore();
}

export function addTitleBanner(layout: PageLayout, metadata: PdfMetadata): void {
  const { document } = layout;
  const spans = (['title', 'subtitle'] as const).flatMap(field => {
    const style = TEXT_STYLES[field];
    return layout
      .wrapText(metadata[field], PAGE.contentWidth, style)
      .map(text => ({ text, x: PAGE.left, style }));
  });
  const height = spans.reduce((sum, span) => sum + span.style.lineHeight, TITLE_Y + 20);

  layout.addBlock(height, () => {
    const style = { ...TEXT_STYLES.heading, color: COLORS.onBrand };
    document.rect(0, 0, PAGE.width, height).fill(COLORS.brand);
    drawBrandMark(document, 26, 24, true);
    drawText(document, 30, { text: 'Pitchwarden', x: PAGE.left + 25, style });
    drawText(document, 32, {
      text: metadata.kind,
      x: RIGHT_EDGE,
      align: 'right',
      style: TEXT_STYLES.subtitle,
    });
    let y = TITLE_Y;
    for (const span of spans) {
      drawText(document, span.style === TEXT_STYLES.title ? y - 3 : y, span);
      y += span.style.lineHeight;
    }
  });
  layout.addSpace(18);
}

/** Draws the footer, and on every page but the first the header. */
export function drawPageMargins(
  { document, pages }: PageLayout,
  metadata: PdfMetadata,
  pageNumber: number,
): void {
  const style = TEXT_STYLES.caption;
  const fitText = (text: string) => truncateText(document, text, MARGIN_TEXT_WIDTH, style);
  if (pageNumber > 1) {
    const header = [metadata.kind, metadata.title, metadata.subtitle.split('\n')[0]].join(' · ');
    drawBrandMark(document, HEADER_Y - 3, 15, false);
    drawText(document, HEADER_Y, {
      text: 'Pitchwarden',
      x: PAGE.left + 16,
      style: { ...TEXT_STYLES.label, color: COLORS.brand },
    });
    drawText(document, HEADER_Y, { text: fitText(header), x: RIGHT_EDGE, align: 'right', style });
  }
  document.rect(PAGE.left, FOOTER_Y - 6, PAGE.contentWidth, 0.5).fill(COLORS.border);
  drawText(document, FOOTER_Y, { text: fitText(metadata.footer), x: PAGE.left, style });
  drawText(document, FOOTER_Y, {
    text: `Page ${pageNumber} of ${pages.length}`,
    x: RIGHT_EDGE,
    align: 'right',
    style,
  });
}
