import { beforeEach, expect, it } from 'vitest';
import { sendSummaryMailsJob } from '../src/features/notifications/backgroundJobs.js';
import { renderText } from '../src/mail/render.js';
import { createDocumentFixture } from './support/documentFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { createDueTaskFixture } from './support/notificationFixtures.js';
import { clock, dependencies, drainJobQueue, mailer, pool } from './support/testServer.js';

const NEXT_MORNING = '2027-07-17T07:01:00+01:00';

async function runJobAt(time) {
  clock.setNow(time);
  await Promise.all([sendSummaryMailsJob.run(dependencies), sendSummaryMailsJob.run(dependencies)]);
  await drainJobQueue();
}

async function createOverdueFixture() {
  const fixture = await createOrganisationFixture();
  await createDueTaskFixture(fixture.manager, fixture.park, 60);
  return fixture;
}

beforeEach(async () => {
  await pool.query('DELETE FROM summary_runs');
});

it('lists what is overdue and expiring', async () => {
  const { manager, park } = await createOverdueFixture();
  await createDocumentFixture(manager, park.id, { expiresOn: '2027-07-18' });

  await runJobAt(NEXT_MORNING);

  const text = renderText(mailer.getMessagesTo(manager.email)[0]);
  expect(text).toContain('- Pool water test, since 16 Jul 2027');
  expect(text).toContain('- Expires tomorrow: Gas record');
});

it('sends a manager one e-mail a day, and staff none', async () => {
  const { manager, staff } = await createOverdueFixture();

  await runJobAt(NEXT_MORNING);
  await runJobAt('2027-07-17T08:01:00+01:00');

  expect(mailer.getMessagesTo(manager.email)).toHaveLength(1);
  expect(mailer.getMessagesTo(staff.email)).toEqual([]);
});

it('sends nothing before 07:00 in London', async () => {
  const { manager } = await createOverdueFixture();

  await runJobAt('2027-07-17T06:59:00+01:00');

  expect(mailer.getMessagesTo(manager.email)).toEqual([]);
});

it('sends nothing to a manager whose own parks are up to date', async () => {
  const { admin, manager, otherPark } = await createOrganisationFixture();
  await createDueTaskFixture(admin, otherPark, 60);

  await runJobAt(NEXT_MORNING);

  expect(mailer.getMessagesTo(manager.email)).toEqual([]);
});

it('sends nothing to a manager who has switched it off', async () => {
  const { manager } = await createOverdueFixture();
  await manager.client.patch('/me').send({ wantsSummaryEmail: false });

  await runJobAt(NEXT_MORNING);

  expect(mailer.getMessagesTo(manager.email)).toEqual([]);
});
