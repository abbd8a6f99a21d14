import {eq, sql} from 'drizzle-orm';
import type {ServerContext} from '../../context';
import {definePreparedQuery} from '../../db/preparedQuery';
import {ApiError} from '../../http/ApiError';
import {verifyAccessToken, type Customer} from './accessToken';
import {sessions} from './tables';

const getSessionQuery = definePreparedQuery(db =>
  db
    .select({id: sessions.id})
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session'),
);

/** Returns the customer of `accessToken`. Throws 401 `unauthorized` once its session has ended. */
export async function authenticateCustomer(
  context: ServerContext,
  accessToken: string,
): Promise<Customer> {
  const customer = await verifyAccessToken(context, accessToken);
  const [session] = await getSessionQuery(context.db).execute({
    sessionId: customer.sessionId,
  });
  if (!session) {
    throw new ApiError('unauthorized', 'the session has ended');
  }
  return customer;
}
