import {randomUUID} from 'node:crypto';
import {
  sessionSchema,
  type RegisterRequest,
  type Session,
} from '@voltagora/domain';
import supertest from 'supertest';

export interface TestCustomer extends Session {
  /** Sends requests with the session's access token. */
  api: supertest.Agent;
  password: string;
}

async function requestSession(
  url: string,
  path: string,
  body: {email: string; password: string},
): Promise<TestCustomer> {
  const response = await supertest(url).post(path).send(body).expect(200);
  const session = sessionSchema.parse(response.body);
  return {
    ...session,
    api: supertest.agent(url).auth(session.accessToken, {type: 'bearer'}),
    password: body.password,
  };
}

/** Registers an account with a unique e-mail address. */
export function registerCustomer(
  server: {url: string},
  overrides: Partial<RegisterRequest> = {},
): Promise<TestCustomer> {
  const request: RegisterRequest = {
    email: `${randomUUID()}@customer.example`,
    password: 'correct horse battery',
    name: 'Ελένη Παπαδοπούλου',
    phone: '+30 210 555 0100',
    ...overrides,
  };
  return requestSession(server.url, '/auth/register', request);
}

/** Starts another session of the same account, as a second device does. */
export function startAnotherSession(
  server: {url: string},
  {user, password}: Pick<TestCustomer, 'user' | 'password'>,
): Promise<TestCustomer> {
  return requestSession(server.url, '/auth/login', {
    email: user.email,
    password,
  });
}
