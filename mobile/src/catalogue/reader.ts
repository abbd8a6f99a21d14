import type {AccessCoordinator} from './accessCoordinator';
import type {CatalogueState} from './catalogueState';
import {findCategoryPath} from './categoryTree';
import type {CatalogueView} from './query/catalogueView';
import type {CatalogueReader, ProductQuery, ProductQueryResult} from './types';

export function createCatalogueReader(
  state: CatalogueState,
  access: AccessCoordinator,
): CatalogueReader {
  function readView<Result>(
    task: (view: CatalogueView) => Promise<Result>,
  ): Promise<Result> {
    return access.runRead(() => {
      state.checkOfferExpiry();
      return task(state.view);
    });
  }

  async function runQuery(
    queryView: CatalogueView,
    query: ProductQuery,
  ): Promise<ProductQueryResult> {
    const {database} = queryView;
    const {rowIds, isPartialMatch} = await queryView.selectRows(query);
    return {
      totalCount: rowIds.length,
      isPartialMatch,
      loadProducts: (startIndex, endIndex) =>
        readView(async view =>
          // Row ids mean nothing in the database that replaces a corrupt one.
          view.database === database
            ? view.loadProducts(rowIds.slice(startIndex, endIndex))
            : [],
        ),
      loadFacets: () => readView(view => view.loadFacets(query)),
    };
  }

  return {
    getSnapshot: () => state.snapshot,
    subscribe: state.changes.subscribe,
    getProducts: ids =>
      readView(async view =>
        view.loadProducts(await view.database.findRowsByIds(ids)),
      ),
    findProductByCode: code =>
      readView(async view => {
        const rowIds = await view.database.findRowsByCode(code);
        const [product] = await view.loadProducts(rowIds.slice(0, 1));
        return product ?? null;
      }),
    queryProducts: query => readView(view => runQuery(view, query)),
    getRootCategories: () =>
      readView(async view => (await view.loadCategoryTree()).roots),
    getCategoryPath: categoryId =>
      readView(async view =>
        findCategoryPath(await view.loadCategoryTree(), categoryId),
      ),
    getOffers: () => readView(view => view.loadOffers()),
    getOfferCategories: () => readView(view => view.loadOfferCategories()),
    getStores: () => readView(view => view.database.readList('stores')),
    getNewsletterIssues: () =>
      readView(async view =>
        [...(await view.database.readList('newsletterIssues'))]
          .reverse()
          .sort(
            (left, right) => Date.parse(right.weekOf) - Date.parse(left.weekOf),
          ),
      ),
  };
}
