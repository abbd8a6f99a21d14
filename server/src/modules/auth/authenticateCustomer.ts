import {and, eq, lt} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import {verifyAccessToken, type Customer} from './accessToken';
import {sessions} from './tables';

/** Returns the customer of `accessToken`. Throws 401 `unauthorized` once its session has ended. */
export async function authenticateCustomer(
  context: ServerContext,
  accessToken: string,
): Promise<Customer> {
  const {generation, ...customer} = await verifyAccessToken(
    context,
    accessToken,
  );
  const isTokenSession = eq(sessions.id, customer.sessionId);
  const [session] = await context.db
    .select({receivedGeneration: sessions.receivedGeneration})
    .from(sessions)
    .where(isTokenSession);
  if (!session) {
    throw new ApiError('unauthorized', 'the session has ended');
  }
  if (session.receivedGeneration < generation) {
    await context.db
      .update(sessions)
      .set({receivedGeneration: generation})
      .where(and(isTokenSession, lt(sessions.receivedGeneration, generation)));
  }
  return customer;
}
