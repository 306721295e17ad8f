import { createDatabase, dropDatabase } from './database.js';

// Exits with one message, and no stack trace, unless the configured role can create a database.
const databaseName = `pitchwarden_check_${process.pid}`;
try {
  await createDatabase(databaseName);
  await dropDatabase(databaseName);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
