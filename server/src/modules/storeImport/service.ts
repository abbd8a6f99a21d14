import type {Store} from '@voltagora/domain';
import {generateId} from '../../db/ids';
import type {CatalogueWrite} from '../catalogue/writeCatalogue';
import {toKeyword} from '../spreadsheets/cellText';
import {IssueList} from '../spreadsheets/IssueList';
import {appendValue} from '../spreadsheets/multimap';
import {
  decodeBatch,
  type ParsedRow,
  type ParsedTable,
} from '../spreadsheets/parsedTable';
import type {ImportReport} from '../spreadsheets/report';
import {listStores, upsertStores} from '../stores/service';
import type {StoreValues} from './columns';

type StoreRow = ParsedRow<StoreValues>;

const NEW_STORE_DEFAULTS = {
  type: 'store',
  hours: '',
  phone: '',
  imageUrl: null,
} as const;

function getLocationKey({name, address, city}: Partial<StoreValues>): string {
  return [name, address, city].map(text => toKeyword(text ?? '')).join('/');
}

/**
 * Pairs each row with at most one store. Several stores can share a name and an address, as an
 * airport's kiosks do, so equal ones are paired first, then those at the same coordinates.
 */
function matchStores(
  rows: readonly StoreRow[],
  stores: readonly Store[],
  fields: readonly (keyof StoreValues)[],
): Map<StoreRow, Store> {
  const storesByRow = new Map<StoreRow, Store>();
  const unmatchedStores = new Set(stores);

  function matchByFields(comparedFields: readonly (keyof StoreValues)[]): void {
    function getKey(values: Partial<StoreValues>): string {
      return JSON.stringify([
        getLocationKey(values),
        comparedFields.map(field => values[field]),
      ]);
    }

    const storesByKey = new Map<string, Store[]>();
    unmatchedStores.forEach(store =>
      appendValue(storesByKey, getKey(store), store),
    );
    for (const row of rows.filter(other => !storesByRow.has(other))) {
      const store = storesByKey.get(getKey(row.values))?.pop();
      if (store) {
        storesByRow.set(row, store);
        unmatchedStores.delete(store);
      }
    }
  }

  matchByFields(fields);
  matchByFields(['lat', 'lng']);
  matchByFields([]);
  return storesByRow;
}

export async function importStores(
  write: CatalogueWrite,
  table: ParsedTable<StoreValues>,
): Promise<ImportReport> {
  const rows: StoreRow[] = [];
  for await (const batch of table.batches) {
    rows.push(...decodeBatch(batch));
  }
  const storesByRow = matchStores(
    rows,
    await listStores(write.tx, write.config.publicUrl),
    [...table.headersByField.keys()] as (keyof StoreValues)[],
  );
  const errors = new IssueList();
  const records: Store[] = [];
  for (const row of rows) {
    const store = {
      id: generateId(),
      ...NEW_STORE_DEFAULTS,
      ...storesByRow.get(row),
      ...row.values,
    };
    const {name, address, city, lat, lng} = store;
    if (row.errors.length > 0) {
      row.errors.forEach(error => errors.addIssue(error));
    } else if (
      name &&
      address &&
      city &&
      lat !== undefined &&
      lng !== undefined
    ) {
      records.push({...store, name, address, city, lat, lng});
    } else {
      errors.addIssue({
        row: row.row,
        column: lat === undefined ? 'lat' : 'lng',
        value: '',
        message:
          'no store has this name, address and city, and a new store needs lat and lng',
      });
    }
  }
  return {
    ...(await upsertStores(write, records)),
    rejectedCount: rows.length - records.length,
    errors: errors.listIssues(),
    unknownColumns: table.unknownColumns,
  };
}
