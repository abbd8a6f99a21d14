import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {deviceHeadersSchema, getTokenHash} from './deviceToken';
import {deleteDevice, updateDevice} from './service';

export const deviceRoutes = [
  defineRoute({
    method: 'put',
    path: '/device',
    summary:
      "Register a device, set pushEnabled and attach it to the customer's account",
    auth: 'optionalCustomer',
    headers: deviceHeadersSchema,
    body: z.object({pushEnabled: z.boolean()}),
    handle: request => updateDevice(request, request.body.pushEnabled),
  }),
  defineRoute({
    method: 'delete',
    path: '/device',
    summary: 'Revoke a device token',
    auth: 'none',
    headers: deviceHeadersSchema,
    handle: ({context, headers}) =>
      deleteDevice(context, getTokenHash(headers)),
  }),
];
