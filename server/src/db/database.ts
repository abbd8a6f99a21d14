import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import type {PgTransactionConfig} from 'drizzle-orm/pg-core';
import {Pool, type ClientConfig, type PoolClient} from 'pg';
import type {Logger} from 'pino';
import type {ServerConfig} from '../config';

const CONNECTION_TIMEOUT_MS = 10_000;
const CASING = 'snake_case';

export type Database = NodePgDatabase;
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

export function getConnectionOptions(databaseUrl: string): ClientConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  };
}

export function createPool(
  config: Pick<ServerConfig, 'databaseUrl' | 'databasePoolSize'>,
  logger: Logger,
): Pool {
  const pool = new Pool({
    ...getConnectionOptions(config.databaseUrl),
    max: config.databasePoolSize,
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

const databasesByTransaction = new WeakMap<QueryExecutor, Database>();

/** Returns the long-lived database that sends queries where `executor` does: to its connection, or to the pool. */
export function getOwningDatabase(executor: QueryExecutor): Database {
  return databasesByTransaction.get(executor) ?? executor;
}

export function createDatabase(pool: Pool): Database {
  const db = drizzle({client: pool, casing: CASING});
  const databasesByClient = new WeakMap<PoolClient, Database>();
  // Drizzle does not release its pooled client when BEGIN fails, so each dropped connection would
  // shrink the pool permanently. Checking the client out here guarantees its release.
  db.transaction = async <Result>(
    runStatements: (tx: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> => {
    const client = await pool.connect();
    try {
      const clientDatabase =
        databasesByClient.get(client) ?? drizzle({client, casing: CASING});
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(tx => {
        databasesByTransaction.set(tx, clientDatabase);
        return runStatements(tx);
      }, config);
    } finally {
      client.release();
    }
  };
  return db;
}

/** The config of a transaction whose queries all see the same committed state. */
export const READ_SNAPSHOT: PgTransactionConfig = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
};
