import { randomUUID } from 'node:crypto';
import { queryRows } from '../../src/db/query.js';
import { createMemberFixture, createOrganisationFixture } from './fixtures.js';
import { clock, pool } from './testServer.js';

export function buildIncidentBody(overrides) {
  return {
    clientId: randomUUID(),
    type: 'injury',
    occurredAt: clock.now.toISOString(),
    description: 'A guest slipped on the wet steps.',
    ...overrides,
  };
}

export function buildJobBody(overrides) {
  return { clientId: randomUUID(), title: 'Fix the leaking tap', ...overrides };
}

/** An organisation fixture with `colleague`, a second staff member at `park`. */
export async function createParkTeamFixture() {
  const fixture = await createOrganisationFixture();
  const colleague = await createMemberFixture({
    orgId: fixture.organisation.id,
    role: 'staff',
    parkIds: [fixture.park.id],
  });
  return { ...fixture, colleague };
}

export async function postIncident(member, overrides) {
  const body = buildIncidentBody({ parkId: member.parkIds[0], ...overrides });
  return (await member.client.post('/incidents').send(body).expect(201)).body;
}

export async function postJob(member, overrides) {
  const body = buildJobBody({ parkId: member.parkIds[0], ...overrides });
  return (await member.client.post('/maintenance-jobs').send(body).expect(201)).body;
}

/** A park team, and an incident that `staff` reported. */
export async function createIncidentFixture(overrides = {}) {
  const fixture = await createParkTeamFixture();
  const incident = await postIncident(fixture.staff, overrides);
  return { ...fixture, incident, path: `/incidents/${incident.id}` };
}

/** A park team, and a job that `staff` raised. */
export async function createJobFixture(overrides = {}) {
  const fixture = await createParkTeamFixture();
  const job = await postJob(fixture.staff, overrides);
  return { ...fixture, job, path: `/maintenance-jobs/${job.id}` };
}

export function closeIncident(manager, incident) {
  return manager.client
    .patch(`/incidents/${incident.id}`)
    .send({ status: 'closed', closureNote: 'Anti-slip strips fitted.' })
    .expect(200);
}

export async function listItems(member, path, query = {}) {
  return (await member.client.get(path).query(query).expect(200)).body.items;
}

export function listStoredNotifications(member) {
  return queryRows(pool, 'SELECT * FROM notifications WHERE user_id = $1', [member.userId]);
}

export async function listAuditActions(entityId) {
  const { rows } = await pool.query(
    'SELECT action FROM audit_events WHERE entity_id = $1 ORDER BY action',
    [entityId],
  );
  return rows.map(row => row.action);
}
