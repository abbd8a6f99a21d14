import {categorySchema} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {
  createCategory,
  deleteCategory,
  listCategories,
  updateCategory,
} from './service';

const {name, parentId, sort, imageUrl} = categorySchema.shape;
const categoryInputSchema = z.strictObject({
  name: name.regex(
    /^[^>]*$/,
    'must not contain >, which separates the names of a category path',
  ),
  parentId,
  sort,
  imageUrl,
});

export const categoryRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/categories',
    summary: 'List categories',
    auth: 'admin',
    response: z.object({categories: z.array(categorySchema)}),
    handle: async ({context: {db, config}}) => ({
      categories: await listCategories(db, config.publicUrl),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/categories',
    summary: 'Create a category',
    auth: 'admin',
    body: categoryInputSchema.extend({
      parentId: parentId.default(null),
      sort: sort.default(0),
      imageUrl: imageUrl.default(null),
    }),
    response: categorySchema,
    status: 201,
    handle: ({context, body}) =>
      writeCatalogue(context, write => createCategory(write, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/categories/:id',
    summary: 'Rename, move, reorder or illustrate a category',
    auth: 'admin',
    params: idParamsSchema,
    body: categoryInputSchema.partial(),
    response: categorySchema,
    handle: ({context, params, body}) =>
      writeCatalogue(context, write => updateCategory(write, params.id, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/categories/:id',
    summary: 'Delete an empty category',
    auth: 'admin',
    params: idParamsSchema,
    handle: ({context, params}) =>
      writeCatalogue(context, write => deleteCategory(write, params.id)),
  }),
];
