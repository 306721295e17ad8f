import { beforeAll, describe, expect, it } from 'vitest';
import { createMemberFixture } from './support/fixtures.js';
import { getAllowedCaller } from './support/operations/accessRules.js';
import { OPERATIONS, sendRequest } from './support/operations/openApi.js';
import {
  createEveryRecord,
  createScenario,
  ids,
  resolvePlaceholders,
} from './support/operations/placeholders.js';
import { VALID_REQUESTS } from './support/operations/validRequests.js';
import { extractPdfPages } from './support/pdfText.js';

/** Returns a scenario for the other park of the same organisation, with a team of its own. */
async function createOtherParkScenario(scenario) {
  const scope = { orgId: scenario.organisation.id, parkIds: [scenario.otherPark.id] };
  return {
    ...scenario,
    park: scenario.otherPark,
    manager: await createMemberFixture({ ...scope, role: 'manager' }),
    staff: await createMemberFixture({ ...scope, role: 'staff' }),
    records: new Map(),
  };
}

/** Reads every JSON list as `caller`, for the scenario's park and then for all accessible parks. */
async function readEveryList(scenario, caller) {
  const listOperations = OPERATIONS.filter(
    ({ method, path }) => method === 'get' && !path.includes('{') && !path.startsWith('/reports'),
  );
  const contents = [];
  for (const operation of listOperations) {
    const validRequest = VALID_REQUESTS[operation.operationId];
    const { query } = await resolvePlaceholders(validRequest, scenario, caller);
    for (const parkId of [scenario.park.id, undefined]) {
      const { body } = await sendRequest(caller.client, operation, { query: { ...query, parkId } });
      // A sync token holds transaction ids, which any write advances.
      contents.push({ path: operation.path, ...body, syncToken: undefined });
    }
  }
  return contents;
}

async function readEveryExport(scenario, { client }) {
  const { query } = await resolvePlaceholders(VALID_REQUESTS.getComplianceReport, scenario);
  const report = await client.get('/reports/compliance').query(query).expect(200);
  const contents = await extractPdfPages(report.body);
  for (const dataset of ['check-records', 'incidents', 'maintenance-jobs', 'training-records']) {
    contents.push((await client.get(`/exports/${dataset}`).expect(200)).text);
  }
  return contents;
}

describe.each([
  ['a manager of another park', createOtherParkScenario, 'manager'],
  ['an admin of another organisation', createScenario, 'admin'],
])('after a park gains records of every kind, %s', (_, createReaderScenario, role) => {
  let scenario, initialExports, initialLists, finalLists, finalExports;

  // The exports are read first and last, because each adds an event to the audit list.
  beforeAll(async () => {
    scenario = await createScenario();
    const readerScenario = await createReaderScenario(scenario);
    const reader = readerScenario[role];
    await createEveryRecord(readerScenario);
    initialExports = await readEveryExport(readerScenario, reader);
    initialLists = await readEveryList(readerScenario, reader);
    await createEveryRecord(scenario);
    finalLists = await readEveryList(readerScenario, reader);
    finalExports = await readEveryExport(readerScenario, reader);
  });

  it('gets the same lists and counts', () => {
    expect(finalLists).toEqual(initialLists);
  });

  it('gets the same report and spreadsheets', () => {
    expect(finalExports).toEqual(initialExports);
  });

  it('finds neither the park nor its staff in any list', () => {
    expect(JSON.stringify(finalLists)).not.toContain(scenario.park.id);
    expect(JSON.stringify(finalLists)).not.toContain(scenario.staff.memberId);
  });
});

describe('ids in a request body', () => {
  const isRecordId = value => Object.values(ids).includes([value].flat()[0]);
  const idFields = OPERATIONS.flatMap(operation =>
    Object.entries(VALID_REQUESTS[operation.operationId]?.body ?? {})
      .filter(([, value]) => isRecordId(value))
      .map(([fieldName]) => ({ ...operation, fieldName })),
  );

  // These fields choose the park. Training belongs to a member, who may work at several.
  const parkSelectingFieldNames = ['parkId', 'parkIds', 'taskId', 'taskIds', 'parentId'];
  const parkBoundIdFields = idFields.filter(
    ({ path, fieldName }) =>
      !parkSelectingFieldNames.includes(fieldName) && !path.startsWith('/training-records'),
  );

  /** Sends a valid request, except that `fieldName` comes from `otherScenario`. */
  async function sendForeignId({ fieldName, ...operation }, scenario, otherScenario) {
    const validRequest = VALID_REQUESTS[operation.operationId];
    const caller = await getAllowedCaller(scenario, operation.operationId);
    const input = await resolvePlaceholders(validRequest, scenario, caller);
    input.body[fieldName] = await resolvePlaceholders(
      validRequest.body[fieldName],
      otherScenario,
      otherScenario.admin,
    );
    return sendRequest(caller.client, operation, input);
  }

  let scenario, otherParkScenario, otherOrganisationScenario;

  beforeAll(async () => {
    scenario = await createScenario();
    otherParkScenario = await createOtherParkScenario(scenario);
    otherOrganisationScenario = await createScenario();
  });

  it.each(idFields)('$operationId refuses $fieldName of another organisation', async field => {
    const response = await sendForeignId(field, scenario, otherOrganisationScenario);

    expect(response.status).toBeOneOf([404, 422]);
  });

  it.each(parkBoundIdFields)('$operationId refuses $fieldName of another park', async field => {
    const response = await sendForeignId(field, scenario, otherParkScenario);

    expect(response.status).toBe(422);
  });
});
