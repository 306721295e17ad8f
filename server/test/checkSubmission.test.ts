import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAssetFixture } from './support/assetFixtures.js';
import { buildAnswers, createCheckFixture, getTask, postRecord } from './support/checkFixtures.js';
import { PDF_CONTENT, uploadFileFixture } from './support/fileFixtures.js';
import { clock, pool, START_TIME } from './support/testServer.js';

describe('POST /check-records', () => {
  it('completes the task from taskId, answers and clientId alone', async () => {
    const { staff, task } = await createCheckFixture();

    const { body: record } = await postRecord(staff, { taskId: task.id }).expect(201);

    expect(record).toMatchObject({ failedCount: 0, completedBy: staff.userId, templateVersion: 1 });
    expect(await getTask(staff, task.id)).toMatchObject({
      status: 'done',
      completedRecordId: record.id,
    });
  });

  it('ignores the `failed` that the client sends', async () => {
    const { staff, task } = await createCheckFixture();
    const answers = buildAnswers({ ph: 8.1 }).map(answer => ({ ...answer, failed: false }));

    const { body } = await postRecord(staff, { taskId: task.id, answers }).expect(201);

    expect(body).toMatchObject({ failedCount: 1, answers: [{ failed: true }, { failed: false }] });
  });

  it('notifies the other managers of a failed check', async () => {
    const { admin, manager, task } = await createCheckFixture();
    const answers = buildAnswers({ clarity: false });

    const { body } = await postRecord(manager, { taskId: task.id, answers }).expect(201);

    const { rows } = await pool.query(
      'SELECT user_id, kind FROM notifications WHERE target_id = $1',
      [body.id],
    );
    expect(rows).toEqual([{ user_id: admin.userId, kind: 'failed_check' }]);
  });

  it('returns the existing record when clientId is repeated', async () => {
    const { staff, task } = await createCheckFixture();
    const body = { taskId: task.id, clientId: randomUUID() };
    const firstResponse = await postRecord(staff, body).expect(201);

    const secondResponse = await postRecord(staff, body).expect(200);

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it('refuses a second completion, naming who and when', async () => {
    const { staff, manager, task } = await createCheckFixture();
    await postRecord(staff, { taskId: task.id }).expect(201);

    const { body } = await postRecord(manager, { taskId: task.id }).expect(409);

    expect(body).toEqual({
      code: 'task_already_completed',
      message: 'Lena Górska already completed this check on 16 Jul 2027 at 09:00.',
    });
  });

  it('accepts one of several concurrent completions', async () => {
    const { admin, manager, staff, task } = await createCheckFixture();

    const responses = await Promise.all(
      [admin, manager, staff].map(member => postRecord(member, { taskId: task.id })),
    );

    expect(responses.map(response => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('keeps an extra record without changing the task', async () => {
    const { staff, manager, task } = await createCheckFixture();
    await postRecord(staff, { taskId: task.id }).expect(201);
    const expectedTask = await getTask(staff, task.id);
    const extraBody = { taskId: task.id, isExtra: true, answers: buildAnswers({ ph: 9 }) };

    const { body } = await postRecord(manager, extraBody).expect(201);

    expect(body).toMatchObject({ taskId: null, isExtra: true, failedCount: 1 });
    expect(await getTask(staff, task.id)).toEqual(expectedTask);
  });

  it('completes a task that has since been skipped', async () => {
    const { staff, manager, task } = await createCheckFixture();
    await manager.client.post(`/tasks/${task.id}/skip`).send({ reason: 'Closed' }).expect(200);

    await postRecord(staff, { taskId: task.id }).expect(201);

    expect(await getTask(staff, task.id)).toMatchObject({ status: 'done', skipReason: null });
  });

  it('refuses a version that the template never had', async () => {
    const { staff, task } = await createCheckFixture();

    const { body } = await postRecord(staff, { taskId: task.id, templateVersion: 9 }).expect(422);

    expect(body.fieldErrors).toHaveProperty('templateVersion');
  });

  it('attaches the photos of its answers, so that colleagues can see them', async () => {
    const items = [{ id: 'strip', label: 'Test strip', kind: 'photo' }];
    const { staff, manager, park, task } = await createCheckFixture({ items });
    const photoId = await uploadFileFixture(staff, park.id);
    const answers = [{ itemId: 'strip', photoIds: [photoId] }];

    const { body } = await postRecord(staff, { taskId: task.id, answers }).expect(201);

    expect(body.photoIds).toEqual([photoId]);
    await manager.client.get(`/files/${photoId}`).expect(200);
  });

  it('refuses a photo that another user uploaded', async () => {
    const { staff, manager, park, task } = await createCheckFixture();
    const photoIds = [await uploadFileFixture(manager, park.id)];

    const { body } = await postRecord(staff, { taskId: task.id, photoIds }).expect(422);

    expect(body.code).toBe('file_missing');
    expect(await getTask(staff, task.id)).toMatchObject({ completedRecordId: null });
  });

  it('refuses a PDF as a photo', async () => {
    const { staff, park, task } = await createCheckFixture();
    const photoIds = [await uploadFileFixture(staff, park.id, PDF_CONTENT)];

    const { body } = await postRecord(staff, { taskId: task.id, photoIds }).expect(422);

    expect(body.code).toBe('unsupported_file_type');
    expect(await getTask(staff, task.id)).toMatchObject({ completedRecordId: null });
  });

  it('reports a job from it that arrived first', async () => {
    const { staff, park, task } = await createCheckFixture();
    const clientId = randomUUID();
    const jobBody = { parkId: park.id, title: 'Dose the pool', sourceRecordClientId: clientId };
    await staff.client.post('/maintenance-jobs').send(jobBody).expect(201);

    const { body } = await postRecord(staff, { taskId: task.id, clientId }).expect(201);

    expect(body.hasJob).toBe(true);
  });

  it('reports no job if the one that arrived first has been deleted', async () => {
    const { staff, park, task } = await createCheckFixture();
    const clientId = randomUUID();
    const jobBody = { parkId: park.id, title: 'Dose the pool', sourceRecordClientId: clientId };
    const { body: job } = await staff.client.post('/maintenance-jobs').send(jobBody).expect(201);
    await staff.client.delete(`/maintenance-jobs/${job.id}`).expect(204);

    const { body } = await postRecord(staff, { taskId: task.id, clientId }).expect(201);

    expect(body.hasJob).toBe(false);
  });
});

describe('completion time', () => {
  it('refuses tomorrow’s task today, even with a future completedAt', async () => {
    const { staff, tasks } = await createCheckFixture();
    const body = { taskId: tasks[1].id, completedAt: '2027-07-17T08:00:00Z' };

    const response = await postRecord(staff, body).expect(422);

    expect(response.body.message).toBe(
      'This check can’t be signed off before 17 Jul 2027 at 00:00.',
    );
  });

  it('judges availability by completedAt, not by receipt', async () => {
    const { staff, tasks } = await createCheckFixture();
    clock.advanceBy({ days: 1 });

    const response = await postRecord(staff, { taskId: tasks[1].id, completedAt: START_TIME });

    expect(response.body.fieldErrors).toHaveProperty('completedAt');
  });

  it('keeps the time of a check that is synced late', async () => {
    const { staff, task } = await createCheckFixture();
    clock.advanceBy({ days: 6 });

    const { body } = await postRecord(staff, { taskId: task.id, completedAt: START_TIME });

    expect(body).toMatchObject({
      completedAt: START_TIME.toISOString(),
      receivedAt: clock.now.toISOString(),
    });
  });

  it('never stores a completedAt later than receipt', async () => {
    const { staff, task } = await createCheckFixture();

    const { body } = await postRecord(staff, {
      taskId: task.id,
      completedAt: '2027-07-17T08:00:00Z',
    });

    expect(body.completedAt).toBe(START_TIME.toISOString());
  });
});

describe('on-demand records', () => {
  const ON_DEMAND = { recurrence: 'on_demand', dueTimes: [] };

  it('saves a record for an asset without a task', async () => {
    const { staff, manager, park, template } = await createCheckFixture(ON_DEMAND);
    const asset = await createAssetFixture(manager.client, { parkId: park.id });

    const { body } = await postRecord(staff, { templateId: template.id, assetId: asset.id }).expect(
      201,
    );

    expect(body).toMatchObject({ taskId: null, isExtra: false, assetName: asset.name });
  });

  it('refuses an asset of another park', async () => {
    const { admin, otherPark, template } = await createCheckFixture(ON_DEMAND);
    const asset = await createAssetFixture(admin.client, { parkId: otherPark.id });

    const { body } = await postRecord(admin, { templateId: template.id, assetId: asset.id }).expect(
      422,
    );

    expect(body.fieldErrors).toHaveProperty('assetId');
  });
});
