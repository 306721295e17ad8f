import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertNotifications } from '../src/features/notifications/queries.js';
import { purgeExpiredRowsJob } from '../src/worker/expiredRows.js';
import {
  createEmailAddress,
  createOrganisationFixture,
  createUserFixture,
} from './support/fixtures.js';
import { listNotifications } from './support/notificationFixtures.js';
import { clock, createClient, dependencies, pool } from './support/testServer.js';

async function notifyUser({ userId }, overrides = {}) {
  clock.advanceBy({ seconds: 1 });
  const notification = {
    kind: 'mention',
    targetType: 'job',
    targetId: randomUUID(),
    parkId: null,
    moduleKey: null,
    title: 'Dylan Morgan mentioned you',
    body: 'Replace the swing chain',
    deduplicationKey: randomUUID(),
    ...overrides,
  } as const;
  await insertNotifications(pool, [userId], notification, clock.now);
}

async function getUnreadCount(user) {
  return (await user.client.get('/notifications').expect(200)).body.unreadCount;
}

describe('GET /notifications', () => {
  it('stops counting unread items at 100', async () => {
    const user = await createUserFixture();

    await Promise.all(Array.from({ length: 101 }, () => notifyUser(user)));

    expect(await getUnreadCount(user)).toBe(100);
  });

  it('pages newest first, and counts the unread items of every page', async () => {
    const user = await createUserFixture();
    await notifyUser(user, { title: 'Older' });
    await notifyUser(user, { title: 'Newer' });

    const { body: firstPage } = await user.client.get('/notifications?limit=1');
    const { body: lastPage } = await user.client.get(
      `/notifications?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage).toMatchObject({ items: [{ title: 'Newer' }], unreadCount: 2 });
    expect(lastPage).toMatchObject({ items: [{ title: 'Older' }], nextCursor: null });
  });

  it('hides the notifications of a park that the member has lost', async () => {
    const { admin, staff, park, otherPark } = await createOrganisationFixture();
    await notifyUser(staff, { parkId: park.id });
    await admin.client.patch(`/members/${staff.memberId}`).send({ parkIds: [otherPark.id] });

    const { body } = await staff.client.get('/notifications').expect(200);

    expect(body).toMatchObject({ items: [], unreadCount: 0 });
  });
});

describe('marking as read', () => {
  it('marks one notification', async () => {
    const user = await createUserFixture();
    await notifyUser(user);
    await notifyUser(user);
    const [{ id }] = await listNotifications(user);

    await user.client.patch(`/notifications/${id}`).send({ read: true }).expect(200);

    expect(await listNotifications(user)).toMatchObject([{ read: true }, { read: false }]);
  });

  it('returns 404 for the notification of another user', async () => {
    const [user, otherUser] = [await createUserFixture(), await createUserFixture()];
    await notifyUser(user);
    const [{ id }] = await listNotifications(user);

    await otherUser.client.patch(`/notifications/${id}`).send({ read: true }).expect(404);
  });

  it('marks all of the caller’s notifications, and nobody else’s', async () => {
    const [user, otherUser] = [await createUserFixture(), await createUserFixture()];
    await Promise.all([notifyUser(user), notifyUser(user), notifyUser(otherUser)]);

    await user.client.post('/notifications/read').expect(204);

    expect(await getUnreadCount(user)).toBe(0);
    expect(await getUnreadCount(otherUser)).toBe(1);
  });

  it('marks only the notifications about targetId', async () => {
    const user = await createUserFixture();
    const targetId = randomUUID();
    await notifyUser(user);
    await notifyUser(user, { targetId });

    await user.client.post('/notifications/read').send({ targetId }).expect(204);

    expect(await listNotifications(user)).toMatchObject([{ read: true }, { read: false }]);
  });
});

describe('the daily purge', () => {
  async function purgeAfter(duration) {
    clock.advanceBy(duration);
    await purgeExpiredRowsJob.run(dependencies);
  }

  async function countRows(tableName, columnName, value) {
    return (await pool.query(`SELECT FROM ${tableName} WHERE ${columnName} = $1`, [value]))
      .rowCount;
  }

  it.each([
    ['sessions', 89, 1],
    ['sessions', 91, 0],
    ['notifications', 89, 1],
    ['notifications', 91, 0],
  ])('leaves %s after %i days with %i rows', async (tableName, days, expectedCount) => {
    const user = await createUserFixture();
    await notifyUser(user);

    await purgeAfter({ days });

    expect(await countRows(tableName, 'user_id', user.userId)).toBe(expectedCount);
  });

  it.each([
    [9, 1],
    [11, 0],
  ])('leaves sign_in_codes after %i minutes with %i rows', async (minutes, expectedCount) => {
    const email = createEmailAddress();
    await createClient().post('/auth/code').send({ email });

    await purgeAfter({ minutes });

    expect(await countRows('sign_in_codes', 'email', email)).toBe(expectedCount);
  });

  it('keeps the failure count of an expired code', async () => {
    const email = createEmailAddress();
    await createClient().post('/auth/code').send({ email });
    clock.advanceBy({ minutes: 11 });
    await createClient().post('/auth/verify').send({ email, code: '000000' }).expect(400);

    await purgeAfter({ days: 1 });

    expect(await countRows('sign_in_codes', 'email', email)).toBe(1);
  });

  it('deletes only the rate limits whose window has ended', async () => {
    await pool.query(
      "INSERT INTO rate_limits (key, expire) VALUES ('ended', $1), ('current', $1::bigint + 2000)",
      [clock.now.getTime()],
    );

    await purgeAfter({ seconds: 1 });

    expect(await countRows('rate_limits', 'key', 'ended')).toBe(0);
    expect(await countRows('rate_limits', 'key', 'current')).toBe(1);
  });
});
