import {
  canTransitionOrder,
  isOrderDocumentReady,
  type Order,
  type OrderActor,
  type OrderStatus,
} from '@voltagora/domain';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Database, Transaction} from '../../db/database';
import {ApiError, createValidationError} from '../../http/ApiError';
import {enqueueJob} from '../../jobs/job';
import {resolveCourier} from '../couriers/service';
import {formatTrackingUrl} from '../couriers/trackingUrl';
import {queueUserMessage} from '../notifications/queue';
import {getRetailer} from '../retailer/service';
import {sendOrderMailJob} from './orderMail';
import {lockOrder, toOrder, type OrderSelector} from './queries';
import {describeOrderStatus} from './statusMessages';
import {orders, type OrderRow} from './tables';

export interface TrackingChange {
  trackingNumber?: string;
  courierId?: string;
}

export interface StatusChange extends TrackingChange {
  status: OrderStatus;
}

type OrderChanges = Partial<Omit<OrderRow, 'sequenceNumber'>>;

async function saveOrder(
  tx: Transaction,
  row: OrderRow,
  changes: OrderChanges,
): Promise<Order> {
  // Setting `id` keeps the statement valid when `changes` is empty.
  await tx
    .update(orders)
    .set({...changes, id: row.id})
    .where(eq(orders.id, row.id));
  return toOrder({...row, ...changes});
}

/** A value that `change` omits is kept from `row`, so a label can be recorded before shipping. */
async function resolveTracking(
  tx: Transaction,
  row: OrderRow,
  change: StatusChange,
): Promise<OrderChanges> {
  const trackingNumber = change.trackingNumber ?? row.trackingNumber;
  if (!trackingNumber && (change.status === 'shipped' || change.courierId)) {
    throw createValidationError([
      {
        field: 'trackingNumber',
        message: 'is required with status shipped and with courierId',
      },
    ]);
  }
  const courierId = change.courierId ?? row.courierId;
  const isUnchanged =
    trackingNumber === row.trackingNumber && courierId === row.courierId;
  if (!trackingNumber || isUnchanged) {
    return {};
  }
  const courier = await resolveCourier(tx, courierId);
  return {
    trackingNumber,
    trackingUrl:
      courier && formatTrackingUrl(courier.trackingUrlTemplate, trackingNumber),
    courierId: courier?.id ?? null,
    courierName: courier?.name ?? null,
  };
}

async function issueDocument(
  tx: Transaction,
  row: OrderRow,
  {status, at}: Order['statusHistory'][number],
): Promise<OrderChanges> {
  if (row.documentDetails || !isOrderDocumentReady(status)) {
    return {};
  }
  const {seller, vatRatePercent} = await getRetailer(tx);
  return {documentDetails: {seller, vatRatePercent, issuedAt: at}};
}

async function notifyCustomer(
  tx: Transaction,
  order: Order,
  now: Date,
): Promise<void> {
  if (order.userId === null) {
    return;
  }
  const data = {orderId: order.id, status: order.status};
  const message = describeOrderStatus(order, order.status);
  await queueUserMessage(
    tx,
    order.userId,
    {type: 'order_status', ...message, data},
    now,
  );
  await enqueueJob(tx, sendOrderMailJob, data);
}

/** The status, its history entry, the push message and the e-mail job commit together. */
function applyTransition(
  {db, getNow}: ServerContext,
  actor: OrderActor,
  selector: OrderSelector,
  change: StatusChange,
): Promise<Order> {
  const {status} = change;
  return db.transaction(async tx => {
    const row = await lockOrder(tx, selector);
    if (!canTransitionOrder(actor, row.status, status)) {
      throw new ApiError(
        'invalid_transition',
        `the ${actor} cannot change status from ${row.status} to ${status}`,
        {from: row.status, to: status},
      );
    }
    const now = getNow();
    const historyEntry = {status, at: now.toISOString()};
    const order = await saveOrder(tx, row, {
      status,
      statusHistory: [...row.statusHistory, historyEntry],
      ...(await resolveTracking(tx, row, change)),
      ...(await issueDocument(tx, row, historyEntry)),
    });
    await notifyCustomer(tx, order, now);
    return order;
  });
}

/** Acts as the retailer. `reference` is the order's id or number. */
export function changeOrderStatus(
  context: ServerContext,
  reference: string,
  change: StatusChange,
): Promise<Order> {
  return applyTransition(context, 'retailer', {reference}, change);
}

export function cancelCustomerOrder(
  context: ServerContext,
  selector: Required<OrderSelector>,
): Promise<Order> {
  return applyTransition(context, 'customer', selector, {status: 'cancelled'});
}

/** Corrects the tracking number or courier without a change of status or a message. */
export function correctOrderTracking(
  db: Database,
  reference: string,
  change: TrackingChange & {trackingNumber: string},
): Promise<Order> {
  return db.transaction(async tx => {
    const row = await lockOrder(tx, {reference});
    const tracking = await resolveTracking(tx, row, {
      ...change,
      status: row.status,
    });
    return saveOrder(tx, row, tracking);
  });
}
