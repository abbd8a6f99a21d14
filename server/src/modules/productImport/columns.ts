import {
  BRAND_SPEC_KEY,
  categorySchema,
  convertEurosToCents,
  euroPriceSchema,
  productWireSchema,
  type Product,
  type StockStatus,
} from '@voltagora/domain';
import {z} from 'zod';
import {
  createChoiceParser,
  createNumberParser,
  createTextParser,
  formatCell,
  parseBoolean,
  validateValue,
} from '../spreadsheets/cellParsers';
import {splitList, splitPath, toKeyword} from '../spreadsheets/cellText';
import {MAX_ROW_COUNT} from '../spreadsheets/limits';
import type {DecimalSeparator} from '../spreadsheets/numbers';
import type {Cell} from '../spreadsheets/sheet';
import {
  createColumnFinder,
  type ColumnTable,
  type FieldColumn,
  type TableFormat,
} from '../spreadsheets/tableFormat';
import {parseBarcodes, parseCode, parseLinkedCodes} from './identifiers';

export const SPEC_PREFIX = 'spec:';
const MAX_CATEGORY_DEPTH = 20;

export type SpecField = `${typeof SPEC_PREFIX}${string}`;

export type FixedValues = Pick<
  Product,
  | 'code'
  | 'name'
  | 'priceCents'
  | 'oldPriceCents'
  | 'barcodes'
  | 'onlineAvailable'
  | 'stockStatus'
  | 'imageUrls'
  | 'pdfUrl'
  | 'isTop'
  | 'isNew'
> & {
  categoryPath: string[];
  relatedCodes: string[];
  alternativeCodes: string[];
};

/** A row has no value for a spec column whose cell is empty. */
export type ProductValues = FixedValues & Record<SpecField, string>;

const {shape} = productWireSchema;
const categoryPathSchema = z
  .array(
    z.string().min(1, 'has an empty level').pipe(categorySchema.shape.name),
  )
  .max(MAX_CATEGORY_DEPTH);
const parsePriceCents = createNumberParser(
  euroPriceSchema.transform(convertEurosToCents),
);

/** A number in a file with decimal commas gets a point, so that 1,4 and 1.4 are one filter value. */
function parseSpecValue(
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
): string {
  const text = validateValue(shape.specs.valueType, formatCell(cell));
  return decimalSeparator === ','
    ? text.replace(/^(-?\d+),(\d+)$/, '$1.$2')
    : text;
}

export const PRODUCT_COLUMNS: ColumnTable<FixedValues> = {
  code: {
    headers: [
      'code',
      'sku',
      'product code',
      'item code',
      'item number',
      'article number',
      'κωδικός',
      'κωδικός προϊόντος',
    ],
    parseCell: parseCode,
    isRequired: true,
  },
  name: {
    headers: [
      'name',
      'title',
      'product name',
      'product title',
      'item name',
      'όνομα',
      'ονομασία',
      'τίτλος',
    ],
    parseCell: createTextParser(shape.name),
    isRequired: true,
  },
  categoryPath: {
    headers: [
      'category',
      'category path',
      'category name',
      'product category',
      'κατηγορία',
    ],
    parseCell: cell =>
      validateValue(categoryPathSchema, splitPath(formatCell(cell))),
    isRequired: true,
  },
  priceCents: {
    headers: ['price', 'unit price', 'retail price', 'selling price', 'τιμή'],
    parseCell: parsePriceCents,
    isRequired: true,
    isDecimal: true,
  },
  oldPriceCents: {
    headers: [
      'old_price',
      'previous price',
      'was price',
      'compare at price',
      'παλιά τιμή',
    ],
    parseCell: parsePriceCents,
    emptyValue: null,
    isDecimal: true,
  },
  barcodes: {
    headers: [
      'barcodes',
      'barcode',
      'ean',
      'eans',
      'ean13',
      'ean code',
      'upc',
      'gtin',
    ],
    parseCell: parseBarcodes,
    emptyValue: [],
  },
  onlineAvailable: {
    headers: ['online_available', 'available online', 'online'],
    parseCell: parseBoolean,
  },
  stockStatus: {
    headers: ['stock_status', 'availability', 'διαθεσιμότητα'],
    parseCell: createChoiceParser<StockStatus>([
      ['in_stock', ['in_stock', 'available', 'διαθέσιμο']],
      ['limited', ['limited', 'limited stock', 'low stock', 'περιορισμένο']],
      [
        'out_of_stock',
        ['out_of_stock', 'sold out', 'unavailable', 'εξαντλημένο'],
      ],
    ]),
  },
  imageUrls: {
    headers: ['image_urls', 'image url', 'images', 'image'],
    parseCell: cell =>
      validateValue(shape.imageUrls, splitList(formatCell(cell))),
    emptyValue: [],
  },
  pdfUrl: {
    headers: ['pdf_url', 'pdf', 'datasheet', 'datasheet url'],
    parseCell: createTextParser(shape.pdfUrl),
    emptyValue: null,
  },
  relatedCodes: {
    headers: ['related_codes', 'related', 'related skus', 'related products'],
    parseCell: parseLinkedCodes,
    emptyValue: [],
  },
  alternativeCodes: {
    headers: ['alternative_codes', 'alternatives', 'alternative skus'],
    parseCell: parseLinkedCodes,
    emptyValue: [],
  },
  isTop: {headers: ['is_top', 'top', 'top product'], parseCell: parseBoolean},
  isNew: {headers: ['is_new', 'new', 'new arrival'], parseCell: parseBoolean},
};

const findFixedColumn = createColumnFinder(PRODUCT_COLUMNS);

function findSpecColumn(header: string): FieldColumn | undefined {
  const key =
    toKeyword(header) === 'brand'
      ? BRAND_SPEC_KEY
      : /^specs?\s*:\s*(.*)$/is.exec(header)?.[1];
  if (key === undefined) {
    return undefined;
  }
  const field = SPEC_PREFIX + key;
  return {field, headers: [field], parseCell: parseSpecValue};
}

export const PRODUCT_FORMAT: TableFormat = {
  keyFields: ['code'],
  maxRowCount: MAX_ROW_COUNT,
  findColumn: header => findSpecColumn(header) ?? findFixedColumn(header),
};
