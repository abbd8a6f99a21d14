import type {Order, OrderStatus} from '@voltagora/domain';
import {and, desc, eq, lt, or, sql, type SQL} from 'drizzle-orm';
import type {QueryExecutor, Transaction} from '../../db/database';
import {createPage} from '../../db/paging';
import {definePreparedQuery} from '../../db/preparedQuery';
import {requireFound} from '../../http/ApiError';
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

/** The condition for an OrderSelector; `encodeSelector` supplies its placeholders. */
const MATCHES_SELECTOR = and(
  or(
    eq(orders.id, sql.placeholder('reference')),
    eq(orders.sequenceNumber, sql.placeholder('sequenceNumber')),
  ),
  or(
    sql`${sql.placeholder('isRetailer')}`,
    eq(orders.userId, sql.placeholder('userId')),
  ),
);

function encodeSelector({
  reference,
  userId,
}: OrderSelector): Record<string, unknown> {
  return {
    reference,
    sequenceNumber: parseOrderNumber(reference),
    isRetailer: userId === undefined,
    userId,
  };
}

export const ORDER_RECORD_FIELDS = {
  row: orders,
  customerEmail: sql<
    string | null
  >`(select email from users where users.id = orders.user_id)`,
};

const getRecordQuery = definePreparedQuery(db =>
  db
    .select(ORDER_RECORD_FIELDS)
    .from(orders)
    .where(MATCHES_SELECTOR)
    .prepare('select_order'),
);

/** Throws 404 `not_found`, also for the order of another account. */
export async function getOrderRecord(
  executor: QueryExecutor,
  selector: OrderSelector,
): Promise<OrderRecord> {
  const [record] = await getRecordQuery(executor).execute(
    encodeSelector(selector),
  );
  return requireFound(record, `order ${selector.reference}`);
}

const getLockQuery = definePreparedQuery(db =>
  db
    .select()
    .from(orders)
    .where(MATCHES_SELECTOR)
    .for('no key update')
    .prepare('lock_order'),
);

/** Serialises the changes to one order. Throws as `getOrderRecord` does. */
export async function lockOrder(
  tx: Transaction,
  selector: OrderSelector,
): Promise<OrderRow> {
  const [row] = await getLockQuery(tx).execute(encodeSelector(selector));
  return requireFound(row, `order ${selector.reference}`);
}

const getKeyQuery = definePreparedQuery(db =>
  db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.userId, sql.placeholder('userId')),
        eq(orders.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    )
    .prepare('select_order_by_key'),
);

export async function findOrderByKey(
  executor: QueryExecutor,
  userId: string,
  idempotencyKey: string,
): Promise<Order | undefined> {
  const [row] = await getKeyQuery(executor).execute({userId, idempotencyKey});
  return row && toOrder(row);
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
  const records = await executor
    .select(ORDER_RECORD_FIELDS)
    .from(orders)
    .where(and(condition, isAfterCursor))
    .orderBy(desc(orders.sequenceNumber))
    .limit(limit + 1);
  const {rows, nextCursor} = createPage(
    records,
    limit,
    record => record.row.sequenceNumber,
  );
  return {orders: rows.map(mapRecord), nextCursor};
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
