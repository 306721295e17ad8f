// A placeholder stands for a value in a request, and creates the record behind it on demand.
// It takes a scenario: an organisation fixture with a cache of the records created so far.
import { buildAssetBody } from '../assetFixtures.js';
import { buildRecordBody } from '../checkFixtures.js';
import { buildDocumentBody, buildTrainingBody } from '../documentFixtures.js';
import { JPEG_CONTENT, PDF_CONTENT, uploadFileFixture } from '../fileFixtures.js';
import { createEmailAddress, createOrganisationFixture } from '../fixtures.js';
import { buildIncidentBody, buildJobBody, postJob } from '../incidentFixtures.js';
import { listNotifications } from '../notificationFixtures.js';
import { buildRiskAssessmentBody } from '../riskFixtures.js';
import { buildTemplateBody, listTemplateTasks } from '../templateFixtures.js';
import { createClient, mailer } from '../testServer.js';
import { buildTicketBody, createTicketFixture } from '../ticketFixtures.js';

export async function createScenario() {
  return { ...(await createOrganisationFixture()), records: new Map() };
}

/** Returns a copy of `value` with each placeholder replaced, for a request that `caller` sends. */
export async function resolvePlaceholders(value, scenario, caller?) {
  if (typeof value === 'function') {
    return value(scenario, caller);
  }
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
    return value;
  }
  const copy = Array.isArray(value) ? [] : {};
  for (const [key, item] of Object.entries(value)) {
    copy[key] = await resolvePlaceholders(item, scenario, caller);
  }
  return copy;
}

function cacheInScenario(createValue) {
  return async scenario => {
    if (!scenario.records.has(createValue)) {
      scenario.records.set(createValue, await createValue(scenario));
    }
    return scenario.records.get(createValue);
  };
}

/** The id of a record that the scenario's member `role` posts to `path`. */
function defineRecord(role, path, buildBody) {
  return cacheInScenario(async scenario => {
    const fields = await buildBody({ parkId: scenario.park.id }, scenario);
    const body = await resolvePlaceholders(fields, scenario, scenario[role]);
    const response = await scenario[role].client.post(path).send(body).expect(201);
    return response.body.id;
  });
}

/** The id of a new upload: the caller's own, unless the caller cannot upload to the park. */
function defineUpload(content) {
  return ({ park, manager }, caller) => {
    const canUpload =
      caller.orgId === park.orgId && (caller.role === 'admin' || caller.parkIds.includes(park.id));
    return uploadFileFixture(canUpload ? caller : manager, park.id, content);
  };
}

/** The scenario's `staff` member creates, or is the subject of, every record that staff can own. */
export const ids = {
  organisation: ({ organisation }) => organisation.id,
  park: ({ park }) => park.id,
  member: ({ staff }) => staff.memberId,
  newPhoto: defineUpload(JPEG_CONTENT),
  newPdf: defineUpload(PDF_CONTENT),
  invitedMember: defineRecord('admin', '/members', () => ({
    email: createEmailAddress(),
    role: 'staff',
    parkIds: [ids.park],
  })),
  asset: defineRecord('manager', '/assets', buildAssetBody),
  template: defineRecord('manager', '/check-templates', scope =>
    buildTemplateBody({ ...scope, recurrence: 'monthly' }),
  ),
  closedPeriod: defineRecord('manager', '/closed-periods', scope => ({
    ...scope,
    startsOn: '2027-12-01',
    endsOn: '2028-01-31',
  })),
  scheduledTask: async scenario => (await listTemplateTasks(await ids.template(scenario)))[0].id,
  oneOffTask: defineRecord('manager', '/tasks', scope => ({
    ...scope,
    moduleKey: 'fire',
    title: 'Replace the sign',
    dueAt: '2027-07-16T08:30:00Z',
  })),
  checkRecord: defineRecord('staff', '/check-records', () =>
    buildRecordBody({ templateId: ids.template }),
  ),
  incident: defineRecord('staff', '/incidents', buildIncidentBody),
  job: defineRecord('staff', '/maintenance-jobs', buildJobBody),
  comment: defineRecord('staff', '/comments', () => ({
    parentType: 'job',
    parentId: ids.job,
    body: 'The part is on order.',
  })),
  document: defineRecord('manager', '/documents', ({ parkId }, { manager }) =>
    buildDocumentBody(manager, parkId, { expiresOn: '2027-08-10' }),
  ),
  documentFile: async scenario =>
    (await scenario.manager.client.get(`/documents/${await ids.document(scenario)}`)).body.fileId,
  riskAssessment: defineRecord('manager', '/risk-assessments', buildRiskAssessmentBody),
  editedRiskAssessment: cacheInScenario(async scenario => {
    const path = `/risk-assessments/${await ids.riskAssessment(scenario)}`;
    return (await scenario.manager.client.patch(path).send({ title: 'Pool hall' })).body.id;
  }),
  trainingRecord: defineRecord('manager', '/training-records', () =>
    buildTrainingBody({ memberId: ids.member, course: `Course ${crypto.randomUUID()}` }),
  ),
  notification: cacheInScenario(async scenario => {
    await postJob(scenario.manager, { assigneeId: scenario.staff.memberId });
    return (await listNotifications(scenario.staff))[0].id;
  }),
  ticket: defineRecord('staff', '/support-tickets', () => buildTicketBody()),
};

/** Creates one new record of every kind at the scenario's park, and returns their ids. */
export function createEveryRecord(scenario) {
  scenario.records.clear();
  return resolvePlaceholders(ids, scenario, scenario.manager);
}

export const credentials = {
  email: cacheInScenario(createEmailAddress),
  code: cacheInScenario(async scenario => {
    const email = await credentials.email(scenario);
    await createClient().post('/auth/code').send({ email }).expect(204);
    return mailer.getMessagesTo(email)[0].blocks[0].text;
  }),
  supportToken: cacheInScenario(async () =>
    (await createTicketFixture()).linkPath.split('/').at(-1),
  ),
};
