import {
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  type ErrorCode,
} from '@voltagora/domain';
import axios, {type AxiosResponse} from 'axios';
import type {z} from 'zod';
import type {PlatformServices} from '../platform';
import {ApiError} from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpRequest<Result = unknown> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A template such as `/orders/:id`; the only part of the URL that is ever logged. */
  route: string;
  pathParameters?: Record<string, string>;
  query?: Record<string, string | null | undefined>;
  headers?: Record<string, string>;
  body?: unknown;
  /** Decodes the response body. Without it, the response must be 204. */
  schema?: z.ZodType<Result>;
  signal?: AbortSignal;
}

/** Rejects with an ApiError. */
export type SendRequest = <Result = void>(
  request: HttpRequest<Result>,
) => Promise<Result>;

function formatRequestPath({
  route,
  pathParameters = {},
}: Pick<HttpRequest, 'route' | 'pathParameters'>): string {
  return route.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(pathParameters[name] ?? ''),
  );
}

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(HTTP_STATUS_BY_ERROR_CODE, code);
}

// A body outside the contract, such as a captive portal's page, is `invalid_response` at any status.
function decodeResponse<Result>(
  {status, data}: AxiosResponse<unknown>,
  schema: z.ZodType<Result> | undefined,
): Result {
  if (status >= 400) {
    const error = errorResponseSchema.safeParse(data).data?.error;
    throw error && isErrorCode(error.code)
      ? new ApiError(error.code, status, error.details)
      : new ApiError('invalid_response', status);
  }
  const parsed = schema?.safeParse(data);
  if (parsed ? !parsed.success : status !== 204) {
    throw new ApiError('invalid_response', status);
  }
  return parsed?.data as Result;
}

export function createHttpClient({
  config,
  crashReporter,
}: Pick<PlatformServices, 'config' | 'crashReporter'>): SendRequest {
  const client = axios.create({baseURL: config.apiUrl, validateStatus: null});

  async function fetchResponse(
    request: HttpRequest,
  ): Promise<AxiosResponse<unknown>> {
    // axios's own `timeout` is a total on Android but an idle time on iOS.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abortRequest);
    if (request.signal?.aborted) {
      abortRequest();
    }
    try {
      return await client.request<unknown>({
        method: request.method,
        url: formatRequestPath(request),
        params: request.query,
        headers: request.headers,
        data: request.body,
        signal: controller.signal,
      });
    } catch {
      throw new ApiError(
        request.signal?.aborted ? 'cancelled' : 'network_error',
      );
    } finally {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async request => {
    try {
      return decodeResponse(await fetchResponse(request), request.schema);
    } catch (error) {
      if (error instanceof ApiError && error.code !== 'cancelled') {
        crashReporter.reportFailedCall({
          method: request.method,
          routeTemplate: request.route,
          status: error.status,
        });
      }
      throw error;
    }
  };
}
