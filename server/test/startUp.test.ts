import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getDatabaseUrl } from '../dev/database.js';
import { loadConfig } from '../src/config.js';
import { startServer } from '../src/server.js';
import { spawnEntryPoint } from './support/serverProcess.js';
import { environment, pool } from './support/testServer.js';

const startServerWith = overrides => startServer(loadConfig({ ...environment, ...overrides }));

describe('start-up', () => {
  it('exits with one message that names every missing or invalid variable', async () => {
    const overrides = { SMTP_URL: undefined, PORT: '', FILE_ENCRYPTION_KEY: 'c2hvcnQ=' };

    const { exitCode, output } = spawnEntryPoint('src/main.ts', overrides);

    expect(await exitCode).toBe(1);
    expect(output.stderr.split('\n')).toEqual([
      'Invalid environment variables:',
      '  PORT: Not set',
      '  SMTP_URL: Not set',
      '  FILE_ENCRYPTION_KEY: Expected 32 bytes, base64-encoded',
      '',
    ]);
  });

  it('refuses to migrate without DATABASE_URL', async () => {
    const { exitCode, output } = spawnEntryPoint('src/migrate.ts', { DATABASE_URL: undefined });

    expect(await exitCode).toBe(1);
    expect(output.stderr).toBe('DATABASE_URL is not set.\n');
  });

  it('names DATABASE_URL when the database cannot be used', async () => {
    const overrides = { DATABASE_URL: getDatabaseUrl('pitchwarden_test_missing') };

    await expect(startServerWith(overrides)).rejects.toThrow(/DATABASE_URL.*does not exist/);
  });

  it('names FILE_STORAGE_DIRECTORY when it cannot be written', async () => {
    const overrides = { FILE_STORAGE_DIRECTORY: fileURLToPath(import.meta.url) };

    await expect(startServerWith(overrides)).rejects.toThrow(/FILE_STORAGE_DIRECTORY/);
  });

  it('refuses a database with a pending migration', async () => {
    const reverseName = () => pool.query('UPDATE migrations SET name = reverse(name) WHERE id = 1');
    await reverseName();
    onTestFinished(reverseName);

    await expect(startServerWith({})).rejects.toThrow(/0001_accounts.*npm run migrate/);
  });
});
