import { randomUUID } from 'node:crypto';
import { limitFunction } from 'p-limit';
import { beforeEach, describe, expect, it } from 'vitest';
import { storeFile } from '../src/features/files/service.js';
import { enqueueMail } from '../src/mail/queue.js';
import { unlockAbandonedJobsJob } from '../src/worker/abandonedJobs.js';
import { buildRecordBody } from './support/checkFixtures.js';
import { insertTaskRows } from './support/complianceFixtures.js';
import { PDF_CONTENT, sendUpload } from './support/fileFixtures.js';
import { createEmailAddress, createOrganisationFixture } from './support/fixtures.js';
import { buildIncidentBody, listItems } from './support/incidentFixtures.js';
import { lockRelation, startServerProcess, waitUntil } from './support/serverProcess.js';
import { startSmtpServer } from './support/smtpServer.js';
import { clock, dependencies, drainJobQueue, mailer, pool } from './support/testServer.js';

let fixture;

beforeEach(async () => {
  clock.setNow(new Date());
  fixture = await createOrganisationFixture();
  // The only mail in a test is then the mail that it queues.
  await pool.query('UPDATE users SET wants_summary_email = false');
  await drainJobQueue();
});

async function enqueueTestMail() {
  const address = createEmailAddress();
  await enqueueMail(pool, { to: address, subject: 'Test', heading: 'Test', blocks: [] });
  return address;
}

/** Starts a server process, and leaves it in the middle of a mail job until `finishJob`. */
async function startServerWithRunningJob() {
  const smtp = await startSmtpServer();
  const server = await startServerProcess(smtp.url);
  const [finishJob, address] = await Promise.all([smtp.interceptNextMessage(), enqueueTestMail()]);
  return { smtp, server, finishJob, address };
}

async function countMailJobs() {
  const sql = "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_mail'";
  return (await pool.query(sql)).rowCount;
}

describe('two processes, one killed and the other disconnected from the database', () => {
  const TASK_COUNT = 40;
  const FAULT_INDEX = 30;
  const isAcknowledged = status => status === 200 || status === 201;

  /** Returns a check record for each of TASK_COUNT new tasks, alternating with incidents. */
  async function createSubmissions({ id: parkId }) {
    const tasks = await insertTaskRows(parkId, Array(TASK_COUNT).fill({ dueAt: clock.now }));
    return tasks.flatMap(task => [
      { path: '/check-records', body: buildRecordBody({ taskId: task.id, answers: [] }) },
      { path: '/incidents', body: buildIncidentBody({ parkId }) },
    ]);
  }

  async function listStoredClientIds() {
    const records = await listItems(fixture.staff, '/check-records', { limit: 500 });
    const incidents = await listItems(fixture.staff, '/incidents', { limit: 500 });
    return [...records, ...incidents].map(item => item.clientId).sort();
  }

  it('keep every acknowledged record, and the survivor stores each retried one once', async () => {
    const { park, staff } = fixture;
    const smtp = await startSmtpServer();
    const servers = await Promise.all([startServerProcess(smtp.url), startServerProcess(smtp.url)]);
    const [killedServer, survivor] = servers;
    const submissions = await createSubmissions(park);
    const clientIds = submissions.map(({ body }) => body.clientId);

    const sendSubmission = limitFunction(
      async ({ path, body }, index) => {
        if (index === FAULT_INDEX) {
          killedServer.child.kill('SIGKILL');
          await survivor.terminateConnections();
        }
        return servers[Math.floor(index / 2) % 2].postJson(staff, path, body);
      },
      { concurrency: 10 },
    );

    const statuses = await Promise.all(submissions.map(sendSubmission));

    const acknowledgedIds = clientIds.filter((_, index) => isAcknowledged(statuses[index]));
    expect(statuses).toEqual(expect.arrayContaining([201, undefined]));
    expect(await listStoredClientIds()).toEqual(expect.arrayContaining(acknowledgedIds));

    for (const { path, body } of submissions) {
      expect(await survivor.postJson(staff, path, body)).toSatisfy(isAcknowledged);
    }
    expect(await listStoredClientIds()).toEqual(clientIds.sort());
    const { body: dashboard } = await staff.client.get('/dashboard').expect(200);
    expect(dashboard.parks[0]).toMatchObject({ doneCount: TASK_COUNT, overdueCount: 0 });
    await smtp.waitForMailTo(await enqueueTestMail());
  });
});

describe('background jobs', () => {
  it('resume after the connection is lost while the outcome of one is being written', async () => {
    const { smtp, server, finishJob } = await startServerWithRunningJob();
    const unlockJobs = await lockRelation('graphile_worker.jobs');
    finishJob();
    await server.waitForBlockedQuery(/delete from/i);

    await server.terminateConnections();
    await unlockJobs();

    await waitUntil(() => server.output.stdout.includes('Failed to complete jobs'));
    await expect(smtp.waitForMailTo(await enqueueTestMail())).resolves.toBe(true);
  });

  it('run again ten minutes after their process is killed', async () => {
    const { server, address } = await startServerWithRunningJob();
    server.child.kill('SIGKILL');
    await server.exitCode;

    clock.setNow(new Date());
    clock.advanceBy({ minutes: 11 });
    await unlockAbandonedJobsJob.run(dependencies);
    await drainJobQueue();

    expect(mailer.getMessagesTo(address)).toHaveLength(1);
  });
});

describe('SIGTERM', () => {
  it('lets a running request and a running job finish, even when it is sent twice', async () => {
    const { park, staff } = fixture;
    const initialJobCount = await countMailJobs();
    const { server, finishJob } = await startServerWithRunningJob();
    const postIncident = () =>
      server.postJson(staff, '/incidents', buildIncidentBody({ parkId: park.id }));
    const unlockIncidents = await lockRelation('incidents');
    const pendingStatus = postIncident();
    await server.waitForBlockedQuery(/INSERT INTO incidents/);

    server.child.kill('SIGTERM');
    await waitUntil(() => server.output.stdout.includes('Server is stopping'));
    server.child.kill('SIGTERM');
    await unlockIncidents();
    finishJob();

    expect(await pendingStatus).toBe(201);
    // A client that keeps its connection busy must not keep the process alive.
    await waitUntil(async () => (await postIncident()) === undefined);
    expect(await server.exitCode).toBe(0);
    expect(await countMailJobs()).toBe(initialJobCount);
  });
});

describe('an upload whose connection is lost after its row is committed', () => {
  it('can be retried and downloaded', async () => {
    const { park, staff } = fixture;
    const clientId = randomUUID();
    const db = {
      async query(...queryArguments) {
        await pool.query(...queryArguments);
        throw new Error('Connection terminated');
      },
    };
    const upload = { parkId: park.id, clientId, content: PDF_CONTENT };
    await expect(
      storeFile({ db, actor: staff, now: clock.now }, dependencies.fileStorage, upload),
    ).rejects.toThrow('Connection terminated');

    const { body } = await sendUpload(staff, park.id, PDF_CONTENT, { clientId }).expect(200);

    await staff.client.get(`/files/${body.fileId}`).expect(200);
  });
});
