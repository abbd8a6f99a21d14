import {
  createTextSchema,
  idSchema,
  orderSchema,
  orderStatusSchema,
} from '@voltagora/domain';
import {z} from 'zod';

export const orderCursorSchema = z
  .string()
  .regex(/^\d{1,15}$/, 'must be the nextCursor of an earlier page');

export const trackingChangeSchema = z.object({
  trackingNumber: createTextSchema(100),
  courierId: idSchema.optional(),
});

export const statusChangeSchema = trackingChangeSchema
  .partial()
  .extend({status: orderStatusSchema});

/** An `Order` with what the retailer needs to fulfil it. */
export const adminOrderSchema = orderSchema.in.extend({
  lines: z.array(
    orderSchema.in.shape.lines.element.in.extend({code: z.string()}),
  ),
  customerEmail: z.string().nullable(),
});
