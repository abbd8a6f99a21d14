import type {ProductWire} from '@voltagora/domain';
import {sql, type SQL} from 'drizzle-orm';
import {selectAbsoluteUrl} from '../media/urls';

function selectIsoInstant(column: SQL): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * The wire form of the enclosing query's `products` row. PostgreSQL builds it, so that a full
 * download does not parse and serialise every product on the event loop.
 */
export function selectProductJson(publicUrl: string): SQL<ProductWire> {
  return sql<ProductWire>`(
    select to_json(wire) from (
      select
        products.id,
        products.code,
        products.barcodes,
        products.name,
        products.category_id as "categoryId",
        products.price_cents / 100::float8 as "price",
        products.old_price_cents / 100::float8 as "oldPrice",
        products.online_available as "onlineAvailable",
        products.stock_status as "stockStatus",
        array(
          select ${selectAbsoluteUrl(sql`url`, publicUrl)} from unnest(products.image_urls) as url
        ) as "imageUrls",
        ${selectAbsoluteUrl(sql`products.pdf_url`, publicUrl)} as "pdfUrl",
        products.specs,
        products.related_ids as "relatedIds",
        products.alternative_ids as "alternativeIds",
        products.is_top as "isTop",
        products.is_new as "isNew",
        ${selectIsoInstant(sql`products.created_at`)} as "createdAt",
        ${selectIsoInstant(sql`products.updated_at`)} as "updatedAt"
    ) wire
  )`;
}
