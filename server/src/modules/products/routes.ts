import {
  createTextSchema,
  decodeMoneyFields,
  idSchema,
  MAX_PRODUCT_LOOKUP_IDS,
  productLookupSchema,
  productWireSchema,
} from '@voltagora/domain';
import {z} from 'zod';
import {defineRoute} from '../../http/route';
import {idParamsSchema} from '../../http/validation';
import {writeCatalogue} from '../catalogue/writeCatalogue';
import {getProduct, lookUpProducts, searchProducts} from './lookup';
import {createProduct, deleteProduct, updateProduct} from './service';

const lookupQuerySchema = z
  .object({
    ids: z
      .union([z.string(), z.array(z.string())])
      .transform(value =>
        [value]
          .flat()
          .flatMap(text => text.split(','))
          .filter(Boolean),
      )
      .pipe(z.array(idSchema).max(MAX_PRODUCT_LOOKUP_IDS))
      .optional()
      .describe('Comma-separated product ids'),
    code: createTextSchema(200)
      .optional()
      .describe('A product code or a barcode'),
  })
  .refine(
    ({ids, code}) => (ids === undefined) !== (code === undefined),
    'must have either ids or code',
  );

// The read-only fields are accepted and ignored, so that a client can send back what it has read.
const productChangesSchema = productWireSchema
  .partial()
  .strict()
  .transform(({id, createdAt, updatedAt, ...changes}) =>
    decodeMoneyFields(changes, ['price', 'oldPrice']),
  );

const newProductSchema = productWireSchema
  .omit({id: true, createdAt: true, updatedAt: true})
  .partial()
  .extend(
    productWireSchema.pick({
      code: true,
      name: true,
      categoryId: true,
      price: true,
    }).shape,
  )
  .strict()
  .transform(wire => decodeMoneyFields(wire, ['price', 'oldPrice']));

export const productRoutes = [
  defineRoute({
    method: 'get',
    path: '/products',
    summary: 'Get products and their running offers by ids, code or barcode',
    auth: 'none',
    query: lookupQuerySchema,
    response: productLookupSchema,
    handle: ({context, query}) => lookUpProducts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/products',
    summary: 'List products, or search them by name, code or barcode',
    auth: 'admin',
    query: z.object({
      search: createTextSchema(200, 0).optional(),
      categoryId: idSchema.optional(),
      cursor: productWireSchema.shape.code.optional(),
      limit: z.coerce.number().int().min(1).max(1000).default(50),
    }),
    response: z.object({
      products: z.array(productWireSchema),
      nextCursor: z.string().nullable(),
    }),
    handle: ({context, query}) => searchProducts(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/products/:id',
    summary: 'Get a product by id or code',
    auth: 'admin',
    params: idParamsSchema,
    response: productWireSchema,
    handle: ({context: {db, config}, params}) =>
      getProduct(db, config.publicUrl, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/products',
    summary: 'Create a product',
    auth: 'admin',
    body: newProductSchema,
    response: productWireSchema,
    status: 201,
    handle: ({context, body}) =>
      writeCatalogue(context, write => createProduct(write, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/products/:id',
    summary: 'Replace the given fields of a product, found by id or code',
    auth: 'admin',
    params: idParamsSchema,
    body: productChangesSchema,
    response: productWireSchema,
    handle: ({context, params, body}) =>
      writeCatalogue(context, write => updateProduct(write, params.id, body)),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/products/:id',
    summary: 'Delete a product, found by id or code, and its offers',
    auth: 'admin',
    params: idParamsSchema,
    handle: ({context, params}) =>
      writeCatalogue(context, write => deleteProduct(write, params.id)),
  }),
];
