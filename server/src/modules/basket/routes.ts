import {
  basketLineSchema,
  basketLineWireSchema,
  basketSchema,
  decodeMoneyFields,
  encodeMoneyFields,
  MAX_BASKET_LINE_COUNT,
  type Basket,
} from '@voltagora/domain';
import {z} from 'zod';
import {idempotencyHeadersSchema} from '../../http/idempotency';
import {defineRoute} from '../../http/route';
import {
  getBasket,
  mergeGuestBasket,
  removeBasketLine,
  setBasketLine,
} from './service';

const lineParamsSchema = basketLineWireSchema.pick({productId: true});

function encodeBasket(basket: Basket): z.input<typeof basketSchema> {
  return {...basket, lines: basket.lines.map(encodeMoneyFields)};
}

export const basketRoutes = [
  defineRoute({
    method: 'get',
    path: '/basket',
    summary: 'Get the account basket',
    auth: 'customer',
    response: basketSchema,
    handle: ({context, customer}) =>
      getBasket(context.db, customer.userId).then(encodeBasket),
  }),
  defineRoute({
    method: 'post',
    path: '/basket/merge',
    summary: 'Add a guest basket to the account basket, once for each key',
    auth: 'customer',
    headers: idempotencyHeadersSchema,
    body: z.object({
      lines: z.array(basketLineSchema).max(MAX_BASKET_LINE_COUNT),
    }),
    response: basketSchema,
    handle: ({context, customer, headers, body}) =>
      mergeGuestBasket(
        context,
        customer.userId,
        headers['idempotency-key'],
        body.lines,
      ).then(encodeBasket),
  }),
  defineRoute({
    method: 'put',
    path: '/basket/lines/:productId',
    summary: 'Set a line; with existingOnly, a missing line is not created',
    auth: 'customer',
    params: lineParamsSchema,
    body: basketLineWireSchema
      .omit({productId: true})
      .extend({existingOnly: z.boolean().default(false)})
      .transform(wire => decodeMoneyFields(wire, ['priceAtAdd'])),
    response: basketSchema,
    handle: ({context, customer, params, body}) =>
      setBasketLine(context, customer.userId, {...params, ...body}).then(
        encodeBasket,
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/basket/lines/:productId',
    summary: 'Remove a line, if the basket has it',
    auth: 'customer',
    params: lineParamsSchema,
    response: basketSchema,
    handle: ({context, customer, params}) =>
      removeBasketLine(context, customer.userId, params.productId).then(
        encodeBasket,
      ),
  }),
];
