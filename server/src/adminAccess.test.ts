import {expect, it} from 'vitest';
import {listRoutes} from './modules/registry';
import {registerCustomer} from './testing/customerFixtures';
import {startServerForFile} from './testing/serverLifecycle';

const adminRoutes = listRoutes().filter(({path}) => path.startsWith('/admin/'));

const server = await startServerForFile();
const customer = await registerCustomer(server);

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
