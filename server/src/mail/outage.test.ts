import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';
import {expect, it, onTestFinished} from 'vitest';
import {registerCustomer} from '../testing/customerFixtures';
import {placeTestOrder} from '../testing/orderFixtures';
import {saveProduct} from '../testing/productFixtures';
import {startTestServer} from '../testing/testServer';
import {createSmtpMailer} from './mailer';

const POLL_OPTIONS = {timeout: 60_000};

async function startMailServer() {
  const state = {isAvailable: false, messages: [] as string[]};
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      callback(
        state.isAvailable
          ? null
          : Object.assign(new Error('unavailable'), {responseCode: 421}),
      );
    },
    async onData(stream, _session, callback) {
      state.messages.push(await readText(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>(resolve => smtpServer.close(resolve)));
  return {
    state,
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
  };
}

it('accepts orders and resets while SMTP is down, and delivers each e-mail once it is back', async () => {
  const {state, smtpUrl} = await startMailServer();
  const server = await startTestServer({
    config: {logLevel: 'silent'},
    mailer: createSmtpMailer({smtpUrl, mailFrom: 'shop@voltagora.example'}),
  });
  onTestFinished(() => server.close());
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
  state.isAvailable = true;
  await expect.poll(() => countJobs('attempts > 0'), POLL_OPTIONS).toBe(0);

  expect(
    state.messages.map(message => message.match(/^Subject: (.*)/m)![1]).sort(),
  ).toEqual([
    `Order ${order.number} was cancelled`,
    `We have received your order ${order.number}`,
    'Your Voltagora password reset code',
  ]);
  const [code] = state.messages.join('\n').match(/^\d{8}$/m)!;
  await server.api
    .post('/auth/reset/confirm')
    .send({email, code, password: 'a new password'})
    .expect(204);
});
