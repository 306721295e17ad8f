import { addMinutes } from 'date-fns';
import { clock, pool } from './testServer.js';

/** Returns the notifications that `user` can see, newest first, optionally of one `kind`. */
export async function listNotifications(user, kind?) {
  const { body } = await user.client.get('/notifications').expect(200);
  return body.items.filter(item => !kind || item.kind === kind);
}

/** A one-off task that is due `dueInMinutes` from the test clock's time. */
export async function createDueTaskFixture(manager, park, dueInMinutes, overrides = {}) {
  const response = await manager.client
    .post('/tasks')
    .send({
      parkId: park.id,
      moduleKey: 'pool_hottub',
      title: 'Pool water test',
      dueAt: addMinutes(clock.now, dueInMinutes),
      ...overrides,
    })
    .expect(201);
  return response.body;
}

/** Reads the table, because the API hides the notifications of a deleted park. */
export async function countParkNotifications(park) {
  return (await pool.query('SELECT FROM notifications WHERE park_id = $1', [park.id])).rowCount;
}

export function deleteParkFixture(admin, park) {
  return admin.client.delete(`/parks/${park.id}`).query({ name: park.name }).expect(204);
}
