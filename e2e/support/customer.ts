import {randomBytes, randomUUID} from 'node:crypto';
import {
  basketSchema,
  orderPageSchema,
  orderSchema,
  type Address,
  type Session,
} from '@voltagora/domain';
import type {AdminClient} from '../../dev/host/AdminClient';
import type {KnownProduct} from '../../dev/seed/knownProducts';
import {expect, type App} from './fixtures';

export const ADDRESS: Address = {
  street: 'Ermou',
  number: '24',
  postcode: '10563',
  city: 'Athens',
  region: 'Attica',
};

export type Customer = Awaited<ReturnType<typeof registerCustomer>>;
interface Login {
  email: string;
  password: string;
}

/** Creates an account through the API. Its methods act as the customer on another device. */
export async function registerCustomer(
  admin: AdminClient,
  addresses = [ADDRESS],
) {
  const login = {
    email: `maria.${randomBytes(4).toString('hex')}@example.com`,
    password: 'fig-lantern-81',
  };
  const {accessToken} = await admin.sendRequest<Session>(
    'POST',
    '/auth/register',
    {
      ...login,
      name: 'Maria Oikonomou',
      phone: '+30 690 000 0181',
    },
  );
  const sendRequest = (method: string, path: string, body?: unknown) =>
    admin.sendRequest(method, path, body, {
      Authorization: `Bearer ${accessToken}`,
      'Idempotency-Key': randomUUID(),
    });
  const getProductId = async ({code}: KnownProduct) =>
    (await admin.getProductByCode(code)).id;
  await sendRequest('PATCH', '/account', {addresses});

  return {
    ...login,
    sendRequest,
    listOrders: async () =>
      orderPageSchema.parse(await sendRequest('GET', '/orders')).orders,
    async getBasketQuantities() {
      const {lines} = basketSchema.parse(await sendRequest('GET', '/basket'));
      return Object.fromEntries(lines.map(line => [line.productId, line.qty]));
    },
    setBasketLine: async (product: KnownProduct, qty: number) =>
      sendRequest('PUT', `/basket/lines/${await getProductId(product)}`, {
        qty,
        priceAtAdd: product.priceCents / 100,
      }),
    async createOrder(products: KnownProduct[], qty = 1) {
      const lines = await Promise.all(
        products.map(async product => ({
          productId: await getProductId(product),
          qty,
          unitPrice: product.priceCents / 100,
        })),
      );
      return orderSchema.parse(
        await sendRequest('POST', '/orders', {
          lines,
          address: ADDRESS,
          documentType: 'receipt',
          paymentMethod: 'cod',
        }),
      );
    },
    endOtherSessions: () =>
      sendRequest('POST', '/account/password', {
        currentPassword: login.password,
        newPassword: login.password,
      }),
  };
}

export function getField(app: App, label: string) {
  return app.getByLabel(label, {exact: true}).and(app.page.locator('input'));
}

export async function fillFields(
  app: App,
  valuesByLabel: Record<string, string>,
) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(app, label).fill(value);
  }
}

/** Submits the open Sign In screen, and waits until it closes. */
export async function submitSignIn(app: App, {email, password}: Login) {
  await fillFields(app, {'E-mail': email, Password: password});
  await app.pressButton('Sign in');
  await expect(getField(app, 'Password')).toBeHidden();
}

/** Signs in from the prompt of an order link, and returns to the current screen. */
export async function signIn(app: App, login: Login) {
  await app.device.openDeepLink('voltagora://order/unknown');
  await expect(app.getByText('Sign in to see this order')).toBeVisible();
  await app.pressButton('Sign in');
  await submitSignIn(app, login);
  await app.pressButton('Back');
}

/** Adds `product` on Product Detail, and ends on the Basket tab. */
export async function addToBasket(
  app: App,
  product: {code: string; name: string},
  qty = 1,
) {
  await app.openProduct(product.code);
  await expect(
    app.getByRole('button', {name: 'Add to basket', exact: true}),
  ).toBeVisible();
  for (let count = 1; count < qty; count++) {
    await app.pressButton('Increase quantity');
  }
  await app.pressButton('Add to basket');
  await app.pressButton('Back');
  await app.openTab('Basket');
}

export function getAmountRow(app: App, labelAndAmount: string) {
  return app.getByRole('group', {name: labelAndAmount, exact: true});
}

/** Goes from the Basket tab to the Review step, as a signed-in customer. */
export async function openReview(app: App) {
  await app.pressButton('Checkout');
  await app.getByRole('tab', {name: 'Review'}).click();
}

/** Waits for Order Confirmation, and returns the order number. */
export async function readOrderNumber(app: App) {
  await expect(app.getByRole('heading', {name: 'Order placed'})).toBeVisible();
  return app.getByText(/^VG-\d+$/).innerText();
}

/** Orders the basket of a signed-in customer with a saved address, and returns the order number. */
export async function placeOrder(app: App) {
  await openReview(app);
  await app.pressButton(/^Place order/);
  return readOrderNumber(app);
}

export async function openMoreRow(app: App, title: string) {
  await app.openTab('More');
  await app.pressButton(new RegExp(`^${title}`));
}

/** Runs axe on the current screen, and saves its screenshots at phone and tablet widths. */
export async function auditScreen(app: App, name: string) {
  await app.saveScreenshots(name, {widths: [320, 390, 768]});
  await app.expectAccessible();
}

/** Signs in a new customer whose account basket holds two of each of `products`, and opens the Basket tab. */
export async function prepareBasket(
  app: App,
  products: KnownProduct[],
  addresses?: Address[],
) {
  const customer = await registerCustomer(app.admin, addresses);
  for (const product of products) {
    await customer.setBasketLine(product, 2);
  }
  await signIn(app, customer);
  await app.openTab('Basket');
  await expect(app.getByText(products[0]!.name)).toBeVisible();
  return customer;
}
