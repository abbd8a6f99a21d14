import Ajv from 'ajv/dist/2020';
import {expect, it} from 'vitest';
import {registerCustomer} from '../../testing/customerFixtures';
import {buildOrderRequest, placeTestOrder} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import {listRoutes} from '../registry';

const ajv = new Ajv({validateFormats: false});

const server = await startServerForFile();
const document = (await server.api.get('/openapi.json').expect(200)).body;

function listSchemaErrors({content}, value) {
  const validateValue = ajv.compile(content['application/json'].schema);
  validateValue(value);
  return validateValue.errors ?? [];
}

it('describes every route, with its path parameters and valid schemas', () => {
  const operationIds = new Set();
  for (const {method, path} of listRoutes()) {
    const {operationId, parameters, requestBody, responses} =
      document.paths[path.replace(/:(\w+)/g, '{$1}')][method];
    operationIds.add(operationId);
    expect(
      parameters
        .filter(parameter => parameter.in === 'path' && parameter.required)
        .map(({name}) => `:${name}`),
    ).toEqual(path.match(/:\w+/g) ?? []);
    for (const message of [requestBody, ...Object.values(responses)]) {
      expect(() =>
        ajv.compile(message?.content?.['application/json']?.schema ?? {}),
      ).not.toThrow();
    }
  }
  expect(operationIds.size).toBe(listRoutes().length);
  expect(document.servers).toEqual([{url: server.url}]);
});

it('matches real requests and responses', async () => {
  const product = await saveProduct(server.context, {specs: {RAM: '8 GB'}});
  const order = await placeTestOrder(await registerCustomer(server), [product]);
  const {requestBody, responses} = document.paths['/orders'].post;
  expect(listSchemaErrors(requestBody, buildOrderRequest([product]))).toEqual(
    [],
  );
  expect(
    listSchemaErrors(requestBody, buildOrderRequest([{...product, qty: 11}])),
  ).not.toEqual([]);
  expect(listSchemaErrors(responses[201], order)).toEqual([]);
  for (const path of [
    '/catalogue',
    '/retailer',
    '/admin/products',
    '/admin/orders',
  ]) {
    const {body} = await server.admin.get(path).expect(200);
    expect(
      listSchemaErrors(document.paths[path].get.responses[200], body),
    ).toEqual([]);
  }
});
