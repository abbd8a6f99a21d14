import assert from 'node:assert';
import {
  calculateOrderTotals,
  type Order,
  type OrderRequest,
} from '@voltagora/domain';
import {sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Database, Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {createPlaceholders, definePreparedQuery} from '../../db/preparedQuery';
import {enqueueJob} from '../../jobs/job';
import type {UserRow} from '../account/tables';
import {lockUser} from '../account/users';
import {editLockedBasket} from '../basket/service';
import {consumeRateLimit, type RateLimit} from '../rateLimits/service';
import {sendOrderMailJob} from './orderMail';
import {priceOrderLines} from './priceOrderLines';
import {findOrderByKey, toOrder} from './queries';
import {orders} from './tables';

/** Counted for each account, so that shoppers behind one network address never share it. */
const NEW_ORDER_LIMIT: RateLimit = {
  name: 'newOrder',
  points: 1000,
  durationSeconds: 3600,
};

export interface OrderSubmission {
  userId: string;
  idempotencyKey: string;
  /** Its rejection is reported only when `idempotencyKey` has no order. */
  readRequest(): Promise<OrderRequest>;
}

async function admitRequest(
  context: ServerContext,
  {userId, readRequest}: OrderSubmission,
): Promise<OrderRequest> {
  const request = await readRequest();
  await consumeRateLimit(context, NEW_ORDER_LIMIT, userId);
  return request;
}

const getInsertQuery = definePreparedQuery(db =>
  db
    .insert(orders)
    .values({
      ...createPlaceholders([
        'id',
        'userId',
        'idempotencyKey',
        'createdAt',
        'lines',
        'subtotalCents',
        'deliveryFeeCents',
        'codFeeCents',
        'totalCents',
        'paymentMethod',
        'documentType',
        'address',
        'recipient',
        'status',
        'statusHistory',
      ]),
      // As a column value, the placeholder would store null as the JSON value null.
      invoice: sql`${sql.placeholder('invoice')}`,
    })
    .returning()
    .prepare('insert_order'),
);

async function createOrder(
  tx: Transaction,
  user: UserRow,
  request: OrderRequest & {idempotencyKey: string},
  now: Date,
): Promise<Order> {
  const lines = await priceOrderLines(tx, request.lines, now);
  const [row] = await getInsertQuery(tx).execute({
    ...request,
    ...calculateOrderTotals(lines),
    id: generateId(),
    userId: user.id,
    createdAt: now,
    lines,
    recipient: request.recipient ?? {name: user.name, phone: user.phone},
    status: 'placed',
    statusHistory: [{status: 'placed', at: now.toISOString()}],
  } satisfies typeof orders.$inferInsert);
  assert(row);
  await editLockedBasket(tx, user.id, now, () => ({
    removedProductIds: lines.map(line => line.productId),
  }));
  await enqueueJob(tx, sendOrderMailJob, {orderId: row.id, status: 'placed'});
  return toOrder(row);
}

/**
 * Creates at most one order for each `idempotencyKey` of an account. A repeated key gets that
 * order whatever its body and the rate limit say, after waiting for a request in progress.
 */
export async function placeOrder(
  context: ServerContext,
  submission: OrderSubmission,
): Promise<{order: Order; isCreated: boolean}> {
  const {userId, idempotencyKey} = submission;
  // Settled before the transaction, so that a slow upload holds no connection and no lock.
  const [admission] = await Promise.allSettled([
    admitRequest(context, submission),
  ]);
  return context.db.transaction(async tx => {
    const user = await lockUser(tx, userId);
    const existingOrder = await findOrderByKey(tx, userId, idempotencyKey);
    if (existingOrder) {
      return {order: existingOrder, isCreated: false};
    }
    if (admission.status === 'rejected') {
      throw admission.reason;
    }
    const request = {...admission.value, idempotencyKey};
    const order = await createOrder(tx, user, request, context.getNow());
    return {order, isCreated: true};
  });
}

/** Waits for a placement in progress, so that its order is not reported as missing. */
export function findPlacedOrder(
  db: Database,
  userId: string,
  idempotencyKey: string,
): Promise<Order | undefined> {
  return db.transaction(async tx => {
    await lockUser(tx, userId);
    return findOrderByKey(tx, userId, idempotencyKey);
  });
}
