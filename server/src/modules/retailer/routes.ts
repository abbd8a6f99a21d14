import {retailerSchema} from '@voltagora/domain';
import {defineRoute} from '../../http/route';
import {getRetailer, updateRetailer} from './service';

export const retailerRoutes = [
  defineRoute({
    method: 'get',
    path: '/retailer',
    summary: 'Get contact details, seller details, terms and app versions',
    auth: 'none',
    response: retailerSchema,
    handle: ({context}) => getRetailer(context.db),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/retailer',
    summary: 'Replace the given sections of the retailer details',
    auth: 'admin',
    body: retailerSchema.partial().strict(),
    response: retailerSchema,
    handle: ({context, body}) => updateRetailer(context.db, body),
  }),
];
