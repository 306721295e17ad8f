import type { PageLayout } from './PageLayout.js';
import { drawText } from './text.js';
import { PAGE, TEXT_STYLES, type TextStyle, type Tone, TONES } from './theme.js';

/** A heading starts a new page unless this much of its section fits under it. */
const MIN_SECTION_HEIGHT = 120;
const TILE_GAP = 6;
const TILE_HEIGHT = 46;

export interface Tile {
  label: string;
  value: string;
  tone: Tone;
}

export function addParagraph(
  layout: PageLayout,
  text: string,
  style: TextStyle = TEXT_STYLES.body,
): void {
  for (const line of layout.wrapText(text, PAGE.contentWidth, style)) {
    layout.addBlock(style.lineHeight, y =>
      drawText(layout.document, y, { text: line, x: PAGE.left, style }),
    );
  }
  layout.addSpace(4);
}

export function addCaption(layout: PageLayout, text: string): void {
  addParagraph(layout, text, TEXT_STYLES.caption);
}

/** Also adds `title` to the PDF's bookmarks. */
export function addHeading(
  layout: PageLayout,
  title: string,
  minSectionHeight = MIN_SECTION_HEIGHT,
): void {
  layout.addSpace(10);
  layout.reserveHeight(minSectionHeight);
  layout.addBlock(0, () => layout.document.outline.addItem(title));
  addParagraph(layout, title, TEXT_STYLES.heading);
}

/** Draws a row of equal tiles from `left` to the right margin. */
export function drawTiles(
  document: PDFKit.PDFDocument,
  y: number,
  tiles: Tile[],
  left: number = PAGE.left,
): void {
  const stride = (PAGE.left + PAGE.contentWidth - left + TILE_GAP) / tiles.length;
  tiles.forEach(({ label, value, tone }, index) => {
    const x = left + index * stride;
    const { fill, text: color } = TONES[tone];
    document.roundedRect(x, y, stride - TILE_GAP, TILE_HEIGHT, 6).fill(fill);
    drawText(document, y + 7, { text: value, x: x + 8, style: { ...TEXT_STYLES.figure, color } });
    drawText(document, y + 29, { text: label, x: x + 8, style: { ...TEXT_STYLES.label, color } });
  });
}

export function addTiles(layout: PageLayout, tiles: Tile[]): void {
  layout.addBlock(TILE_HEIGHT + 8, y => drawTiles(layout.document, y, tiles));
}
