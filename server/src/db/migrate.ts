import {migrate} from 'drizzle-orm/node-postgres/migrator';
import {runMigrations} from 'graphile-worker';
import type {Logger} from 'pino';
import {createWorkerLogger} from '../jobs/workerLogger';
import {MIGRATIONS_DIRECTORY} from '../paths';
import {createDatabase, createPool} from './database';
import {ADVISORY_LOCK_KEYS} from './locks';

/** Applies pending migrations. Instances that start together run this one at a time. */
export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const pool = createPool({databaseUrl, databasePoolSize: 2}, logger);
  try {
    const lockClient = await pool.connect();
    try {
      await lockClient.query('select pg_advisory_lock($1)', [
        ADVISORY_LOCK_KEYS.migration,
      ]);
      await runMigrations({pgPool: pool, logger: createWorkerLogger(logger)});
      await migrate(createDatabase(pool), {
        migrationsFolder: MIGRATIONS_DIRECTORY,
      });
    } finally {
      lockClient.release();
    }
  } finally {
    // Closing the session releases the lock.
    await pool.end();
  }
}
