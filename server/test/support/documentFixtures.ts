import { PDF_CONTENT, uploadFileFixture } from './fileFixtures.js';

/** A valid body for POST /documents, with a new upload of `member`'s. */
export async function buildDocumentBody(member, parkId, overrides = {}) {
  return {
    parkId,
    moduleKey: 'gas',
    title: 'Gas record',
    category: 'certificate',
    fileId: await uploadFileFixture(member, parkId, PDF_CONTENT),
    issuedOn: '2026-08-10',
    ...overrides,
  };
}

export async function createDocumentFixture(member, parkId, overrides = {}) {
  const body = await buildDocumentBody(member, parkId, overrides);
  return (await member.client.post('/documents').send(body).expect(201)).body;
}

export async function renewDocumentFixture(member, document, overrides = {}) {
  const fileId = await uploadFileFixture(member, document.parkId, PDF_CONTENT);
  const response = await member.client
    .post(`/documents/${document.id}/renew`)
    .send({ fileId, issuedOn: '2027-07-16', expiresOn: '2028-07-16', ...overrides })
    .expect(201);
  return response.body;
}

export function buildTrainingBody(overrides = {}) {
  return { course: 'First aid at work', completedOn: '2025-03-01', ...overrides };
}

export async function createTrainingFixture(member, holder, overrides = {}) {
  const body = buildTrainingBody({ memberId: holder.memberId, ...overrides });
  return (await member.client.post('/training-records').send(body).expect(201)).body;
}
