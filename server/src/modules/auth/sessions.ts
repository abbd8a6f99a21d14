import {randomBytes} from 'node:crypto';
import type {Session} from '@voltagora/domain';
import {and, eq, inArray, lt, ne, type SQL} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {QueryExecutor, Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {ApiError} from '../../http/ApiError';
import {computeKeyedHash} from '../../keyedHash';
import type {UserRow} from '../account/tables';
import {getUser, toUser} from '../account/users';
import {devices} from '../devices/tables';
import {signAccessToken} from './accessToken';
import {hashRefreshToken} from './hashing';
import {
  refreshTokens,
  sessions,
  type RefreshTokenRow,
  type SessionRow,
} from './tables';

const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 60 * 60_000;
const ROTATION_RETRY_WINDOW_MS = 60_000;

function calculateSessionExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS);
}

/** The condition on `sessions` for the session that issued the token of `tokenHash`. */
function matchIssuingSession(executor: QueryExecutor, tokenHash: string): SQL {
  return inArray(
    sessions.id,
    executor
      .select({id: refreshTokens.sessionId})
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, tokenHash)),
  );
}

async function issueTokens(
  context: ServerContext,
  tx: Transaction,
  {id: sessionId, userId, generation}: SessionRow,
  refreshToken: string,
): Promise<Omit<Session, 'user'>> {
  await tx
    .insert(refreshTokens)
    .values({tokenHash: hashRefreshToken(refreshToken), sessionId, generation})
    .onConflictDoNothing();
  return {
    accessToken: await signAccessToken(context, {userId, sessionId}),
    refreshToken,
  };
}

export async function startSession(
  context: ServerContext,
  tx: Transaction,
  user: UserRow,
): Promise<Session> {
  const session: SessionRow = {
    id: generateId(),
    userId: user.id,
    generation: 0,
    expiresAt: calculateSessionExpiry(context.getNow()),
  };
  await tx.insert(sessions).values(session);
  const refreshToken = randomBytes(32).toString('base64url');
  const tokens = await issueTokens(context, tx, session, refreshToken);
  return {...tokens, user: toUser(user)};
}

/** Within the window, a rotated token is a retry after a lost response. */
function isTokenReused({rotatedAt}: RefreshTokenRow, now: Date): boolean {
  return (
    rotatedAt !== null &&
    now.getTime() - rotatedAt.getTime() > ROTATION_RETRY_WINDOW_MS
  );
}

/** Starts a new generation when `token` is the newest one; a retry leaves the generation as it is. */
async function recordRotation(
  tx: Transaction,
  session: SessionRow,
  token: RefreshTokenRow,
  now: Date,
): Promise<SessionRow> {
  if (token.generation < session.generation) {
    return session;
  }
  const changes = {
    generation: token.generation + 1,
    expiresAt: calculateSessionExpiry(now),
  };
  await tx.update(sessions).set(changes).where(eq(sessions.id, session.id));
  await tx
    .update(refreshTokens)
    .set({rotatedAt: now})
    .where(eq(refreshTokens.tokenHash, token.tokenHash));
  return {...session, ...changes};
}

/** Successors are derived, so every retry gets the same token although only hashes are stored. */
function deriveSuccessor(
  context: ServerContext,
  refreshToken: string,
  rotationCount: number,
): string {
  let successor = refreshToken;
  for (let index = 0; index < rotationCount; index += 1) {
    successor = computeKeyedHash(context, 'refresh-token', successor);
  }
  return successor;
}

/** Returns null in place of throwing, so that the deletion of a compromised session commits. */
async function rotateTokens(
  context: ServerContext,
  tx: Transaction,
  refreshToken: string,
): Promise<Session | null> {
  const tokenHash = hashRefreshToken(refreshToken);
  const [session] = await tx
    .select()
    .from(sessions)
    .where(matchIssuingSession(tx, tokenHash))
    .for('update');
  const [token] = await tx
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
  if (!session || !token) {
    return null;
  }
  const now = context.getNow();
  if (session.expiresAt <= now || isTokenReused(token, now)) {
    await tx.delete(sessions).where(eq(sessions.id, session.id));
    return null;
  }
  const rotated = await recordRotation(tx, session, token, now);
  const rotationCount = rotated.generation - token.generation;
  const successor = deriveSuccessor(context, refreshToken, rotationCount);
  const tokens = await issueTokens(context, tx, rotated, successor);
  return {...tokens, user: toUser(await getUser(tx, session.userId))};
}

/** Throws 401 `unauthorized` for an unknown, expired or reused token. Reuse ends the session. */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Session> {
  const session = await context.db.transaction(tx =>
    rotateTokens(context, tx, refreshToken),
  );
  if (!session) {
    throw new ApiError(
      'unauthorized',
      'refreshToken is unknown, expired or already used',
    );
  }
  return session;
}

/** Accepts any token that the session has issued. An unknown token changes nothing. */
export async function endSession(
  executor: QueryExecutor,
  refreshToken: string,
): Promise<void> {
  await executor
    .delete(sessions)
    .where(matchIssuingSession(executor, hashRefreshToken(refreshToken)));
}

/**
 * Also unregisters the devices of those sessions, because a device token alone reads push messages.
 * `tx` must come from `runWithEvaluationLock`.
 */
export async function endUserSessions(
  tx: Transaction,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  await tx
    .delete(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
      ),
    );
  await tx
    .delete(devices)
    .where(
      and(
        eq(devices.userId, userId),
        exceptSessionId ? ne(devices.sessionId, exceptSessionId) : undefined,
      ),
    );
}

export async function deleteExpiredSessions({
  db,
  getNow,
}: ServerContext): Promise<void> {
  const now = getNow();
  const retentionStart = new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db
    .delete(refreshTokens)
    .where(lt(refreshTokens.rotatedAt, retentionStart));
}
