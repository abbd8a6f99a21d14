import type {ServerContext} from '../../context';
import {
  consumeRateLimit,
  resetRateLimit,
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

/** Call it before the password is verified, so that concurrent guesses cannot pass the limit. */
export async function countLoginAttempt(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  for (const [limit, key] of listCounters(email, clientAddress)) {
    await consumeRateLimit(context, limit, key);
  }
}

export async function clearLoginAttempts(
  context: ServerContext,
  email: string,
  clientAddress: string,
): Promise<void> {
  for (const [limit, key] of listCounters(email, clientAddress)) {
    await resetRateLimit(context, limit, key);
  }
}
