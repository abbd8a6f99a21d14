import {z} from 'zod';

/** The statuses of an order that is not cancelled, in sequence. */
export const FULFILMENT_STATUSES = [
  'placed',
  'confirmed',
  'packed',
  'shipped',
  'delivered',
] as const;

export const orderStatusSchema = z.enum([...FULFILMENT_STATUSES, 'cancelled']);
export type OrderStatus = z.output<typeof orderStatusSchema>;
export type OrderActor = 'retailer' | 'customer';

const ALLOWED_TRANSITIONS: Record<
  OrderActor,
  Partial<Record<OrderStatus, readonly OrderStatus[]>>
> = {
  retailer: {
    placed: ['confirmed', 'packed', 'shipped', 'delivered', 'cancelled'],
    confirmed: ['packed', 'shipped', 'delivered', 'cancelled'],
    packed: ['shipped', 'delivered', 'cancelled'],
    shipped: ['delivered', 'cancelled'],
  },
  customer: {placed: ['cancelled'], confirmed: ['cancelled']},
};

export function canTransitionOrder(
  actor: OrderActor,
  from: OrderStatus,
  to: OrderStatus,
): boolean {
  return ALLOWED_TRANSITIONS[actor][from]?.includes(to) ?? false;
}

/** Returns whether an order in `status` has its receipt or invoice. */
export function isOrderDocumentReady(status: OrderStatus): boolean {
  return status === 'shipped' || status === 'delivered';
}
