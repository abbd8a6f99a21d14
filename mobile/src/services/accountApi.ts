import {
  userSchema,
  type AccountDeletion,
  type AccountUpdate,
  type PasswordChange,
  type User,
} from '@voltagora/domain';
import {baseApi} from './baseApi';

const ACCOUNT_REQUEST = {route: '/account', auth: 'customer'} as const;

export const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because the account slice is the only cache of the result.
    fetchAccount: build.mutation<User, void>({
      query: () => ({...ACCOUNT_REQUEST, method: 'GET', schema: userSchema}),
    }),
    updateAccount: build.mutation<User, AccountUpdate>({
      query: body => ({
        ...ACCOUNT_REQUEST,
        method: 'PATCH',
        body,
        schema: userSchema,
      }),
    }),
    changePassword: build.mutation<null, PasswordChange>({
      query: body => ({
        method: 'POST',
        route: '/account/password',
        auth: 'customer',
        body,
      }),
    }),
    deleteAccount: build.mutation<null, AccountDeletion>({
      query: body => ({...ACCOUNT_REQUEST, method: 'DELETE', body}),
    }),
  }),
});

export const {useChangePasswordMutation} = accountApi;
