import {cataloguePageSchema, type CataloguePage} from '@voltagora/domain';
import type {TestServer} from './testServer';

export async function getCataloguePage(
  server: TestServer,
  query: {since?: string; cursor?: string} = {},
): Promise<CataloguePage> {
  const {body} = await server.api.get('/catalogue').query(query).expect(200);
  return cataloguePageSchema.parse(body);
}

/** Returns every page of one sync. */
export async function getCataloguePages(
  server: TestServer,
  since?: string,
): Promise<CataloguePage[]> {
  const pages: CataloguePage[] = [];
  let cursor: string | undefined;
  do {
    const page = await getCataloguePage(server, {since, cursor});
    pages.push(page);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}

export async function getRevision(server: TestServer): Promise<string> {
  return (await getCataloguePage(server)).updatedAt;
}

export function setPrice(server: TestServer, productId: string, price: number) {
  return server.admin
    .patch(`/admin/products/${productId}`)
    .send({price})
    .expect(200);
}

export function postOffer(
  server: TestServer,
  productId: string,
  overrides: object = {},
) {
  return server.admin.post('/admin/web-offers').send({
    productId,
    title: 'Offer',
    offerPrice: 80,
    validUntil: '2999-01-01',
    ...overrides,
  });
}
