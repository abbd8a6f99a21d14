import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier} from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

async function runStatement(url: URL, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` when it is missing, and returns the URL with a user name. */
export async function ensureDatabase(databaseUrl: string): Promise<string> {
  const url = new URL(databaseUrl);
  // pg reads USER, which many containers do not set.
  url.username ||= process.env.PGUSER ?? userInfo().username;
  try {
    await runStatement(url, 'select 1');
  } catch (error) {
    if (!(
      error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE
    )) {
      throw error;
    }
    const name = escapeIdentifier(decodeURI(url.pathname.slice(1)));
    await runStatement(
      new URL(`/postgres${url.search}`, url),
      `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
  return url.href;
}
