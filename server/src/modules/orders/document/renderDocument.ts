import {buffer} from 'node:stream/consumers';
import type {DocumentType} from '@voltagora/domain';
import {DateTime} from 'luxon';
import type {AdminOrder} from '../queries';
import type {DocumentDetails} from '../tables';
import {drawHeading, drawParties} from './heading';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  createPdf,
  drawDivider,
  drawRow,
  type Pdf,
} from './layout';
import {drawLineTable} from './lineTable';

const DOCUMENT_TITLES: Record<DocumentType, string> = {
  receipt: 'Receipt',
  invoice: 'Invoice',
};
const SECTION_GAP = 26;

export interface DocumentInput {
  order: AdminOrder;
  details: DocumentDetails;
  timeZone: string;
}

function formatDate(instant: string, zone: string): string {
  return DateTime.fromISO(instant, {zone, locale: 'en'}).toFormat(
    'd MMMM yyyy',
  );
}

function drawFooters(pdf: Pdf, description: string): void {
  const {count: pageCount} = pdf.bufferedPageRange();
  const column = {left: 0, width: CONTENT_WIDTH};
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const pageLabel = `Page ${pageIndex + 1} of ${pageCount}`;
    pdf.switchToPage(pageIndex);
    drawDivider(pdf, CONTENT_BOTTOM + 14);
    drawRow(pdf, CONTENT_BOTTOM + 24, [
      {...column, blocks: [{text: description, style: 'caption'}]},
      {
        ...column,
        align: 'right',
        blocks: [{text: pageLabel, style: 'caption'}],
      },
    ]);
  }
}

/** Returns the receipt or invoice of `order` as a PDF, with dates in `timeZone`. */
export function renderOrderDocument({
  order,
  details: {seller, vatRatePercent, issuedAt},
  timeZone,
}: DocumentInput): Promise<Buffer> {
  const title = DOCUMENT_TITLES[order.documentType];
  const description = `${title} for order ${order.number}`;
  const pdf = createPdf(description, new Date(issuedAt));
  const headingBottom = drawHeading(pdf, title, [
    ['Order number', [order.number]],
    ['Order date', [formatDate(order.createdAt, timeZone)]],
    ['Issue date', [formatDate(issuedAt, timeZone)]],
    ['Payment', ['Cash on delivery']],
  ]);
  const partiesBottom = drawParties(
    pdf,
    headingBottom + SECTION_GAP,
    order,
    seller,
  );
  drawLineTable(pdf, partiesBottom + SECTION_GAP, order, vatRatePercent);
  drawFooters(pdf, `${description} · Prices and fees include VAT.`);
  pdf.end();
  return buffer(pdf);
}
