import assert from 'node:assert';
import {sql, type SQL} from 'drizzle-orm';
import type {Transaction} from '../../db/database';
import {selectProductJson} from '../products/productJson';
import type {SyncCursor} from './syncCursor';

export const MAX_PAGE_PRODUCT_COUNT = 500;
/** Before compression. The product that crosses this size is the last of its page. */
export const MAX_PAGE_BYTES = 750_000;

export interface SyncRequest {
  since?: Date;
  cursor?: SyncCursor;
}

export interface ProductPage {
  /** The JSON text of an array of products. */
  productsJson: string;
  deletedIds: string[];
  /** The sort key of the last row, or null when no row follows it. */
  endKey: Omit<SyncCursor, 'revision'> | null;
}

type PageRow = {
  elementsJson: string | null;
  deletedIds: string[] | null;
  hasMore: boolean | null;
  lastId: string;
  lastUpdatedAtMs: number;
};

function matchChangedProducts({since, cursor}: SyncRequest): SQL {
  // A cursor is already past `since`, and a second bound would make the index scan start there.
  const start = cursor
    ? sql`(updated_at, id) > (${cursor.lastUpdatedAt}, ${cursor.lastId})`
    : sql`updated_at > ${since ?? '-infinity'}`;
  return since ? start : sql`${start} and not is_deleted`;
}

export async function readProductPage(
  tx: Transaction,
  publicUrl: string,
  request: SyncRequest,
): Promise<ProductPage> {
  const {
    rows: [row],
  } = await tx.execute<PageRow>(sql`
    with candidates as (
      select id, updated_at, is_deleted,
        case when not is_deleted then ${selectProductJson(publicUrl)}::text end as json
      from products
      where ${matchChangedProducts(request)}
      order by updated_at, id
      limit ${MAX_PAGE_PRODUCT_COUNT + 1}
    ), measured as (
      select *,
        row_number() over page as row_number,
        lead(id) over page is not null as has_next,
        sum(octet_length(json)) over page as preceding_bytes
      from candidates
      window page as (order by updated_at, id rows between unbounded preceding and 1 preceding)
    )
    select
      string_agg(json, ',') as "elementsJson",
      json_agg(id) filter (where is_deleted) as "deletedIds",
      bool_and(has_next) as "hasMore",
      (array_agg(id order by row_number desc))[1] as "lastId",
      (extract(epoch from max(updated_at)) * 1000)::float8 as "lastUpdatedAtMs"
    from measured
    where row_number <= ${MAX_PAGE_PRODUCT_COUNT} and coalesce(preceding_bytes, 0) < ${MAX_PAGE_BYTES}`);
  assert(row);
  return {
    productsJson: `[${row.elementsJson ?? ''}]`,
    deletedIds: row.deletedIds ?? [],
    endKey: row.hasMore
      ? {
          lastId: row.lastId,
          lastUpdatedAt: new Date(Math.round(row.lastUpdatedAtMs)),
        }
      : null,
  };
}
