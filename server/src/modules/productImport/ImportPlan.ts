import {normalizeProductCode} from '@voltagora/domain';
import {IssueList} from '../spreadsheets/IssueList';
import type {RowBatch} from '../spreadsheets/parsedTable';
import {PRODUCT_COLUMNS, type FixedValues, type ProductValues} from './columns';
import type {SpecColumns} from './specColumns';

export const LINK_FIELDS = ['relatedCodes', 'alternativeCodes'] as const;
export type LinkField = (typeof LINK_FIELDS)[number];

/** What the checks across rows need of one product in the file. */
export interface PlannedProduct extends Partial<
  Pick<FixedValues, 'categoryPath' | 'barcodes' | LinkField>
> {
  /** The first row that has the product's code. */
  row: number;
  id: string;
  /** Also true for a deleted product. */
  isStored: boolean;
  isRejected: boolean;
}

/** The outcome of each row, decided before any row is written. */
export class ImportPlan {
  readonly batches: {rows: RowBatch<ProductValues>; liveCodes: string[]}[] = [];
  readonly productsByCodeKey = new Map<string, PlannedProduct>();
  /** Linked products that are stored but not in the file. */
  readonly linkedIdsByCodeKey = new Map<string, string>();
  /** Products that take a barcode from another product. */
  readonly barcodeReceiverIds = new Set<string>();
  readonly errors = new IssueList();
  readonly warnings = new IssueList();
  private readonly pathsByKey = new Map<string, string[]>();

  constructor(
    private readonly headersByField: ReadonlyMap<string, string>,
    readonly specColumns: SpecColumns,
  ) {}

  getHeader(field: keyof FixedValues): string {
    return this.headersByField.get(field) ?? PRODUCT_COLUMNS[field].headers[0];
  }

  /** Returns one shared array for all equal paths. */
  internPath(path: string[]): string[] {
    const key = path.join('\0');
    const sharedPath = this.pathsByKey.get(key) ?? path;
    this.pathsByKey.set(key, sharedPath);
    return sharedPath;
  }

  findProduct(code: string | undefined): PlannedProduct | undefined {
    return this.productsByCodeKey.get(normalizeProductCode(code ?? ''));
  }

  rejectProduct(
    product: PlannedProduct,
    field: keyof FixedValues,
    value: string,
    message: string,
  ): void {
    product.isRejected = true;
    this.errors.addIssue({
      row: product.row,
      column: this.getHeader(field),
      value,
      message,
    });
  }
}
