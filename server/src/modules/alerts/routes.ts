import {
  convertEurosToCents,
  encodeMoneyFields,
  euroPriceSchema,
  idSchema,
  priceAlertListSchema,
  priceAlertSchema,
} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {deviceHeadersSchema} from '../devices/deviceToken';
import {deleteAlerts, listAlerts, setAlert} from './service';

const productParamsSchema = z.object({productId: idSchema});

export const alertRoutes = [
  defineRoute({
    method: 'get',
    path: '/alerts',
    summary: 'List the price alerts of the device or its account',
    auth: 'optionalCustomer',
    headers: deviceHeadersSchema,
    response: priceAlertListSchema,
    handle: async request => ({
      alerts: (await listAlerts(request)).map(encodeMoneyFields),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/alerts/:productId',
    summary: 'Set a price alert, unless the product already has one',
    auth: 'optionalCustomer',
    params: productParamsSchema,
    headers: deviceHeadersSchema,
    body: z.object({baselinePrice: euroPriceSchema}),
    response: priceAlertSchema,
    handle: async ({params, body, ...request}) =>
      encodeMoneyFields(
        await setAlert(
          request,
          params.productId,
          convertEurosToCents(body.baselinePrice),
        ),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/alerts/:productId',
    summary: 'Delete the price alert on a product',
    auth: 'optionalCustomer',
    params: productParamsSchema,
    headers: deviceHeadersSchema,
    handle: request => deleteAlerts(request, request.params.productId),
  }),
  defineRoute({
    method: 'delete',
    path: '/alerts',
    summary: 'Delete every price alert',
    auth: 'optionalCustomer',
    headers: deviceHeadersSchema,
    handle: request => deleteAlerts(request),
  }),
];
