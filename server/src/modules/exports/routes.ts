import {orderStatusSchema} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {calendarDateSchema} from '../../http/validation';
import {createCsvReply} from './csvReply';
import {exportOrders} from './orderExport';
import {exportProducts} from './productExport';

export const exportRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/products/export',
    summary: 'Export every product as CSV, in the import columns',
    auth: 'admin',
    responseContentType: 'text/csv',
    handle: async ({context}) =>
      createCsvReply('products.csv', await exportProducts(context)),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/orders/export',
    summary: 'Export orders as CSV, one row for each order line',
    auth: 'admin',
    query: z.strictObject({
      status: orderStatusSchema.optional(),
      from: calendarDateSchema
        .optional()
        .describe("The first day, in the retailer's time zone"),
      to: calendarDateSchema
        .optional()
        .describe("The last day, in the retailer's time zone"),
    }),
    responseContentType: 'text/csv',
    handle: async ({context, query}) =>
      createCsvReply('orders.csv', exportOrders(context, query)),
  }),
];
