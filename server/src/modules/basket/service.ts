import {
  MAX_BASKET_LINE_COUNT,
  mergeBasketLines,
  type Basket,
  type BasketLine,
} from '@voltagora/domain';
import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {QueryExecutor, Transaction} from '../../db/database';
import {createPlaceholders, definePreparedQuery} from '../../db/preparedQuery';
import {ApiError} from '../../http/ApiError';
import {lockUser} from '../account/users';
import {basketMerges, baskets} from './tables';

interface BasketEdit {
  /** Replace the lines of the same products, which keep their positions. */
  writtenLines?: readonly BasketLine[];
  removedProductIds?: readonly string[];
}

type CreateEdit = (lines: Basket['lines']) => BasketEdit;

const getBasketQuery = definePreparedQuery(db =>
  db
    .select()
    .from(baskets)
    .where(eq(baskets.userId, sql.placeholder('userId')))
    .prepare('select_basket'),
);

const getUpsertQuery = definePreparedQuery(db =>
  db
    .insert(baskets)
    .values(createPlaceholders(['userId', 'lines', 'updatedAt']))
    .onConflictDoUpdate({
      target: baskets.userId,
      set: {lines: sql`excluded.lines`, updatedAt: sql`excluded.updated_at`},
    })
    .prepare('upsert_basket'),
);

export async function getBasket(
  executor: QueryExecutor,
  userId: string,
): Promise<Basket> {
  const [row] = await getBasketQuery(executor).execute({userId});
  return {
    lines: row?.lines ?? [],
    updatedAt: (row?.updatedAt ?? new Date(0)).toISOString(),
    syncedToAccount: true,
  };
}

function applyEdit(
  lines: Basket['lines'],
  {writtenLines = [], removedProductIds = []}: BasketEdit,
  updatedAt: string,
): Basket['lines'] {
  const linesByProductId = new Map(lines.map(line => [line.productId, line]));
  removedProductIds.forEach(productId => linesByProductId.delete(productId));
  writtenLines.forEach(line =>
    linesByProductId.set(line.productId, {...line, updatedAt}),
  );
  if (linesByProductId.size > MAX_BASKET_LINE_COUNT) {
    throw new ApiError(
      'basket_limit_reached',
      `a basket holds at most ${MAX_BASKET_LINE_COUNT} lines, the request needs ${linesByProductId.size}`,
    );
  }
  return [...linesByProductId.values()];
}

/** `tx` must hold the lock of `lockUser`. An edit that affects no line keeps `updatedAt`. */
export async function editLockedBasket(
  tx: Transaction,
  userId: string,
  now: Date,
  createEdit: CreateEdit,
): Promise<Basket> {
  const basket = await getBasket(tx, userId);
  const edit = createEdit(basket.lines);
  const updatedAt = new Date(
    Math.max(now.getTime(), Date.parse(basket.updatedAt) + 1),
  );
  const lines = applyEdit(basket.lines, edit, updatedAt.toISOString());
  if (!edit.writtenLines?.length && lines.length === basket.lines.length) {
    return basket;
  }
  await getUpsertQuery(tx).execute({userId, lines, updatedAt});
  return {...basket, lines, updatedAt: updatedAt.toISOString()};
}

function editBasket(
  {db, getNow}: ServerContext,
  userId: string,
  createEdit: CreateEdit,
): Promise<Basket> {
  return db.transaction(async tx => {
    await lockUser(tx, userId);
    return editLockedBasket(tx, userId, getNow(), createEdit);
  });
}

/** With `existingOnly`, a line that was removed or ordered on another device is not created again. */
export function setBasketLine(
  context: ServerContext,
  userId: string,
  {existingOnly, ...line}: BasketLine & {existingOnly: boolean},
): Promise<Basket> {
  return editBasket(context, userId, lines =>
    existingOnly && !lines.some(({productId}) => productId === line.productId)
      ? {}
      : {writtenLines: [line]},
  );
}

export function removeBasketLine(
  context: ServerContext,
  userId: string,
  productId: string,
): Promise<Basket> {
  return editBasket(context, userId, () => ({removedProductIds: [productId]}));
}

/** Adds `guestLines` once for each `idempotencyKey`; a repeated key returns the current basket. */
export function mergeGuestBasket(
  {db, getNow}: ServerContext,
  userId: string,
  idempotencyKey: string,
  guestLines: readonly BasketLine[],
): Promise<Basket> {
  const guestProductIds = new Set(guestLines.map(line => line.productId));
  return db.transaction(async tx => {
    await lockUser(tx, userId);
    const {rowCount} = await tx
      .insert(basketMerges)
      .values({userId, idempotencyKey})
      .onConflictDoNothing();
    if (rowCount === 0) {
      return getBasket(tx, userId);
    }
    return editLockedBasket(tx, userId, getNow(), lines => ({
      writtenLines: mergeBasketLines(lines, guestLines).filter(line =>
        guestProductIds.has(line.productId),
      ),
    }));
  });
}
