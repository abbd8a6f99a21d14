import type {cataloguePageSchema} from '@voltagora/domain';
import {and, eq, gt, type SQL} from 'drizzle-orm';
import type {z} from 'zod';
import type {ServerContext} from '../../context';
import {READ_SNAPSHOT, type Transaction} from '../../db/database';
import {listCategories} from '../categories/service';
import {categories} from '../categories/tables';
import {listPublishedIssues} from '../newsletter/queries';
import {newsletterIssues} from '../newsletter/tables';
import {listRunningOffers} from '../offers/queries';
import {webOffers} from '../offers/tables';
import {listStores} from '../stores/service';
import {stores} from '../stores/tables';
import type {SyncedTable} from './deleteRows';
import {
  readProductPage,
  type ProductPage,
  type SyncRequest,
} from './productPage';
import {
  getLatestRevision,
  getLatestRevisionBatched,
  requireIssuedRevisions,
  type Revision,
} from './revisions';
import {encodeSyncCursor} from './syncCursor';

type PageWire = z.input<typeof cataloguePageSchema>;

/** The lists that only the first page fills. */
type FirstPageLists = Pick<
  PageWire,
  'categories' | 'stores' | 'webOffers' | 'newsletterIssues'
> & {
  deletedIds: Omit<PageWire['deletedIds'], 'products'>;
};

const EMPTY_LISTS = {
  categories: [],
  stores: [],
  webOffers: [],
  newsletterIssues: [],
};
const NO_LIST_CHANGES: FirstPageLists = {
  ...EMPTY_LISTS,
  deletedIds: EMPTY_LISTS,
};
const NO_PRODUCT_CHANGES: ProductPage = {
  productsJson: '[]',
  deletedIds: [],
  endKey: null,
};

async function readFirstPageLists(
  {config: {publicUrl}, getNow}: ServerContext,
  tx: Transaction,
  since: Date | undefined,
): Promise<FirstPageLists> {
  function matchChanged(table: SyncedTable): SQL | undefined {
    return since && gt(table.updatedAt, since);
  }

  async function listDeletedIds(table: SyncedTable): Promise<string[]> {
    const wasSent =
      'isPublished' in table ? eq(table.isPublished, true) : undefined;
    const rows = since
      ? await tx
          .select({id: table.id})
          .from(table)
          .where(and(eq(table.isDeleted, true), matchChanged(table), wasSent))
      : [];
    return rows.map(row => row.id);
  }

  return {
    categories: await listCategories(tx, publicUrl, matchChanged(categories)),
    stores: await listStores(tx, publicUrl, matchChanged(stores)),
    webOffers: await listRunningOffers(tx, getNow(), matchChanged(webOffers)),
    newsletterIssues: await listPublishedIssues(
      tx,
      publicUrl,
      matchChanged(newsletterIssues),
    ),
    deletedIds: {
      categories: await listDeletedIds(categories),
      stores: await listDeletedIds(stores),
      webOffers: await listDeletedIds(webOffers),
      newsletterIssues: await listDeletedIds(newsletterIssues),
    },
  };
}

function serializePage(
  revision: Revision,
  productPage: ProductPage,
  lists: FirstPageLists,
): string {
  const {productsJson, deletedIds, endKey} = productPage;
  const otherFields: Omit<PageWire, 'products'> = {
    ...lists,
    deletedIds: {products: deletedIds, ...lists.deletedIds},
    productCount: revision.productCount,
    nextCursor:
      endKey && encodeSyncCursor({revision: revision.updatedAt, ...endKey}),
    updatedAt: revision.updatedAt.toISOString(),
  };
  return `{"products":${productsJson},${JSON.stringify(otherFields).slice(1)}`;
}

/** Returns the JSON text of one page of `GET /catalogue`; see docs/sync-protocol.md. */
export async function readCataloguePage(
  context: ServerContext,
  request: SyncRequest,
): Promise<string> {
  const {since, cursor} = request;
  if (since && !cursor) {
    const latest = await getLatestRevisionBatched(context.db);
    if (latest.updatedAt.getTime() === since.getTime()) {
      return serializePage(latest, NO_PRODUCT_CHANGES, NO_LIST_CHANGES);
    }
  }
  return context.db.transaction(async tx => {
    if (since) {
      await requireIssuedRevisions(tx, [since]);
    }
    return serializePage(
      cursor
        ? await requireIssuedRevisions(tx, [
            cursor.revision,
            cursor.lastUpdatedAt,
          ])
        : await getLatestRevision(tx),
      await readProductPage(tx, context.config.publicUrl, request),
      cursor ? NO_LIST_CHANGES : await readFirstPageLists(context, tx, since),
    );
  }, READ_SNAPSHOT);
}
