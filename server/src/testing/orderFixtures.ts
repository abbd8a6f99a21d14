import {randomUUID} from 'node:crypto';
import {
  convertCentsToEuros,
  type Address,
  type InvoiceDetails,
} from '@voltagora/domain';
import type {TestCustomer} from './customerFixtures';

export const TEST_ADDRESS: Address = {
  street: 'Ερμού',
  number: '12Α',
  city: 'Αθήνα',
  postcode: '10563',
  region: 'Αττική',
};

export const TEST_INVOICE: InvoiceDetails = {
  companyName: 'Ψηφιακές Λύσεις ΙΚΕ',
  taxId: '099887766',
  taxOffice: 'Χαλανδρίου',
  activity: 'Ανάπτυξη λογισμικού',
};

interface OrderedProduct {
  id: string;
  priceCents: number;
  qty?: number;
}

/** Returns the wire body of `POST /orders`, for a receipt unless `overrides` says otherwise. */
export function buildOrderRequest(
  products: readonly OrderedProduct[],
  overrides: object = {},
) {
  return {
    lines: products.map(({id, priceCents, qty = 1}) => ({
      productId: id,
      qty,
      unitPrice: convertCentsToEuros(priceCents),
    })),
    address: TEST_ADDRESS,
    documentType: 'receipt',
    invoice: null,
    paymentMethod: 'cod',
    ...overrides,
  };
}

export function postOrder(
  customer: TestCustomer,
  body: object | string,
  idempotencyKey: string = randomUUID(),
) {
  return customer.api
    .post('/orders')
    .set('Idempotency-Key', idempotencyKey)
    .send(body);
}

/** Places an order and returns it in the wire format. */
export async function placeTestOrder(
  customer: TestCustomer,
  products: readonly OrderedProduct[],
  overrides: object = {},
) {
  const request = buildOrderRequest(products, overrides);
  return (await postOrder(customer, request).expect(201)).body;
}
