import {expect, it} from 'vitest';
import {registerCustomer} from '../../testing/customerFixtures';
import {readMailbox} from '../../testing/mailbox';
import {
  placeTestOrder,
  TEST_ADDRESS,
  TEST_INVOICE,
} from '../../testing/orderFixtures';
import {saveProduct} from '../../testing/productFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';

const server = await startServerForFile();

it('confirms the number, lines, fees and address in both formats', async () => {
  const customer = await registerCustomer(server);
  const product = await saveProduct(server.context, {
    name: 'Καλώδιο',
    priceCents: 1070,
  });
  const order = await placeTestOrder(customer, [{...product, qty: 3}]);
  const [message] = await readMailbox(server, customer.user.email);

  for (const expectedText of [
    order.number,
    '3 × Καλώδιο',
    '€32.10',
    '€3.00',
    '€2.00',
    '€37.10',
    'Ερμού 12Α, Αθήνα 105 63',
  ]) {
    expect(message!.text).toContain(expectedText);
    expect(message!.html).toContain(expectedText);
  }
});

it('keeps markup as text in every field', async () => {
  const markup = '"><script>&';
  await server.admin
    .post('/admin/couriers')
    .send({
      name: markup,
      trackingUrlTemplate: `https://a.example/{trackingNumber}?${markup}`,
    })
    .expect(201);
  await server.admin
    .patch('/admin/retailer')
    .send({
      contact: {
        phone: markup,
        email: 'a@shop.example',
        hours: '',
        socialLinks: [],
      },
    })
    .expect(200);
  const customer = await registerCustomer(server, {name: markup});
  const order = await placeTestOrder(
    customer,
    [await saveProduct(server.context, {name: markup})],
    {
      address: {...TEST_ADDRESS, street: markup},
      documentType: 'invoice',
      invoice: {...TEST_INVOICE, companyName: markup},
    },
  );
  await server.admin
    .post(`/admin/orders/${order.id}/status`)
    .send({status: 'shipped', trackingNumber: markup})
    .expect(200);

  const messages = await readMailbox(server, customer.user.email);
  const {html, text} = messages.find(({subject}) =>
    subject.includes('shipped'),
  )!;
  expect(html).not.toContain('<script');
  expect(html.match(/&quot;&gt;&lt;script&gt;&amp;/g)).toHaveLength(8);
  expect(html).toContain('href="https://a.example/%22%3E%3Cscript%3E%26?');
  expect(text).toContain(`1 × ${markup}`);
});
