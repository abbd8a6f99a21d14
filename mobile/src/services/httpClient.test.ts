import {afterEach, expect, it, jest} from '@jest/globals';
import axios, {type AxiosAdapter} from 'axios';
import {z} from 'zod';
import {createFakePlatformServices} from '../../../dev/fakes/createFakePlatformServices';
import {createHttpClient} from './httpClient';

const REQUEST = {
  method: 'GET',
  route: '/orders/:id',
  pathParameters: {id: 'a/b'},
  query: {code: 'private text'},
  schema: z.object({id: z.string()}),
} as const;
const defaultAdapter = axios.defaults.adapter;

function createClient(adapter: AxiosAdapter) {
  axios.defaults.adapter = adapter;
  const platform = createFakePlatformServices();
  return {
    sendRequest: createHttpClient(platform),
    crashReporter: platform.crashReporter,
  };
}

function createResponder(status: number, data: string): AxiosAdapter {
  return async config => ({config, status, data, statusText: '', headers: {}});
}

afterEach(() => {
  axios.defaults.adapter = defaultAdapter;
  jest.useRealTimers();
});

it('encodes path parameters and decodes the body', async () => {
  const adapter = jest.fn(createResponder(200, '{"id":"7"}'));
  await expect(createClient(adapter).sendRequest(REQUEST)).resolves.toEqual({
    id: '7',
  });
  expect(adapter.mock.calls[0]![0].url).toBe('/orders/a%2Fb');
});

it.each([200, 401, 502])(
  'rejects HTML with status %d as invalid_response',
  async status => {
    const {sendRequest} = createClient(
      createResponder(status, '<html>Log in</html>'),
    );
    for (const schema of [REQUEST.schema, undefined]) {
      await expect(sendRequest({...REQUEST, schema})).rejects.toMatchObject({
        code: 'invalid_response',
      });
    }
  },
);

it('reports a failed call as method, route template and status only', async () => {
  const {sendRequest, crashReporter} = createClient(
    createResponder(
      404,
      '{"error":{"code":"not_found","message":"no order a/b"}}',
    ),
  );
  await expect(sendRequest(REQUEST)).rejects.toMatchObject({code: 'not_found'});
  expect(crashReporter.failedCalls).toEqual([
    {method: 'GET', routeTemplate: '/orders/:id', status: 404},
  ]);
});

it('times out after 15 s', async () => {
  jest.useFakeTimers();
  const {sendRequest} = createClient(
    ({signal}) =>
      new Promise((_resolve, reject) =>
        signal!.addEventListener!('abort', reject),
      ),
  );
  const onError = jest.fn();
  sendRequest(REQUEST).catch(onError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(
    expect.objectContaining({code: 'network_error'}),
  );
});
