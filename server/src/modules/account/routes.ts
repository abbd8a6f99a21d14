import {
  accountDeletionSchema,
  accountUpdateSchema,
  passwordChangeSchema,
  userSchema,
} from '@voltagora/domain';
import {defineRoute} from '../../http/route';
import {changePassword, deleteAccount, updateAccount} from './service';
import {getUser, toUser} from './users';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    summary: 'Get the profile, saved addresses and invoice details',
    auth: 'customer',
    response: userSchema,
    handle: async ({context, customer}) =>
      toUser(await getUser(context.db, customer.userId)),
  }),
  defineRoute({
    method: 'patch',
    path: '/account',
    summary: 'Replace the given fields of the account',
    auth: 'customer',
    body: accountUpdateSchema,
    response: userSchema,
    handle: ({context, customer, body}) =>
      updateAccount(context, customer.userId, body),
  }),
  defineRoute({
    method: 'post',
    path: '/account/password',
    summary: 'Change the password and end the other sessions',
    auth: 'customer',
    body: passwordChangeSchema,
    handle: ({context, customer, body}) =>
      changePassword(context, customer, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the account; the retailer keeps its orders',
    auth: 'customer',
    body: accountDeletionSchema,
    handle: ({context, customer, body}) =>
      deleteAccount(context, customer.userId, body.password),
  }),
];
