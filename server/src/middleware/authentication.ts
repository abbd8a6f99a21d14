import {createHash, timingSafeEqual} from 'node:crypto';
import type {Request} from 'express';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {getClientAddress} from '../http/clientAddress';
import type {RouteAuth} from '../http/route';
import type {Customer} from '../modules/auth/accessToken';
import {authenticateCustomer} from '../modules/auth/authenticateCustomer';
import {
  assertBelowRateLimit,
  consumeRateLimit,
  type RateLimit,
} from '../modules/rateLimits/service';

const FAILED_ADMIN_KEY_LIMIT: RateLimit = {
  name: 'failedAdminKey',
  points: 100,
  durationSeconds: 300,
};

function isSameSecret(received: string, expected: string): boolean {
  // Digests have the equal lengths that timingSafeEqual requires.
  return timingSafeEqual(
    createHash('sha256').update(received).digest(),
    createHash('sha256').update(expected).digest(),
  );
}

async function verifyAdminKey(
  context: ServerContext,
  key: string,
  clientAddress: string,
): Promise<void> {
  // A blocked address is refused the correct key too; otherwise it could continue guessing.
  await assertBelowRateLimit(context, FAILED_ADMIN_KEY_LIMIT, clientAddress);
  if (!isSameSecret(key, context.config.adminApiKey)) {
    await consumeRateLimit(context, FAILED_ADMIN_KEY_LIMIT, clientAddress);
    throw new ApiError('unauthorized', 'the admin key is incorrect');
  }
}

/** With `optionalCustomer`, an Authorization header that is present must still be valid. */
export async function authenticateRequest(
  context: ServerContext,
  auth: RouteAuth,
  request: Request,
): Promise<Customer | null> {
  const {authorization} = request.headers;
  if (auth === 'none' || (auth === 'optionalCustomer' && !authorization)) {
    return null;
  }
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (token === undefined) {
    throw new ApiError(
      'unauthorized',
      'the Authorization header must hold a Bearer token',
    );
  }
  if (auth === 'admin') {
    await verifyAdminKey(context, token, getClientAddress(request));
    return null;
  }
  return authenticateCustomer(context, token);
}
