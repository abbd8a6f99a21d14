import {afterAll, beforeAll, expect, it} from 'vitest';
import {listRoutes} from './modules/registry';
import {registerCustomer, type TestCustomer} from './testing/customerFixtures';
import {startTestServer, type TestServer} from './testing/testServer';

const adminRoutes = listRoutes().filter(({path}) => path.startsWith('/admin/'));

let server: TestServer;
let customer: TestCustomer;
beforeAll(async () => {
  server = await startTestServer();
  customer = await registerCustomer(server);
});
afterAll(() => server.close());

it('serves every admin route under /admin', () => {
  expect(adminRoutes).not.toEqual([]);
  expect(listRoutes().filter(({auth}) => auth === 'admin')).toEqual(
    adminRoutes,
  );
});

it.each(adminRoutes)(
  "$method $path refuses a missing key and a customer's token",
  async ({method, path}) => {
    for (const agent of [server.api, customer.api]) {
      const response = await agent[method](path.replace(':id', 'x')).expect(
        401,
      );
      expect(response.body.error.code).toBe('unauthorized');
    }
  },
);
