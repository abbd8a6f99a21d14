import type {Product} from '@voltagora/domain';
import {
  cataloguePageSchema,
  productLookupSchema,
  productSchema,
} from '@voltagora/domain';
import {z} from 'zod';
import {TimeSlicer} from '../catalogue/timeSlicing';
import type {CatalogueRemote} from '../sync/types';
import {ApiError} from './apiError';
import type {SendRequest} from './httpClient';

const pageEnvelopeSchema = cataloguePageSchema.extend({
  products: z.array(z.unknown()),
});

/** Validates in slices, because validating a whole page in one task would block the UI. */
async function parseProducts(
  wireProducts: readonly unknown[],
): Promise<Product[]> {
  const products: Product[] = [];
  await new TimeSlicer().visitItems(wireProducts, wireProduct => {
    const result = productSchema.safeParse(wireProduct);
    if (!result.success) {
      throw new ApiError('invalid_response', 200);
    }
    products.push(result.data);
  });
  return products;
}

/** Bypasses RTK Query, whose cache would keep a second copy of every page. */
export function createCatalogueRemote(
  sendRequest: SendRequest,
): CatalogueRemote {
  const lookupRequest = {
    method: 'GET',
    route: '/products',
    schema: productLookupSchema,
  } as const;
  return {
    fetchPage: async ({since, cursor}, signal) => {
      const page = await sendRequest({
        method: 'GET',
        route: '/catalogue',
        query: {since, cursor},
        schema: pageEnvelopeSchema,
        signal,
      });
      return {...page, products: await parseProducts(page.products)};
    },
    fetchProductsByIds: ids =>
      sendRequest({...lookupRequest, query: {ids: ids.join(',')}}),
    fetchProductsByCode: code => sendRequest({...lookupRequest, query: {code}}),
  };
}
