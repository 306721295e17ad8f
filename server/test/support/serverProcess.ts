import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { environment, pool } from './testServer.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** A child process compiles the server's source when it starts, which is slow on a busy machine. */
const TIMEOUT_MS = 180_000;
vi.setConfig({ testTimeout: TIMEOUT_MS });

/** Resolves to the first truthy result of `getResult`. */
export function waitUntil(getResult) {
  return vi.waitUntil(getResult, { timeout: TIMEOUT_MS, interval: 25 });
}

/** Runs `entryPath` with the test environment plus `overrides`, until the test ends at the latest. */
export function spawnEntryPoint(entryPath, overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST: '127.0.0.1', LOG_LEVEL: 'info', ...overrides },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, output, exitCode };
}

/** Starts the production entry point on the test file's database, with the real clock. */
export async function startServerProcess(smtpUrl) {
  const applicationName = randomUUID();
  const server = spawnEntryPoint('src/main.ts', { SMTP_URL: smtpUrl, PGAPPNAME: applicationName });
  const [, port] = await waitUntil(() => {
    if (server.child.exitCode !== null) {
      throw new Error(`Server exited before listening: ${server.output.stderr}`);
    }
    return /"port":(\d+)/.exec(server.output.stdout);
  });

  const queryConnections = (columns, condition = 'true') =>
    pool.query(
      `SELECT ${columns} FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1 AND ${condition}`,
      [applicationName],
    );

  return {
    ...server,
    /** Resolves to the response's status, or to undefined if the connection fails. */
    async postJson({ token }, path, body) {
      try {
        const response = await fetch(`http://127.0.0.1:${port}${path}`, {
          method: 'POST',
          headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
        });
        await response.text();
        return response.status;
      } catch {
        return undefined;
      }
    },
    terminateConnections: () => queryConnections('pg_terminate_backend(pid)'),
    waitForBlockedQuery: pattern =>
      waitUntil(async () => {
        const { rows } = await queryConnections('query', "wait_event_type = 'Lock'");
        return rows.some(row => pattern.test(row.query));
      }),
  };
}

/** Blocks writes to `relationName` until the returned function is called or the test ends. */
export async function lockRelation(relationName) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; LOCK ${relationName} IN EXCLUSIVE MODE`);
  return () => client.query('COMMIT');
}
