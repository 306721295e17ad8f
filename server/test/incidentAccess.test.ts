import { describe, expect, it } from 'vitest';
import { uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  closeIncident,
  createIncidentFixture,
  createParkTeamFixture,
  listItems,
  postIncident,
} from './support/incidentFixtures.js';

async function createSensitiveIncident() {
  const fixture = await createParkTeamFixture();
  const photoId = await uploadFileFixture(fixture.staff, fixture.park.id);
  const incident = await postIncident(fixture.staff, {
    people: 'Mrs Whitlock',
    photoIds: [photoId],
  });
  return { ...fixture, incident, photoId, path: `/incidents/${incident.id}` };
}

describe('people involved and photos', () => {
  it.each(['staff', 'manager', 'admin'])('are visible to the %s fixture member', async role => {
    const { [role]: member, path, photoId } = await createSensitiveIncident();

    const { body } = await member.client.get(path).expect(200);

    expect(body).toMatchObject({ people: 'Mrs Whitlock', photoIds: [photoId], isRedacted: false });
    await member.client.get(`/files/${photoId}`).expect(200);
  });

  it('are withheld from other staff in the detail and the list', async () => {
    const { colleague, path } = await createSensitiveIncident();
    const redactedFields = { people: '', photoIds: [], isRedacted: true };

    expect((await colleague.client.get(path)).body).toMatchObject(redactedFields);
    expect(await listItems(colleague, '/incidents')).toMatchObject([redactedFields]);
  });

  it('cannot be inferred by other staff from a search', async () => {
    const { colleague } = await createSensitiveIncident();

    expect(await listItems(colleague, '/incidents', { search: 'Whitlock' })).toEqual([]);
  });

  it.each(['staff', 'manager'])('can be searched by the %s fixture member', async role => {
    const { [role]: member } = await createSensitiveIncident();

    expect(await listItems(member, '/incidents', { search: 'Whitlock' })).toHaveLength(1);
  });

  it('cannot be downloaded by other staff', async () => {
    const { colleague, photoId } = await createSensitiveIncident();

    await colleague.client.get(`/files/${photoId}`).expect(404);
  });

  it('cannot be downloaded once a photo is removed from the incident', async () => {
    const { staff, manager, path, photoId } = await createSensitiveIncident();

    await staff.client.patch(path).send({ photoIds: [] }).expect(200);

    await manager.client.get(`/files/${photoId}`).expect(404);
  });

  it('cannot be exposed by attaching a photo to a job', async () => {
    const { staff, park, photoId } = await createSensitiveIncident();

    await staff.client
      .post('/maintenance-jobs')
      .send({ parkId: park.id, title: 'Fix the steps', photoIds: [photoId] })
      .expect(422);
  });
});

describe('other parks and organisations', () => {
  it('hides an incident from a manager of another park', async () => {
    const { admin, manager, otherPark } = await createOrganisationFixture();
    const { id } = await postIncident(admin, { parkId: otherPark.id });

    await manager.client.get(`/incidents/${id}`).expect(404);
    await manager.client.get(`/incidents?parkId=${otherPark.id}`).expect(404);
    expect(await listItems(manager, '/incidents')).toEqual([]);
  });

  it('hides an incident from the admin of another organisation', async () => {
    const { park, path } = await createIncidentFixture();
    const { admin: otherAdmin } = await createOrganisationFixture();

    await otherAdmin.client.get(path).expect(404);
    await otherAdmin.client.get(`/incidents?parkId=${park.id}`).expect(404);
    expect(await listItems(otherAdmin, '/incidents')).toEqual([]);
  });
});

describe('a deleted park', () => {
  async function deleteParkWithIncidents() {
    const fixture = await createSensitiveIncident();
    const { admin, manager, park, incident } = fixture;
    await closeIncident(manager, incident);
    await postIncident(manager, { type: 'fire' });
    await admin.client.delete(`/parks/${park.id}`).query({ name: park.name }).expect(204);
    return fixture;
  }

  it('keeps its closed incidents and their photos readable by admins', async () => {
    const { admin, path, photoId } = await deleteParkWithIncidents();

    const { body } = await admin.client.get(path).expect(200);

    expect(body).toMatchObject({ parkName: 'Birch Park', people: 'Mrs Whitlock' });
    await admin.client.get(`/files/${photoId}`).expect(200);
  });

  it('lists only its closed incidents for admins', async () => {
    const { admin, park, incident } = await deleteParkWithIncidents();

    for (const query of [{}, { isParkDeleted: true }, { parkId: park.id }, { search: 'birch' }]) {
      expect(await listItems(admin, '/incidents', query)).toMatchObject([{ id: incident.id }]);
    }
  });

  it('hides its incidents from its former manager', async () => {
    const { manager, path } = await deleteParkWithIncidents();

    await manager.client.get(path).expect(404);
    expect(await listItems(manager, '/incidents', { isParkDeleted: true })).toEqual([]);
  });

  it('refuses to reopen its incidents', async () => {
    const { admin, path } = await deleteParkWithIncidents();

    await admin.client.patch(path).send({ status: 'open', reopenReason: 'A claim' }).expect(403);
  });
});
