import { pino } from 'pino';
import { runCommand } from './command.js';
import { runMigrations } from './db/migrations.js';

await runCommand(async () => {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is not set.');
  }
  pino().info({ appliedMigrations: await runMigrations(databaseUrl) }, 'Database is up to date');
});
