import type {Product} from '@voltagora/domain';
import {isOrderable} from '@voltagora/domain';
import {TimeSlicer} from '../timeSlicing';
import type {SerializedShard, ShardStore} from './shardStore';
import {serializeShard} from './shardStore';

/** An insertion has no `previous`, and a deletion no `next`. A `rowId` is never reused. */
export interface RowChange {
  rowId: number;
  previous: Product | null;
  next: Product | null;
}

/** One value for each row id, stored in shards of `blockSize` consecutive rows. */
export interface Column<Value> {
  name: string;
  blockSize: number;
  getValue(product: Product | null): Value;
}

function defineNumberColumn(
  name: string,
  getNumber: (product: Product) => number,
): Column<number> {
  return {
    name,
    blockSize: 1000,
    getValue: product => (product ? getNumber(product) : 0),
  };
}

export const PRODUCT_COLUMN: Column<Product | null> = {
  name: 'products',
  blockSize: 16,
  getValue: product => product,
};
export const PRICE_COLUMN = defineNumberColumn(
  'price',
  product => product.priceCents,
);
export const CREATED_AT_COLUMN = defineNumberColumn('createdAt', product =>
  Date.parse(product.createdAt),
);
export const ORDERABLE_COLUMN = defineNumberColumn('orderable', product =>
  Number(isOrderable(product)),
);

const COLUMNS: readonly Column<unknown>[] = [
  PRODUCT_COLUMN,
  PRICE_COLUMN,
  CREATED_AT_COLUMN,
  ORDERABLE_COLUMN,
];

/** Returns the blocks that hold `rowIds`, by block number. */
async function readBlocks<Value>(
  shards: ShardStore,
  {name, blockSize}: Column<Value>,
  rowIds: readonly number[],
): Promise<Map<number, Value[]>> {
  const blockNumbers = Array.from(
    new Set(rowIds.map(rowId => Math.floor(rowId / blockSize))),
  );
  const blocks = await shards.readShards<Value[]>(
    blockNumbers.map(blockNumber => `${name}:${blockNumber}`),
  );
  return new Map(
    blocks.map((block, index) => [blockNumbers[index] as number, block]),
  );
}

/** Returns the value of `column` for each of `rowIds`. */
export async function readColumn<Value>(
  shards: ShardStore,
  column: Column<Value>,
  rowIds: readonly number[],
): Promise<Value[]> {
  const {blockSize} = column;
  const blocks = await readBlocks(shards, column, rowIds);
  return rowIds.map(
    rowId =>
      blocks.get(Math.floor(rowId / blockSize))?.[rowId % blockSize] as Value,
  );
}

/** Returns the blocks that `changes` alter in a table of `rowCount` rows. */
export async function serializeRowChanges(
  shards: ShardStore,
  rowCount: number,
  changes: readonly RowChange[],
): Promise<SerializedShard[]> {
  const slicer = new TimeSlicer();
  const serializedShards: SerializedShard[] = [];
  for (const column of COLUMNS) {
    const {name, blockSize, getValue} = column;
    const columnChanges = changes.filter(
      ({previous, next}) => !previous || getValue(previous) !== getValue(next),
    );
    const storedBlocks = await readBlocks(
      shards,
      column,
      columnChanges
        .map(({rowId}) => rowId - (rowId % blockSize))
        .filter(firstRowId => firstRowId < rowCount),
    );
    const blocks = new Map<number, unknown[]>();
    for (const {rowId, next} of columnChanges) {
      const blockNumber = Math.floor(rowId / blockSize);
      let block = blocks.get(blockNumber);
      if (!block) {
        block = storedBlocks.get(blockNumber)?.slice() ?? [];
        blocks.set(blockNumber, block);
      }
      block[rowId % blockSize] = getValue(next);
    }
    await slicer.visitItems([...blocks], ([blockNumber, block]) =>
      serializedShards.push(serializeShard(`${name}:${blockNumber}`, block)),
    );
  }
  return serializedShards;
}
