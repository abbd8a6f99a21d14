import {priceHistorySchema, type PricePoint} from '@voltagora/domain';
import {baseApi} from './baseApi';

export const priceHistoryApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // `priceCents` is only part of the cache key, so that a price change repeats the request.
    getPriceHistory: build.query<
      {points: PricePoint[]},
      {productId: string; priceCents: number}
    >({
      query: ({productId}) => ({
        method: 'GET',
        route: '/products/:productId/price-history',
        pathParameters: {productId},
        schema: priceHistorySchema,
      }),
    }),
  }),
});

export const {useGetPriceHistoryQuery} = priceHistoryApi;
