import type {ServerContext} from '../../context';
import {verifyAccessToken, type Customer} from './accessToken';

/** Returns the customer of `accessToken`, or throws 401 `unauthorized`. */
export function authenticateCustomer(
  context: ServerContext,
  accessToken: string,
): Promise<Customer> {
  return verifyAccessToken(context, accessToken);
}
