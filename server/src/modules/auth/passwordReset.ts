import {randomInt} from 'node:crypto';
import {
  RESET_CODE_LENGTH,
  resetRequestSchema,
  type ResetConfirmation,
} from '@voltagora/domain';
import {and, eq, gt, lt, sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import type {Transaction} from '../../db/database';
import {ApiError} from '../../http/ApiError';
import {defineJob, enqueueJob} from '../../jobs/job';
import {computeKeyedHash} from '../../keyedHash';
import {users} from '../account/tables';
import {findUserByEmail} from '../account/users';
import {runWithEvaluationLock} from '../alerts/evaluation';
import {consumeRateLimit} from '../rateLimits/service';
import {hashPassword} from './hashing';
import {RESET_REQUEST_LIMIT} from './limits';
import {clearLoginAttempts} from './loginAttempts';
import {renderResetMail} from './resetMail';
import {endUserSessions} from './sessions';
import {resetCodes} from './tables';

const RESET_CODE_LIFETIME_MINUTES = 15;
export const MAX_RESET_ATTEMPT_COUNT = 5;

function hashEmail(context: ServerContext, email: string): string {
  return computeKeyedHash(context, 'reset-email', email);
}

function hashCode(context: ServerContext, email: string, code: string): string {
  return computeKeyedHash(context, 'reset-code', `${code} ${email}`);
}

/** Replaces the previous code of `email` and returns the new one. */
async function issueResetCode(
  context: ServerContext,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
  const values = {
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(
      context.getNow().getTime() + RESET_CODE_LIFETIME_MINUTES * 60_000,
    ),
  };
  await context.db
    .insert(resetCodes)
    .values({emailHash: hashEmail(context, email), ...values})
    .onConflictDoUpdate({target: resetCodes.emailHash, set: values});
  return code;
}

/**
 * The job creates the code, so that no table holds it in plain text and an SMTP outage does not
 * use up its lifetime. An address without an account gets a code that is never sent, so that a
 * wrong guess takes the same time for both.
 */
export const sendResetCodeJob = defineJob({
  name: 'sendResetCode',
  payloadSchema: resetRequestSchema,
  async run(context, {email}) {
    const code = await issueResetCode(context, email);
    if (await findUserByEmail(context.db, email)) {
      await context.mailer.sendMail(
        renderResetMail(email, code, RESET_CODE_LIFETIME_MINUTES),
      );
    }
  },
});

/** Does not look the account up, so neither the response nor its timing reveals one. */
export async function requestPasswordReset(
  context: ServerContext,
  email: string,
): Promise<void> {
  await consumeRateLimit(context, RESET_REQUEST_LIMIT, email);
  await enqueueJob(
    context.db,
    sendResetCodeJob,
    {email},
    // Jobs run in order of `runAt`, so the code does not wait behind a backlog of order e-mails.
    {jobKey: hashEmail(context, email), runAt: new Date(0)},
  );
}

/** Returns the hash of the deleted code, if `email` had one. */
export async function deleteResetCode(
  context: ServerContext,
  tx: Transaction,
  email: string,
): Promise<string | undefined> {
  const [row] = await tx
    .delete(resetCodes)
    .where(eq(resetCodes.emailHash, hashEmail(context, email)))
    .returning();
  return row?.codeHash;
}

/** Returns the hash of the usable code. One statement counts and checks, so no guess is uncounted. */
async function countResetAttempt(
  context: ServerContext,
  email: string,
): Promise<string | undefined> {
  const [row] = await context.db
    .update(resetCodes)
    .set({attemptCount: sql`${resetCodes.attemptCount} + 1`})
    .where(
      and(
        eq(resetCodes.emailHash, hashEmail(context, email)),
        lt(resetCodes.attemptCount, MAX_RESET_ATTEMPT_COUNT),
        gt(resetCodes.expiresAt, context.getNow()),
      ),
    )
    .returning();
  return row?.codeHash;
}

function createResetCodeError(): ApiError {
  return new ApiError(
    'invalid_reset_code',
    'code is incorrect, expired, already used or out of attempts',
  );
}

/** Sets the password and ends every session, or throws 400 `invalid_reset_code`. */
export async function confirmPasswordReset(
  context: ServerContext,
  {email, code, password}: ResetConfirmation,
  clientAddress: string,
): Promise<void> {
  const codeHash = hashCode(context, email, code);
  if ((await countResetAttempt(context, email)) !== codeHash) {
    throw createResetCodeError();
  }
  await clearLoginAttempts(context, email, clientAddress);
  const passwordHash = await hashPassword(password);
  await runWithEvaluationLock(context.db, async tx => {
    const [user] = await tx
      .update(users)
      .set({passwordHash})
      .where(eq(users.email, email))
      .returning({id: users.id});
    // Of concurrent requests with the correct code, only one deletes it; the others roll back.
    if (!user || (await deleteResetCode(context, tx, email)) !== codeHash) {
      throw createResetCodeError();
    }
    await endUserSessions(tx, user.id);
  });
}

export async function deleteExpiredResetCodes({
  db,
  getNow,
}: ServerContext): Promise<void> {
  await db.delete(resetCodes).where(lt(resetCodes.expiresAt, getNow()));
}
