import {encodeMoneyFields, priceHistorySchema} from '@voltagora/domain';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {getPriceHistory} from './service';

export const priceRoutes = [
  defineRoute({
    method: 'get',
    path: '/products/:id/price-history',
    summary: "Get a product's effective prices of the last 90 days",
    auth: 'none',
    params: idParamsSchema,
    response: priceHistorySchema,
    async handle({context, params}) {
      const points = await getPriceHistory(
        context.db,
        params.id,
        context.getNow(),
      );
      return {points: points.map(encodeMoneyFields)};
    },
  }),
];
