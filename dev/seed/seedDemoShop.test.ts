import {
  cataloguePageSchema,
  retailerSchema,
  type CataloguePage,
  type Order,
} from '@voltagora/domain';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../server/src/testing/testServer';
import {DEMO_PRODUCTS} from './catalogue/demoProducts';
import {DEMO_OFFERS} from './catalogue/highlights';
import {DEMO_ISSUES} from './newsletter/issues';
import {DEMO_RETAILER} from './retailer';
import {seedDemoDatabase} from './seedDemoShop';
import {DEMO_STORES} from './stores';
import {TEST_LOGINS, type TestLogin} from './testLogins';

let server: TestServer;
let page: CataloguePage;

async function listOrders({email, password}: TestLogin): Promise<Order[]> {
  const session = await server.api
    .post('/auth/login')
    .send({email, password})
    .expect(200);
  const response = await server.api
    .get('/orders')
    .auth(session.body.accessToken, {type: 'bearer'});
  return response.body.orders;
}

beforeAll(async () => {
  server = await startTestServer();
  server.setNow('2030-03-12T10:00:00Z');
  await seedDemoDatabase(server.context);
  page = cataloguePageSchema.parse((await server.api.get('/catalogue')).body);
});

afterAll(() => server.close());

describe('seedDemoDatabase', () => {
  it('publishes the products, stores and retailer details', async () => {
    const retailer = await server.api.get('/retailer');
    expect(page.productCount).toBe(DEMO_PRODUCTS.length);
    expect(page.stores).toHaveLength(DEMO_STORES.length);
    expect(retailerSchema.parse(retailer.body)).toEqual(DEMO_RETAILER);
  });

  it('publishes offers below a reference price that equals the list price', () => {
    expect(page.webOffers).toHaveLength(DEMO_OFFERS.length);
    for (const offer of page.webOffers) {
      const {priceCents} = DEMO_PRODUCTS.find(
        ({id}) => id === offer.productId,
      )!;
      expect(offer.referencePriceCents).toBe(priceCents);
      expect(offer.offerPriceCents).toBeLessThan(priceCents);
    }
  });

  it('publishes self-contained newsletter issues with product links', async () => {
    expect(page.newsletterIssues).toHaveLength(DEMO_ISSUES.length);
    for (const {htmlUrl} of page.newsletterIssues) {
      const {text} = await server.api.get(new URL(htmlUrl).pathname);
      expect(text.match(/voltagora:\/\/product\/p\d+/g)).toHaveLength(5);
      expect(text).not.toMatch(/<script|src="(?!data:)/);
    }
  });

  it('gives past orders to the first test login only', async () => {
    expect(await listOrders(TEST_LOGINS[0])).toMatchObject([
      {status: 'confirmed'},
      {status: 'shipped', trackingUrl: expect.stringContaining('7204519836')},
      {status: 'cancelled'},
      {status: 'delivered', documentType: 'invoice'},
    ]);
    expect(await listOrders(TEST_LOGINS[1])).toEqual([]);
  });
});
