import {MAX_PRICE_CENTS} from '@voltagora/domain';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';
import {beforeAll, beforeEach, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../../testing/customerFixtures';
import {placeTestOrder, TEST_INVOICE} from '../../../testing/orderFixtures';
import {saveProduct, saveProducts} from '../../../testing/productFixtures';
import {startServerForFile} from '../../../testing/serverLifecycle';
import {updateRetailer} from '../../retailer/service';

const SELLER = {
  legalName: 'Ηλεκτρονικά Α.Ε.',
  address: 'Κηφισίας 120, Μαρούσι',
  taxId: '094000000',
  taxOffice: 'Αθηνών',
};

const server = await startServerForFile();
let customer: TestCustomer;

beforeAll(async () => {
  server.setNow('2030-01-01T22:30:00Z');
  customer = await registerCustomer(server);
});
beforeEach(async () => {
  await updateRetailer(server.context.db, {seller: SELLER, vatRatePercent: 24});
});

function postStatus({id}: {id: string}, status: string) {
  return server.admin
    .post(`/admin/orders/${id}/status`)
    .send({status, trackingNumber: 'HX1'})
    .expect(200);
}

async function readPageTexts({id}: {id: string}) {
  const {body} = await customer.api
    .get(`/orders/${id}/document`)
    .expect(200)
    .expect('Content-Type', 'application/pdf');
  const pdf = await getDocument({data: new Uint8Array(body)}).promise;
  const pageTexts: string[] = [];
  while (pageTexts.length < pdf.numPages) {
    const page = await pdf.getPage(pageTexts.length + 1);
    const {items} = await page.getTextContent();
    pageTexts.push(
      items
        .map(item => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
  }
  await pdf.destroy();
  return pageTexts;
}

it('states the parties, lines, fees and included VAT, with Greek and markup intact', async () => {
  const cable = await saveProduct(server.context, {
    name: 'Καλώδιο <b>(HDMI)</b> \\',
    code: 'C1',
    priceCents: 1070,
  });
  const charger = await saveProduct(server.context, {
    name: 'Φορτιστής',
    code: 'C2',
    priceCents: 1790,
  });
  const order = await placeTestOrder(customer, [{...cable, qty: 3}, charger], {
    documentType: 'invoice',
    invoice: TEST_INVOICE,
  });
  await postStatus(order, 'shipped');
  const pageTexts = await readPageTexts(order);

  expect(pageTexts).toHaveLength(1);
  for (const expectedText of [
    `Invoice for order ${order.number}`,
    '2 January 2030',
    ...Object.values(SELLER),
    ...Object.values(TEST_INVOICE),
    customer.user.name,
    `${cable.name} C1 3 €10.70 €32.10 Φορτιστής C2 1 €17.90 €17.90`,
    'Subtotal €50.00 Delivery €0.00 Cash on delivery fee €2.00 Total €52.00',
    'Net amount €41.94 Included VAT (24%) €10.06',
  ]) {
    expect(pageTexts[0]).toContain(expectedText);
  }
});

it('returns 409 document_not_ready before shipping and after a cancellation', async () => {
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  for (const [status, expectedCode] of [
    ['packed', 'document_not_ready'],
    ['shipped', undefined],
    ['cancelled', 'document_not_ready'],
  ]) {
    await postStatus(order, status!);
    const {body} = await customer.api.get(`/orders/${order.id}/document`);
    expect(body.error?.code).toBe(expectedCode);
  }
});

it('keeps the seller and VAT rate that applied at shipping', async () => {
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  await postStatus(order, 'shipped');
  const pageTexts = await readPageTexts(order);
  await updateRetailer(server.context.db, {
    seller: {...SELLER, legalName: 'Renamed'},
    vatRatePercent: 13,
  });
  await postStatus(order, 'delivered');

  expect(pageTexts[0]).toContain(`Receipt for order ${order.number}`);
  expect(await readPageTexts(order)).toEqual(pageTexts);
});

it('shows seller details that were first entered after shipping', async () => {
  await updateRetailer(server.context.db, {seller: null});
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  await postStatus(order, 'delivered');
  expect((await readPageTexts(order))[0]).toContain('SELLER Voltagora');
  await updateRetailer(server.context.db, {seller: SELLER});
  expect((await readPageTexts(order))[0]).toContain(SELLER.legalName);
});

it('lists each of 100 lines once, on numbered pages that repeat the header', async () => {
  const products = await saveProducts(
    server.context,
    Array.from({length: 100}, (_, index) => ({
      code: `LINE-${index}`,
      name: index % 9 === 0 ? 'Τηλεόραση '.repeat(50).trim() : 'Ηχείο',
      priceCents: MAX_PRICE_CENTS,
    })),
  );
  const order = await placeTestOrder(
    customer,
    products.map(product => ({...product, qty: 10})),
    {
      recipient: {name: 'A\n'.repeat(60), phone: '6900000000'},
    },
  );
  await postStatus(order, 'shipped');
  const pageTexts = await readPageTexts(order);

  expect(pageTexts.join(' ').match(/LINE-\d+/g)).toEqual(
    products.map(({code}) => code),
  );
  pageTexts.forEach((text, index) => {
    expect(text).toContain('ITEM QTY UNIT PRICE AMOUNT');
    expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
  });
  expect(pageTexts.at(-1)).toMatch(/LINE-99 .* Total €1,000,000,002\.00/);
});
