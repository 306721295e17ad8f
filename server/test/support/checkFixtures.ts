import { randomUUID } from 'node:crypto';
import { createOrganisationFixture } from './fixtures.js';
import { createTemplateFixture } from './templateFixtures.js';

/** Answers to the pool check of `buildTemplateBody`. The defaults pass. */
export function buildAnswers({ ph = 7.4, clarity = true } = {}) {
  return [
    { itemId: 'ph', value: ph },
    { itemId: 'clarity', value: clarity },
  ];
}

export function buildRecordBody(overrides) {
  return { clientId: randomUUID(), answers: buildAnswers(), ...overrides };
}

export function postRecord(member, overrides) {
  return member.client.post('/check-records').send(buildRecordBody(overrides));
}

export function postOneOffTask(member, overrides) {
  const body = { moduleKey: 'fire', title: 'Replace the sign', dueAt: '2027-07-16T15:00:00Z' };
  return member.client.post('/tasks').send({ ...body, ...overrides });
}

export async function getTask(member, taskId) {
  return (await member.client.get(`/tasks/${taskId}`).expect(200)).body;
}

/** An organisation with a daily pool check. `task` is today's. */
export async function createCheckFixture(templateOverrides = {}) {
  const organisation = await createOrganisationFixture();
  const { template, tasks } = await createTemplateFixture(organisation.manager.client, {
    parkId: organisation.park.id,
    ...templateOverrides,
  });
  return { ...organisation, template, tasks, task: tasks[0] };
}
