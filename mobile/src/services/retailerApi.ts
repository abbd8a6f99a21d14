import {retailerSchema, type Retailer} from '@voltagora/domain';
import {baseApi} from './baseApi';

export const retailerApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getRetailer: build.query<Retailer, void>({
      query: () => ({
        method: 'GET',
        route: '/retailer',
        schema: retailerSchema,
      }),
    }),
  }),
});

export const {useGetRetailerQuery} = retailerApi;
