import {calculateIncludedVat, formatPrice} from '@voltagora/domain';
import {listChargeRows} from '../orderSummary';
import type {AdminOrder} from '../queries';
import type {StoredOrderLine} from '../tables';
import {
  CONTENT_BOTTOM,
  drawDivider,
  drawHighlight,
  drawRow,
  measureRow,
  PAGE_MARGIN,
  type Cell,
  type Column,
  type Pdf,
  type TextBlock,
} from './layout';

const ITEM_COLUMN: Column = {left: 0, width: 270};
const QTY_COLUMN: Column = {left: 275, width: 30, align: 'right'};
const PRICE_COLUMN: Column = {left: 310, width: 85, align: 'right'};
const AMOUNT_COLUMN: Column = {left: 347, width: 140, align: 'right'};
const CHARGE_COLUMN: Column = {left: 255, width: 120};
const ROW_PADDING = 7;
/** The height that `drawTotals` uses. */
const TOTALS_HEIGHT = 150;

function createCell(
  column: Column,
  text: string,
  style: TextBlock['style'],
): Cell {
  return {...column, blocks: [{text, style}]};
}

function drawTableHeader(pdf: Pdf, top: number): number {
  const bottom = drawRow(pdf, top, [
    createCell(ITEM_COLUMN, 'ITEM', 'label'),
    createCell(QTY_COLUMN, 'QTY', 'label'),
    createCell(PRICE_COLUMN, 'UNIT PRICE', 'label'),
    createCell(AMOUNT_COLUMN, 'AMOUNT', 'label'),
  ]);
  return closeRow(pdf, bottom);
}

function closeRow(pdf: Pdf, textBottom: number): number {
  const bottom = textBottom + ROW_PADDING / 2;
  drawDivider(pdf, bottom);
  return bottom;
}

function createLineCells({
  name,
  code,
  qty,
  unitPriceCents,
}: StoredOrderLine): Cell[] {
  return [
    {
      ...ITEM_COLUMN,
      blocks: [
        {text: name, style: 'body'},
        {text: code, style: 'caption'},
      ],
    },
    createCell(QTY_COLUMN, String(qty), 'body'),
    createCell(PRICE_COLUMN, formatPrice(unitPriceCents), 'body'),
    createCell(AMOUNT_COLUMN, formatPrice(qty * unitPriceCents), 'strong'),
  ];
}

function drawAmountRows(
  pdf: Pdf,
  top: number,
  rows: readonly [label: string, amount: string][],
  style: TextBlock['style'],
): number {
  return rows.reduce(
    (rowTop, [label, amount]) =>
      drawRow(pdf, rowTop + 3, [
        createCell(CHARGE_COLUMN, label, style),
        createCell(AMOUNT_COLUMN, amount, style),
      ]),
    top,
  );
}

function drawTotals(
  pdf: Pdf,
  top: number,
  order: AdminOrder,
  vatRatePercent: number,
): void {
  const {totalCents} = order;
  const vatCents = calculateIncludedVat(totalCents, vatRatePercent);
  const totalTop =
    drawAmountRows(pdf, top + 12, listChargeRows(order), 'body') + 6;
  drawHighlight(pdf, totalTop, 34, CHARGE_COLUMN.left - 12);
  drawAmountRows(
    pdf,
    totalTop + 6,
    [['Total', formatPrice(totalCents)]],
    'total',
  );
  drawAmountRows(
    pdf,
    totalTop + 40,
    [
      ['Net amount', formatPrice(totalCents - vatCents)],
      [`Included VAT (${vatRatePercent}%)`, formatPrice(vatCents)],
    ],
    'caption',
  );
}

/** Repeats the header on each page. No line is split, and the totals stay with the last line. */
export function drawLineTable(
  pdf: Pdf,
  top: number,
  order: AdminOrder,
  vatRatePercent: number,
): void {
  let bottom = drawTableHeader(pdf, top);
  for (const [index, line] of order.lines.entries()) {
    const cells = createLineCells(line);
    const isLastLine = index === order.lines.length - 1;
    const requiredHeight =
      measureRow(pdf, cells) +
      2 * ROW_PADDING +
      (isLastLine ? TOTALS_HEIGHT : 0);
    if (bottom + requiredHeight > CONTENT_BOTTOM) {
      bottom = drawTableHeader(pdf.addPage(), PAGE_MARGIN);
    }
    bottom = closeRow(pdf, drawRow(pdf, bottom + ROW_PADDING, cells));
  }
  drawTotals(pdf, bottom, order, vatRatePercent);
}
