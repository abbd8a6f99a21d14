import {beforeEach, expect, it} from 'vitest';
import {
  registerCustomer,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {registerDevice} from '../../testing/deviceFixtures';
import {readMailbox} from '../../testing/mailbox';
import {startServerForFile} from '../../testing/serverLifecycle';
import {devices} from '../devices/tables';
import {authModule} from './module';
import {MAX_RESET_ATTEMPT_COUNT} from './passwordReset';
import {resetCodes} from './tables';

const NEW_PASSWORD = 'a new password';

const server = await startServerForFile({
  getRateLimitPoints: ({name, points}) =>
    ['resetRequest', 'clientLogin'].includes(name) ? 2 : points,
});
let customer: TestCustomer;
let email: string;

beforeEach(async () => {
  server.setNow('2030-01-01T12:00:00Z');
  customer = await registerCustomer(server);
  email = customer.user.email;
});

async function requestCode() {
  await server.api.post('/auth/reset').send({email}).expect(204);
  const message = (await readMailbox(server, email)).at(-1)!;
  const [code] = message.text.match(/\d{8}/)!;
  expect(message.html).toContain(code);
  return code;
}

function confirmReset(code: string, password = NEW_PASSWORD) {
  return server.api.post('/auth/reset/confirm').send({email, code, password});
}

function postLogin(password: string) {
  return server.api.post('/auth/login').send({email, password});
}

function sendWrongCodes(code: string, count: number) {
  const wrongCode = code === '00000000' ? '00000001' : '00000000';
  return Promise.all(
    Array.from({length: count}, () => confirmReset(wrongCode).expect(400)),
  );
}

it('sets the password, ends every session and unregisters the devices', async () => {
  await registerDevice(server, customer);
  const code = await requestCode();
  expect(
    JSON.stringify(await server.context.db.select().from(resetCodes)),
  ).not.toContain(code);
  await confirmReset(` ${code.slice(0, 4)} ${code.slice(4)}`).expect(204);

  await customer.api.get('/account').expect(401);
  await server.api
    .post('/auth/refresh')
    .send({refreshToken: customer.refreshToken})
    .expect(401);
  expect(await server.context.db.$count(devices)).toBe(0);
  await postLogin(customer.password).expect(401);
  await postLogin(NEW_PASSWORD).expect(200);
});

it('answers the same for an unknown address, and sends it nothing', async () => {
  const code = await requestCode();
  const [wrongCodeResponse] = await sendWrongCodes(code, 1);
  expect(wrongCodeResponse!.body.error.code).toBe('invalid_reset_code');

  email = 'unknown@shop.example';
  await server.api.post('/auth/reset').send({email}).expect(204);
  expect(await readMailbox(server, email)).toEqual([]);
  await confirmReset(code).expect(400, wrongCodeResponse!.body);
});

it('accepts a code once among concurrent requests', async () => {
  const code = await requestCode();
  const passwords = ['password one', 'password two', 'password three'];
  const responses = await Promise.all(
    passwords.map(password => confirmReset(code, password)),
  );
  const statuses = responses.map(({status}) => status);

  expect(statuses.toSorted()).toEqual([204, 400, 400]);
  await postLogin(passwords[statuses.indexOf(204)]!).expect(200);
  await confirmReset(code).expect(400);
});

it.each([
  [MAX_RESET_ATTEMPT_COUNT - 1, 204],
  [MAX_RESET_ATTEMPT_COUNT, 400],
])(
  'after %i concurrent wrong codes answers the right one with %i',
  async (count, expectedStatus) => {
    const code = await requestCode();
    await sendWrongCodes(code, count);
    await confirmReset(code).expect(expectedStatus);
  },
);

it('expires a code after 15 minutes and then cleans it up', async () => {
  const code = await requestCode();
  server.setNow('2030-01-01T12:15:01Z');
  await confirmReset(code).expect(400);
  await authModule.deleteExpiredRows!(server.context);
  expect(await server.context.db.$count(resetCodes)).toBe(0);
});

it('keeps only the newest code and limits requests for one address', async () => {
  const firstCode = await requestCode();
  const secondCode = await requestCode();
  await server.api.post('/auth/reset').send({email}).expect(429);
  await authModule.deleteExpiredRows!(server.context);
  await confirmReset(firstCode).expect(400);
  await confirmReset(secondCode).expect(204);
});

it('invalidates a code when the password is changed', async () => {
  const code = await requestCode();
  await customer.api
    .post('/account/password')
    .send({currentPassword: customer.password, newPassword: NEW_PASSWORD})
    .expect(204);
  await confirmReset(code).expect(400);
});

it('lets a customer who reached the login limit sign in after a reset', async () => {
  for (const expectedStatus of [401, 401, 429]) {
    await postLogin('forgotten').expect(expectedStatus);
  }
  await confirmReset(await requestCode()).expect(204);
  await postLogin(NEW_PASSWORD).expect(200);
});
