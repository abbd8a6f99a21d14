import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import {euroPriceSchema} from './money';
import {orderStatusSchema} from './orderStatus';

export const DEVICE_TOKEN_HEADER = 'X-Device-Token';

export const deviceTokenSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, 'must be 64 lowercase hex characters');

const messageBaseSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});

export const pushMessageSchema = z.discriminatedUnion('type', [
  messageBaseSchema.extend({
    type: z.literal('price_drop'),
    data: z.object({productId: idSchema, price: euroPriceSchema}),
  }),
  messageBaseSchema.extend({
    type: z.literal('order_status'),
    data: z.object({orderId: idSchema, status: orderStatusSchema}),
  }),
  messageBaseSchema.extend({
    type: z.literal('new_offers'),
    data: z.object({offerCount: z.int()}),
  }),
  messageBaseSchema.extend({
    type: z.literal('newsletter'),
    data: z.object({issueId: idSchema}),
  }),
]);
export type PushMessage = z.output<typeof pushMessageSchema>;

/** Response of `GET /notifications`: unacknowledged messages, oldest first. */
export const pushMessageListSchema = z.object({
  notifications: z.array(pushMessageSchema),
});
