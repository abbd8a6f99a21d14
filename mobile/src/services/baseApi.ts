import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import {DEVICE_TOKEN_HEADER} from '@voltagora/domain';
import type {AppServices} from '../runtime';
import type {HttpRequest} from './httpClient';

export interface ApiRequest extends HttpRequest {
  /**
   * `customer` sends the Bearer token, and `deviceOnly` the device token. `device` sends the
   * device token, and the Bearer token when signed in.
   */
  auth?: 'customer' | 'device' | 'deviceOnly';
}

const sendApiRequest: BaseQueryFn<ApiRequest> = async (
  {auth, ...request},
  {extra, signal},
) => {
  const {sendRequest, sessionTokens, deviceTokens} = extra as AppServices;
  const sendWithHeaders = async (
    headers: Record<string, string>,
  ): Promise<unknown> =>
    sendRequest({
      ...request,
      signal,
      headers: {
        ...request.headers,
        ...headers,
        ...((auth === 'device' || auth === 'deviceOnly') && {
          [DEVICE_TOKEN_HEADER]: await deviceTokens.getToken(),
        }),
      },
    });
  try {
    const isAuthorized =
      auth === 'customer' || (auth === 'device' && sessionTokens.hasSession());
    const data = await (isAuthorized
      ? sessionTokens.runAuthorized(sendWithHeaders)
      : sendWithHeaders({}));
    return {data: data ?? null};
  } catch (error) {
    return {error};
  }
};

/** Each `<area>Api.ts` injects its endpoints here. `unwrap()` rejects with the ApiError. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Options for a mutation started outside a component, whose result would otherwise stay in the store. */
export const UNTRACKED = {track: false};
