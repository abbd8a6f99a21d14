import type {Order} from '@voltagora/domain';
import {createTransform} from 'redux-persist';

/** The FileSystem directory of downloaded receipts and invoices. */
export const ORDER_DOCUMENT_DIRECTORY = 'orders';

// A JSON character takes at most 3 bytes once stored, so the slice stays under 500 KB.
const MAX_STORED_CHARACTER_COUNT = 160_000;

function limitStoredOrders(orders: Order[]): Order[] {
  let characterCount = 0;
  const endIndex = orders.findIndex(order => {
    characterCount += JSON.stringify(order).length;
    return characterCount > MAX_STORED_CHARACTER_COUNT;
  });
  return endIndex === -1 ? orders : orders.slice(0, endIndex);
}

/** Persists the newest orders that fit in one storage value; older ones need the network. */
export const ordersTransform = createTransform(limitStoredOrders, null, {
  whitelist: ['items'],
});
