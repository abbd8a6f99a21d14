import type {Order, Retailer} from '@voltagora/domain';
import {BRAND_COLORS, BRAND_NAME} from '../../../brand';
import {
  listDeliveryLines,
  listInvoiceLines,
  listTaxLines,
} from '../orderSummary';
import {
  CONTENT_WIDTH,
  drawHighlight,
  drawRow,
  PAGE_MARGIN,
  type Cell,
  type Pdf,
  type TextBlock,
} from './layout';

/** The app's logo, in a 24 × 24 viewport. */
const LOGO_PATH = 'M14.1 2.5 6 13.7h5.2l-1.3 7.8L18 10.3h-5.2Z';
const LOGO_SIZE = 34;
const COLUMN_GAP = 14;

type Section = readonly [label: string, lines: readonly string[]];

/** Lays `sections` out in equal columns between two margins of `inset`. */
function createSectionCells(sections: readonly Section[], inset = 0): Cell[] {
  const columnStride =
    (CONTENT_WIDTH - 2 * inset + COLUMN_GAP) / sections.length;
  return sections.map(([label, lines], columnIndex) => ({
    left: inset + columnIndex * columnStride,
    width: columnStride - COLUMN_GAP,
    blocks: [
      {text: label.toUpperCase(), style: 'label'},
      ...lines.map((text, index): TextBlock => ({
        text,
        style: index === 0 ? 'strong' : 'body',
      })),
    ],
  }));
}

/** Draws the logo, `title` and a band of one-line `facts`. Returns the bottom. */
export function drawHeading(
  pdf: Pdf,
  title: string,
  facts: readonly Section[],
): number {
  pdf
    .roundedRect(PAGE_MARGIN, PAGE_MARGIN, LOGO_SIZE, LOGO_SIZE, 9)
    .fill(BRAND_COLORS.primary);
  pdf.save().translate(PAGE_MARGIN + 5, PAGE_MARGIN + 5);
  pdf.path(LOGO_PATH).fill(BRAND_COLORS.surface).restore();
  drawRow(pdf, PAGE_MARGIN + 4, [
    {
      left: LOGO_SIZE + 10,
      width: 200,
      blocks: [{text: BRAND_NAME, style: 'title'}],
    },
    {
      left: 0,
      width: CONTENT_WIDTH,
      align: 'right',
      blocks: [{text: title, style: 'title'}],
    },
  ]);
  const bandTop = PAGE_MARGIN + LOGO_SIZE + 22;
  const bandHeight = 48;
  drawHighlight(pdf, bandTop, bandHeight);
  drawRow(pdf, bandTop + 12, createSectionCells(facts, COLUMN_GAP));
  return bandTop + bandHeight;
}

/** Draws the seller, the buyer and the delivery address. Returns the bottom. */
export function drawParties(
  pdf: Pdf,
  top: number,
  order: Order,
  seller: Retailer['seller'],
): number {
  const sellerLines = seller
    ? [seller.legalName, seller.address, ...listTaxLines(seller)]
    : [BRAND_NAME];
  const buyerSections: Section[] = order.invoice
    ? [
        ['Buyer', listInvoiceLines(order.invoice)],
        ['Delivery address', listDeliveryLines(order)],
      ]
    : [['Buyer', listDeliveryLines(order)]];
  return drawRow(
    pdf,
    top,
    createSectionCells([['Seller', sellerLines], ...buyerSections]),
  );
}
