import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { loadConfig } from '../src/config.js';
import { runMigrations } from '../src/db/migrations.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer } from '../src/server.js';
import { createDatabase, dropDatabase, getDatabaseUrl, hasDatabase } from './database.js';
import { startMailInbox } from './mailInbox.js';
import { LOOPBACK_HOST, ports } from './ports.js';
import { seedDatabase } from './seed/index.js';

const databaseName = process.env.DATABASE_NAME ?? 'pitchwarden_dev';

const config = loadConfig({
  HOST: LOOPBACK_HOST,
  PUBLIC_URL: `http://${LOOPBACK_HOST}:${ports.api}`,
  LOG_LEVEL: 'warn',
  MAIL_FROM: 'Pitchwarden <no-reply@pitchwarden.example>',
  SUPPORT_EMAIL: 'support@pitchwarden.example',
  FILE_ENCRYPTION_KEY: Buffer.alloc(32, 'development').toString('base64'),
  CODE_REQUESTS_PER_ADDRESS_PER_HOUR: '10000',
  CODE_REQUESTS_PER_IP_PER_HOUR: '100000',
  ...process.env,
  // These tie the server to this stack's database, inbox and files, so they cannot be overridden.
  DATABASE_URL: getDatabaseUrl(databaseName),
  PORT: String(ports.api),
  SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
  FILE_STORAGE_DIRECTORY: fileURLToPath(new URL(`../.data/${databaseName}/files`, import.meta.url)),
});

/** The seed is one transaction, so an interrupted run leaves the database empty. */
async function seedIfEmpty(): Promise<void> {
  const dependencies = createDependencies(config);
  const { rowCount } = await dependencies.pool.query('SELECT FROM organisations LIMIT 1');
  if (rowCount === 0) {
    console.log(`Seeding database ${databaseName}…`);
    await seedDatabase(dependencies);
    await dependencies.pool.query('ANALYZE');
  }
  await dependencies.pool.end();
}

await startMailInbox();
if (process.argv.includes('--reset')) {
  await dropDatabase(databaseName);
  await rm(config.FILE_STORAGE_DIRECTORY, { recursive: true, force: true });
}
if (!(await hasDatabase(databaseName))) {
  await createDatabase(databaseName);
}
await runMigrations(config.DATABASE_URL);
await seedIfEmpty();
const server = await startServer(config);

await new Promise(resolve => process.once('SIGINT', resolve).once('SIGTERM', resolve));
await server.stop();
process.exit();
