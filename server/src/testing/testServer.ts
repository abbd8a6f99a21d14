import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import supertest from 'supertest';
import {parseConfig} from '../config';
import type {MailMessage} from '../mail/mailer';
import {startServer, type RunningServer, type ServerOptions} from '../server';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from './temporaryDatabase';

export const TEST_ADMIN_API_KEY = 'test-admin-key-0123456789abcdef0123';

/** Every required variable except DATABASE_URL and MEDIA_DIRECTORY. */
export const TEST_ENVIRONMENT = {
  PUBLIC_URL: 'http://127.0.0.1',
  JWT_SECRET: 'test-jwt-secret-0123456789abcdef0123',
  ADMIN_API_KEY: TEST_ADMIN_API_KEY,
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Voltagora <shop@voltagora.example>',
  HOST: '127.0.0.1',
  PORT: '0',
  DATABASE_POOL_SIZE: '5',
  LOG_LEVEL: 'error',
};

export interface TestServerOptions extends Omit<ServerOptions, 'config'> {
  config?: Partial<ServerOptions['config']>;
  /** Another server's database, to run a second instance. It is not dropped on close. */
  database?: TemporaryDatabase;
}

export interface TestServer extends RunningServer {
  database: TemporaryDatabase;
  /** Sends requests without credentials. */
  api: supertest.Agent;
  /** Sends requests with the admin key. */
  admin: supertest.Agent;
  /** Filled by the job worker, unless the options name another mailer. */
  sentMail: MailMessage[];
  /** Fixes `context.getNow()` at `instant`; null restores the system clock. */
  setNow(instant: Date | string | null): void;
}

/** Starts the real server on a temporary database, with rate limits that tests do not reach. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const database = options.database ?? (await createTemporaryDatabase());
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'voltagora-media-'));
  const sentMail: MailMessage[] = [];
  let fixedInstant: Date | string | null = null;
  const server = await startServer({
    mailer: {
      async sendMail(message) {
        sentMail.push(message);
      },
    },
    getNow: () => new Date(fixedInstant ?? Date.now()),
    getRateLimitPoints: () => 1_000_000_000,
    ...options,
    config: {
      ...parseConfig({
        ...TEST_ENVIRONMENT,
        DATABASE_URL: database.url,
        MEDIA_DIRECTORY: mediaDirectory,
      }),
      publicUrl: undefined,
      ...options.config,
    },
  });
  return {
    ...server,
    database,
    api: supertest.agent(server.url),
    admin: supertest
      .agent(server.url)
      .auth(server.context.config.adminApiKey, {type: 'bearer'}),
    sentMail,
    setNow(instant) {
      fixedInstant = instant;
    },
    async close() {
      await server.close();
      await rm(mediaDirectory, {recursive: true, force: true});
      if (!options.database) {
        await database.drop();
      }
    },
  };
}
