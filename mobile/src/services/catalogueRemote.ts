import {cataloguePageSchema, productLookupSchema} from '@voltagora/domain';
import type {CatalogueRemote} from '../sync/types';
import type {SendRequest} from './httpClient';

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
    fetchPage: ({since, cursor}, signal) =>
      sendRequest({
        method: 'GET',
        route: '/catalogue',
        query: {since, cursor},
        schema: cataloguePageSchema,
        signal,
      }),
    fetchProductsByIds: ids =>
      sendRequest({...lookupRequest, query: {ids: ids.join(',')}}),
    fetchProductsByCode: code => sendRequest({...lookupRequest, query: {code}}),
  };
}
