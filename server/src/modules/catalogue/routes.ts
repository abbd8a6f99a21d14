import {cataloguePageSchema} from '@voltagora/domain';
import {z} from 'zod';
import {ContentReply} from '../../http/replies';
import {defineRoute} from '../../http/route';
import {readCataloguePage} from './service';
import {syncCursorSchema} from './syncCursor';

export const catalogueRoutes = [
  defineRoute({
    method: 'get',
    path: '/catalogue',
    summary:
      'Get one page of the catalogue, or of its changes since a revision',
    auth: 'none',
    query: z.object({
      since: z.iso
        .datetime({offset: true})
        .transform(text => new Date(text))
        .optional(),
      cursor: syncCursorSchema.optional(),
    }),
    response: cataloguePageSchema,
    handle: async ({context, query}) =>
      new ContentReply(
        'application/json',
        await readCataloguePage(context, query),
      ),
  }),
];
