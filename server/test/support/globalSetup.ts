import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { runMigrations } from '../../src/db/migrations.js';

/** Migrates one database, which each test file then copies. */
export default async function createTemplateDatabase({ provide }) {
  const databaseName = `pitchwarden_test_${process.pid}`;
  await dropDatabase(databaseName);
  await createDatabase(databaseName);
  await runMigrations(getDatabaseUrl(databaseName));
  provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
