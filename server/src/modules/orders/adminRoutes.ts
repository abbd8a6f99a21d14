import {
  encodeMoneyFields,
  encodeOrder,
  orderSchema,
  orderStatusSchema,
} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {changeOrderStatus, correctOrderTracking} from './changeStatus';
import {
  getOrderRecord,
  listAdminOrders,
  toAdminOrder,
  type AdminOrder,
} from './queries';
import {
  adminOrderSchema,
  orderCursorSchema,
  statusChangeSchema,
  trackingChangeSchema,
} from './schemas';

function encodeAdminOrder(order: AdminOrder): z.input<typeof adminOrderSchema> {
  return {
    ...encodeMoneyFields(order),
    lines: order.lines.map(encodeMoneyFields),
  };
}

export const adminOrderRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/orders',
    summary: 'List orders, newest first',
    auth: 'admin',
    query: z.object({
      status: orderStatusSchema.optional(),
      cursor: orderCursorSchema.optional(),
      limit: z.coerce.number().int().min(1).max(500).default(50),
    }),
    response: z.object({
      orders: z.array(adminOrderSchema),
      nextCursor: z.string().nullable(),
    }),
    async handle({context, query}) {
      const page = await listAdminOrders(context.db, query);
      return {...page, orders: page.orders.map(encodeAdminOrder)};
    },
  }),
  defineRoute({
    method: 'get',
    path: '/admin/orders/:id',
    summary: 'Get an order by its id or number',
    auth: 'admin',
    params: idParamsSchema,
    response: adminOrderSchema,
    async handle({context, params}) {
      const record = await getOrderRecord(context.db, {reference: params.id});
      return encodeAdminOrder(toAdminOrder(record));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/admin/orders/:id/status',
    summary: 'Move an order forward or cancel it, and notify the customer',
    auth: 'admin',
    params: idParamsSchema,
    body: statusChangeSchema,
    response: orderSchema,
    handle: ({context, params, body}) =>
      changeOrderStatus(context, params.id, body).then(encodeOrder),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/orders/:id/tracking',
    summary: 'Correct the tracking number or courier of an order',
    auth: 'admin',
    params: idParamsSchema,
    body: trackingChangeSchema,
    response: orderSchema,
    handle: ({context, params, body}) =>
      correctOrderTracking(context.db, params.id, body).then(encodeOrder),
  }),
];
