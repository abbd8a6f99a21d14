import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  httpUrlSchema,
  idSchema,
  instantSchema,
} from './fields';
import {decodeMoneyFields, euroPriceSchema} from './money';

export const MAX_SPEC_COUNT = 100;
/** Maximum number of ids in one `GET /products?ids=` request. */
export const MAX_PRODUCT_LOOKUP_IDS = 100;
export const BRAND_SPEC_KEY = 'Brand';

export const stockStatusSchema = z.enum([
  'in_stock',
  'limited',
  'out_of_stock',
]);
export type StockStatus = z.output<typeof stockStatusSchema>;

export const productWireSchema = z.object({
  id: idSchema,
  code: createTextSchema(64),
  barcodes: z.array(createTextSchema(64)).max(20),
  name: createTextSchema(500),
  categoryId: idSchema,
  price: euroPriceSchema,
  oldPrice: euroPriceSchema.nullable(),
  onlineAvailable: z.boolean(),
  stockStatus: stockStatusSchema,
  imageUrls: z.array(httpUrlSchema).max(20),
  pdfUrl: httpUrlSchema.nullable(),
  specs: z
    .record(createTextSchema(100), createTextSchema(500))
    .refine(
      specs => Object.keys(specs).length <= MAX_SPEC_COUNT,
      `must have at most ${MAX_SPEC_COUNT} keys`,
    ),
  relatedIds: z.array(idSchema).max(50),
  alternativeIds: z.array(idSchema).max(50),
  isTop: z.boolean(),
  isNew: z.boolean(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ProductWire = z.output<typeof productWireSchema>;
export type Product = Omit<ProductWire, 'price' | 'oldPrice'> & {
  priceCents: number;
  oldPriceCents: number | null;
};

export function decodeProduct(wire: ProductWire): Product {
  return decodeMoneyFields(wire, ['price', 'oldPrice']);
}

export const productSchema = productWireSchema.transform(decodeProduct);

export const categorySchema = z.object({
  id: idSchema,
  name: createTextSchema(200),
  parentId: idSchema.nullable(),
  sort: z.int32(),
  imageUrl: httpUrlSchema.nullable(),
});
export type Category = z.output<typeof categorySchema>;

export const webOfferWireSchema = z.object({
  id: idSchema,
  productId: idSchema,
  title: createTextSchema(200),
  offerPrice: euroPriceSchema,
  validUntil: dateSchema,
  startsAt: instantSchema,
  /** The first instant at which the offer is over. */
  expiresAt: instantSchema,
  /** The lowest effective price in the 30 days before `startsAt`. */
  referencePrice: euroPriceSchema.nullable(),
});
export const webOfferSchema = webOfferWireSchema.transform(wire =>
  decodeMoneyFields(wire, ['offerPrice', 'referencePrice']),
);
export type WebOffer = z.output<typeof webOfferSchema>;

export const storeTypeSchema = z.enum(['store', 'pickup_point']);
export type StoreType = z.output<typeof storeTypeSchema>;

export const storeSchema = z.object({
  id: idSchema,
  type: storeTypeSchema,
  name: createTextSchema(200),
  address: createTextSchema(300),
  city: createTextSchema(100),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  /** Entries separated by semicolons, such as `Mon–Fri: 09:00–21:00; Sun: Closed`. */
  hours: createTextSchema(500, 0),
  phone: createTextSchema(30, 0),
  imageUrl: httpUrlSchema.nullable(),
});
export type Store = z.output<typeof storeSchema>;

export const newsletterIssueSchema = z.object({
  id: idSchema,
  weekOf: dateSchema,
  title: createTextSchema(200),
  htmlUrl: httpUrlSchema,
});
export type NewsletterIssue = z.output<typeof newsletterIssueSchema>;

/** Response of `GET /newsletter-issues/:id`. */
export const newsletterDocumentSchema = newsletterIssueSchema.extend({
  html: z.string(),
});
export type NewsletterDocument = z.output<typeof newsletterDocumentSchema>;

/** Response of `GET /catalogue`. */
export const cataloguePageSchema = z.object({
  products: z.array(productSchema),
  categories: z.array(categorySchema),
  stores: z.array(storeSchema),
  webOffers: z.array(webOfferSchema),
  newsletterIssues: z.array(newsletterIssueSchema),
  deletedIds: z.object({
    products: z.array(idSchema),
    categories: z.array(idSchema),
    stores: z.array(idSchema),
    webOffers: z.array(idSchema),
    newsletterIssues: z.array(idSchema),
  }),
  productCount: z.int().min(0),
  nextCursor: z.string().nullable(),
  updatedAt: instantSchema,
});
export type CataloguePage = z.output<typeof cataloguePageSchema>;

/** Response of `GET /products`. `webOffers` holds every active offer of `products`. */
export const productLookupSchema = cataloguePageSchema.pick({
  products: true,
  webOffers: true,
});
export type ProductLookup = z.output<typeof productLookupSchema>;

/** The predicate shared by the "available online" filter and checkout. */
export function isOrderable(
  product: Pick<Product, 'onlineAvailable' | 'stockStatus'>,
): boolean {
  return product.onlineAvailable && product.stockStatus !== 'out_of_stock';
}
