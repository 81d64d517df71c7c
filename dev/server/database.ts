import {userInfo} from 'node:os';
import {Client, escapeIdentifier} from 'pg';

const DUPLICATE_DATABASE = '42P04';

function getServerUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`
  );
}

async function runAdminStatement(sql: string): Promise<void> {
  const client = new Client({connectionString: getServerUrl()});
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    const {code, message} = error as Error & {code?: string};
    if (code !== DUPLICATE_DATABASE) {
      throw new Error(
        `Cannot use PostgreSQL at ${new URL(getServerUrl()).host}: ${message || code}.\n` +
          'Start PostgreSQL, or set DATABASE_URL to a server on which you can create databases, ' +
          'such as postgres://user:password@127.0.0.1:5432/postgres',
      );
    }
  } finally {
    await client.end();
  }
}

/**
 * Creates the database `name`, if missing, on the server that DATABASE_URL names, and returns its
 * URL.
 */
export async function ensureDatabase(name: string): Promise<string> {
  await runAdminStatement(
    `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export function dropDatabase(name: string): Promise<void> {
  return runAdminStatement(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}
