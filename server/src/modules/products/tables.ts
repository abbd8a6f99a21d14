import type {StockStatus} from '@voltagora/domain';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import {createInstantColumn} from '../../db/columns';
import {syncColumns} from '../catalogue/tables';

// Catalogue rows are never removed, so a foreign key could not tell a live row from a tombstone.
// The services check references under the catalogue lock instead.
export const products = pgTable(
  'products',
  {
    id: text().primaryKey(),
    code: text().notNull(),
    /** `normalizeProductCode(code)`. A tombstone keeps it, so that the code keeps its id. */
    codeKey: text().notNull().unique('products_code_key_unique'),
    barcodes: text().array().notNull(),
    name: text().notNull(),
    categoryId: text().notNull(),
    priceCents: integer().notNull(),
    oldPriceCents: integer(),
    onlineAvailable: boolean().notNull(),
    stockStatus: text().$type<StockStatus>().notNull(),
    imageUrls: text().array().notNull(),
    pdfUrl: text(),
    /** json keeps the retailer's key order, which jsonb would lose. */
    specs: json().$type<Record<string, string>>().notNull(),
    relatedIds: text().array().notNull(),
    alternativeIds: text().array().notNull(),
    isTop: boolean().notNull(),
    isNew: boolean().notNull(),
    createdAt: createInstantColumn().notNull(),
    ...syncColumns,
  },
  table => [
    index('products_sync_index').on(table.updatedAt, table.id),
    index('products_category_index').on(table.categoryId),
  ],
);
export type ProductRow = typeof products.$inferSelect;

/** The barcodes of products that are not deleted. */
export const productBarcodes = pgTable('product_barcodes', {
  /** `normalizeBarcode(barcode)`. */
  barcodeKey: text().primaryKey(),
  productId: text().notNull(),
});
