import {
  loginRequestSchema,
  refreshRequestSchema,
  registerRequestSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  sessionSchema,
} from '@voltagora/domain';
import {defineRoute, type Route} from '../../http/route';
import {consumeRateLimit, type RateLimit} from '../rateLimits/service';
import {CREDENTIAL_REQUEST_LIMIT, TOKEN_REQUEST_LIMIT} from './limits';
import {confirmPasswordReset, requestPasswordReset} from './passwordReset';
import {logInCustomer, registerAccount} from './service';
import {endSession, refreshSession} from './sessions';

const credentialRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/register',
    summary: 'Create an account and start a session',
    auth: 'none',
    body: registerRequestSchema,
    response: sessionSchema,
    handle: ({context, body}) => registerAccount(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Start a session',
    auth: 'none',
    body: loginRequestSchema,
    response: sessionSchema,
    handle: ({context, body, clientAddress}) =>
      logInCustomer(context, body, clientAddress),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset',
    summary: 'E-mail a password reset code, if the account exists',
    auth: 'none',
    body: resetRequestSchema,
    handle: ({context, body}) => requestPasswordReset(context, body.email),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with a reset code and end every session',
    auth: 'none',
    body: resetConfirmationSchema,
    handle: ({context, body, clientAddress}) =>
      confirmPasswordReset(context, body, clientAddress),
  }),
];

const tokenRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    auth: 'none',
    body: refreshRequestSchema,
    response: sessionSchema,
    handle: ({context, body}) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End the session of a refresh token',
    auth: 'none',
    body: refreshRequestSchema,
    handle: ({context, body}) => endSession(context.db, body.refreshToken),
  }),
];

function limitByClientAddress(route: Route, limit: RateLimit): Route {
  return {
    ...route,
    async handle(request): Promise<unknown> {
      await consumeRateLimit(request.context, limit, request.clientAddress);
      return route.handle(request);
    },
  };
}

export const authRoutes = [
  ...credentialRoutes.map(route =>
    limitByClientAddress(route, CREDENTIAL_REQUEST_LIMIT),
  ),
  ...tokenRoutes.map(route => limitByClientAddress(route, TOKEN_REQUEST_LIMIT)),
];
