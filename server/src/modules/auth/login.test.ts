import {beforeEach, describe, expect, it} from 'vitest';
import {registerCustomer} from '../../testing/customerFixtures';
import {waitForBlockedQueries} from '../../testing/databaseLocks';
import {startServerForFile} from '../../testing/serverLifecycle';
import {getUser} from '../account/users';

const server = await startServerForFile({
  config: {trustProxy: 1},
  getRateLimitPoints: ({name, points}) => pointsByLimitName[name] ?? points,
});
let pointsByLimitName: Record<string, number>;

beforeEach(() => {
  pointsByLimitName = {};
});

function postLogin(
  email: string,
  password: string,
  clientAddress = '192.0.2.1',
) {
  return server.api
    .post('/auth/login')
    .set('X-Forwarded-For', clientAddress)
    .send({email, password});
}

describe('registration', () => {
  it('returns the user without credentials and stores an argon2id hash', async () => {
    const contact = {name: 'Nikos', phone: '6900000000'};
    const {body} = await server.api
      .post('/auth/register')
      .send({...contact, email: ' Nikos@Shop.Example ', password: 'password'})
      .expect(200);

    expect(body.user).toEqual({
      ...contact,
      id: expect.any(String),
      email: 'nikos@shop.example',
      addresses: [],
      invoiceDetails: null,
      autoSignIn: true,
    });
    const {passwordHash} = await getUser(server.context.db, body.user.id);
    expect(passwordHash).toMatch(/^\$argon2id\$/);
    await postLogin('NIKOS@shop.example  ', 'password').expect(200);
  });

  it('creates one account for concurrent spellings of one address', async () => {
    const responses = await Promise.all(
      ['a@shop.example', 'A@shop.example', ' a@SHOP.example'].map(email =>
        server.api
          .post('/auth/register')
          .send({email, password: 'password', name: 'A', phone: '6900000000'}),
      ),
    );
    expect(responses.map(({body}) => body.error?.code).sort()).toEqual([
      'email_taken',
      'email_taken',
      undefined,
    ]);
  });
});

describe('login', () => {
  it('answers an unknown address exactly as a wrong password', async () => {
    const {user} = await registerCustomer(server);
    const {body} = await postLogin(user.email, 'wrong').expect(401);
    expect(body.error.code).toBe('invalid_credentials');
    await postLogin('unknown@shop.example', 'wrong').expect(401, body);
  });

  it('accepts a password in another Unicode normalisation form', async () => {
    const password = 'κωδικός πρόσβασης';
    const {user} = await registerCustomer(server, {password});
    await postLogin(user.email, password.normalize('NFD')).expect(200);
  });

  it('starts no session when the password changes during verification', async () => {
    const {user, password} = await registerCustomer(server);
    const blocker = await server.context.pool.connect();
    await blocker.query('begin');
    await blocker.query(
      "update users set password_hash = 'changed' where id = $1",
      [user.id],
    );
    const login = Promise.resolve(postLogin(user.email, password));
    await waitForBlockedQueries(server, 1);
    await blocker.query('commit');
    blocker.release();
    expect((await login).status).toBe(401);
  });
});

describe('rate limits', () => {
  it('limits concurrent guesses, but not other shoppers or the owner elsewhere', async () => {
    pointsByLimitName = {clientLogin: 3, accountLogin: 5};
    const {user, password} = await registerCustomer(server);
    const responses = await Promise.all(
      Array.from({length: 8}, () => postLogin(user.email, 'wrong')),
    );

    expect(responses.filter(({status}) => status === 401)).toHaveLength(3);
    await postLogin(user.email, password).expect(429);
    await postLogin(user.email, password, '192.0.2.2').expect(200);
    const other = await registerCustomer(server);
    await postLogin(other.user.email, other.password).expect(200);
  });

  it('limits guesses at one e-mail address from many network addresses', async () => {
    pointsByLimitName = {accountLogin: 2};
    await postLogin('b@shop.example', 'wrong', '192.0.2.11').expect(401);
    await postLogin('b@shop.example', 'wrong', '192.0.2.12').expect(401);
    await postLogin('b@shop.example', 'wrong', '192.0.2.13').expect(429);
  });

  it('resets the count at a successful login', async () => {
    pointsByLimitName = {clientLogin: 2, accountLogin: 2};
    const {user, password} = await registerCustomer(server);
    await postLogin(user.email, 'wrong').expect(401);
    await postLogin(user.email, password).expect(200);
    await postLogin(user.email, password).expect(200);
  });

  it('keeps refreshing sessions behind an address that is past its login limit', async () => {
    const {user, password, refreshToken} = await registerCustomer(server);
    pointsByLimitName = {credentialRequest: 1};
    await postLogin(user.email, password, '192.0.2.20').expect(200);
    await postLogin(user.email, password, '192.0.2.20').expect(429);
    await server.api
      .post('/auth/refresh')
      .set('X-Forwarded-For', '192.0.2.20')
      .send({refreshToken})
      .expect(200);
  });
});
