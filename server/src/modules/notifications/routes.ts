import {idSchema, pushMessageListSchema} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {deviceHeadersSchema, getTokenHash} from '../devices/deviceToken';
import {
  acknowledgeMessages,
  listPendingMessages,
  MAX_MESSAGE_BATCH_SIZE,
} from './service';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the device's unacknowledged messages, oldest first",
    auth: 'none',
    headers: deviceHeadersSchema,
    response: pushMessageListSchema,
    async handle({context, headers}) {
      const pendingMessages = await listPendingMessages(
        context.db,
        getTokenHash(headers),
      );
      return {notifications: pendingMessages.map(({message}) => message)};
    },
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/ack',
    summary: "Remove messages from the device's queue",
    auth: 'none',
    headers: deviceHeadersSchema,
    body: z.object({ids: z.array(idSchema).max(MAX_MESSAGE_BATCH_SIZE)}),
    handle: ({context, headers, body}) =>
      acknowledgeMessages(context, getTokenHash(headers), body.ids),
  }),
];
