import type {RegisterRequest, User} from '@voltagora/domain';
import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {QueryExecutor, Transaction} from '../../db/database';
import {generateId} from '../../db/ids';
import {definePreparedQuery} from '../../db/preparedQuery';
import {ApiError} from '../../http/ApiError';
import {hashPassword} from '../auth/hashing';
import {users, type UserRow} from './tables';

export function toUser({passwordHash, createdAt, ...user}: UserRow): User {
  return user;
}

/** Throws 401 `unauthorized` when the account was deleted after its request was authenticated. */
export function requireUser(row: UserRow | undefined): UserRow {
  if (!row) {
    throw new ApiError('unauthorized', 'the account no longer exists');
  }
  return row;
}

export async function getUser(
  executor: QueryExecutor,
  userId: string,
): Promise<UserRow> {
  const [row] = await executor.select().from(users).where(eq(users.id, userId));
  return requireUser(row);
}

const getLockQuery = definePreparedQuery(db =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_user'),
);

/** Serialises the writes to one account's credentials, basket, backup and new orders. */
export async function lockUser(
  tx: Transaction,
  userId: string,
): Promise<UserRow> {
  const [row] = await getLockQuery(tx).execute({userId});
  return requireUser(row);
}

export async function findUserByEmail(
  executor: QueryExecutor,
  email: string,
): Promise<UserRow | undefined> {
  const [row] = await executor
    .select()
    .from(users)
    .where(eq(users.email, email));
  return row;
}

/** Throws 409 `email_taken` when an account has `request.email`. */
export async function createUser(
  {db, getNow}: ServerContext,
  {email, password, name, phone}: RegisterRequest,
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  const [row] = await db
    .insert(users)
    .values({
      id: generateId(),
      email,
      passwordHash,
      name,
      phone,
      createdAt: getNow(),
    })
    .onConflictDoNothing({target: users.email})
    .returning();
  if (!row) {
    throw new ApiError('email_taken', 'an account with this email exists');
  }
  return row;
}
