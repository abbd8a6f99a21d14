import {createTextSchema, idSchema} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {
  createCourier,
  deleteCourier,
  listCouriers,
  updateCourier,
} from './service';
import {trackingUrlTemplateSchema} from './trackingUrl';

const courierFieldsSchema = z.strictObject({
  name: createTextSchema(100),
  trackingUrlTemplate: trackingUrlTemplateSchema,
  isDefault: z.boolean(),
});
const courierSchema = courierFieldsSchema.extend({id: idSchema});

export const courierRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/couriers',
    summary: 'List couriers',
    auth: 'admin',
    response: z.object({couriers: z.array(courierSchema)}),
    handle: async ({context}) => ({couriers: await listCouriers(context.db)}),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/couriers',
    summary: 'Create a courier',
    auth: 'admin',
    body: courierFieldsSchema.extend({isDefault: z.boolean().default(false)}),
    response: courierSchema,
    status: 201,
    handle: ({context, body}) => createCourier(context.db, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/couriers/:id',
    summary: 'Change a courier, for later shipments',
    auth: 'admin',
    params: idParamsSchema,
    body: courierFieldsSchema.partial(),
    response: courierSchema,
    handle: ({context, params, body}) =>
      updateCourier(context.db, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/couriers/:id',
    summary: 'Delete a courier',
    auth: 'admin',
    params: idParamsSchema,
    handle: ({context, params}) => deleteCourier(context.db, params.id),
  }),
];
