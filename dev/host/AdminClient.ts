import {
  cataloguePageSchema,
  orderPageSchema,
  orderSchema,
  productLookupSchema,
  productSchema,
  webOfferSchema,
  type CataloguePage,
  type Order,
  type OrderStatus,
  type Product,
  type ProductWire,
  type WebOffer,
} from '@voltagora/domain';

export const DEVELOPMENT_ADMIN_KEY = 'voltagora-development-admin-key-0001';

const DAY_MS = 86_400_000;

function formatDateFromToday(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** The retailer's side of the API, for the control panel and the browser tests. Request prices are in euros. */
export class AdminClient {
  constructor(private readonly apiUrl: string) {}

  /** Resolves with the JSON body, and rejects with the server's message for a status of 400 or more. */
  async sendRequest<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Body> {
    const response = await fetch(this.apiUrl + path, {
      method,
      // Without the device's cookies, the request also passes while the phone is offline.
      credentials: 'omit',
      cache: 'no-store',
      headers: {
        'Content-Type': 'application/json',
        ...(path.startsWith('/admin/') && {
          Authorization: `Bearer ${DEVELOPMENT_ADMIN_KEY}`,
        }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  /** Returns the first page of a full sync, which has every category, store, offer and issue. */
  async getCataloguePage(): Promise<CataloguePage> {
    return cataloguePageSchema.parse(
      await this.sendRequest('GET', '/catalogue'),
    );
  }

  async getProductByCode(code: string): Promise<Product> {
    const path = `/products?code=${encodeURIComponent(code)}`;
    const lookup = productLookupSchema.parse(
      await this.sendRequest('GET', path),
    );
    if (!lookup.products[0]) {
      throw new Error(`no product has code ${code}`);
    }
    return lookup.products[0];
  }

  async updateProduct(
    productId: string,
    changes: Partial<ProductWire>,
  ): Promise<Product> {
    const path = `/admin/products/${productId}`;
    return productSchema.parse(await this.sendRequest('PATCH', path, changes));
  }

  /** The offer lasts a week unless `validUntil` is given. */
  async publishOffer(offer: {
    productId: string;
    title: string;
    offerPrice: number;
    validUntil?: string;
  }): Promise<WebOffer> {
    const body = {validUntil: formatDateFromToday(7), ...offer};
    return webOfferSchema.parse(
      await this.sendRequest('POST', '/admin/web-offers', body),
    );
  }

  async publishNewsletter(issue: {title: string; html: string}): Promise<void> {
    const body = {weekOf: formatDateFromToday(0), ...issue};
    await this.sendRequest('POST', '/admin/newsletter-issues', body);
  }

  /** Returns the most recent orders of all customers, newest first. */
  async listOrders(): Promise<Order[]> {
    const page = await this.sendRequest('GET', '/admin/orders');
    return orderPageSchema.parse(page).orders;
  }

  /** With `trackingNumber`, the order ships with the default courier. */
  async setOrderStatus(
    orderId: string,
    status: OrderStatus,
    trackingNumber?: string,
  ): Promise<Order> {
    const body = {status, trackingNumber};
    const path = `/admin/orders/${orderId}/status`;
    return orderSchema.parse(await this.sendRequest('POST', path, body));
  }
}
