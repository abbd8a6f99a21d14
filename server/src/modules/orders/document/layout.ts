import {createRequire} from 'node:module';
import PDFDocument from 'pdfkit';
import {BRAND_COLORS, BRAND_NAME} from '../../../brand';

export type Pdf = PDFKit.PDFDocument;

// Lengths are in points, on an A4 page of 595 × 842.
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = 499;
/** The lowest position of content; the footer is below it. */
export const CONTENT_BOTTOM = 770;

// The standard PDF fonts have no Greek letters.
const {resolve: resolveModule} = createRequire(import.meta.url);
const REGULAR_FONT = resolveModule(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
);
const BOLD_FONT = resolveModule(
  'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf',
);

const {primary, textPrimary, textSecondary} = BRAND_COLORS;
const TEXT_STYLES = {
  title: {font: BOLD_FONT, size: 22, color: textPrimary},
  total: {font: BOLD_FONT, size: 13, color: primary},
  label: {font: BOLD_FONT, size: 7.5, color: textSecondary},
  strong: {font: BOLD_FONT, size: 10, color: textPrimary},
  body: {font: REGULAR_FONT, size: 10, color: textPrimary},
  caption: {font: REGULAR_FONT, size: 8.5, color: textSecondary},
};

export interface TextBlock {
  text: string;
  style: keyof typeof TEXT_STYLES;
}

export interface Column {
  /** Relative to the left margin. */
  left: number;
  width: number;
  align?: 'left' | 'right';
}

export interface Cell extends Column {
  /** Stacked from top to bottom. */
  blocks: readonly TextBlock[];
}

export function createPdf(title: string, createdAt: Date): Pdf {
  return new PDFDocument({
    size: 'A4',
    // The sections break pages themselves; a bottom margin would make the footer start one.
    margin: 0,
    bufferPages: true,
    font: REGULAR_FONT,
    lang: 'en',
    info: {Title: title, Author: BRAND_NAME, CreationDate: createdAt},
  });
}

/** Selects the style of `block` and returns the arguments that draw or measure it. */
function prepareText(
  pdf: Pdf,
  {text, style}: TextBlock,
  {width, align}: Column,
): [string, PDFKit.Mixins.TextOptions] {
  const {font, size, color} = TEXT_STYLES[style];
  pdf.font(font).fontSize(size).fillColor(color);
  // Line breaks in a customer's text could make a cell taller than a page.
  return [text.replace(/[\s\p{Cc}]+/gu, ' '), {width, align, lineGap: 3}];
}

export function measureRow(pdf: Pdf, cells: readonly Cell[]): number {
  const heights = cells.map(cell =>
    cell.blocks.reduce(
      (height, block) =>
        height + pdf.heightOfString(...prepareText(pdf, block, cell)),
      0,
    ),
  );
  return Math.max(...heights);
}

/** Draws `cells` side by side from `top`, and returns the bottom of the tallest. */
export function drawRow(pdf: Pdf, top: number, cells: readonly Cell[]): number {
  let bottom = top;
  for (const cell of cells) {
    pdf.y = top;
    for (const block of cell.blocks) {
      const [text, options] = prepareText(pdf, block, cell);
      pdf.text(text, PAGE_MARGIN + cell.left, pdf.y, options);
    }
    bottom = Math.max(bottom, pdf.y);
  }
  return bottom;
}

export function drawDivider(pdf: Pdf, top: number): void {
  pdf.rect(PAGE_MARGIN, top, CONTENT_WIDTH, 0.75).fill(BRAND_COLORS.border);
}

export function drawHighlight(
  pdf: Pdf,
  top: number,
  height: number,
  left = 0,
): void {
  pdf
    .roundedRect(PAGE_MARGIN + left, top, CONTENT_WIDTH - left, height, 8)
    .fill(BRAND_COLORS.primaryContainer);
}
