import {
  encodeMoneyFields,
  priceAlertListSchema,
  priceAlertSchema,
  type PriceAlert,
} from '@voltagora/domain';
import {baseApi, type ApiRequest} from './baseApi';

export type AlertOwner = 'guest' | 'account';

interface AlertKey {
  owner: AlertOwner;
  productId: string;
}

// A request with the Bearer token attaches the device, and its guest alerts, to the account.
const AUTH_BY_OWNER: Record<AlertOwner, ApiRequest['auth']> = {
  guest: 'deviceOnly',
  account: 'device',
};
const ALERT_ROUTE = '/alerts/:productId';

export const alertsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because a query could share the response of a request that preceded an edit.
    fetchAlerts: build.mutation<{alerts: PriceAlert[]}, AlertOwner>({
      query: owner => ({
        auth: AUTH_BY_OWNER[owner],
        method: 'GET',
        route: '/alerts',
        schema: priceAlertListSchema,
      }),
    }),
    putAlert: build.mutation<
      PriceAlert,
      AlertKey & {baselinePriceCents: number}
    >({
      query: ({owner, productId, baselinePriceCents}) => ({
        auth: AUTH_BY_OWNER[owner],
        method: 'PUT',
        route: ALERT_ROUTE,
        pathParameters: {productId},
        body: encodeMoneyFields({baselinePriceCents}),
        schema: priceAlertSchema,
      }),
    }),
    deleteAlert: build.mutation<null, AlertKey>({
      query: ({owner, productId}) => ({
        auth: AUTH_BY_OWNER[owner],
        method: 'DELETE',
        route: ALERT_ROUTE,
        pathParameters: {productId},
      }),
    }),
  }),
});
