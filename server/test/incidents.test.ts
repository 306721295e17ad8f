import { addMinutes, subHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { uploadFileFixture } from './support/fileFixtures.js';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  buildIncidentBody,
  createIncidentFixture,
  listItems,
  listStoredNotifications,
  postIncident,
} from './support/incidentFixtures.js';
import { clock, drainJobQueue, mailer, START_TIME } from './support/testServer.js';

describe('reporting', () => {
  it('saves an incident with only the required fields as open', async () => {
    const { incident, staff } = await createIncidentFixture({ clientId: undefined });

    expect(incident).toMatchObject({
      status: 'open',
      severity: 'low',
      riddor: false,
      reportedBy: staff.userId,
      reportedByName: 'Lena Górska',
    });
  });

  it.each([
    ['type', undefined],
    ['description', '  Too short  '],
    ['occurredAt', addMinutes(START_TIME, 6).toISOString()],
  ])('refuses a %s of %j', async (fieldName, value) => {
    const { staff, park } = await createOrganisationFixture();
    const body = buildIncidentBody({ parkId: park.id, [fieldName]: value });

    const response = await staff.client.post('/incidents').send(body).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });

  it('allows five minutes of clock skew', async () => {
    const occurredAt = addMinutes(clock.now, 5).toISOString();

    const { incident } = await createIncidentFixture({ occurredAt });

    expect(incident.occurredAt).toBe(occurredAt);
  });

  it('refuses a photo that someone else uploaded', async () => {
    const { staff, manager, park } = await createOrganisationFixture();
    const photoIds = [await uploadFileFixture(manager, park.id)];

    await staff.client
      .post('/incidents')
      .send(buildIncidentBody({ parkId: park.id, photoIds }))
      .expect(422);

    expect(await listItems(manager, '/incidents')).toEqual([]);
  });

  it('stores one incident and alerts once for concurrent posts of one clientId', async () => {
    const { staff, manager, park } = await createOrganisationFixture();
    const body = buildIncidentBody({ parkId: park.id, severity: 'high' });

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => staff.client.post('/incidents').send(body)),
    );
    await drainJobQueue();

    expect(responses.map(response => response.status).sort()).toEqual([200, 200, 200, 201]);
    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
    expect(await listStoredNotifications(manager)).toHaveLength(1);
    expect(mailer.getMessagesTo(manager.email)).toHaveLength(1);
  });

  it('acknowledges a replay of a deleted incident and restores nothing', async () => {
    const { staff, park, incident, path } = await createIncidentFixture();
    await staff.client.delete(path).expect(204);

    const body = buildIncidentBody({ parkId: park.id, clientId: incident.clientId });
    const response = await staff.client.post('/incidents').send(body).expect(200);

    expect(response.body.clientId).toBe(incident.clientId);
    expect(await listItems(staff, '/incidents')).toEqual([]);
  });
});

describe('alerts', () => {
  it('notifies the other managers, and not the reporter or staff', async () => {
    const { admin, manager, staff } = await createOrganisationFixture();

    const incident = await postIncident(manager, {});

    expect(await listStoredNotifications(admin)).toMatchObject([
      { kind: 'incident', targetId: incident.id, title: 'Injury reported at Birch Park' },
    ]);
    expect(await listStoredNotifications(manager)).toEqual([]);
    expect(await listStoredNotifications(staff)).toEqual([]);
  });

  it.each([
    [{ severity: 'medium' }, []],
    [{ severity: 'high' }, ['High-severity incident at Birch Park']],
    [{ riddor: true }, ['RIDDOR-reportable incident at Birch Park']],
  ])('e-mails managers about %j: %j', async (fields, expectedSubjects) => {
    const { manager } = await createIncidentFixture(fields);

    await drainJobQueue();

    expect(mailer.getMessagesTo(manager.email).map(mail => mail.subject)).toEqual(expectedSubjects);
  });

  it('leaves all free text and the reporter out of the e-mail', async () => {
    const text = 'Mrs Whitlock of Lodge 9';
    const fields = { location: text, description: text, people: text, actions: text };
    const { manager } = await createIncidentFixture({ ...fields, riddor: true });

    await drainJobQueue();

    const mailText = JSON.stringify(mailer.getMessagesTo(manager.email));
    expect(mailText).toContain('26 Jul 2027');
    expect(mailText).not.toMatch(/Whitlock|Górska/);
  });

  it('e-mails managers when an edit raises the severity to high, but not for later edits', async () => {
    const { staff, manager, path } = await createIncidentFixture();

    await staff.client.patch(path).send({ severity: 'high' }).expect(200);
    await staff.client.patch(path).send({ location: 'Pool steps' }).expect(200);
    await drainJobQueue();

    expect(mailer.getMessagesTo(manager.email)).toHaveLength(1);
  });
});

describe('listing', () => {
  it.each([
    { type: 'fire' },
    { severity: 'high' },
    { status: 'investigating' },
    { riddor: true },
    { search: 'BIN STORE' },
    { search: 'birch store' },
    { search: '100%' },
  ])('filters by %j', async query => {
    const { manager } = await createIncidentFixture();
    const { id } = await postIncident(manager, {
      type: 'fire',
      severity: 'high',
      riddor: true,
      location: 'Bin store',
      description: 'The lid was 100% melted.',
    });
    await manager.client.patch(`/incidents/${id}`).send({ status: 'investigating' }).expect(200);

    expect(await listItems(manager, '/incidents', query)).toMatchObject([{ id }]);
  });

  it('pages across parks, newest first', async () => {
    const { admin, otherPark, incident } = await createIncidentFixture();
    const oldest = await postIncident(admin, { occurredAt: subHours(clock.now, 2) });
    const middle = await postIncident(admin, {
      parkId: otherPark.id,
      occurredAt: subHours(clock.now, 1),
    });

    const { body: firstPage } = await admin.client.get('/incidents?limit=2').expect(200);
    const laterItems = await listItems(admin, '/incidents', { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...laterItems]).toEqual([incident, middle, oldest]);
  });
});
