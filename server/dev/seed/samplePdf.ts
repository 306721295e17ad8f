import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const MARGIN = 48;
const CONTENT_WIDTH = 499;
const LABEL_WIDTH = 160;
const TEXT_COLOR = '#111827';
const MUTED_COLOR = '#5b6472';

type PdfRow = [label: string, value: string];

export interface SamplePdf {
  title: string;
  issuer: string;
  color: string;
  /** Shown two to a line under the letterhead. */
  facts: PdfRow[];
  /** Rows by section heading. */
  sections: Record<string, PdfRow[]>;
  signatory: string;
}

function drawLetterhead(document: PDFKit.PDFDocument, { title, issuer, color }: SamplePdf) {
  const { width } = document.page;
  document.rect(0, 0, width, 136).fill(color);
  document.save().fillOpacity(0.1);
  document.circle(width - 40, 16, 104).fill('white');
  document.circle(width - 130, 140, 56).fill('white');
  document.restore().fillColor('white').font('Helvetica-Bold');
  document.fontSize(11).text(issuer.toUpperCase(), MARGIN, 46, { characterSpacing: 1.5 });
  document.fontSize(26).text(title, MARGIN, 72);
}

function drawFacts(document: PDFKit.PDFDocument, facts: PdfRow[]) {
  const top = 160;
  const height = Math.ceil(facts.length / 2) * 44 + 20;
  document.roundedRect(MARGIN, top, CONTENT_WIDTH, height, 8).fill('#f3f5f8');
  facts.forEach(([label, value], index) => {
    const x = MARGIN + 18 + (index % 2) * (CONTENT_WIDTH / 2);
    const y = top + 18 + Math.floor(index / 2) * 44;
    document.font('Helvetica').fontSize(10).fillColor(MUTED_COLOR).text(label, x, y);
    document.font('Helvetica-Bold').fontSize(13).fillColor(TEXT_COLOR);
    document.text(value, x, y + 15);
  });
  document.y = top + height;
}

function drawSection(document: PDFKit.PDFDocument, heading: string, rows: PdfRow[], color: string) {
  document.font('Helvetica-Bold').fontSize(14).fillColor(color);
  document.text(heading, MARGIN, document.y + 26);
  for (const [label, value] of rows) {
    const y = document.y + 15;
    document.rect(MARGIN, y - 9, CONTENT_WIDTH, 0.6).fill('#d8dde5');
    document.font('Helvetica').fontSize(12).fillColor(MUTED_COLOR).text(label, MARGIN, y);
    document.fillColor(TEXT_COLOR).text(value, MARGIN + LABEL_WIDTH, y, { lineGap: 1 });
  }
}

function drawSignature(document: PDFKit.PDFDocument, { signatory, issuer }: SamplePdf) {
  document.font('Times-Italic').fontSize(24).fillColor('#1e3a8a').text(signatory, MARGIN, 728);
  document.rect(MARGIN, 756, 220, 0.6).fill(MUTED_COLOR);
  document.font('Helvetica').fontSize(10).text(`For ${issuer}`, MARGIN, 764);
  document.text('Sample document. Not a real record.', MARGIN, 764, { align: 'right' });
}

/** Draws a one-page document in the standard PDF fonts, which take no time to embed. */
export function drawSamplePdf(content: SamplePdf): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A4', margin: MARGIN, info: { Title: content.title } });
  drawLetterhead(document, content);
  drawFacts(document, content.facts);
  for (const [heading, rows] of Object.entries(content.sections)) {
    drawSection(document, heading, rows, content.color);
  }
  drawSignature(document, content);
  document.end();
  return buffer(document);
}
