import { describe, expect, it } from 'vitest';
import { sendExpiryRemindersJob } from '../src/features/notifications/backgroundJobs.js';
import {
  createDocumentFixture,
  createTrainingFixture,
  renewDocumentFixture,
} from './support/documentFixtures.js';
import { createMemberFixture, createOrganisationFixture } from './support/fixtures.js';
import {
  countParkNotifications,
  deleteParkFixture,
  listNotifications,
} from './support/notificationFixtures.js';
import { createRiskAssessmentFixture } from './support/riskFixtures.js';
import { clock, dependencies } from './support/testServer.js';

const IN_25_DAYS = '2027-08-10';
const IN_31_DAYS = '2027-08-16';

async function runJobAfter(duration) {
  clock.advanceBy(duration);
  await sendExpiryRemindersJob.run(dependencies);
}

async function listTitles(user) {
  return (await listNotifications(user, 'expiry')).map(({ title }) => title).reverse();
}

describe('documents', () => {
  it('reminds managers at once about an upload that expires in 25 days', async () => {
    const { admin, manager, staff, park } = await createOrganisationFixture();

    const document = await createDocumentFixture(manager, park.id, { expiresOn: IN_25_DAYS });

    const reminder = { kind: 'expiry', targetType: 'document', targetId: document.id };
    expect(await listNotifications(manager)).toMatchObject([reminder]);
    expect(await listNotifications(admin)).toMatchObject([reminder]);
    expect(await listNotifications(staff)).toEqual([]);
  });

  it('reminds 30 days before, 7 days before and on the day', async () => {
    const { manager, park } = await createOrganisationFixture();
    await createDocumentFixture(manager, park.id, { expiresOn: IN_31_DAYS });

    for (let dayIndex = 0; dayIndex < 35; dayIndex++) {
      await runJobAfter({ days: 1 });
    }

    expect(await listTitles(manager)).toEqual([
      'Expires in 30 days: Gas record',
      'Expires in 7 days: Gas record',
      'Expires today: Gas record',
    ]);
  });

  it('counts days from midnight in London', async () => {
    const { manager, park } = await createOrganisationFixture();
    await createDocumentFixture(manager, park.id, { expiresOn: IN_31_DAYS });
    clock.setNow('2027-07-16T22:59:00Z');

    await runJobAfter({ minutes: 1 });

    expect(await listTitles(manager)).toEqual(['Expires in 30 days: Gas record']);
  });

  it('sends one reminder for all the thresholds missed during downtime', async () => {
    const { manager, park } = await createOrganisationFixture();
    await createDocumentFixture(manager, park.id, { expiresOn: IN_31_DAYS });

    await Promise.all([runJobAfter({ days: 33 }), runJobAfter({ days: 0 })]);

    expect(await listTitles(manager)).toEqual(['Expired: Gas record']);
  });

  it('reminds an uploader who does not manage the park', async () => {
    const { admin, park } = await createOrganisationFixture();
    await admin.client.patch(`/members/${admin.memberId}`).send({ parkIds: [] }).expect(200);

    await createDocumentFixture(admin, park.id, { expiresOn: IN_25_DAYS });

    expect(await listTitles(admin)).toEqual(['Expires in 25 days: Gas record']);
  });

  it('stops once the document is renewed', async () => {
    const { manager, park } = await createOrganisationFixture();
    const document = await createDocumentFixture(manager, park.id, { expiresOn: IN_31_DAYS });
    await renewDocumentFixture(manager, document);

    await runJobAfter({ days: 5 });

    expect(await listTitles(manager)).toEqual([]);
  });

  it('creates nothing for a deleted park', async () => {
    const { admin, park } = await createOrganisationFixture();
    await createDocumentFixture(admin, park.id, { expiresOn: IN_31_DAYS });
    await deleteParkFixture(admin, park);

    await runJobAfter({ days: 5 });

    expect(await countParkNotifications(park)).toBe(0);
  });
});

describe('training', () => {
  it('reminds the holder and their managers, and no colleague', async () => {
    const { manager, staff } = await createOrganisationFixture();
    const colleague = await createMemberFixture(staff);

    await createTrainingFixture(manager, staff, { expiresOn: IN_25_DAYS });

    expect(await listNotifications(staff)).toMatchObject([{ body: 'Your training · 10 Aug 2027' }]);
    expect(await listNotifications(manager)).toMatchObject([
      { targetType: 'training_record', body: 'Training for Lena Górska · 10 Aug 2027' },
    ]);
    expect(await listNotifications(colleague)).toEqual([]);
  });

  it('reminds a manager once when they share several parks with the holder', async () => {
    const { admin } = await createOrganisationFixture();
    const holder = await createMemberFixture({ ...admin, role: 'staff' });

    await createTrainingFixture(admin, holder, { expiresOn: IN_25_DAYS });

    expect(await listTitles(admin)).toEqual(['Expires in 25 days: First aid at work']);
  });

  it('deletes the reminders of a holder who leaves the organisation', async () => {
    const { manager, staff } = await createOrganisationFixture();
    await createTrainingFixture(manager, staff, { expiresOn: IN_25_DAYS });

    await staff.client.delete('/me/membership');

    expect(await listTitles(staff)).toEqual([]);
  });

  it('stops once the holder is removed', async () => {
    const { admin, manager, staff } = await createOrganisationFixture();
    await createTrainingFixture(manager, staff, { expiresOn: IN_31_DAYS });
    await admin.client.delete(`/members/${staff.memberId}`);

    await runJobAfter({ days: 5 });

    expect(await listTitles(manager)).toEqual([]);
  });
});

describe('risk assessments', () => {
  it.each([
    ['approved', ['Review due in 7 days: Indoor pool']],
    ['draft', []],
  ])('with status %s sends %j', async (status, expectedTitles) => {
    const { admin, manager, park } = await createOrganisationFixture();
    await createRiskAssessmentFixture(manager, { parkId: park.id, status, reviewOn: IN_31_DAYS });

    await runJobAfter({ days: 24 });

    expect(await listTitles(admin)).toEqual(expectedTitles);
  });
});
