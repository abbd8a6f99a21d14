import type {Product} from '@voltagora/domain';
import {TimeSlicer} from '../timeSlicing';
import type {CatalogueDatabase, Lists, Transaction} from './database';
import type {RowChange} from './productTable';

const MIN_DEVICE_PRICE_CENTS = 15_000;

/** Compares as JSON: deep-equality libraries misread spec keys such as `constructor` and `valueOf`. */
function hasSameContent(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/**
 * Returns `stored` with `received` upserted and its other obsolete items removed, or null
 * when that changes nothing. An unchanged item keeps its identity.
 */
export function mergeList<Item extends {id: string}>(
  stored: readonly Item[],
  received: readonly Item[],
  isObsolete: (item: Item) => boolean,
): Item[] | null {
  const additions = new Map(received.map(item => [item.id, item]));
  const merged = stored
    .flatMap(item => {
      const update = additions.get(item.id);
      additions.delete(item.id);
      if (update) {
        return [hasSameContent(item, update) ? item : update];
      }
      return isObsolete(item) ? [] : [item];
    })
    .concat([...additions.values()]);
  const isUnchanged =
    merged.length === stored.length &&
    merged.every((item, index) => item === stored[index]);
  return isUnchanged ? null : merged;
}

function hasDevicePrice(product: Product | null): boolean {
  return product !== null && product.priceCents >= MIN_DEVICE_PRICE_CENTS;
}

async function diffCategoryCounts(
  database: CatalogueDatabase,
  changes: readonly RowChange[],
): Promise<Partial<Lists>> {
  const countChanges = changes.filter(
    ({previous, next}) =>
      previous?.categoryId !== next?.categoryId ||
      hasDevicePrice(previous) !== hasDevicePrice(next),
  );
  if (countChanges.length === 0) {
    return {};
  }
  const storedCounts = await database.readList('categoryCounts');
  const countsById = new Map(storedCounts.map(counts => [counts[0], counts]));
  const addToCounts = (product: Product | null, increment: number): void => {
    if (product) {
      const {categoryId} = product;
      const counts = countsById.get(categoryId) ?? [categoryId, 0, 0];
      countsById.set(categoryId, [
        categoryId,
        counts[1] + increment,
        counts[2] + (hasDevicePrice(product) ? increment : 0),
      ]);
    }
  };
  for (const {previous, next} of countChanges) {
    addToCounts(previous, -1);
    addToCounts(next, 1);
  }
  return {
    categoryCounts: [...countsById.values()].filter(counts => counts[1] > 0),
  };
}

/** Returns the transaction that upserts `products` and deletes `deletedIds`. */
export async function diffProducts(
  database: CatalogueDatabase,
  products: readonly Product[],
  deletedIds: readonly string[],
): Promise<Transaction> {
  const targets = new Map<string, Product | null>();
  deletedIds.forEach(id => targets.set(id, null));
  products.forEach(product => targets.set(product.id, product));
  const rowIds = await database.findRowsByIds([...targets.keys()]);
  const storedProducts = await database.readProducts(rowIds);

  const rowChanges: RowChange[] = [];
  let {rowCount, productCount} = database.manifest;
  await new TimeSlicer().visitItems(rowIds, (rowId, index) => {
    const previous = storedProducts[index] as Product;
    const next = targets.get(previous.id) ?? null;
    targets.delete(previous.id);
    if (!hasSameContent(previous, next)) {
      rowChanges.push({rowId, previous, next});
      productCount -= next ? 0 : 1;
    }
  });
  targets.forEach(next => {
    if (next) {
      rowChanges.push({rowId: rowCount++, previous: null, next});
      productCount++;
    }
  });
  return {
    rowChanges,
    lists: await diffCategoryCounts(database, rowChanges),
    manifest: {rowCount, productCount},
  };
}
