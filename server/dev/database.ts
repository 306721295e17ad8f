import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

const ENV_FILE_PATH = fileURLToPath(new URL('../.env', import.meta.url));
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

/** DATABASE_URL, or the local server's Unix socket as the current user, as psql would connect. */
function getServerUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  const parameters = new URLSearchParams({
    host: process.env.PGHOST ?? socketDirectory,
    user: process.env.PGUSER ?? userInfo().username,
  });
  return `postgresql:///postgres?${parameters}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs a server-level statement such as CREATE DATABASE. A failure's message says what to set. */
export async function runAdminQuery(sql: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getServerUrl() });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL (${String(error)}). Start it and run ` +
        '`sudo -u postgres createuser --createdb "$USER"`, or set DATABASE_URL, in the ' +
        'environment or server/.env, to a role that may create databases.',
      { cause: error },
    );
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const result = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return result.rowCount === 1;
}

export async function createDatabase(databaseName: string, templateName = 'template0') {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}
