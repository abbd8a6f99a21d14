import {
  encodeOrder,
  idempotencyKeySchema,
  orderPageSchema,
  orderRequestSchema,
  orderSchema,
} from '@voltagora/domain';
import {z} from 'zod';
import {idempotencyHeadersSchema} from '../../http/idempotency';
import {ContentReply, JsonReply} from '../../http/replies';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {cancelCustomerOrder} from './changeStatus';
import {getOrderDocument} from './document/service';
import {findPlacedOrder, placeOrder} from './placeOrder';
import {getOrderRecord, listCustomerOrders, toOrder} from './queries';
import {orderCursorSchema} from './schemas';

export const orderRoutes = [
  defineRoute({
    method: 'post',
    path: '/orders',
    summary: 'Place an order; a repeated key returns 200 with the same order',
    auth: 'customer',
    headers: idempotencyHeadersSchema,
    deferredBody: orderRequestSchema,
    response: orderSchema,
    status: 201,
    async handle({context, customer, headers, readBody}) {
      const {order, isCreated} = await placeOrder(context, {
        userId: customer.userId,
        idempotencyKey: headers['idempotency-key'],
        readRequest: readBody,
      });
      return new JsonReply(isCreated ? 201 : 200, encodeOrder(order));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orders',
    summary: 'List orders, newest first, or find the order of a key',
    auth: 'customer',
    query: z.object({
      cursor: orderCursorSchema.optional(),
      idempotencyKey: idempotencyKeySchema.optional(),
    }),
    response: orderPageSchema,
    async handle({context: {db}, customer: {userId}, query}) {
      if (query.idempotencyKey !== undefined) {
        const order = await findPlacedOrder(db, userId, query.idempotencyKey);
        return {orders: order ? [encodeOrder(order)] : [], nextCursor: null};
      }
      const page = await listCustomerOrders(db, userId, query.cursor);
      return {...page, orders: page.orders.map(encodeOrder)};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id',
    summary: 'Get an order',
    auth: 'customer',
    params: idParamsSchema,
    response: orderSchema,
    async handle({context, customer: {userId}, params}) {
      const selector = {reference: params.id, userId};
      const {row} = await getOrderRecord(context.db, selector);
      return encodeOrder(toOrder(row));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/document',
    summary: 'Get the receipt or invoice of a shipped order',
    auth: 'customer',
    params: idParamsSchema,
    responseContentType: 'application/pdf',
    async handle({context, customer: {userId}, params}) {
      const selector = {reference: params.id, userId};
      const {fileName, content} = await getOrderDocument(context, selector);
      return new ContentReply('application/pdf', content, {
        'Content-Disposition': `inline; filename="${fileName}"`,
      });
    },
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order that is placed or confirmed',
    auth: 'customer',
    params: idParamsSchema,
    response: orderSchema,
    handle: ({context, customer: {userId}, params}) =>
      cancelCustomerOrder(context, {reference: params.id, userId}).then(
        encodeOrder,
      ),
  }),
];
