import { fileURLToPath } from 'node:url';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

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
