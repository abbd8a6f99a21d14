import {randomBytes, randomUUID} from 'node:crypto';
import {z} from 'zod';
import type {Route} from '../http/route';
import {registerCustomer} from './customerFixtures';
import {placeTestOrder, TEST_ADDRESS, TEST_INVOICE} from './orderFixtures';
import {saveProduct} from './productFixtures';
import type {TestServer} from './testServer';

export interface SampleRequest {
  params?: object;
  query?: object;
  headers: object;
  body?: unknown;
}

const VALUES_BY_FORMAT = {
  date: '2999-01-01',
  'date-time': '2020-01-01T00:00:00.000Z',
};

/** Sets every property: to the entry of its name in `valuesByField`, or else by its type. */
function buildValue(schema, valuesByField, field = '') {
  const [variant = schema] = schema.anyOf ?? schema.oneOf ?? [];
  const knownValue =
    valuesByField[field] ??
    variant.const ??
    variant.enum?.[0] ??
    VALUES_BY_FORMAT[variant.format];
  if (knownValue !== undefined) {
    return knownValue;
  }
  switch ([variant.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(
          variant.properties ?? {key: variant.additionalProperties},
        ).map(([key, property]) => [
          key,
          buildValue(property, valuesByField, key),
        ]),
      );
    case 'array':
      return [buildValue(variant.items, valuesByField, field)];
    case 'string':
      return /url/i.test(field)
        ? 'https://shop.example/{trackingNumber}'
        : randomBytes(6).toString('hex');
    case 'boolean':
      return true;
    case 'null':
      return null;
    default:
      return 10;
  }
}

function buildInput(schema: z.ZodType | undefined, valuesByField) {
  return (
    schema && buildValue(z.toJSONSchema(schema, {io: 'input'}), valuesByField)
  );
}

/** Returns a request that passes the schemas of `route` and names records that exist. */
export async function createSampleRequest(
  server: TestServer,
  route: Route,
  routes: readonly Route[],
): Promise<SampleRequest> {
  const customer = await registerCustomer(server);
  const product = await saveProduct(server.context);
  const valuesByField = {
    ...TEST_ADDRESS,
    ...TEST_INVOICE,
    id: product.id,
    productId: product.id,
    categoryId: product.categoryId,
    parentId: product.categoryId,
    relatedIds: [product.id],
    alternativeIds: [product.id],
    ids: route.path === '/products' ? product.id : ['1'],
    unitPrice: product.priceCents / 100,
    email: customer.user.email,
    phone: customer.user.phone,
    password: customer.password,
    currentPassword: customer.password,
    newPassword: customer.password,
    refreshToken: customer.refreshToken,
    code: route.path.startsWith('/auth') ? '12345678' : undefined,
    status: 'confirmed',
    validFrom: VALUES_BY_FORMAT.date,
    cursor: '1',
    latest: '1.0.0',
    minimum: '1.0.0',
    'idempotency-key': randomUUID(),
    'x-device-token': randomBytes(32).toString('hex'),
  };

  async function createRecord(path: string) {
    const {body} = routes.find(
      other => other.method === 'post' && other.path === path,
    )!;
    return (
      await server.admin
        .post(path)
        .send(buildInput(body, valuesByField))
        .expect(201)
    ).body.id;
  }

  if (route.path.includes('/orders/:id')) {
    valuesByField.id = (await placeTestOrder(customer, [product])).id;
    valuesByField.courierId = await createRecord('/admin/couriers');
  } else if (/^\/admin\/.*\/:id$/.test(route.path)) {
    valuesByField.id = await createRecord(route.path.replace('/:id', ''));
  }
  const token =
    route.auth === 'admin'
      ? server.context.config.adminApiKey
      : customer.accessToken;
  return {
    params: buildInput(route.params, valuesByField),
    query: buildInput(route.query, valuesByField),
    headers: {
      ...buildInput(route.headers, valuesByField),
      authorization: `Bearer ${token}`,
    },
    body: buildInput(route.body ?? route.deferredBody, valuesByField),
  };
}
