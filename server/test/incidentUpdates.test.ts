import { describe, expect, it } from 'vitest';
import {
  closeIncident,
  createIncidentFixture,
  listAuditActions,
} from './support/incidentFixtures.js';

const REOPENING = { status: 'open', reopenReason: 'The insurer has questions.' };
const RIDDOR_REPORT = { riddorReportedOn: '2027-07-16', riddorReference: 'A1B2C3' };

describe('editing', () => {
  it('changes only the fields that the reporter sends', async () => {
    const { staff, incident, path } = await createIncidentFixture({ severity: 'medium' });

    await staff.client.patch(path).send({ location: 'Pool steps' }).expect(200);

    expect((await staff.client.get(path)).body).toMatchObject({
      ...incident,
      location: 'Pool steps',
      events: [{ kind: 'edited', note: 'Changed the location.' }],
    });
  });

  it('refuses other staff', async () => {
    const { colleague, path } = await createIncidentFixture();

    await colleague.client.patch(path).send({ location: 'Pool steps' }).expect(403);
  });

  it.each([{ status: 'investigating' }, { status: 'closed', closureNote: 'Fixed' }, RIDDOR_REPORT])(
    'refuses %j from staff, even the reporter',
    async body => {
      const { staff, path } = await createIncidentFixture({ riddor: true });

      await staff.client.patch(path).send(body).expect(403);
    },
  );
});

describe('status', () => {
  it('requires a closure note', async () => {
    const { manager, path } = await createIncidentFixture();

    const response = await manager.client.patch(path).send({ status: 'closed', closureNote: ' ' });

    expect(response.body.fieldErrors).toEqual({ closureNote: 'Add a closure note.' });
  });

  it('makes a closed incident read-only', async () => {
    const { manager, incident, path } = await createIncidentFixture();
    await closeIncident(manager, incident);

    await manager.client.patch(path).send({ severity: 'high' }).expect(403);
  });

  it('requires a reason to reopen', async () => {
    const { manager, incident, path } = await createIncidentFixture();
    await closeIncident(manager, incident);

    const response = await manager.client.patch(path).send({ status: 'open' }).expect(422);

    expect(response.body.fieldErrors).toHaveProperty('reopenReason');
  });

  it('keeps each change and its note in the timeline and the audit log', async () => {
    const { manager, incident, path } = await createIncidentFixture();

    await manager.client.patch(path).send({ status: 'investigating' }).expect(200);
    await closeIncident(manager, incident);
    await manager.client.patch(path).send(REOPENING).expect(200);

    expect((await manager.client.get(path)).body).toMatchObject({
      status: 'open',
      closureNote: null,
      events: [
        { kind: 'investigating', actorName: 'Dylan Morgan' },
        { kind: 'closed', note: 'Anti-slip strips fitted.' },
        { kind: 'reopened', note: REOPENING.reopenReason },
      ],
    });
    expect(await listAuditActions(incident.id)).toEqual([
      'closed',
      'created',
      'reopened',
      'updated',
    ]);
  });
});

describe('deleting', () => {
  it.each([
    ['staff', 204],
    ['manager', 204],
    ['colleague', 403],
  ])('answers the %s fixture member with %i', async (role, expectedStatus) => {
    const { [role]: member, path } = await createIncidentFixture();

    await member.client.delete(path).expect(expectedStatus);
  });

  it('refuses an incident that has been closed, even after it is reopened', async () => {
    const { admin, incident, path } = await createIncidentFixture();

    await closeIncident(admin, incident);
    await admin.client.delete(path).expect(403);

    await admin.client.patch(path).send(REOPENING).expect(200);
    await admin.client.delete(path).expect(403);
  });
});

describe('RIDDOR', () => {
  it('sets the deadline 10 days after the London date of the incident', async () => {
    const occurredAt = '2027-07-14T23:30:00Z';

    const { incident } = await createIncidentFixture({ riddor: true, occurredAt });

    expect(incident.riddorDueOn).toBe('2027-07-25');
  });

  it('allows 15 days for an over-7-day injury', async () => {
    const { manager, path } = await createIncidentFixture({ riddor: true });

    const response = await manager.client.patch(path).send({ isOverSevenDayInjury: true });

    expect(response.body.riddorDueOn).toBe('2027-07-31');
  });

  it('clears the deadline once the date and reference are recorded', async () => {
    const { manager, path } = await createIncidentFixture({ riddor: true });

    await manager.client.patch(path).send(RIDDOR_REPORT).expect(200);

    const { body } = await manager.client.get(path);
    expect(body).toMatchObject({ ...RIDDOR_REPORT, riddorDueOn: null });
  });

  it.each([
    { riddorReportedOn: null },
    { riddorReportedOn: '2027-07-15' },
    { riddorReportedOn: '2027-07-17' },
    { riddorReference: '' },
    { riddor: false },
  ])('refuses a report with %j', async invalidField => {
    const { manager, path } = await createIncidentFixture({ riddor: true });

    const response = await manager.client.patch(path).send({ ...RIDDOR_REPORT, ...invalidField });

    expect(Object.keys(response.body.fieldErrors)).toEqual(Object.keys(invalidField));
  });
});
