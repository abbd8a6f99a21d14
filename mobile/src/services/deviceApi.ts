import {pushMessageListSchema, type PushMessage} from '@voltagora/domain';
import {baseApi} from './baseApi';

export const deviceApi = baseApi.injectEndpoints({
  endpoints: build => ({
    registerDevice: build.mutation<null, {pushEnabled: boolean}>({
      query: ({pushEnabled}) => ({
        auth: 'device',
        method: 'PUT',
        route: '/device',
        body: {pushEnabled},
      }),
    }),
    fetchMessages: build.mutation<{notifications: PushMessage[]}, void>({
      query: () => ({
        auth: 'deviceOnly',
        method: 'GET',
        route: '/notifications',
        schema: pushMessageListSchema,
      }),
    }),
    acknowledgeMessages: build.mutation<null, string[]>({
      query: ids => ({
        auth: 'deviceOnly',
        method: 'POST',
        route: '/notifications/ack',
        body: {ids},
      }),
    }),
  }),
});
