import {createHmac} from 'node:crypto';
import type {ServerContext} from './context';

/** Returns an HMAC of `value`, which a copy of the database is not enough to compute or reverse. */
export function computeKeyedHash(
  {config}: ServerContext,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', config.jwtSecret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
