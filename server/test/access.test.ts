import { beforeAll, describe, expect, it } from 'vitest';
import {
  createMemberFixture,
  createOrganisationFixture,
  createUserFixture,
} from './support/fixtures.js';
import { CALLER_NAMES, EXPECTED_STATUSES } from './support/operations/accessRules.js';
import { OPERATIONS, sendRequest } from './support/operations/openApi.js';
import { createScenario, resolvePlaceholders } from './support/operations/placeholders.js';
import { VALID_REQUESTS } from './support/operations/validRequests.js';
import { createClient } from './support/testServer.js';

let otherOrgId;

beforeAll(async () => {
  otherOrgId = (await createOrganisationFixture()).organisation.id;
});

async function createCallers({ organisation: { id: orgId }, park, otherPark, staff }) {
  return {
    signedOut: { client: createClient() },
    noOrganisation: await createUserFixture(),
    otherOrganisation: await createMemberFixture({ orgId: otherOrgId, role: 'admin', parkIds: [] }),
    otherPark: await createMemberFixture({ orgId, role: 'manager', parkIds: [otherPark.id] }),
    staff: await createMemberFixture({ orgId, role: 'staff', parkIds: [park.id] }),
    owner: staff,
    manager: await createMemberFixture({ orgId, role: 'manager', parkIds: [park.id] }),
    admin: await createMemberFixture({ orgId, role: 'admin', parkIds: [] }),
  };
}

describe('access', () => {
  it('has expected statuses and a valid request for exactly the operations in openapi.json', () => {
    const operationIds = OPERATIONS.map(operation => operation.operationId).sort();

    expect(Object.keys(EXPECTED_STATUSES).sort()).toEqual(operationIds);
    expect(Object.keys(VALID_REQUESTS).sort()).toEqual(operationIds);
  });

  it.each(OPERATIONS)('gives each caller of $operationId the expected status', async operation => {
    const { operationId, method } = operation;
    const scenario = await createScenario();
    const callers = await createCallers(scenario);

    for (const [index, callerName] of CALLER_NAMES.entries()) {
      const caller = callers[callerName];
      const input = await resolvePlaceholders(VALID_REQUESTS[operationId], scenario, caller);

      const response = await sendRequest(caller.client, operation, input);

      expect.soft(response.status, callerName).toBe(EXPECTED_STATUSES[operationId][index]);
      if (response.ok && method !== 'get') {
        scenario.records.clear();
      }
    }
  });
});
