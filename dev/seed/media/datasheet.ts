import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {buildBarcodes} from '../catalogue/barcodes';
import {getLeafCategoryName} from '../catalogue/categories';
import type {DemoProduct} from '../catalogue/demoProducts';

export const PICTURE_BACKGROUND = '#F1F5F9';
const PRIMARY = '#4F46E5';
const TEXT_PRIMARY = '#0F172A';
const TEXT_SECONDARY = '#5B6B82';
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const PICTURE_SIZE = 216;
const ROW_HEIGHT = 25;

// The standard PDF fonts keep seeding fast, but they have no double prime.
function replaceInchMarks(text: string): string {
  return text.replaceAll('″', '"');
}

function drawHeader(document: PDFKit.PDFDocument, product: DemoProduct): void {
  document.rect(0, 0, document.page.width, 128).fill(PRIMARY);
  document
    .font('Helvetica-Bold')
    .fontSize(10)
    .fillColor('#E0E7FF')
    .text(
      `${getLeafCategoryName(product)} · Datasheet`.toUpperCase(),
      MARGIN,
      36,
      {characterSpacing: 1.2},
    );
  document
    .fontSize(17)
    .fillColor('white')
    .text(replaceInchMarks(product.name), MARGIN, 58);
  document
    .font('Helvetica')
    .fontSize(11)
    .fillColor('#E0E7FF')
    .moveDown(0.6)
    .text(`Code ${product.code}  ·  Barcode ${buildBarcodes(product)[0]}`);
}

function drawSpecTable(
  document: PDFKit.PDFDocument,
  {specs}: DemoProduct,
  top: number,
): void {
  document.roundedRect(MARGIN, top - 1, 4, 16, 2).fill(PRIMARY);
  document
    .font('Helvetica-Bold')
    .fontSize(16)
    .fillColor(TEXT_PRIMARY)
    .text('Specifications', MARGIN + 12, top);
  document.fontSize(12);
  Object.entries(specs).forEach(([key, value], rowIndex) => {
    const y = top + 28 + rowIndex * ROW_HEIGHT;
    if (rowIndex % 2 === 0) {
      document.rect(MARGIN, y, CONTENT_WIDTH, ROW_HEIGHT).fill('#F8FAFC');
    }
    document
      .font('Helvetica')
      .fillColor(TEXT_SECONDARY)
      .text(key, MARGIN + 12, y + 8);
    document
      .font('Helvetica-Bold')
      .fillColor(TEXT_PRIMARY)
      .text(replaceInchMarks(value), MARGIN + CONTENT_WIDTH / 2, y + 8);
  });
}

/** Returns a one-page PDF. `picture` is a square JPEG on PICTURE_BACKGROUND. */
export function renderDatasheet(
  product: DemoProduct,
  picture: Buffer,
): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: 24,
    info: {Title: `${product.name} datasheet`, Author: 'Voltagora'},
  });
  drawHeader(document, product);
  document
    .roundedRect(MARGIN, 150, CONTENT_WIDTH, PICTURE_SIZE + 16, 16)
    .fill(PICTURE_BACKGROUND);
  document.image(picture, (document.page.width - PICTURE_SIZE) / 2, 158, {
    width: PICTURE_SIZE,
  });
  drawSpecTable(document, product, 408);
  document
    .font('Helvetica')
    .fontSize(9)
    .fillColor(TEXT_SECONDARY)
    .text(
      'Voltagora · Figures are supplied by the manufacturer and may change without notice.',
      MARGIN,
      796,
    );
  document.end();
  return buffer(document);
}
