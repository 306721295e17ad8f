import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganisationFixture } from './support/fixtures.js';
import {
  buildHazard,
  buildRiskAssessmentBody,
  createRiskAssessmentFixture,
} from './support/riskFixtures.js';

let admin, manager, staff, park, otherPark;

beforeEach(async () => {
  ({ admin, manager, staff, park, otherPark } = await createOrganisationFixture());
});

const createAssessment = (overrides = {}) =>
  createRiskAssessmentFixture(manager, { parkId: park.id, ...overrides });

const postAssessment = (overrides, member = manager) =>
  member.client
    .post('/risk-assessments')
    .send(buildRiskAssessmentBody({ parkId: park.id, ...overrides }));

const patchAssessment = (id, body) => manager.client.patch(`/risk-assessments/${id}`).send(body);

async function listTitles(member, query = {}) {
  const { body } = await member.client.get('/risk-assessments').query(query).expect(200);
  return body.items.map(item => item.title);
}

describe('hazards', () => {
  it('scores likelihood × severity and keeps a residual given as one integer', async () => {
    const { hazards } = await createAssessment();

    expect(hazards[0]).toMatchObject({ score: 16, residual: 6, residualLikelihood: null });
  });

  it('computes the residual from its ratings', async () => {
    const hazard = buildHazard({ residual: undefined, residualLikelihood: 2, residualSeverity: 4 });

    const { hazards } = await createAssessment({ hazards: [hazard] });

    expect(hazards[0].residual).toBe(8);
  });

  it.each([
    ['a residual above the initial score', { residual: 20 }, 'residual'],
    ['a residual that is not on the matrix', { residual: 7 }, 'residual'],
    [
      'a residual that contradicts its ratings',
      { residualLikelihood: 1, residualSeverity: 2 },
      'residual',
    ],
    [
      'one residual rating without the other',
      { residual: undefined, residualLikelihood: 1 },
      'residual',
    ],
    ['a likelihood of 6', { likelihood: 6 }, 'likelihood'],
    ['a fractional severity', { severity: 2.5 }, 'severity'],
  ])('rejects %s', async (_description, overrides, fieldName) => {
    const { body } = await postAssessment({ hazards: [buildHazard(overrides)] }).expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual([`hazards.0.${fieldName}`]);
  });
});

describe('approval', () => {
  it('records the approver', async () => {
    const { id } = await createAssessment({ status: 'draft' });

    const { body } = await patchAssessment(id, { status: 'approved' }).expect(200);

    expect(body).toMatchObject({
      version: 1,
      approvedBy: manager.userId,
      approvedByName: 'Dylan Morgan',
    });
  });

  it.each([{ hazards: [] }, { reviewOn: null }])('is refused with %j', async overrides => {
    const { body } = await postAssessment(overrides).expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual(Object.keys(overrides));
  });

  it('reminds managers at once of a review within 30 days', async () => {
    const { id } = await createAssessment({ reviewOn: '2027-08-10' });

    const { body } = await manager.client.get('/notifications').expect(200);

    expect(body.items).toMatchObject([{ kind: 'expiry', targetId: id }]);
  });

  it('is not required to save a title alone', async () => {
    const response = await manager.client
      .post('/risk-assessments')
      .send({ parkId: park.id, title: 'Lake' });

    expect(response.body).toMatchObject({ status: 'draft', hazards: [], approvedBy: null });
  });
});

describe('versions', () => {
  it('starts a draft when an approved assessment is edited', async () => {
    const { id, hazards } = await createAssessment();

    const { body } = await patchAssessment(id, { title: 'Pool hall' }).expect(200);

    expect(body).toMatchObject({
      status: 'draft',
      version: 2,
      approvedVersion: 1,
      approvedBy: null,
      hazards,
    });
  });

  it('shows staff the approved version while a draft exists', async () => {
    const { id } = await createAssessment();
    await patchAssessment(id, { title: 'Pool hall' }).expect(200);

    const { body } = await staff.client.get(`/risk-assessments/${id}`).expect(200);

    expect(body).toMatchObject({ title: 'Indoor pool', versions: [{ version: 1 }] });
    await staff.client.get(`/risk-assessments/${id}?version=2`).expect(404);
  });

  it('keeps a superseded version readable', async () => {
    const { id } = await createAssessment();
    await patchAssessment(id, { title: 'Pool hall', status: 'approved' }).expect(200);

    const { body } = await manager.client.get(`/risk-assessments/${id}?version=1`).expect(200);

    expect(body).toMatchObject({ title: 'Indoor pool', approvedVersion: 2 });
  });

  it('adds no version when nothing changes', async () => {
    const { id, title, hazards } = await createAssessment();

    const { body } = await patchAssessment(id, { title, hazards }).expect(200);

    expect(body).toMatchObject({ status: 'approved', latestVersion: 1 });
  });

  it('merges concurrent edits into one draft', async () => {
    const { id } = await createAssessment();

    await Promise.all([
      patchAssessment(id, { title: 'Pool hall' }),
      patchAssessment(id, { reviewOn: '2028-01-01' }),
    ]);

    const { body } = await manager.client.get(`/risk-assessments/${id}`);
    expect(body).toMatchObject({ version: 2, title: 'Pool hall', reviewOn: '2028-01-01' });
  });

  it('returns to the approved version when the draft is discarded', async () => {
    const { id } = await createAssessment();
    await patchAssessment(id, { title: 'Pool hall' }).expect(200);

    await manager.client.delete(`/risk-assessments/${id}/draft`).expect(204);

    expect(await listTitles(manager)).toEqual(['Indoor pool']);
  });

  it.each(['draft', 'approved'])('refuses to discard an only version that is %s', async status => {
    const { id } = await createAssessment({ status });

    await manager.client.delete(`/risk-assessments/${id}/draft`).expect(409);
  });
});

it('summarises the hazards of each listed assessment', async () => {
  await createAssessment({ hazards: [buildHazard(), buildHazard({ severity: 3, residual: 8 })] });

  const { body } = await manager.client.get('/risk-assessments').expect(200);

  expect(body.items).toMatchObject([{ hazardCount: 2, highestScore: 16, highestResidual: 8 }]);
});

describe('GET /risk-assessments', () => {
  beforeEach(async () => {
    await createAssessment({ title: 'In 31 days', reviewOn: '2027-08-16' });
    await createAssessment({ title: 'Yesterday', reviewOn: '2027-07-15' });
    await createAssessment({
      title: 'Draft',
      status: 'draft',
      hazards: [buildHazard({ hazard: 'Wasps' })],
    });
    await createAssessment({ title: 'In 30 days', reviewOn: '2027-08-15' });
  });

  it('pages in order of review date', async () => {
    const { body } = await manager.client.get('/risk-assessments?limit=2').expect(200);

    const nextTitles = await listTitles(manager, { cursor: body.nextCursor });

    expect(body.items.map(item => item.title)).toEqual(['Yesterday', 'Draft']);
    expect(nextTitles).toEqual(['In 30 days', 'In 31 days']);
  });

  it.each([
    [{ reviewStatus: 'overdue' }, 'Yesterday'],
    [{ reviewStatus: 'due_soon' }, 'In 30 days'],
    [{ status: 'draft' }, 'Draft'],
    [{ search: 'wasp' }, 'Draft'],
    [{ search: 'YESTER' }, 'Yesterday'],
  ])('filters by %j', async (query, expectedTitle) => {
    expect(await listTitles(manager, query)).toEqual([expectedTitle]);
  });

  it('counts regardless of the filter', async () => {
    const { body } = await manager.client.get('/risk-assessments?status=draft').expect(200);

    expect(body.counts).toEqual({ overdueCount: 1, dueSoonCount: 1, draftCount: 1 });
  });

  it('keeps a review overdue when only a draft postpones it', async () => {
    const { body } = await manager.client.get('/risk-assessments?reviewStatus=overdue');

    await patchAssessment(body.items[0].id, { reviewOn: '2028-07-16' }).expect(200);

    expect(await listTitles(manager, { reviewStatus: 'overdue' })).toEqual(['Yesterday']);
  });

  it('omits drafts and other parks for staff', async () => {
    await createRiskAssessmentFixture(admin, { parkId: otherPark.id });

    expect(await listTitles(staff)).toEqual(['Yesterday', 'In 30 days', 'In 31 days']);
  });
});

it('refuses every write from staff', async () => {
  const { id } = await createAssessment();

  await postAssessment({}, staff).expect(403);
  await staff.client.patch(`/risk-assessments/${id}`).send({ title: 'Pool hall' }).expect(403);
  await staff.client.delete(`/risk-assessments/${id}/draft`).expect(403);
  await staff.client.delete(`/risk-assessments/${id}`).expect(403);
});

it('hides a deleted assessment', async () => {
  const { id } = await createAssessment();

  await manager.client.delete(`/risk-assessments/${id}`).expect(204);

  await manager.client.get(`/risk-assessments/${id}`).expect(404);
  expect(await listTitles(manager)).toEqual([]);
});
