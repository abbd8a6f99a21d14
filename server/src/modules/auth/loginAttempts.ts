import type {ServerContext} from '../../context';
import {
  consumeRateLimit,
  assertBelowRateLimit,
  type RateLimit,
} from '../rateLimits/service';
import {ACCOUNT_LOGIN_LIMIT, CLIENT_LOGIN_LIMIT} from './limits';

function listCounters(
  email: string,
  clientAddress: string,
): [RateLimit, string][] {
  return [
    [CLIENT_LOGIN_LIMIT, `${clientAddress} ${email}`],
    [ACCOUNT_LOGIN_LIMIT, email],
  ];
}

export async function assertLoginAllowed(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  for (const [limit, key] of listCounters(email, clientAddress)) {
    await assertBelowRateLimit(context, limit, key);
  }
}

export async function countFailedLogin(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  for (const [limit, key] of listCounters(email, clientAddress)) {
    await consumeRateLimit(context, limit, key);
  }
}
