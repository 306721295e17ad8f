import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { createConfigError } from '../utils/errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const UNDEFINED_TABLE_CODE = '42P01';

/** Applies pending migrations, the job queue's included, and returns the names of ours. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  await runWorkerMigrations({ connectionString: databaseUrl });
  const appliedMigrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: () => undefined,
  });
  return appliedMigrations.map(migration => migration.name);
}

async function listAppliedNames(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    const { rows } = await client.query<{ name: string }>('SELECT name FROM migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_CODE) {
      return [];
    }
    throw createConfigError('DATABASE_URL', error);
  } finally {
    await client.end();
  }
}

/** Throws unless the database is reachable and has every migration. */
export async function requireCurrentSchema(databaseUrl: string): Promise<void> {
  const appliedNames = await listAppliedNames(databaseUrl);
  const pendingName = (await readdir(MIGRATIONS_DIRECTORY))
    .filter(fileName => fileName.endsWith('.sql'))
    .find(fileName => !appliedNames.includes(path.parse(fileName).name));
  if (pendingName) {
    throw new Error(`Migration ${pendingName} is pending. Run \`npm run migrate\` first.`);
  }
}
