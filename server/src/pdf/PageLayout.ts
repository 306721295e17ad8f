import { setImmediate } from 'node:timers/promises';
import { MISSING_GLYPH, wrapText } from './text.js';
import { PAGE, type TextStyle } from './theme.js';

const TIME_SLICE_MS = 3;

interface Block {
  y: number;
  draw(y: number): void;
}

/** Assigns blocks to pages. They are drawn afterwards, when the page count is known. */
export class PageLayout {
  private currentPage: Block[] = [];
  private y = 0;
  private sliceStartMs = performance.now();
  readonly pages = [this.currentPage];
  hasMissingGlyph = false;

  constructor(
    readonly document: PDFKit.PDFDocument,
    private readonly signal: AbortSignal,
  ) {}

  get remainingHeight(): number {
    return PAGE.bottom - this.y;
  }

  /** Starts a new page unless `height` fits on this one. Returns true if it did. */
  reserveHeight(height: number): boolean {
    if (height <= this.remainingHeight) {
      return false;
    }
    this.currentPage = [];
    this.pages.push(this.currentPage);
    this.y = PAGE.top;
    return true;
  }

  addBlock(height: number, draw: Block['draw']): void {
    this.reserveHeight(height);
    this.currentPage.push({ y: this.y, draw });
    this.y += height;
  }

  addSpace(height: number): void {
    this.y += height;
  }

  wrapText(text: string, width: number, style: TextStyle): string[] {
    const lines = wrapText(this.document, text, width, style);
    this.hasMissingGlyph ||= lines.some(line => line.includes(MISSING_GLYPH));
    return lines;
  }

  /** Lets other requests run once per TIME_SLICE_MS. Rejects if `signal` has been aborted. */
  async yieldToEventLoop(): Promise<void> {
    if (performance.now() - this.sliceStartMs >= TIME_SLICE_MS) {
      await setImmediate();
      this.signal.throwIfAborted();
      this.sliceStartMs = performance.now();
    }
  }
}
