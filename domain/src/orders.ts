import {z} from 'zod';
import {addressSchema, contactSchema, invoiceDetailsSchema} from './account';
import {MAX_BASKET_LINE_COUNT, qtySchema} from './basket';
import {idSchema, instantSchema} from './fields';
import {
  decodeMoneyFields,
  encodeMoneyFields,
  euroAmountSchema,
  euroPriceSchema,
} from './money';
import {orderStatusSchema} from './orderStatus';

export const documentTypeSchema = z.enum(['receipt', 'invoice']);
export type DocumentType = z.output<typeof documentTypeSchema>;

/** Value of the `Idempotency-Key` header. */
export const idempotencyKeySchema = z
  .string()
  .regex(/^[!-~]{1,200}$/, 'must be 1 to 200 printable ASCII characters');

const orderLineWireSchema = z.object({
  productId: idSchema,
  name: z.string(),
  qty: qtySchema,
  unitPrice: euroPriceSchema,
});

const orderRequestBaseSchema = z.object({
  lines: z
    .array(
      orderLineWireSchema
        .omit({name: true})
        .transform(wire => decodeMoneyFields(wire, ['unitPrice'])),
    )
    .min(1)
    .max(MAX_BASKET_LINE_COUNT)
    .refine(
      lines => new Set(lines.map(line => line.productId)).size === lines.length,
      'must not repeat a productId',
    ),
  address: addressSchema,
  paymentMethod: z.literal('cod'),
  /** Defaults to the account's name and phone. */
  recipient: contactSchema.optional(),
});

/** Body of `POST /orders`. */
export const orderRequestSchema = z.discriminatedUnion('documentType', [
  orderRequestBaseSchema.extend({
    documentType: z.literal('receipt'),
    invoice: z.null().default(null),
  }),
  orderRequestBaseSchema.extend({
    documentType: z.literal('invoice'),
    invoice: invoiceDetailsSchema,
  }),
]);
export type OrderRequest = z.output<typeof orderRequestSchema>;

export function encodeOrderRequest(
  request: OrderRequest,
): z.input<typeof orderRequestSchema> {
  return {...request, lines: request.lines.map(encodeMoneyFields)};
}

export const orderSchema = z
  .object({
    id: idSchema,
    number: z.string(),
    /** Null once the account is deleted. */
    userId: idSchema.nullable(),
    createdAt: instantSchema,
    lines: z.array(
      orderLineWireSchema.transform(wire =>
        decodeMoneyFields(wire, ['unitPrice']),
      ),
    ),
    subtotal: euroAmountSchema,
    deliveryFee: euroAmountSchema,
    codFee: euroAmountSchema,
    total: euroAmountSchema,
    paymentMethod: z.literal('cod'),
    documentType: documentTypeSchema,
    invoice: invoiceDetailsSchema.nullable(),
    address: addressSchema,
    recipient: contactSchema,
    status: orderStatusSchema,
    trackingNumber: z.string().nullable(),
    trackingUrl: z.string().nullable(),
    courierName: z.string().nullable(),
    statusHistory: z.array(
      z.object({status: orderStatusSchema, at: instantSchema}),
    ),
  })
  .transform(wire =>
    decodeMoneyFields(wire, ['subtotal', 'deliveryFee', 'codFee', 'total']),
  );
export type Order = z.output<typeof orderSchema>;
export type OrderLine = Order['lines'][number];

export function encodeOrder(order: Order): z.input<typeof orderSchema> {
  return {
    ...encodeMoneyFields(order),
    lines: order.lines.map(encodeMoneyFields),
  };
}

/** Response of `GET /orders`. */
export const orderPageSchema = z.object({
  orders: z.array(orderSchema),
  nextCursor: z.string().nullable(),
});
export type OrderPage = z.output<typeof orderPageSchema>;

/** `details` of a 409 `price_changed`. */
export const priceChangedDetailsSchema = z.object({
  lines: z.array(
    z
      .object({
        productId: idSchema,
        expectedPrice: euroPriceSchema,
        currentPrice: euroPriceSchema,
      })
      .transform(wire =>
        decodeMoneyFields(wire, ['expectedPrice', 'currentPrice']),
      ),
  ),
});
export type ChangedPriceLine = z.output<
  typeof priceChangedDetailsSchema
>['lines'][number];

/** `details` of a 409 `product_unavailable`. */
export const productUnavailableDetailsSchema = z.object({
  lines: z.array(z.object({productId: idSchema})),
});
