import {subtle} from 'node:crypto';
import {errors, jwtVerify, SignJWT} from 'jose';
import type {ServerConfig} from '../../config';
import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import {memoizeByOwner} from '../../memoize';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const ALGORITHM = 'HS256';

/** The signed-in customer of a request. */
export interface Customer {
  userId: string;
  sessionId: string;
}

// Given the secret's bytes, jose would import the key again for every request.
const getSigningKey = memoizeByOwner(({jwtSecret}: ServerConfig) =>
  subtle.importKey(
    'raw',
    Buffer.from(jwtSecret),
    {name: 'HMAC', hash: 'SHA-256'},
    false,
    ['sign', 'verify'],
  ),
);

export async function signAccessToken(
  context: ServerContext,
  {userId, sessionId}: Customer,
): Promise<string> {
  const now = context.getNow();
  return new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: ALGORITHM})
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(context.config));
}

/** Throws 401 `unauthorized` when `token` is malformed, forged or expired. */
export async function verifyAccessToken(
  context: ServerContext,
  token: string,
): Promise<Customer> {
  try {
    const {payload} = await jwtVerify<{sub: string; sid: string}>(
      token,
      await getSigningKey(context.config),
      {
        algorithms: [ALGORITHM],
        currentDate: context.getNow(),
        requiredClaims: ['sub', 'sid', 'exp'],
      },
    );
    return {userId: payload.sub, sessionId: payload.sid};
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      throw new ApiError(
        'unauthorized',
        'the access token is invalid or expired',
      );
    }
    throw error;
  }
}
