import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import {decodeMoneyFields, euroPriceSchema} from './money';

export const MAX_ALERT_COUNT = 50;

export const priceAlertSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    baselinePrice: euroPriceSchema,
    createdAt: instantSchema,
    lastNotifiedPrice: euroPriceSchema.nullable(),
    active: z.boolean(),
  })
  .transform(wire =>
    decodeMoneyFields(wire, ['baselinePrice', 'lastNotifiedPrice']),
  );
export type PriceAlert = z.output<typeof priceAlertSchema>;

/** Response of `GET /alerts`. */
export const priceAlertListSchema = z.object({
  alerts: z.array(priceAlertSchema),
});
