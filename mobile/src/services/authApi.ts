import {
  sessionSchema,
  type LoginRequest,
  type RegisterRequest,
  type ResetConfirmation,
  type ResetRequest,
  type Session,
} from '@voltagora/domain';
import {baseApi} from './baseApi';

export const authApi = baseApi.injectEndpoints({
  endpoints: build => ({
    logIn: build.mutation<Session, LoginRequest>({
      query: body => ({
        method: 'POST',
        route: '/auth/login',
        body,
        schema: sessionSchema,
      }),
    }),
    registerAccount: build.mutation<Session, RegisterRequest>({
      query: body => ({
        method: 'POST',
        route: '/auth/register',
        body,
        schema: sessionSchema,
      }),
    }),
    requestPasswordReset: build.mutation<null, ResetRequest>({
      query: body => ({method: 'POST', route: '/auth/reset', body}),
    }),
    confirmPasswordReset: build.mutation<null, ResetConfirmation>({
      query: body => ({method: 'POST', route: '/auth/reset/confirm', body}),
    }),
  }),
});

export const {
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
} = authApi;
