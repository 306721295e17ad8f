import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOrganisationFixture } from './support/fixtures.js';

const { admin, park } = await createOrganisationFixture();

it.each([
  ['/parks', { name: 'Alder Wood', postcode: 'LA23 1LF' }],
  ['/risk-assessments', { parkId: park.id, title: 'Play area' }],
])('POST %s creates one record for concurrent requests with one clientId', async (path, fields) => {
  const body = { ...fields, clientId: randomUUID() };

  const responses = await Promise.all([1, 2, 3].map(() => admin.client.post(path).send(body)));

  expect(responses.map(response => response.status).sort()).toEqual([200, 200, 201]);
  expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
});

it('acknowledges the clientId of a deleted risk assessment, and restores nothing', async () => {
  const body = { parkId: park.id, title: 'Zip wire', clientId: randomUUID() };
  const { body: assessment } = await admin.client.post('/risk-assessments').send(body).expect(201);
  await admin.client.delete(`/risk-assessments/${assessment.id}`).expect(204);

  await admin.client.post('/risk-assessments').send(body).expect(200);

  expect((await admin.client.get(`/risk-assessments/${assessment.id}`)).status).toBe(404);
});
