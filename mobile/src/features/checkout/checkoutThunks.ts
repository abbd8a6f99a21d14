import {
  priceChangedDetailsSchema,
  productUnavailableDetailsSchema,
  type ChangedPriceLine,
  type Order,
  type OrderRequest,
} from '@voltagora/domain';
import {shallowEqual} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {hasErrorCode} from '../../services/apiError';
import {UNTRACKED} from '../../services/baseApi';
import {ordersApi} from '../../services/ordersApi';
import type {AppThunk} from '../../store';
import {findByProductId} from '../../utils/findByProductId';
import {selectUserId} from '../account/accountSlice';
import {selectBasketLines} from '../basket/basketSelectors';
import {routeRequested} from '../lifecycle/lifecycleSlice';
import {orderPlaced} from '../orders/ordersSlice';
import {orderKeyCreated, selectOrderKey} from './checkoutSlice';

const {createOrder, findOrdersByKey} = ordersApi.endpoints;

export type OrderOutcome =
  | {type: 'placed' | 'not_sent'}
  | {type: 'price_changed'; lines: ChangedPriceLine[]}
  | {type: 'product_unavailable'; productIds: string[]};

type QtyLines = readonly {productId: string; qty: number}[];

function hasSameQuantities(first: QtyLines, second: QtyLines): boolean {
  return (
    first.length === second.length &&
    first.every(
      line => findByProductId(second, line.productId)?.qty === line.qty,
    )
  );
}

function matchesRequest(order: Order, request: OrderRequest): boolean {
  return (
    hasSameQuantities(order.lines, request.lines) &&
    shallowEqual(order.address, request.address) &&
    shallowEqual(order.recipient, request.recipient) &&
    shallowEqual(order.invoice, request.invoice)
  );
}

// Does nothing when another response has already delivered the order of `idempotencyKey`.
function completeOrder(order: Order, idempotencyKey: string): AppThunk {
  return (dispatch, getState) => {
    if (
      order.userId &&
      selectOrderKey(getState(), order.userId) === idempotencyKey
    ) {
      dispatch(orderPlaced(order));
      dispatch(
        routeRequested({
          name: 'OrderConfirmation',
          params: {orderId: order.id},
        }),
      );
    }
  };
}

function ensureOrderKey(userId: string): AppThunk<string> {
  return (dispatch, getState) =>
    selectOrderKey(getState(), userId) ??
    dispatch(orderKeyCreated({userId, idempotencyKey: createUuid()})).payload
      .idempotencyKey;
}

function decodeRejection(error: unknown): OrderOutcome {
  if (hasErrorCode(error, 'price_changed')) {
    return {
      type: 'price_changed',
      ...priceChangedDetailsSchema.parse(error.details),
    };
  }
  if (hasErrorCode(error, 'product_unavailable')) {
    const {lines} = productUnavailableDetailsSchema.parse(error.details);
    return {
      type: 'product_unavailable',
      productIds: lines.map(line => line.productId),
    };
  }
  throw error;
}

/**
 * Sends `request` under the account's stored idempotency key, and opens the confirmation.
 * After a rejection the order may exist; the next attempt or `recoverPendingOrder` then returns it.
 */
export function placeOrder(
  request: OrderRequest,
): AppThunk<Promise<OrderOutcome>> {
  return async (dispatch, getState, {flushState, toasts}) => {
    const userId = selectUserId(getState());
    // An order empties the basket, so this check also stops a late retry from getting a new key.
    if (
      !userId ||
      !hasSameQuantities(request.lines, selectBasketLines(getState()))
    ) {
      return {type: 'not_sent'};
    }
    const idempotencyKey = dispatch(ensureOrderKey(userId));
    if (!(await flushState())) {
      toasts.showToast({
        type: 'error',
        message:
          'Your order wasn’t sent, because this phone couldn’t save it. Free some space and try again.',
      });
      return {type: 'not_sent'};
    }
    try {
      const order = await dispatch(
        createOrder.initiate({idempotencyKey, request}, UNTRACKED),
      ).unwrap();
      dispatch(completeOrder(order, idempotencyKey));
      if (!matchesRequest(order, request)) {
        toasts.showToast({
          type: 'error',
          message:
            'Your earlier attempt had already gone through, so this order doesn’t have your latest changes.',
        });
      }
      return {type: 'placed'};
    } catch (error) {
      return decodeRejection(error);
    }
  };
}

/** Completes the order of a pending key if the server has committed it. Never sends an order. */
export function recoverPendingOrder(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const idempotencyKey = selectOrderKey(getState(), userId);
    if (idempotencyKey) {
      const {
        orders: [order],
      } = await dispatch(
        findOrdersByKey.initiate(idempotencyKey, UNTRACKED),
      ).unwrap();
      if (order) {
        dispatch(completeOrder(order, idempotencyKey));
      }
    }
  };
}
