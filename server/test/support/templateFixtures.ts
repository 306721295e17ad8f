import { queryRows } from '../../src/db/query.js';
import { pool } from './testServer.js';

/** A daily pool check due at 10:00, an hour after the test clock starts. */
export function buildTemplateBody(overrides) {
  return {
    moduleKey: 'pool_hottub',
    title: 'Pool water test',
    items: [
      { id: 'ph', label: 'pH', kind: 'number', min: 7.2, max: 7.8 },
      { id: 'clarity', label: 'Is the water clear?', kind: 'bool' },
    ],
    recurrence: 'daily',
    dueTimes: ['10:00'],
    ...overrides,
  };
}

/** Returns the template's task rows that have not been removed, by due time. */
export function listTemplateTasks(templateId) {
  return queryRows(
    pool,
    `SELECT * FROM tasks WHERE template_id = $1 AND status <> 'removed' ORDER BY due_at, asset_id`,
    [templateId],
  );
}

/** `client` is a manager's or an admin's, and `overrides` must hold `parkId`. */
export async function createTemplateFixture(client, overrides) {
  const { body: template } = await client
    .post('/check-templates')
    .send(buildTemplateBody(overrides))
    .expect(201);
  return { template, tasks: await listTemplateTasks(template.id) };
}

/** Creates "Hot tub 1" to "Hot tub `count`" and returns their ids. */
export async function createHotTubs(client, parkId, count) {
  const { body } = await client
    .post('/assets/batch')
    .send({
      parkId,
      moduleKey: 'pool_hottub',
      type: 'Hot tub',
      namePrefix: 'Hot tub',
      firstNumber: 1,
      lastNumber: count,
    })
    .expect(201);
  return body.items.map(asset => asset.id);
}
