import type {Category, Product, WebOffer} from '@voltagora/domain';
import {
  buildCategory,
  buildPage,
  NOW_MS,
} from '../../catalogue/testing/fixtures';
import type {SyncCursor} from '../../catalogue/types';
import {ApiError} from '../../services/apiError';
import type {CatalogueRemote} from '../types';

/** A null `value` is a tombstone. */
interface Row<Value> {
  id: string;
  revision: number;
  value: Value | null;
}
type Table<Value> = Map<string, Row<Value>>;

function listChanges<Value>(table: Table<Value>, afterRevision: number) {
  return [...table.values()]
    .filter(row => row.revision > afterRevision)
    .sort((left, right) => left.revision - right.revision);
}

function listValues<Value>(rows: Iterable<Row<Value>>) {
  return [...rows].flatMap(({value}) => (value ? [value] : []));
}

function listDeletedIds(rows: Row<unknown>[]) {
  return rows.filter(({value}) => !value).map(({id}) => id);
}

/** The sync protocol over in-memory tables. Each written row gets its own revision. */
export class ModelServer implements CatalogueRemote {
  readonly requests: SyncCursor[] = [];
  pageSize = 3;
  /** Runs after a page is read and before it is returned, to delay or fail the response. */
  interceptResponse: (signal: AbortSignal) => Promise<void> | void = () =>
    undefined;
  private lastRevision = NOW_MS;
  private revisions: number[] = [];
  private products: Table<Product> = new Map();
  private offers: Table<WebOffer> = new Map();
  private categories: Table<Category> = new Map();

  constructor(products: Product[] = []) {
    this.saveCategory(buildCategory('general'));
    products.forEach(product => this.saveProduct(product));
  }

  listProducts() {
    return listValues(this.products.values());
  }

  listOffers() {
    return listValues(this.offers.values());
  }

  saveProduct(product: Product) {
    this.writeRow(this.products, product.id, product);
  }

  saveCategory(category: Category) {
    this.writeRow(this.categories, category.id, category);
  }

  saveOffer(offer: WebOffer) {
    if (this.products.get(offer.productId)?.value) {
      this.writeRow(this.offers, offer.id, offer);
    }
  }

  deleteProduct(id: string) {
    this.listOffers()
      .filter(offer => offer.productId === id)
      .forEach(offer => this.writeRow(this.offers, offer.id, null));
    this.writeRow(this.products, id, null);
  }

  /** Returns a function that restores the current state. */
  createBackup() {
    const copyState = (source: this) => ({
      revisions: [...source.revisions],
      products: new Map(source.products),
      offers: new Map(source.offers),
      categories: new Map(source.categories),
    });
    const backup = {...this, ...copyState(this)};
    return () => Object.assign(this, copyState(backup));
  }

  async fetchPage(request: SyncCursor, signal: AbortSignal) {
    this.requests.push(request);
    const page = this.readPage(request);
    await this.interceptResponse(signal);
    return page;
  }

  async fetchProductsByIds(ids: readonly string[]) {
    return {
      products: this.listProducts().filter(({id}) => ids.includes(id)),
      webOffers: this.listOffers().filter(({productId}) =>
        ids.includes(productId),
      ),
    };
  }

  fetchProductsByCode(code: string) {
    const products = this.listProducts().filter(
      product => product.code === code,
    );
    return this.fetchProductsByIds(products.map(({id}) => id));
  }

  private writeRow<Value>(
    table: Table<Value>,
    id: string,
    value: Value | null,
  ) {
    this.revisions.push(++this.lastRevision);
    table.set(id, {id, revision: this.lastRevision, value});
  }

  private readPage({since, cursor}: SyncCursor) {
    const sinceRevision = since === null ? 0 : Date.parse(since);
    const [revision, afterRevision] = cursor
      ? (JSON.parse(cursor) as [number, number])
      : [this.revisions.at(-1)!, sinceRevision];
    if (
      ![revision, sinceRevision || revision].every(value =>
        this.revisions.includes(value),
      )
    ) {
      throw new ApiError('resync_required', 410);
    }
    const remainingRows = listChanges(this.products, afterRevision);
    const productRows = remainingRows.splice(0, this.pageSize);
    const offerRows = cursor ? [] : listChanges(this.offers, sinceRevision);
    const categoryRows = cursor
      ? []
      : listChanges(this.categories, sinceRevision);
    return buildPage(
      {
        products: listValues(productRows),
        webOffers: listValues(offerRows),
        categories: listValues(categoryRows),
        productCount: this.listProducts().length,
        nextCursor:
          remainingRows.length > 0
            ? JSON.stringify([revision, productRows.at(-1)!.revision])
            : null,
        updatedAt: new Date(revision).toISOString(),
      },
      {
        products: listDeletedIds(productRows),
        webOffers: listDeletedIds(offerRows),
      },
    );
  }
}
