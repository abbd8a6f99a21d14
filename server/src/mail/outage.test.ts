import {expect, it} from 'vitest';
import {registerCustomer} from '../testing/customerFixtures';
import {placeTestOrder} from '../testing/orderFixtures';
import {saveProduct} from '../testing/productFixtures';
import {POLL_OPTIONS, startServerForTest} from '../testing/serverLifecycle';
import {startSmtpServer} from '../testing/smtpServer';
import {createSmtpMailer} from './mailer';

it('accepts orders and resets while SMTP is down, and delivers each e-mail once it is back', async () => {
  const smtp = await startSmtpServer();
  smtp.isAvailable = false;
  const server = await startServerForTest({
    config: {logLevel: 'silent'},
    mailer: createSmtpMailer({
      smtpUrl: smtp.url,
      mailFrom: 'shop@voltagora.example',
    }),
  });
  async function countJobs(condition: string) {
    return (
      await server.context.pool.query(
        `select from graphile_worker.jobs where ${condition}`,
      )
    ).rowCount;
  }

  server.setNow('2030-01-01T12:00:00Z');
  const customer = await registerCustomer(server);
  const {email} = customer.user;
  const order = await placeTestOrder(customer, [
    await saveProduct(server.context),
  ]);
  await customer.api.post(`/orders/${order.id}/cancel`).expect(200);
  await server.api.post('/auth/reset').send({email}).expect(204);
  await expect
    .poll(
      () => countJobs('last_error is not null and locked_at is null'),
      POLL_OPTIONS,
    )
    .toBe(3);

  // The outage lasts longer than a reset code.
  server.setNow('2030-01-01T13:00:00Z');
  smtp.isAvailable = true;
  await expect.poll(() => countJobs('attempts > 0'), POLL_OPTIONS).toBe(0);

  expect(
    smtp.messages.map(message => message.match(/^Subject: (.*)/m)![1]).sort(),
  ).toEqual([
    `Order ${order.number} was cancelled`,
    `We have received your order ${order.number}`,
    'Your Voltagora password reset code',
  ]);
  const [code] = smtp.messages.join('\n').match(/^\d{8}$/m)!;
  await server.api
    .post('/auth/reset/confirm')
    .send({email, code, password: 'a new password'})
    .expect(204);
});
