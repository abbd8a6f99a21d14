import {Readable} from 'node:stream';
import {json} from 'node:stream/consumers';
import {errorResponseSchema, httpUrlSchema} from '@voltagora/domain';
import axios, {type AxiosError, type AxiosInstance} from 'axios';
import {CliError} from './CliError';

export type ApiClient = AxiosInstance;

async function convertError(
  {response, code, message}: AxiosError,
  apiUrl: string,
): Promise<CliError> {
  if (!response) {
    return new CliError(
      'unavailable',
      `no response from API_URL ${apiUrl}: ${message || code}`,
    );
  }
  const {status, data} = response;
  const body =
    data instanceof Readable ? await json(data).catch(() => null) : data;
  const error = errorResponseSchema.safeParse(body).data?.error;
  if (!error) {
    return new CliError(
      'unavailable',
      `API_URL ${apiUrl} answered ${status} without an API error; check the address and any proxy`,
    );
  }
  if (status === 401) {
    return new CliError(
      'unauthorized',
      `${error.message}; check ADMIN_API_KEY`,
      error,
    );
  }
  return new CliError(
    status >= 500 ? 'unavailable' : 'refused',
    error.message,
    error,
  );
}

/** The client rejects with a CliError. */
export function createApiClient(environment: NodeJS.ProcessEnv): ApiClient {
  const apiUrl =
    environment.API_URL || `http://localhost:${environment.PORT || 4000}`;
  if (!httpUrlSchema.safeParse(apiUrl).success) {
    throw new CliError('usage', 'API_URL must be an http or https URL');
  }
  if (!environment.ADMIN_API_KEY) {
    throw new CliError(
      'usage',
      'ADMIN_API_KEY must be set, in the environment or in .env',
    );
  }
  const client = axios.create({
    baseURL: apiUrl,
    headers: {Authorization: `Bearer ${environment.ADMIN_API_KEY}`},
    // A redirect would turn a change into a GET.
    maxRedirects: 0,
  });
  client.interceptors.response.use(null, async (error: AxiosError) => {
    throw await convertError(error, apiUrl);
  });
  return client;
}
