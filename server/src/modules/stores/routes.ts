import {storeSchema} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {createStore, deleteStore, listStores, updateStore} from './service';

const storeInputSchema = storeSchema.omit({id: true}).strict();
const {type, hours, phone, imageUrl} = storeSchema.shape;

export const storeRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/stores',
    summary: 'List stores and pickup points',
    auth: 'admin',
    response: z.object({stores: z.array(storeSchema)}),
    handle: async ({context: {db, config}}) => ({
      stores: await listStores(db, config.publicUrl),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/stores',
    summary: 'Create a store or a pickup point',
    auth: 'admin',
    body: storeInputSchema.extend({
      type: type.default('store'),
      hours: hours.default(''),
      phone: phone.default(''),
      imageUrl: imageUrl.default(null),
    }),
    response: storeSchema,
    status: 201,
    handle: ({context, body}) =>
      writeCatalogue(context, write => createStore(write, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/stores/:id',
    summary: 'Change a store or a pickup point',
    auth: 'admin',
    params: idParamsSchema,
    body: storeInputSchema.partial(),
    response: storeSchema,
    handle: ({context, params, body}) =>
      writeCatalogue(context, write => updateStore(write, params.id, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/stores/:id',
    summary: 'Delete a store or a pickup point',
    auth: 'admin',
    params: idParamsSchema,
    handle: ({context, params}) =>
      writeCatalogue(context, write => deleteStore(write, params.id)),
  }),
];
