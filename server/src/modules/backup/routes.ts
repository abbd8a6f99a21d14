import {backupResponseSchema, backupUpdateSchema} from '@voltagora/domain';
import {defineRoute} from '../../http/route';
import {deleteBackup, findBackup, updateBackup} from './service';

export const backupRoutes = [
  defineRoute({
    method: 'get',
    path: '/account/backup',
    summary: 'Get the backup of settings and favourites',
    auth: 'customer',
    response: backupResponseSchema,
    handle: async ({context, customer}) => ({
      backup: await findBackup(context.db, customer.userId),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/account/backup',
    summary: 'Apply changes of settings and favourites to the backup',
    auth: 'customer',
    body: backupUpdateSchema,
    response: backupResponseSchema,
    handle: async ({context, customer, body}) => ({
      backup: await updateBackup(context, customer.userId, body),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/backup',
    summary: 'Delete the backup',
    auth: 'customer',
    handle: ({context, customer}) => deleteBackup(context.db, customer.userId),
  }),
];
