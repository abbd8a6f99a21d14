import {beforeEach, describe, expect, it} from 'vitest';
import {
  registerCustomer,
  startAnotherSession,
  type TestCustomer,
} from '../../testing/customerFixtures';
import {startServerForFile} from '../../testing/serverLifecycle';
import {authModule} from './module';
import {refreshTokens, sessions} from './tables';

const DAY_SECONDS = 86_400;

const server = await startServerForFile();
let customer: TestCustomer;

beforeEach(async () => {
  server.setNow('2030-01-01T00:00:00Z');
  customer = await registerCustomer(server);
});

function advanceClock(seconds: number) {
  server.setNow(new Date(server.context.getNow().getTime() + seconds * 1000));
}

function postRefresh({refreshToken}: {refreshToken: string}) {
  return server.api.post('/auth/refresh').send({refreshToken});
}

async function rotateTokens(tokens: {refreshToken: string}) {
  return (await postRefresh(tokens).expect(200)).body;
}

function getAccount({accessToken}: {accessToken: string}) {
  return server.api.get('/account').auth(accessToken, {type: 'bearer'});
}

describe('refresh', () => {
  it('replaces an expired access token and stores only hashes', async () => {
    advanceClock(15 * 60);
    await getAccount(customer).expect(401);
    const next = await rotateTokens(customer);

    expect(next.refreshToken).not.toBe(customer.refreshToken);
    expect(next.user).toEqual(customer.user);
    await getAccount(next).expect(200);
    const storedRows = JSON.stringify(
      await server.context.db.select().from(refreshTokens),
    );
    expect(storedRows).not.toContain(customer.refreshToken);
    expect(storedRows).not.toContain(next.refreshToken);
  });

  it('gives concurrent requests one successor', async () => {
    const results = await Promise.all(
      Array.from({length: 8}, () => rotateTokens(customer)),
    );
    expect(new Set(results.map(result => result.refreshToken)).size).toBe(1);
    await postRefresh(results[0]).expect(200);
  });

  it('returns the newest token for a token rotated 60 s ago, without extending the window', async () => {
    const newest = await rotateTokens(await rotateTokens(customer));
    advanceClock(60);
    expect((await rotateTokens(customer)).refreshToken).toBe(
      newest.refreshToken,
    );
    advanceClock(1);
    await postRefresh(customer).expect(401);
  });

  it('ends only that session on reuse after the retry window', async () => {
    const otherDevice = await startAnotherSession(server, customer);
    const next = await rotateTokens(customer);
    advanceClock(61);

    const {body} = await postRefresh(customer).expect(401);
    expect(body.error.code).toBe('unauthorized');
    await postRefresh(next).expect(401);
    await getAccount(next).expect(401);
    await postRefresh(otherDevice).expect(200);
  });

  it('expires a session after 180 days without a refresh', async () => {
    advanceClock(179 * DAY_SECONDS);
    const next = await rotateTokens(customer);
    advanceClock(179 * DAY_SECONDS);
    const last = await rotateTokens(next);
    advanceClock(180 * DAY_SECONDS);
    await postRefresh(last).expect(401);
  });

  it('refuses each kind of token in place of the other', async () => {
    await postRefresh({refreshToken: customer.accessToken}).expect(401);
    await getAccount({accessToken: customer.refreshToken}).expect(401);
  });
});

it('ends a session at logout, by any of its tokens, and accepts a repeat', async () => {
  const otherDevice = await startAnotherSession(server, customer);
  const next = await rotateTokens(customer);
  const body = {refreshToken: customer.refreshToken};
  await server.api.post('/auth/logout').send(body).expect(204);
  await server.api.post('/auth/logout').send(body).expect(204);

  await postRefresh(customer).expect(401);
  await postRefresh(next).expect(401);
  await getAccount(next).expect(401);
  await getAccount(otherDevice).expect(200);
});

it('cleans up expired sessions and old rotated tokens, and keeps live ones', async () => {
  advanceClock(1000 * DAY_SECONDS);
  const first = await rotateTokens(await startAnotherSession(server, customer));
  advanceClock(100 * DAY_SECONDS);
  const second = await rotateTokens(first);
  advanceClock(100 * DAY_SECONDS);
  await authModule.deleteExpiredRows!(server.context);

  expect(await server.context.db.$count(sessions)).toBe(1);
  expect(await server.context.db.$count(refreshTokens)).toBe(2);
  await postRefresh(second).expect(200);
});
