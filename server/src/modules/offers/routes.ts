import {decodeMoneyFields, webOfferWireSchema} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {calendarDateSchema, idParamsSchema} from '../../http/validation';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {adminOfferSchema, listOffers} from './queries';
import {createWebOffer, deleteWebOffer} from './service';

export const offerRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/web-offers',
    summary: 'List running and scheduled web offers',
    auth: 'admin',
    response: z.object({webOffers: z.array(adminOfferSchema)}),
    handle: async ({context}) => ({
      webOffers: await listOffers(context.db, context.getNow()),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/web-offers',
    summary: 'Publish a web offer, or schedule it for validFrom',
    auth: 'admin',
    body: webOfferWireSchema
      .pick({productId: true, title: true, offerPrice: true})
      .extend({
        validUntil: calendarDateSchema,
        validFrom: calendarDateSchema.nullish(),
      })
      .strict(),
    response: adminOfferSchema,
    status: 201,
    handle: ({context, body}) =>
      writeCatalogue(context, write =>
        createWebOffer(write, decodeMoneyFields(body, ['offerPrice'])),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/web-offers/:id',
    summary: 'End or cancel a web offer',
    auth: 'admin',
    params: idParamsSchema,
    handle: ({context, params}) =>
      writeCatalogue(context, write => deleteWebOffer(write, params.id)),
  }),
];
