import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildAnswers, createCheckFixture, getTask, postRecord } from './support/checkFixtures.js';
import { uploadFileFixture } from './support/fileFixtures.js';
import { pool } from './support/testServer.js';

const LOCK_WAIT_TIMEOUT_MS = 20_000;

async function hasBlockedQuery() {
  const { rowCount } = await pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount > 0;
}

/** Commits `sql` after `request` has been validated, while its write waits for the row's lock. */
async function sendDuringChange(request, sql, values) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query(sql, values);
  const [response] = await Promise.all([
    request,
    vi.waitUntil(hasBlockedQuery, LOCK_WAIT_TIMEOUT_MS).then(() => client.query('COMMIT')),
  ]);
  return response;
}

async function countWrittenRows(parkId) {
  const { rowCount } = await pool.query(
    `SELECT FROM check_records WHERE park_id = $1
     UNION ALL SELECT FROM audit_events WHERE park_id = $1 AND entity_type = 'check_record'
     UNION ALL SELECT FROM notifications WHERE park_id = $1 AND kind = 'failed_check'`,
    [parkId],
  );
  return rowCount;
}

describe('a task that changes during its submission', () => {
  it('gives the record its new due time', async () => {
    const { staff, task } = await createCheckFixture();
    const dueAt = '2027-07-16T15:30:00.000Z';

    const { body } = await sendDuringChange(
      postRecord(staff, { taskId: task.id }).expect(201),
      'UPDATE tasks SET due_at = $2 WHERE id = $1',
      [task.id, dueAt],
    );

    expect(body.dueAt).toBe(dueAt);
  });

  it('is completed if only its alert was sent', async () => {
    const { staff, task } = await createCheckFixture();

    await sendDuringChange(
      postRecord(staff, { taskId: task.id }).expect(201),
      'UPDATE tasks SET is_overdue_alert_sent = true WHERE id = $1',
      [task.id],
    );

    const { body: dashboard } = await staff.client.get('/dashboard').expect(200);
    expect(dashboard.parks[0]).toMatchObject({ doneCount: 1, overdueCount: 0 });
  });

  it('is refused with nothing written if it was completed', async () => {
    const { staff, park, task } = await createCheckFixture();

    await sendDuringChange(
      postRecord(staff, { taskId: task.id, answers: buildAnswers({ ph: 9 }) }).expect(409),
      `UPDATE tasks SET status = 'done', completed_at = due_at WHERE id = $1`,
      [task.id],
    );

    expect(await countWrittenRows(park.id)).toBe(0);
  });
});

describe('a photo that changes during its submission', () => {
  it.each([
    ['deleted', 'DELETE FROM files WHERE id = $1'],
    [
      'attached to another record',
      `UPDATE files SET owner_type = 'job', owner_id = '${randomUUID()}' WHERE id = $1`,
    ],
  ])('is reported missing with nothing written if it was %s', async (_, sql) => {
    const { staff, park, task } = await createCheckFixture();
    const photoId = await uploadFileFixture(staff, park.id);
    const request = postRecord(staff, { taskId: task.id, photoIds: [photoId] });

    const { body } = await sendDuringChange(request, sql, [photoId]);

    expect(body.code).toBe('file_missing');
    expect(await countWrittenRows(park.id)).toBe(0);
    expect(await getTask(staff, task.id)).toMatchObject({ completedRecordId: null });
  });
});
