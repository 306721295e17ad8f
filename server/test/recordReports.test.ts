import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createImage, uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import { closeIncident, createIncidentFixture, postIncident } from './support/incidentFixtures.js';
import { getPdfText } from './support/reportFixtures.js';
import { createRiskAssessmentFixture } from './support/riskFixtures.js';
import { clock } from './support/testServer.js';

describe('incident PDF', () => {
  it('merges comments and status changes into one timeline', async () => {
    const { manager, incident } = await createIncidentFixture();
    const comment = {
      clientId: randomUUID(),
      parentType: 'incident',
      parentId: incident.id,
      body: 'CCTV saved.',
    };
    await manager.client.post('/comments').send(comment).expect(201);
    clock.advanceBy({ hours: 1 });
    await closeIncident(manager, incident);

    expect(await getPdfText(manager, `/reports/incidents/${incident.id}`)).toMatch(
      /Lena Górska Reported.*Comment CCTV saved\..*10:00 Dylan Morgan Closed Anti-slip strips/,
    );
  });

  it('embeds each photo', async () => {
    const { manager, park } = await createOrganisationFixture();
    const photoIds = await Promise.all([1, 2, 3].map(() => uploadFileFixture(manager, park.id)));
    const incident = await postIncident(manager, { photoIds });

    const { body } = await manager.client.get(`/reports/incidents/${incident.id}`).expect(200);

    expect(body.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(3);
  });

  it.each([2, 20])('embeds a JPEG that lacks its last %i bytes', async byteCount => {
    const { manager, park } = await createOrganisationFixture();
    const jpeg = await createImage(2048, 1536).jpeg().toBuffer();
    const photoId = await uploadFileFixture(manager, park.id, jpeg.subarray(0, -byteCount));
    const incident = await postIncident(manager, { photoIds: [photoId] });

    const { body } = await manager.client.get(`/reports/incidents/${incident.id}`).expect(200);

    expect(body.toString('latin1')).toContain('/Subtype /Image');
  });

  it('refuses staff', async () => {
    const { colleague, incident } = await createIncidentFixture();

    await colleague.client.get(`/reports/incidents/${incident.id}`).expect(403);
  });

  it('hides the incident of another organisation', async () => {
    const { incident } = await createIncidentFixture();
    const { admin } = await createOrganisationFixture();

    await admin.client.get(`/reports/incidents/${incident.id}`).expect(404);
  });
});

describe('risk assessment PDF', () => {
  async function createAssessment(overrides = {}) {
    const fixture = await createOrganisationFixture();
    const { id } = await createRiskAssessmentFixture(fixture.manager, {
      parkId: fixture.park.id,
      ...overrides,
    });
    return { ...fixture, id, path: `/reports/risk-assessments/${id}` };
  }

  it('gives staff the scores before and after controls', async () => {
    const { staff, path } = await createAssessment();

    expect(await getPdfText(staff, path)).toContain(
      '16 High Anti-slip matting at the steps. 6 Low',
    );
  });

  it('holds the approved version while a draft is open', async () => {
    const { manager, id, path } = await createAssessment();
    await manager.client.patch(`/risk-assessments/${id}`).send({ title: 'Lido' }).expect(200);

    expect(await getPdfText(manager, path)).toContain('Indoor pool Approved version 1');
  });

  it('says when the review is overdue', async () => {
    const { manager, path } = await createAssessment({ reviewOn: '2027-07-20' });
    clock.advanceBy({ days: 5 });

    expect(await getPdfText(manager, path)).toContain('20 Jul 2027 Review overdue');
  });

  it('refuses an assessment that was never approved', async () => {
    const { manager, path } = await createAssessment({ status: 'draft' });

    await manager.client.get(path).expect(409);
  });
});
