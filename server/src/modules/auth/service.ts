import type {LoginRequest, RegisterRequest, Session} from '@voltagora/domain';
import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import {createUser, findUserByEmail, lockUser} from '../account/users';
import {verifyPassword} from './hashing';
import {clearLoginAttempts, countLoginAttempt} from './loginAttempts';
import {startSession} from './sessions';

export async function registerAccount(
  context: ServerContext,
  request: RegisterRequest,
): Promise<Session> {
  const user = await createUser(context, request);
  return context.db.transaction(tx => startSession(context, tx, user));
}

function createCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'email or password is incorrect');
}

/** An unknown `email` and a wrong `password` get the same error after the same work. */
export async function logInCustomer(
  context: ServerContext,
  {email, password}: LoginRequest,
  clientAddress: string,
): Promise<Session> {
  await countLoginAttempt(context, email, clientAddress);
  const user = await findUserByEmail(context.db, email);
  const isVerified = await verifyPassword(user?.passwordHash, password);
  if (!user || !isVerified) {
    throw createCredentialsError();
  }
  await clearLoginAttempts(context, email, clientAddress);
  return context.db.transaction(async tx => {
    // A reset that committed during verification must not leave a session of the old password.
    const lockedUser = await lockUser(tx, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw createCredentialsError();
    }
    return startSession(context, tx, lockedUser);
  });
}
