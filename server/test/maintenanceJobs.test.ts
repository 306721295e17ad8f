import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMemberFixture, createOrganisationFixture } from './support/fixtures.js';
import {
  buildJobBody,
  createIncidentFixture,
  createJobFixture,
  listAuditActions,
  listItems,
  listStoredNotifications,
  postIncident,
  postJob,
} from './support/incidentFixtures.js';
import { listEveryPage } from './support/pagination.js';
import { clock } from './support/testServer.js';

const JOBS_PATH = '/maintenance-jobs';

async function postCheckRecord(manager, parkId, clientId = randomUUID()) {
  const { body: task } = await manager.client
    .post('/tasks')
    .send({ parkId, moduleKey: 'fire', title: 'Test the alarm', dueAt: clock.now })
    .expect(201);
  const body = { taskId: task.id, clientId, answers: [] };
  return (await manager.client.post('/check-records').send(body).expect(201)).body;
}

async function postAsset(manager, parkId) {
  const body = { parkId, moduleKey: 'pool_hottub', name: 'Indoor pool', type: 'Pool' };
  return (await manager.client.post('/assets').send(body).expect(201)).body;
}

describe('raising', () => {
  it('needs only a park and a title', async () => {
    const { job } = await createJobFixture({ clientId: undefined });

    expect(job).toMatchObject({
      moduleKey: 'maintenance',
      priority: 'normal',
      status: 'open',
      assigneeId: null,
      createdByName: 'Lena Górska',
    });
  });

  it('stores one job and notifies once for concurrent posts of one clientId', async () => {
    const { manager, staff, park } = await createOrganisationFixture();
    const body = buildJobBody({ parkId: park.id, assigneeId: staff.memberId });

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => manager.client.post(JOBS_PATH).send(body)),
    );

    const jobs = await listItems(manager, JOBS_PATH);
    expect(jobs).toHaveLength(1);
    expect(responses.map(response => response.body.id)).toEqual(Array(4).fill(jobs[0].id));
    expect(await listStoredNotifications(staff)).toHaveLength(1);
  });

  it('acknowledges a replay of a deleted job whose assignee is no longer valid', async () => {
    const { staff, job, path } = await createJobFixture();
    await staff.client.delete(path).expect(204);

    await staff.client
      .post(JOBS_PATH)
      .send({ ...job, assigneeId: randomUUID() })
      .expect(200);

    expect(await listItems(staff, JOBS_PATH)).toEqual([]);
  });

  it('links the caller’s check record by its clientId', async () => {
    const { manager, park } = await createOrganisationFixture();
    const record = await postCheckRecord(manager, park.id);

    const job = await postJob(manager, { sourceRecordClientId: record.clientId });

    const { body } = await manager.client.get(`${JOBS_PATH}/${job.id}`);
    expect(body).toMatchObject({ sourceRecordId: record.id, sourceRecordTitle: 'Test the alarm' });
  });

  it('saves a job unlinked if its check record never arrived', async () => {
    const { job } = await createJobFixture({ sourceRecordClientId: randomUUID() });

    expect(job.sourceRecordId).toBeNull();
  });

  it('links a job when its check record arrives later', async () => {
    const { manager, park } = await createOrganisationFixture();
    const clientId = randomUUID();
    const job = await postJob(manager, { sourceRecordClientId: clientId });

    const record = await postCheckRecord(manager, park.id, clientId);

    const { body } = await manager.client.get(`${JOBS_PATH}/${job.id}`);
    expect(body.sourceRecordId).toBe(record.id);
  });

  it('lists the jobs that an incident raised', async () => {
    const { staff, incident } = await createIncidentFixture();
    await postJob(staff, {});

    const job = await postJob(staff, { sourceIncidentId: incident.id });

    expect(await listItems(staff, JOBS_PATH, { sourceIncidentId: incident.id })).toEqual([job]);
  });

  it.each(['assetId', 'sourceRecordId', 'sourceIncidentId', 'assigneeId'])(
    'refuses the %s of another park',
    async fieldName => {
      const { admin, park, otherPark } = await createOrganisationFixture();
      const scope = { orgId: admin.orgId, role: 'staff', parkIds: [otherPark.id] };
      const otherParkIds = {
        assetId: (await postAsset(admin, otherPark.id)).id,
        sourceRecordId: (await postCheckRecord(admin, otherPark.id)).id,
        sourceIncidentId: (await postIncident(admin, { parkId: otherPark.id })).id,
        assigneeId: (await createMemberFixture(scope)).memberId,
      };
      const body = buildJobBody({ parkId: park.id, [fieldName]: otherParkIds[fieldName] });

      const response = await admin.client.post(JOBS_PATH).send(body).expect(422);

      expect(response.body.fieldErrors).toHaveProperty(fieldName);
    },
  );
});

describe('updating', () => {
  it('notifies a new assignee once', async () => {
    const { manager, colleague, job, path } = await createJobFixture();

    await manager.client.patch(path).send({ assigneeId: colleague.memberId }).expect(200);
    clock.advanceBy({ minutes: 1 });
    await manager.client.patch(path).send({ assigneeId: colleague.memberId }).expect(200);

    expect(await listStoredNotifications(colleague)).toMatchObject([
      { kind: 'assignment', targetId: job.id, title: 'Dylan Morgan assigned you a job' },
    ]);
  });

  it('lets any member take an unassigned job, without notifying them', async () => {
    const { colleague, path } = await createJobFixture();

    const response = await colleague.client.patch(path).send({ assigneeId: colleague.memberId });

    expect(response.body.assigneeName).toBe('Sam Taylor');
    expect(await listStoredNotifications(colleague)).toEqual([]);
  });

  it('refuses other staff who take an assigned job', async () => {
    const { staff, colleague, path } = await createJobFixture();
    await staff.client.patch(path).send({ assigneeId: staff.memberId }).expect(200);

    await colleague.client.patch(path).send({ assigneeId: colleague.memberId }).expect(403);
  });

  it('refuses an edit or a deletion by other staff', async () => {
    const { colleague, path } = await createJobFixture();

    await colleague.client.patch(path).send({ title: 'Something else' }).expect(403);
    await colleague.client.delete(path).expect(403);
  });

  it('keeps who first finished the job and when', async () => {
    const { colleague, manager, path } = await createJobFixture();
    const completedAt = clock.now.toISOString();
    await colleague.client.patch(path).send({ status: 'done' }).expect(200);
    clock.advanceBy({ hours: 1 });

    const response = await manager.client.patch(path).send({ status: 'done' });

    expect(response.body).toMatchObject({ completedByName: 'Sam Taylor', completedAt });
  });

  it('clears the completion of a reopened job, which the audit log keeps', async () => {
    const { staff, job, path } = await createJobFixture();
    await staff.client.patch(path).send({ status: 'done' }).expect(200);

    const response = await staff.client.patch(path).send({ status: 'open' });

    expect(response.body).toEqual(job);
    expect(await listAuditActions(job.id)).toEqual(['completed', 'created', 'reopened']);
  });
});

describe('listing', () => {
  it('pages by priority, with done jobs last', async () => {
    const { staff, path } = await createJobFixture({ title: 'done', priority: 'urgent' });
    await staff.client.patch(path).send({ status: 'done' }).expect(200);
    for (const priority of ['normal', 'urgent', 'low']) {
      await postJob(staff, { title: priority, priority });
    }

    const { body: firstPage } = await staff.client.get(`${JOBS_PATH}?limit=2`).expect(200);
    const laterItems = await listItems(staff, JOBS_PATH, { cursor: firstPage.nextCursor });

    const titles = [...firstPage.items, ...laterItems].map(job => job.title);
    expect(titles).toEqual(['urgent', 'normal', 'low', 'done']);
  });

  it('pages by due time within a priority, with undated jobs last', async () => {
    const { manager } = await createOrganisationFixture();
    const jobs = [
      { title: 'urgent', priority: 'urgent' },
      { title: 'overdue', dueAt: '2027-07-01T16:00:00Z' },
      { title: 'due later', dueAt: '2027-08-01T16:00:00Z' },
      { title: 'undated' },
      { title: 'low and overdue', priority: 'low', dueAt: '2020-01-01T16:00:00Z' },
    ];
    for (const job of jobs) {
      clock.advanceBy({ minutes: 1 });
      await postJob(manager, job);
    }

    const listedJobs = await listEveryPage(manager, JOBS_PATH, { limit: 1 });

    expect(listedJobs.map(job => job.title)).toEqual(jobs.map(job => job.title));
  });

  it.each(['status', 'priority', 'assigneeId', 'assetId', 'search'])('filters by %s', async key => {
    const { manager, park, job, path } = await createJobFixture();
    await postJob(manager, {});
    const changes = {
      status: 'in_progress',
      priority: 'urgent',
      assigneeId: manager.memberId,
      assetId: (await postAsset(manager, park.id)).id,
    };
    await manager.client.patch(path).send(changes).expect(200);
    const filters = { ...changes, search: 'indoor' };

    const jobs = await listItems(manager, JOBS_PATH, { [key]: filters[key] });

    expect(jobs).toMatchObject([{ id: job.id }]);
  });
});
