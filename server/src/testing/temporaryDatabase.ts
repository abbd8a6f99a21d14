import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client} from 'pg';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server of DATABASE_URL. */
export async function runMaintenanceStatement(
  statement: string,
): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Ends the current role's sessions on `databaseName`, which needs no superuser. */
export function terminateConnections(databaseName: string): Promise<void> {
  return runMaintenanceStatement(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = '${databaseName}' and usename = current_user`);
}

/** Copies `templateName` on the server of DATABASE_URL. The role needs CREATEDB. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `voltagora_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceStatement(
    `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      // WITH (FORCE) is refused to an ordinary role while autovacuum is connected.
      await terminateConnections(name);
      await runMaintenanceStatement(`drop database if exists ${name}`);
    },
  };
}
