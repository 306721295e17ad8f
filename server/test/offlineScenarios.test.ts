// The scenario numbers are those of docs/offline-sync.md.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { queryRows } from '../src/db/query.js';
import { JPEG_CONTENT, sendUpload, uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createTemplateFixture } from './support/templateFixtures.js';
import { pool } from './support/testServer.js';

describe('scenario 1: concurrent posts with one clientId', () => {
  const REQUEST_COUNT = 8;

  /** Asserts that repeating `sendRequest` concurrently gives one row, whose id is in each reply. */
  async function expectSingleRow(tableName, parkId, sendRequest) {
    const responses = await Promise.all(Array.from({ length: REQUEST_COUNT }, sendRequest));

    const rows = await queryRows(pool, `SELECT id FROM ${tableName} WHERE park_id = $1`, [parkId]);
    const statuses = responses.map(response => response.status).sort();
    const ids = responses.map(({ body }) => body.id ?? body.fileId);
    expect(statuses).toEqual([...Array(REQUEST_COUNT - 1).fill(200), 201]);
    expect(rows).toHaveLength(1);
    expect(ids).toEqual(Array(REQUEST_COUNT).fill(rows[0].id));
  }

  it.each([
    {
      path: '/check-records',
      tableName: 'check_records',
      notificationKind: 'failed_check',
      buildBody: ({ task }) => ({
        taskId: task.id,
        answers: [
          { itemId: 'ph', value: 8.1 },
          { itemId: 'clarity', value: true },
        ],
      }),
    },
    {
      path: '/incidents',
      tableName: 'incidents',
      notificationKind: 'incident',
      buildBody: ({ park }) => ({
        parkId: park.id,
        type: 'injury',
        occurredAt: '2027-07-16T07:30:00Z',
        description: 'A guest slipped on a wet step.',
      }),
    },
    {
      path: '/maintenance-jobs',
      tableName: 'maintenance_jobs',
      notificationKind: 'assignment',
      buildBody: ({ park, manager }) => ({
        parkId: park.id,
        title: 'Fit a grip strip',
        assigneeId: manager.memberId,
      }),
    },
  ])(
    'stores one row and one notification for POST $path',
    async ({ path, tableName, notificationKind, buildBody }) => {
      const { park, manager, staff } = await createOrganisationFixture();
      const { tasks } = await createTemplateFixture(manager.client, { parkId: park.id });
      const body = {
        ...buildBody({ park, manager, task: tasks[0] }),
        clientId: randomUUID(),
        photoIds: [await uploadFileFixture(staff, park.id)],
      };

      await expectSingleRow(tableName, park.id, () => staff.client.post(path).send(body));

      const notifications = await queryRows(
        pool,
        'SELECT kind FROM notifications WHERE user_id = $1',
        [manager.userId],
      );
      expect(notifications).toEqual([{ kind: notificationKind }]);
    },
  );

  it('stores one row for POST /files', async () => {
    const { park, staff } = await createOrganisationFixture();
    const clientId = randomUUID();

    await expectSingleRow('files', park.id, () =>
      sendUpload(staff, park.id, JPEG_CONTENT, { clientId }),
    );
  });
});

describe('scenario 14: a template is edited while a phone is offline with its task', () => {
  const items = [{ id: 'ph', label: 'pH', kind: 'number', min: 7, max: 7.4 }];

  it.each([
    ['changes its items', { items }],
    ['removes the task', { items, dueTimes: ['15:00'] }],
  ])('evaluates the version answered when the edit %s', async (_description, edit) => {
    const { park, manager, staff } = await createOrganisationFixture();
    const { template, tasks } = await createTemplateFixture(manager.client, { parkId: park.id });
    await manager.client.patch(`/check-templates/${template.id}`).send(edit).expect(200);

    const { body: record } = await staff.client
      .post('/check-records')
      .send({
        clientId: randomUUID(),
        taskId: tasks[0].id,
        templateVersion: 1,
        answers: [
          { itemId: 'ph', value: 7.6 },
          { itemId: 'clarity', value: true },
        ],
      })
      .expect(201);

    const { body: task } = await staff.client.get(`/tasks/${tasks[0].id}`).expect(200);
    expect(record).toMatchObject({ templateVersion: 1, failedCount: 0 });
    expect(task).toMatchObject({ status: 'done', completedRecordId: record.id });
  });

  describe('when the edit adds an earlier due time', () => {
    async function postRecord(taskIndex) {
      const { park, manager, staff } = await createOrganisationFixture();
      const { template, tasks } = await createTemplateFixture(manager.client, {
        parkId: park.id,
        items,
        dueTimes: ['18:00'],
      });
      const edit = { dueTimes: ['12:00', '18:00'] };
      await manager.client.patch(`/check-templates/${template.id}`).send(edit).expect(200);
      return staff.client.post('/check-records').send({
        clientId: randomUUID(),
        taskId: tasks[taskIndex].id,
        templateVersion: 1,
        answers: [{ itemId: 'ph', value: 7.2 }],
      });
    }

    it('accepts today’s task, which was available when it was answered', async () => {
      expect((await postRecord(0)).status).toBe(201);
    });

    it('still refuses tomorrow’s task', async () => {
      expect((await postRecord(1)).body.fieldErrors).toHaveProperty('completedAt');
    });
  });
});
