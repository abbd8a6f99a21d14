import type {Order, OrderStatus} from '@voltagora/domain';
import {and, desc, eq, lt, or, type SQL} from 'drizzle-orm';
import type {QueryExecutor} from '../../db/database';
import {requireFound} from '../../http/ApiError';
import {users} from '../account/tables';
import {formatOrderNumber, parseOrderNumber} from './orderNumber';
import {orders, type OrderRow, type StoredOrderLine} from './tables';

const CUSTOMER_PAGE_SIZE = 20;

export interface OrderRecord {
  row: OrderRow;
  /** Null once the account is deleted. */
  customerEmail: string | null;
}

export interface AdminOrder extends Order {
  lines: StoredOrderLine[];
  customerEmail: string | null;
}

interface PageRequest {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  limit: number;
}

interface Page<Item> {
  orders: Item[];
  nextCursor: string | null;
}

export function toOrder({
  sequenceNumber,
  idempotencyKey,
  courierId,
  documentDetails,
  ...fields
}: OrderRow): Order {
  return {
    ...fields,
    number: formatOrderNumber(sequenceNumber),
    createdAt: fields.createdAt.toISOString(),
    lines: fields.lines.map(({code, ...line}) => line),
  };
}

export function toAdminOrder({row, customerEmail}: OrderRecord): AdminOrder {
  return {...toOrder(row), lines: row.lines, customerEmail};
}

/** Identifies one order. The retailer's selector has no `userId`. */
export interface OrderSelector {
  /** The order's id or its number. */
  reference: string;
  /** Excludes the orders of every other account. */
  userId?: string;
}

export function matchOrder({
  reference,
  userId,
}: OrderSelector): SQL | undefined {
  const sequenceNumber = parseOrderNumber(reference);
  return and(
    or(
      eq(orders.id, reference),
      sequenceNumber === null
        ? undefined
        : eq(orders.sequenceNumber, sequenceNumber),
    ),
    userId === undefined ? undefined : eq(orders.userId, userId),
  );
}

function selectRecords(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
): Promise<OrderRecord[]> {
  return executor
    .select({row: orders, customerEmail: users.email})
    .from(orders)
    .leftJoin(users, eq(users.id, orders.userId))
    .where(condition)
    .orderBy(desc(orders.sequenceNumber))
    .limit(limit);
}

/** Throws 404 `not_found`, also for the order of another account. */
export async function getOrderRecord(
  executor: QueryExecutor,
  selector: OrderSelector,
): Promise<OrderRecord> {
  const [record] = await selectRecords(executor, matchOrder(selector), 1);
  return requireFound(record, `order ${selector.reference}`);
}

export async function findOrderByKey(
  executor: QueryExecutor,
  userId: string,
  idempotencyKey: string,
): Promise<Order | undefined> {
  // Nearly every key is new, so the first query selects one column and not the whole order.
  const [selector] = await executor
    .select({reference: orders.id})
    .from(orders)
    .where(
      and(eq(orders.userId, userId), eq(orders.idempotencyKey, idempotencyKey)),
    );
  return selector && toOrder((await getOrderRecord(executor, selector)).row);
}

async function selectPage<Item>(
  executor: QueryExecutor,
  condition: SQL | undefined,
  {cursor, limit}: PageRequest,
  mapRecord: (record: OrderRecord) => Item,
): Promise<Page<Item>> {
  const isAfterCursor = cursor
    ? lt(orders.sequenceNumber, Number(cursor))
    : undefined;
  const records = await selectRecords(
    executor,
    and(condition, isAfterCursor),
    limit + 1,
  );
  return {
    orders: records.slice(0, limit).map(mapRecord),
    nextCursor:
      records.length > limit
        ? String(records[limit - 1]?.row.sequenceNumber)
        : null,
  };
}

/** Newest first. */
export function listCustomerOrders(
  executor: QueryExecutor,
  userId: string,
  cursor?: string,
): Promise<Page<Order>> {
  return selectPage(
    executor,
    eq(orders.userId, userId),
    {cursor, limit: CUSTOMER_PAGE_SIZE},
    record => toOrder(record.row),
  );
}

/** Newest first. */
export function listAdminOrders(
  executor: QueryExecutor,
  {status, ...page}: PageRequest & {status?: OrderStatus},
): Promise<Page<AdminOrder>> {
  return selectPage(
    executor,
    status && eq(orders.status, status),
    page,
    toAdminOrder,
  );
}
