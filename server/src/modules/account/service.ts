import type {AccountUpdate, PasswordChange, User} from '@voltagora/domain';
import {eq} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Transaction} from '../../db/database';
import {ApiError} from '../../http/ApiError';
import {runWithEvaluationLock} from '../alerts/evaluation';
import type {Customer} from '../auth/accessToken';
import {hashPassword, verifyPassword} from '../auth/hashing';
import {PASSWORD_CHECK_LIMIT} from '../auth/limits';
import {deleteResetCode} from '../auth/passwordReset';
import {endUserSessions} from '../auth/sessions';
import {devices} from '../devices/tables';
import {orders} from '../orders/tables';
import {consumeRateLimit} from '../rateLimits/service';
import {users, type UserRow} from './tables';
import {getUser, lockUser, requireUser, toUser} from './users';

export async function updateAccount(
  {db}: ServerContext,
  userId: string,
  update: AccountUpdate,
): Promise<User> {
  // Setting `id` keeps the statement valid when `update` is empty.
  const [row] = await db
    .update(users)
    .set({...update, id: userId})
    .where(eq(users.id, userId))
    .returning();
  return toUser(requireUser(row));
}

function createIncorrectPasswordError(): ApiError {
  return new ApiError(
    'incorrect_password',
    'the current password is incorrect',
  );
}

async function verifyCurrentPassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<UserRow> {
  await consumeRateLimit(context, PASSWORD_CHECK_LIMIT, userId);
  const user = await getUser(context.db, userId);
  if (!(await verifyPassword(user.passwordHash, password))) {
    throw createIncorrectPasswordError();
  }
  return user;
}

/** Hashing runs outside the transaction, so the password can have changed since it was verified. */
async function lockVerifiedUser(tx: Transaction, user: UserRow): Promise<void> {
  const {passwordHash} = await lockUser(tx, user.id);
  if (passwordHash !== user.passwordHash) {
    throw createIncorrectPasswordError();
  }
}

/** Ends every session of the account except `sessionId`. */
export async function changePassword(
  context: ServerContext,
  {userId, sessionId}: Customer,
  {currentPassword, newPassword}: PasswordChange,
): Promise<void> {
  const user = await verifyCurrentPassword(context, userId, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runWithEvaluationLock(context.db, async tx => {
    await lockVerifiedUser(tx, user);
    await tx.update(users).set({passwordHash}).where(eq(users.id, userId));
    await deleteResetCode(context, tx, user.email);
    await endUserSessions(tx, userId, sessionId);
  });
}

/** Foreign keys delete the account's other data. Its orders remain, with a null `userId`. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  const user = await verifyCurrentPassword(context, userId, password);
  await runWithEvaluationLock(context.db, async tx => {
    await lockVerifiedUser(tx, user);
    await deleteResetCode(context, tx, user.email);
    // Other transactions lock an order, then devices, then the user's key. The cascade alone would
    // take those locks in the opposite sequence, which can deadlock.
    await tx
      .update(orders)
      .set({userId: null})
      .where(eq(orders.userId, userId));
    await tx.delete(devices).where(eq(devices.userId, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
}
