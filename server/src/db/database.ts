import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import {Pool} from 'pg';
import type {Logger} from 'pino';
import type {ServerConfig} from '../config';

export const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export function createPool(
  config: Pick<ServerConfig, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
): Pool {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. A client emits it whether idle or
  // checked out; the pool repeats it for an idle client.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({err: error}, 'database connection lost'),
    ),
  );
  pool.on('error', () => logger.debug('idle database client removed'));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return drizzle({client: pool, casing: 'snake_case'});
}
