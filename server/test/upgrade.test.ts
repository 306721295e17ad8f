import { randomUUID } from 'node:crypto';
import { runner } from 'node-pg-migrate';
import { afterAll, beforeAll, expect, it } from 'vitest';
import pg from 'pg';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../dev/database.js';
import { runMigrations } from '../src/db/migrations.js';

/** The migrations up to 0021_search_indexes. Later ones derive columns and rollups from rows. */
const INITIAL_MIGRATION_COUNT = 15;
/** The migrations from there to 0029_task_search. */
const TASK_SEARCH_MIGRATION_COUNT = 8;

const databaseName = `pitchwarden_test_upgrade_${process.pid}`;
const databaseUrl = getDatabaseUrl(databaseName);
const pool = new pg.Pool({ connectionString: databaseUrl });
const [orgId, parkId, userId, assetId, fileId, assessmentId] = Array.from({ length: 6 }, () =>
  randomUUID(),
);

const INITIAL_ROWS = `
  INSERT INTO users (id, created_at) VALUES ('${userId}', now());
  INSERT INTO organisations (id, name, created_at) VALUES ('${orgId}', 'Westcoast', now());
  INSERT INTO parks (id, org_id, name, postcode, enabled_modules, created_at)
    VALUES ('${parkId}', '${orgId}', 'Birch Park', 'LA23 1LF', '{gas}', now());
  INSERT INTO assets (id, park_id, module_key, name, type, created_at)
    VALUES ('${assetId}', '${parkId}', 'gas', 'Tŷ Gwyn', 'Caravan', now());
  INSERT INTO tasks (park_id, module_key, title, available_at, due_at, status)
    VALUES ('${parkId}', 'gas', 'Flue check', now(), now(), 'done');
  INSERT INTO files (id, park_id, uploaded_by, client_id, mime_type, byte_count, created_at)
    VALUES ('${fileId}', '${parkId}', '${userId}', gen_random_uuid(), 'application/pdf', 1, now());
  INSERT INTO documents (park_id, module_key, asset_id, title, category, file_id, issued_on,
      uploaded_by, uploaded_by_name, created_at)
    VALUES ('${parkId}', 'gas', '${assetId}', 'Gas record', 'certificate', '${fileId}', now(),
      '${userId}', 'Ruth', now());
  INSERT INTO maintenance_jobs (park_id, module_key, asset_id, title, description, priority,
      created_by, created_by_name, client_id, created_at)
    VALUES ('${parkId}', 'gas', '${assetId}', 'Fix the flue B07', '', 'low', '${userId}', 'Ruth',
      gen_random_uuid(), now());
  INSERT INTO incidents (park_id, type, occurred_at, location, description, people, severity,
      riddor, actions, reported_by, reported_by_name, client_id, created_at)
    VALUES ('${parkId}', 'fire', now(), '', 'Bin fire', '', 'low', false, '', '${userId}', 'Ruth',
      gen_random_uuid(), now());
  INSERT INTO audit_events (org_id, park_id, actor_id, actor_name, action, entity_type, entity_id,
      entity_label, created_at)
    VALUES ('${orgId}', '${parkId}', '${userId}', 'Ruth', 'created', 'asset', '${assetId}', '', now());
  INSERT INTO risk_assessments (id, park_id, approved_version, created_at)
    VALUES ('${assessmentId}', '${parkId}', 1, now());
  INSERT INTO risk_assessment_versions (assessment_id, version, title, hazards, status, review_on,
      updated_by_name, updated_at)
    VALUES ('${assessmentId}', 1, 'Pool', '[]', 'approved', '2028-07-16', 'Ruth', now())`;

const SEARCHABLE_TASK = `
  INSERT INTO tasks (park_id, module_key, asset_id, title, available_at, due_at, status)
    VALUES ('${parkId}', 'gas', '${assetId}', 'Leak test', now(), now(), 'open')`;

function applyMigrations(count) {
  return runner({
    databaseUrl,
    dir: 'migrations',
    direction: 'up',
    migrationsTable: 'migrations',
    count,
    log: () => undefined,
  });
}

beforeAll(async () => {
  await createDatabase(databaseName);
  await applyMigrations(INITIAL_MIGRATION_COUNT);
  await pool.query(INITIAL_ROWS);
  await applyMigrations(TASK_SEARCH_MIGRATION_COUNT);
  await pool.query(SEARCHABLE_TASK);
  await runMigrations(databaseUrl);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

it.each([
  ['task_counts', `scope_id = '${orgId}' AND module_key = 'all' AND done_count = 1`],
  ['document_counts', `scope_id = '${orgId}' AND document_count = 1`],
  ['documents', `search_text = ' ty gwyn   gas record '`],
  ['maintenance_jobs', `search_text = ' ty gwyn   fix the flue b07   b 07 7'`],
  ['incidents', `search_text LIKE '%bin fire%birch park '`],
  ['task_search_entries', `search_text = ' ty gwyn   leak test '`],
  ['task_search_texts', `search_text = ' ty gwyn   leak test '`],
  ['incidents', `park_org_id = '${orgId}'`],
  ['maintenance_jobs', `park_org_id = '${orgId}'`],
  ['documents', `park_org_id = '${orgId}'`],
  ['task_search_entries', `park_org_id = '${orgId}'`],
  ['task_search_texts', `park_org_id = '${orgId}'`],
  ['audit_actors', `park_id = '${parkId}' AND actor_id = '${userId}'`],
  ['risk_assessments', `approved_review_on = '2028-07-16'`],
])('backfills %s from the rows of an earlier schema', async (table, condition) => {
  const { rowCount } = await pool.query(`SELECT FROM ${table} WHERE ${condition}`);

  expect(rowCount).toBe(1);
});
