import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createCheckRecordBodySchema } from '../src/features/checkRecords/schemas.js';
import {
  MAX_SUBMISSION_ATTEMPT_COUNT,
  submitCheckRecord,
} from '../src/features/checkRecords/service.js';
import {
  buildAnswers,
  buildRecordBody,
  createCheckFixture,
  getTask,
  postRecord,
} from './support/checkFixtures.js';
import { uploadFileFixture } from './support/fileFixtures.js';
import { clock, pool } from './support/testServer.js';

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

  it('is counted once, as done, if its overdue alert was sent', async () => {
    const { staff, task } = await createCheckFixture();

    await sendDuringChange(
      postRecord(staff, { taskId: task.id }).expect(201),
      'UPDATE tasks SET is_overdue_alert_sent = true WHERE id = $1',
      [task.id],
    );

    const { rows } = await pool.query(
      `SELECT sum(open_count) AS open, sum(alerted_count) AS alerted, sum(done_count) AS done
       FROM task_counts WHERE scope_id = $1 AND module_key = 'all' AND due_on = '2027-07-16'`,
      [task.parkId],
    );
    expect(rows).toEqual([{ open: 0, alerted: 0, done: 1 }]);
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

  it('is refused as completed if the other record also took its photo', async () => {
    const { staff, park, task } = await createCheckFixture();
    const photoId = await uploadFileFixture(staff, park.id);

    const { body } = await sendDuringChange(
      postRecord(staff, { taskId: task.id, photoIds: [photoId] }),
      `WITH taken AS (UPDATE files SET owner_type = 'check_record', owner_id = $1 WHERE id = $2)
       UPDATE tasks SET status = 'done', completed_at = due_at WHERE id = $1`,
      [task.id, photoId],
    );

    expect(body.code).toBe('task_already_completed');
  });
});

describe('a task that changes repeatedly', () => {
  /** Submits `task` while it changes after each of its first `changeCount` reads. */
  function submitWithChanges({ staff, task }, changeCount) {
    let readCount = 0;
    const db = {
      async query(statement) {
        const result = await pool.query(statement);
        if (statement.text.includes('answered_version') && readCount < changeCount) {
          readCount += 1;
          await pool.query(`UPDATE tasks SET title = 'Edited' WHERE id = $1`, [task.id]);
        }
        return result;
      },
    };
    const body = createCheckRecordBodySchema.parse(buildRecordBody({ taskId: task.id }));
    return submitCheckRecord({ db, actor: staff, now: clock.now }, body);
  }

  it('is completed by the last attempt', async () => {
    const fixture = await createCheckFixture();

    const result = await submitWithChanges(fixture, MAX_SUBMISSION_ATTEMPT_COUNT - 1);

    expect(result.isCreated).toBe(true);
  });

  it('fails with nothing written once every attempt has conflicted', async () => {
    const fixture = await createCheckFixture();

    const submission = submitWithChanges(fixture, MAX_SUBMISSION_ATTEMPT_COUNT);

    await expect(submission).rejects.toThrow('conflicted 5 times');
    expect(await countWrittenRows(fixture.park.id)).toBe(0);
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
