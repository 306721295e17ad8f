// Importing this module gives the test file a server with its own database and file directory.
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { add } from 'date-fns';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import { createDependencies } from '../../src/dependencies.js';
import { createWorkerOptions } from '../../src/worker/worker.js';

/** Friday 16 July 2027, 09:00 in London. Every test starts at this time. */
export const START_TIME = new Date('2027-07-16T08:00:00Z');

export const clock = {
  now: START_TIME,
  getNow: () => clock.now,
  setNow(time) {
    clock.now = new Date(time);
  },
  /** `duration` is a date-fns Duration, such as `{ minutes: 10 }`. */
  advanceBy(duration) {
    clock.now = add(clock.now, duration);
  },
};

export const mailer = {
  sentMessages: [],
  isDown: false,
  async sendMail(message) {
    if (mailer.isDown) {
      throw new Error('SMTP connection refused');
    }
    mailer.sentMessages.push(message);
  },
  getMessagesTo: address => mailer.sentMessages.filter(message => message.to === address),
};

const templateDatabaseName = inject('templateDatabaseName');
const databaseName = `${templateDatabaseName}_${randomBytes(4).toString('hex')}`;
await createDatabase(databaseName, templateDatabaseName);

export const environment = {
  DATABASE_URL: getDatabaseUrl(databaseName),
  PORT: '0',
  PUBLIC_URL: 'https://api.pitchwarden.example',
  SMTP_URL: 'smtp://mail.pitchwarden.example',
  MAIL_FROM: 'Pitchwarden <no-reply@pitchwarden.example>',
  SUPPORT_EMAIL: 'support@pitchwarden.example',
  FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'pitchwarden-test-')),
  FILE_ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
};

export const dependencies = { ...createDependencies(loadConfig(environment)), clock, mailer };
export const { pool } = dependencies;

const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');

/** Returns an HTTP client that sends `token`, or a signed-out one. */
export function createClient(token?) {
  const client = supertest.agent(httpServer);
  return token ? client.auth(token, { type: 'bearer' }) : client;
}

/** Runs every queued background job once, including those waiting for a retry. */
export async function drainJobQueue() {
  await pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  await runOnce(createWorkerOptions(dependencies));
}

beforeEach(() => {
  clock.setNow(START_TIME);
  mailer.sentMessages = [];
  mailer.isDown = false;
});

afterAll(async () => {
  await once(httpServer.close(), 'close');
  await pool.end();
  await dropDatabase(databaseName);
  await rm(environment.FILE_STORAGE_DIRECTORY, { recursive: true });
});
