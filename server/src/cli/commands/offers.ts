import {MAX_PRODUCT_LOOKUP_IDS, type ProductWire} from '@voltagora/domain';
import type {z} from 'zod';
import type {adminOfferSchema} from '../../modules/offers/queries';
import {
  defineParameter,
  type CommandGroup,
  type CommandRequest,
} from '../command';
import {formatTable} from '../output';
import {parseDecimal, resolveProductId} from '../values';

async function formatOffers(
  {webOffers}: {webOffers: z.input<typeof adminOfferSchema>[]},
  {client}: CommandRequest,
): Promise<string> {
  const pendingIds = [...new Set(webOffers.map(offer => offer.productId))];
  const productsById = new Map<string, ProductWire>();
  while (pendingIds.length > 0) {
    const {data} = await client.get<{products: ProductWire[]}>('/products', {
      params: {ids: pendingIds.splice(0, MAX_PRODUCT_LOOKUP_IDS).join(',')},
    });
    data.products.forEach(product => productsById.set(product.id, product));
  }
  return formatTable(
    webOffers.map(offer => ({...productsById.get(offer.productId), ...offer})),
    [
      'id',
      'code',
      'title',
      'price',
      'offerPrice',
      'startsAt',
      'validUntil',
      'status',
    ],
  );
}

export const offerCommands: CommandGroup = {
  name: 'offers',
  description: 'publish, schedule and end web offers',
  commands: [
    {
      name: 'list',
      description: 'list running and scheduled offers',
      route: 'GET /admin/web-offers',
      formatResult: formatOffers,
    },
    {
      name: 'create',
      description: 'publish an offer, or schedule it with --from',
      route: 'POST /admin/web-offers',
      parameters: [
        defineParameter(
          '<code>',
          'productId',
          'the product code',
          resolveProductId,
        ),
        defineParameter(
          '--title <text>',
          'title',
          'the headline that shoppers see',
        ),
        defineParameter(
          '--price <eur>',
          'offerPrice',
          'the offer price',
          parseDecimal,
        ),
        defineParameter('--until <yyyy-mm-dd>', 'validUntil', 'the last day'),
        defineParameter(
          '--from <yyyy-mm-dd>',
          'validFrom',
          'the first day (default: now)',
        ),
      ],
      requiredFields: ['title', 'offerPrice', 'validUntil'],
    },
    {
      name: 'delete',
      description: 'end or cancel an offer',
      route: 'DELETE /admin/web-offers/:id',
      parameters: [defineParameter('<id>', 'id', 'the id in "offers list"')],
    },
  ],
};
